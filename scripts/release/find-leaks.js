import { readFileSync } from 'node:fs';

import { listFiles } from '../lib/list-files.js';

const PRIVATE_PATH_PATTERN = /^(dev|test|content|scripts)\/|\.test\.jsx?$|\.local$/;
const PRIVATE_IMPORT_PATTERN = /(?:from|import\(?)\s*['"](?:\.\.\/)+(?:dev|test|content|scripts)\//;
const SECRET_PATTERNS = [
  /-----BEGIN [A-Z ]*PRIVATE KEY-----(?:\s|\\n)+[A-Za-z0-9+/]{40}/,
  /\bsk-[A-Za-z0-9]{24,}/,
  // A secret in a dotenv file, which a deployment would store as a plain setting.
  /^[A-Z_]*(?:SECRET|_KEYS?|SERVICE_ACCOUNT)=\S/m,
];
const SECRET_NAME_PATTERN = /^(?!EXPO_PUBLIC_FIREBASE_API_KEY$)[A-Z_]*(?:SECRET|_KEYS?)$/;
const MIN_SECRET_LENGTH = 16;

/** Returns the texts that no release may hold: paid questions, and the secrets in `environment`. */
export function listForbiddenTexts(environment) {
  const paidQuestions = listFiles('content/exams/papers')
    .map((filePath) => JSON.parse(readFileSync(filePath, 'utf8')))
    .filter((paper) => paper.product)
    .flatMap((paper) => paper.questions.flatMap((question) => Object.values(question.text)));
  const secrets = Object.entries(environment).filter(
    ([name, value]) => SECRET_NAME_PATTERN.test(name) && value.length >= MIN_SECRET_LENGTH,
  );
  return [
    ...paidQuestions.map((text) => ({ text, description: 'a paid question' })),
    ...secrets.map(([name, text]) => ({ text, description: `the value of ${name}` })),
  ];
}

/** Returns a message for each leak in `files`: `[{ name, bytes }]`, named from the repository's root. */
export function findLeaks(files, forbiddenTexts) {
  return files.flatMap(({ name, bytes }) => {
    const source = bytes.toString();
    const isOwnFile = !name.includes('node_modules/');
    // Hermes stores a string that is not ASCII as UTF-16.
    const containsText = ({ text }) => bytes.includes(text) || bytes.includes(text, 0, 'utf16le');
    const findings = [
      isOwnFile && PRIVATE_PATH_PATTERN.test(name) && 'is not production code',
      isOwnFile && PRIVATE_IMPORT_PATTERN.test(source) && 'imports what is not production code',
      SECRET_PATTERNS.some((pattern) => pattern.test(source)) && 'holds a secret',
      ...(isOwnFile ? forbiddenTexts.filter(containsText) : []).map(
        ({ description }) => `holds ${description}`,
      ),
    ];
    return findings.filter(Boolean).map((finding) => `${name} ${finding}`);
  });
}
