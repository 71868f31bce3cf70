import { readFileSync } from 'node:fs';

import { listFiles } from './lib/list-files.js';

// Fails when a key is missing in a language, defined twice, used but undefined, or unused.

const LANGUAGES = ['zh', 'en'];
const SOURCE_DIRECTORIES = ['mobile/src', 'domain/src', 'functions/src'];
const PLURAL_SUFFIX = /_(one|other)$/;
// Keys in these groups are built from values that the server sends.
const DYNAMIC_GROUPS = ['errors.', 'recordNames.', 'deletionBlockers.'];

const problems = [];

function flattenKeys(value, prefix = '') {
  if (typeof value === 'string') return [[prefix, value]];
  return Object.entries(value).flatMap(([name, child]) =>
    flattenKeys(child, prefix ? `${prefix}.${name}` : name),
  );
}

function readKeys(language) {
  const keys = new Set();
  for (const filePath of listFiles('mobile/src', new RegExp(`locales.${language}\\.json$`))) {
    for (const [key, text] of flattenKeys(JSON.parse(readFileSync(filePath, 'utf8')))) {
      if (keys.has(key)) problems.push(`${filePath}: ${key} is defined twice`);
      if (text === '') problems.push(`${filePath}: ${key} is empty`);
      keys.add(key);
    }
  }
  return new Set([...keys].map((key) => key.replace(PLURAL_SUFFIX, '')));
}

function findMatches(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

const keysByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [language, readKeys(language)]),
);
const allKeys = [...new Set(LANGUAGES.flatMap((language) => [...keysByLanguage[language]]))];
for (const language of LANGUAGES) {
  const missingKeys = allKeys.filter((key) => !keysByLanguage[language].has(key));
  problems.push(...missingKeys.map((key) => `${key} has no ${language} text`));
}

const mentionedPrefixes = [...DYNAMIC_GROUPS];
for (const filePath of SOURCE_DIRECTORIES.flatMap((directory) =>
  listFiles(directory, /(?<!\.test)\.jsx?$/),
)) {
  const source = readFileSync(filePath, 'utf8');
  const usedKeys = [
    ...findMatches(source, /(?:\bt\(\s*|(?:title|description|label|message)Key: )'([\w.-]+)'/g),
    ...findMatches(source, /['`](validation\.[\w.]*\w)['`?]/g),
    ...findMatches(source, /new AppError\(\s*'(\w+)'/g).map((code) => `errors.${code}`),
  ];
  const usedPrefixes = findMatches(source, /\bt\(\s*`([\w.]+)\$\{/g);
  const undefinedKeys = [
    ...usedKeys.filter((key) => !allKeys.some((known) => `${known}.`.startsWith(`${key}.`))),
    ...usedPrefixes.filter((prefix) => !allKeys.some((known) => known.startsWith(prefix))),
  ];
  problems.push(...undefinedKeys.map((key) => `${filePath}: ${key} is not defined`));
  mentionedPrefixes.push(...findMatches(source, /['"`](\w+\.[\w.-]*)(?:['"`?]|\$\{)/g));
}

const unusedKeys = allKeys.filter(
  (key) =>
    !key.startsWith('common.') && !mentionedPrefixes.some((prefix) => key.startsWith(prefix)),
);
problems.push(...unusedKeys.map((key) => `${key} is not used`));

console.log(
  problems.length > 0 ? problems.join('\n') : `${allKeys.length} translation keys are complete`,
);
process.exitCode = problems.length > 0 ? 1 : 0;
