import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import jest from 'eslint-plugin-jest';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];
const PRODUCTION_FILES = ['domain/**', 'functions/**', 'mobile/**'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  message: 'Import the single icon or function by its path: the barrel bloats the bundle.',
}));

const NO_COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/]',
  message: 'Take colors from the theme.',
};
const NO_ENVIRONMENT_BRANCH = {
  selector: 'Identifier[name="__DEV__"], BinaryExpression > Literal[value="web"]',
  message: 'Hand a stand-in to the entry point instead of branching on the environment.',
};
const NO_CLOCK = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'The domain reads no clock: take the day as a parameter.',
};

/** A feature reaches another only through its index.js. `sharedNames` are open to all. */
function createFeatureZones(directory, sharedNames = []) {
  const names = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !sharedNames.includes(entry.name))
    .map((entry) => entry.name);
  return names.map((name) => ({
    target: `${directory}/${name}`,
    from: directory,
    except: [name, ...sharedNames, ...names.map((otherName) => `${otherName}/index.js`)],
  }));
}

const LAYER_ZONES = [
  { target: ['domain', 'functions', 'mobile'], from: ['dev', 'test', 'scripts', 'content'] },
  { target: ['domain', 'functions'], from: 'mobile' },
  { target: ['domain', 'mobile'], from: 'functions' },
  {
    target: ['components', 'data', 'navigation', 'services'].map((name) => `mobile/src/${name}`),
    from: 'mobile/src/features',
  },
  ...createFeatureZones('mobile/src/features'),
  ...createFeatureZones('functions/src', ['platform', 'clients']),
];

export default [
  { ignores: ['**/dist/', '**/.expo/', '.runtime/', 'screenshots/'] },
  js.configs.recommended,
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules misread packages' export maps; the bundler and the tests resolve every import.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: ['react*', 'firebase*', 'expo*', 'node:*'] },
      ],
      'no-restricted-syntax': ['error', NO_CLOCK],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/theme/tokens.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-text-only',
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        NO_COLOR_LITERAL,
        NO_ENVIRONMENT_BRANCH,
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|title|subtitle|message|hint|placeholder|caption)$/] > Literal[value=/[A-Za-z\\u4e00-\\u9fff]/]',
          message: 'Take text from the translations.',
        },
      ],
    },
  },
  { files: ['functions/**'], ignores: TEST_FILES, rules: { 'no-console': 'error' } },
  {
    files: ['functions/**', 'scripts/**', 'dev/**', 'test/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['mobile/app.config.js'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: [...TEST_FILES, 'test/**'],
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', 'assert*', 'fc.assert'] },
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
