import { randomUUID } from 'node:crypto';

import { createServer } from '../../../dev/backend/server.js';
import { JAVA_JOB } from '../../../test/fixtures/career-texts.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { db } from '../platform/firebase.js';

const server = createServer();
let user;

const setBehavior = (behavior) => server.llmClient.setBehavior(user.id, behavior);
const continueSession = (sessionId, caller = user) =>
  caller.call('aiInterview', { action: 'continue', sessionId });
const sendAnswer = (sessionId, questionIndex, answer) =>
  user.call('aiInterview', { action: 'answer', sessionId, questionIndex, answer });

async function startSession(fields) {
  const request = {
    action: 'start',
    sessionId: randomUUID(),
    role: '后端工程师',
    jd: JAVA_JOB,
    ...fields,
  };
  return (await user.call('aiInterview', request)).result;
}

async function answerQuestions(answers) {
  let session = await startSession();
  for (const [index, answer] of answers.entries()) {
    session = (await sendAnswer(session.id, index, answer)).result;
  }
  return session;
}

beforeEach(async () => {
  user = await grantAiConsent(await server.createUser());
});

test('starts with one question about the role', async () => {
  expect(await startSession()).toMatchObject({
    status: 'in_progress',
    qa: [{ q: '【测试模型】请简单介绍自己，并说说为什么想做后端工程师。', a: null }],
  });
});

test('a repeated start returns the same session', async () => {
  const session = await startSession();
  expect(await startSession({ sessionId: session.id })).toEqual(session);
});

test('refuses to start with the id of another user’s session', async () => {
  const { id: sessionId } = await startSession();
  user = await server.createUser();
  await expect(startSession({ sessionId })).rejects.toMatchObject({ code: 'forbidden' });
});

test('asks in the language of the app', async () => {
  const { qa } = await startSession({ language: 'en' });
  expect(qa[0].q).toMatch(/^\[Test model\] Introduce yourself/);
});

test('scores each competency after five answers, and their mean', async () => {
  const session = await answerQuestions(['一', '一二', '一二三', '一二三四', '12345']);
  expect(session.competencies.map(({ score }) => score)).toEqual([21, 22, 23, 24, 50]);
  expect(session).toMatchObject({ status: 'scored', score: 28, strategy: expect.any(String) });
});

test('fails on a score outside 0 to 100', async () => {
  const { id } = await answerQuestions(['一', '二', '三', '四']);
  const assessment = { score: 101, comment: '好', suggestedAnswer: '好' };
  const names = ['motivation', 'expertise', 'problem_solving', 'collaboration', 'growth'];
  const competencies = Object.fromEntries(names.map((name) => [name, assessment]));
  await server.llmClient.setReply(user.id, { competencies, strategy: '好' });
  expect((await sendAnswer(id, 4, '五')).result.status).toBe('failed');
});

test.each([
  ['timeout', 'timeout', 'in_progress'],
  ['refuse', 'refused', 'failed'],
  ['garbage', 'failed', 'failed'],
])('keeps the answer after %s, reporting %s and status %s', async (behavior, aiStatus, status) => {
  const { id } = await startSession();
  await setBehavior(behavior);
  expect(await sendAnswer(id, 0, '我的回答')).toMatchObject({
    status: aiStatus,
    result: { status, aiStatus, qa: [{ a: '我的回答' }] },
  });
});

test.each(['timeout', 'garbage'])('resumes a session after %s', async (behavior) => {
  await setBehavior(behavior);
  const { id } = await startSession();
  await setBehavior('answer');
  expect((await continueSession(id)).result).toMatchObject({
    status: 'in_progress',
    qa: [{ a: null }],
  });
});

test('accepts a replacement for a refused answer', async () => {
  const { id } = await answerQuestions(['#fake-refuse']);
  const { result } = await sendAnswer(id, 0, '换一种说法');
  expect(result).toMatchObject({ status: 'in_progress', qa: [{ a: '换一种说法' }, { a: null }] });
});

test('applies a repeated answer once', async () => {
  const { id } = await answerQuestions(['一']);
  expect((await sendAnswer(id, 0, '一')).result.qa).toMatchObject([{ a: '一' }, { a: null }]);
});

test('refuses a different answer to an earlier question', async () => {
  const { id } = await answerQuestions(['一']);
  await expect(sendAnswer(id, 0, '二')).rejects.toMatchObject({
    code: 'interview_question_closed',
  });
});

test('adds one question when two retries race', async () => {
  await setBehavior('timeout');
  const { id } = await startSession();
  await setBehavior('answer');
  await Promise.all([continueSession(id), continueSession(id)]);
  expect((await continueSession(id)).result.qa).toHaveLength(1);
});

test('stores the answers and the job description encrypted', async () => {
  const { id } = await answerQuestions(['保密的回答']);
  const storedText = JSON.stringify((await db.doc(`InterviewSession/${id}`).get()).data());
  expect(storedText).not.toMatch(/保密的回答|交易系统/);
});

test("refuses another user's session", async () => {
  const { id } = await startSession();
  await expect(continueSession(id, await server.createUser())).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('refuses an edit of the score', async () => {
  const { id: recordId } = await startSession();
  const edit = {
    collection: 'InterviewSession',
    action: 'update',
    recordId,
    patch: { score: 100 },
  };
  await expect(user.edit(edit)).rejects.toMatchObject({ code: 'forbidden' });
});

test('deletes the sessions with the account', async () => {
  const { id } = await startSession();
  await user.call('deleteAccount');
  expect((await db.doc(`InterviewSession/${id}`).get()).exists).toBe(false);
});
