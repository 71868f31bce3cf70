import { createServer } from '../../../dev/backend/server.js';
import { publish, readPersonalityTests } from '../../../scripts/publishers/personality.js';
import { findRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// The position of the `spark` option in each question of team-role.
const SPARK_ANSWERS = [0, 2, 3, 1, 2, 0, 1, 3];

const server = createServer();
const tests = readPersonalityTests();
let user;

const findResult = (resultId) => findRecord(db.doc(`TestResult/${resultId}`));

function saveResult(author, fields, recordId) {
  const patch = { testId: 'team-role', answers: SPARK_ANSWERS, ...fields };
  return author.edit({ collection: 'TestResult', action: 'create', recordId, patch });
}

beforeAll(publish);
beforeEach(async () => {
  user = await server.createUser();
});

test('each of the 20 published results has its own description', () => {
  const results = tests.flatMap((test) => Object.values(test.results));
  expect(new Set(results.map(({ description }) => description.zh)).size).toBe(20);
});

test('each axis of the work types has seven questions, so that none can tie', () => {
  const { questions } = tests.find(({ id }) => id === 'work-type');
  const countQuestions = (traitId) =>
    questions.filter(({ options }) => options.some((option) => option.traitId === traitId)).length;
  expect([...'EISNTFJP'].map(countQuestions)).toEqual([7, 7, 7, 7, 7, 7, 7, 7]);
});

test('the server derives the type and ignores one that the client sends', async () => {
  expect(await findResult(await saveResult(user, { type: 'anchor' }))).toMatchObject({
    type: 'spark',
    traitCounts: { spark: 8, engine: 0, glue: 0, anchor: 0 },
  });
});

test('an unfinished questionnaire is refused', async () => {
  await expect(saveResult(user, { answers: [0] })).rejects.toMatchObject({ code: 'invalid_input' });
});

test("another user's result cannot be replaced", async () => {
  const recordId = await saveResult(await server.createUser());
  await expect(saveResult(user, {}, recordId)).rejects.toMatchObject({ code: 'forbidden' });
});

test('the owner deletes a result', async () => {
  const recordId = await saveResult(user);
  await user.edit({ collection: 'TestResult', action: 'delete', recordId });
  expect(await findResult(recordId)).toBeNull();
});

test('account deletion removes the results', async () => {
  const recordId = await saveResult(user);
  await user.call('deleteAccount');
  expect(await findResult(recordId)).toBeNull();
});
