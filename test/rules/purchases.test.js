import { setUpRules } from '../support/rules.js';

const PUBLISHED_PATHS = ['Certificate/hr', 'ExamPaper/paid', 'PersonalityTest/work-type'];
const OWNED_PATHS = [
  'Purchase/purchase',
  'Entitlement/alice_paid',
  'Attempt/attempt',
  'TestResult/result',
];
const SERVER_PATHS = [
  'ExamKey/paid_1',
  'ExamKey/free_1',
  'PurchaseIntent/intent',
  'StoreRevocation/purchase',
];

const documents = {
  ...Object.fromEntries(
    [...PUBLISHED_PATHS, ...OWNED_PATHS, ...SERVER_PATHS].map((path) => [
      path,
      { ownerId: 'alice' },
    ]),
  ),
  'ExamQuestions/free': { paid: false },
  'ExamQuestions/paid': { paid: true },
  'ExamQuestions/other-paid': { paid: true },
};
const rules = setUpRules(documents);

test.each([...PUBLISHED_PATHS, 'ExamQuestions/free'])('any user reads %s', async (path) => {
  expect(await rules.canRead('bob', path)).toBe(true);
});

test.each(Object.keys(documents))('a guest cannot read %s', async (path) => {
  expect(await rules.canRead(null, path)).toBe(false);
});

test.each(OWNED_PATHS)('the owner reads %s', async (path) => {
  expect(await rules.canRead('alice', path)).toBe(true);
});

test.each(OWNED_PATHS)('another user cannot read %s', async (path) => {
  expect(await rules.canRead('bob', path)).toBe(false);
});

test.each(SERVER_PATHS)('not even the buyer reads %s', async (path) => {
  expect(await rules.canRead('alice', path)).toBe(false);
});

test.each(Object.keys(documents))('no client writes %s', async (path) => {
  expect(await rules.canWrite('alice', path)).toBe(false);
});

describe("a paid paper's questions", () => {
  test('are readable by its buyer', async () => {
    expect(await rules.canRead('alice', 'ExamQuestions/paid')).toBe(true);
  });

  test('are not readable without a purchase', async () => {
    expect(await rules.canRead('bob', 'ExamQuestions/paid')).toBe(false);
  });

  test('are not readable by the buyer of another paper', async () => {
    expect(await rules.canRead('alice', 'ExamQuestions/other-paid')).toBe(false);
  });

  test('cannot be listed', async () => {
    expect(await rules.canList('alice', 'ExamQuestions')).toBe(false);
  });
});
