import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const platforms = (process.env.TEST_PLATFORMS ?? 'ios,android').split(',');

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    ...preset,
    rootDir: process.cwd(),
    testMatch: ['<rootDir>/mobile/**/*.test.{js,jsx}', '<rootDir>/{dev,test}/**/*.test.jsx'],
    modulePathIgnorePatterns: ['/dist/'],
    resolver: '<rootDir>/test/jest/app-resolver.cjs',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['<rootDir>/test/jest/save-node-globals.js', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/jest/native-mocks.js', '<rootDir>/test/jest/app-setup.js'],
  };
}

export default {
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: platforms.map(createProject),
};
