import { createServer } from '../../../dev/backend/server.js';
import {
  createPaperDocuments,
  publish,
  readExamContent,
} from '../../../scripts/publishers/exams.js';
import { buyItem, submitAnswers } from '../../../test/support/purchases.js';
import { findRecord, getRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// The first three answers of hr-basics are A, B, A; this gets the first two right.
const ANSWERS = [0, 1, 3, ...Array(17).fill(null)];
const LOCKED = { code: 'exam_paper_locked' };

const server = createServer();
const { papers } = readExamContent();
let user;
let freePaper;
let paidPaper;

const findAttempt = (attemptId) => findRecord(db.doc(`Attempt/${attemptId}`));
const reviewAttempt = (caller, attemptId) => caller.call('reviewAttempt', { attemptId });

beforeEach(async () => {
  await publish();
  freePaper = await getRecord(db.doc('ExamPaper/hr-basics'));
  paidPaper = await getRecord(db.doc('ExamPaper/hr-mock'));
  user = await server.createUser();
});

describe('the published content', () => {
  test.each(papers)('spreads the answers of $id evenly over the options', ({ questions }) => {
    const countAnswers = (index) =>
      questions.filter(({ answerIndex }) => answerIndex === index).length;
    expect([0, 1, 2, 3].map(countAnswers)).toEqual([5, 5, 5, 5]);
  });

  test('keeps answers and explanations out of the questions that a client reads', async () => {
    const { questions } = await getRecord(db.doc('ExamQuestions/hr-mock'));
    expect(new Set(questions.flatMap(Object.keys))).toEqual(new Set(['text', 'options']));
  });

  test("keeps the questions out of a paid paper's listing", () => {
    expect(paidPaper).not.toHaveProperty('questions');
  });
});

describe('submitAttempt', () => {
  test('scores a free paper on the server', async () => {
    const attemptId = await submitAnswers(user, freePaper, ANSWERS);
    expect(await findAttempt(attemptId)).toMatchObject({ score: 10, correctCount: 2 });
  });

  test('keeps the first submission of a repeated attempt id', async () => {
    const attemptId = await submitAnswers(user, freePaper, ANSWERS);
    await submitAnswers(user, freePaper, Array(20).fill(0), attemptId);
    expect(await findAttempt(attemptId)).toMatchObject({ score: 10 });
  });

  test('refuses answers of another length', async () => {
    await expect(submitAnswers(user, freePaper, [0])).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('refuses a paid paper that was not bought', async () => {
    await expect(submitAnswers(user, paidPaper, ANSWERS)).rejects.toMatchObject(LOCKED);
  });

  test("does not open a paid paper's key through a free paper", async () => {
    const paper = { ...freePaper, revision: paidPaper.revision };
    await expect(submitAnswers(user, paper, ANSWERS)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('reviewAttempt', () => {
  test('returns the chosen and the correct option with the explanation', async () => {
    const questions = await reviewAttempt(user, await submitAnswers(user, freePaper, ANSWERS));
    expect(questions[2]).toMatchObject({
      chosenIndex: 3,
      answerIndex: 0,
      explanation: { zh: expect.stringContaining('第三十七条') },
    });
  });

  test("refuses another user's attempt", async () => {
    const attemptId = await submitAnswers(await server.createUser(), freePaper, ANSWERS);
    await expect(reviewAttempt(user, attemptId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a paid paper after its refund', async () => {
    const purchase = await buyItem(user, { paperId: paidPaper.id });
    const attemptId = await submitAnswers(user, paidPaper, ANSWERS);
    const receipt = JSON.stringify({
      ...JSON.parse(purchase.receipt),
      revokedAt: '2027-01-07T00:00:00.000Z',
    });
    await user.call('verifyPurchase', { ...purchase, receipt });
    await expect(reviewAttempt(user, attemptId)).rejects.toMatchObject(LOCKED);
  });

  test('shows the questions that were answered after the paper is revised', async () => {
    const attemptId = await submitAnswers(user, freePaper, ANSWERS);
    const paper = papers.find(({ id }) => id === freePaper.id);
    const documents = createPaperDocuments({ ...paper, questions: paper.questions.slice(5) });
    await Promise.all(Object.entries(documents).map(([path, fields]) => db.doc(path).set(fields)));
    expect(await reviewAttempt(user, attemptId)).toHaveLength(20);
  });
});

test('a queued edit cannot change a score', async () => {
  const recordId = await submitAnswers(user, freePaper, ANSWERS);
  const edit = { collection: 'Attempt', action: 'update', recordId, patch: { score: 100 } };
  await expect(user.edit(edit)).rejects.toMatchObject({ code: 'forbidden' });
});

test('account deletion removes the attempts', async () => {
  const attemptId = await submitAnswers(user, freePaper, ANSWERS);
  await user.call('deleteAccount');
  expect(await findAttempt(attemptId)).toBeNull();
});
