import { AppError, scoreExamAttempt } from '@xincheng/domain';

import { findOwnedRecord, requireOwnedRecord } from '../platform/access.js';
import { getRecord, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { hasEntitlement } from '../purchases/index.js';

/** Returns the paper and the keyed questions of one revision, if `userId` may open the paper. */
async function requireAnswerKey(userId, { paperId, revision }) {
  const paper = await getRecord(db.doc(`ExamPaper/${paperId}`));
  if (paper.paid && !(await hasEntitlement(userId, paperId))) {
    throw new AppError('exam_paper_locked', `User ${userId} has no purchase of paper ${paperId}`);
  }
  const { questions } = await getRecord(db.doc(`ExamKey/${paperId}_${revision}`));
  return { paper, questions };
}

/** Scores and stores an attempt. A repeated `attemptId` keeps the first submission. */
export async function submitAttempt({ userId, input: { attemptId, ...submission } }) {
  const { paper, questions } = await requireAnswerKey(userId, submission);
  const result = scoreExamAttempt(questions, submission.answers);
  const reference = db.doc(`Attempt/${attemptId}`);
  await db.runTransaction(async (transaction) => {
    if (await findOwnedRecord(userId, reference, transaction)) return;
    const fields = { ...submission, ...result, ownerId: userId, title: paper.title };
    transaction.create(reference, stampDocument({ ...fields, cert: paper.cert }));
  });
}

/** Returns the questions of the caller's own attempt with their answers and explanations. */
export async function reviewAttempt({ userId, input: { attemptId } }) {
  const attempt = await requireOwnedRecord(userId, db.doc(`Attempt/${attemptId}`));
  const { questions } = await requireAnswerKey(userId, attempt);
  return questions.map((question, index) => ({ ...question, chosenIndex: attempt.answers[index] }));
}
