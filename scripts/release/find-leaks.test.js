import { findLeaks, listForbiddenTexts } from './find-leaks.js';

const forbiddenTexts = listForbiddenTexts({ LLM_API_KEY: 'a-configured-secret-value' });
const [{ text: paidQuestion }] = forbiddenTexts;

test.each([
  ['dev/demo-accounts.js', Buffer.from(''), 'is not production code'],
  [
    'functions/index.js',
    Buffer.from("import { x } from '../test/fakes/x.js';"),
    'imports what is not production code',
  ],
  ['functions/.env', Buffer.from('WECHAT_APP_SECRET=abc'), 'holds a secret'],
  ['index.hbc', Buffer.from(paidQuestion, 'utf16le'), 'holds a paid question'],
  ['index.hbc', Buffer.from('a-configured-secret-value'), 'holds the value of LLM_API_KEY'],
])('%s is refused when it is or holds what must not ship', (name, bytes, expectedFinding) => {
  expect(findLeaks([{ name, bytes }], forbiddenTexts)).toEqual([`${name} ${expectedFinding}`]);
});

test('production code passes', () => {
  const file = { name: 'mobile/src/App.jsx', bytes: Buffer.from("import { x } from './theme';") };
  expect(findLeaks([file], forbiddenTexts)).toEqual([]);
});
