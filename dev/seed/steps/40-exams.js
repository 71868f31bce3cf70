import { EXAM_OPTION_COUNT } from '@xincheng/domain';

import { getRecord } from '../../../functions/src/platform/documents.js';
import { db } from '../../../functions/src/platform/firebase.js';
import { buyItem, submitAnswers } from '../../../test/support/purchases.js';

/** Takes a paper and gets the questions at `wrongIndexes` wrong. Returns the attempt id. */
async function takePaper(user, paperId, wrongIndexes) {
  const paper = await getRecord(db.doc(`ExamPaper/${paperId}`));
  const { questions } = await getRecord(db.doc(`ExamKey/${paperId}_${paper.revision}`));
  const answers = questions.map(({ answerIndex }, index) =>
    wrongIndexes.includes(index) ? (answerIndex + 1) % EXAM_OPTION_COUNT : answerIndex,
  );
  return submitAnswers(user, paper, answers);
}

async function takePersonalityTest(user, testId) {
  const { questions } = await getRecord(db.doc(`PersonalityTest/${testId}`));
  const answers = questions.map(({ options }, index) => (index % 5) % options.length);
  return user.edit({ collection: 'TestResult', action: 'create', patch: { testId, answers } });
}

/** The employee owns the accounting mock exam. The HR mock exam stays locked for everyone. */
export async function seed(demo) {
  const { employee } = demo.accounts;
  await buyItem(employee, { paperId: 'accounting-mock' });
  await takePaper(employee, 'accounting-basics', [1, 3, 5, 7, 8, 11, 13, 15, 19]);
  await takePaper(employee, 'accounting-basics', [8, 15, 19]);
  demo.attemptId = await takePaper(employee, 'accounting-mock', [4, 5, 12, 14, 15]);
  await takePersonalityTest(employee, 'team-role');
  demo.testResultId = await takePersonalityTest(employee, 'work-type');
}
