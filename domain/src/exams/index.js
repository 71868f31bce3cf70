import * as v from 'valibot';

import { assertParameter } from '../core/errors.js';
import { sumBy } from '../core/money.js';
import { createIntegerSchema, idSchema } from '../core/schemas.js';

export const EXAM_PASS_SCORE = 60;
export const EXAM_OPTION_COUNT = 4;
export const EXAM_MAX_QUESTION_COUNT = 200;
export const CERTIFICATE_ICONS = ['people', 'ledger'];

export const examOptionIndexSchema = createIntegerSchema(0, EXAM_OPTION_COUNT - 1);

/** `answers` holds the chosen option's index for each question, or null where none was chosen. */
export const examSubmissionSchema = v.object({
  attemptId: idSchema,
  paperId: idSchema,
  revision: idSchema,
  answers: v.pipe(v.array(v.nullable(examOptionIndexSchema)), v.maxLength(EXAM_MAX_QUESTION_COUNT)),
});

/**
 * Scores `answers` to `questions` (`[{ topicId, answerIndex }]`) from 0 to 100. The score is rounded
 * down, so that rounding never makes a pass. `topics` are in the order of their first question.
 */
export function scoreExamAttempt(questions, answers) {
  const questionCount = questions.length;
  const isComplete = answers.length === questionCount;
  assertParameter(isComplete, 'answers.length', answers.length, questionCount);

  const topicsById = new Map();
  for (const [index, { topicId, answerIndex }] of questions.entries()) {
    const topic = topicsById.get(topicId) ?? { topicId, correctCount: 0, questionCount: 0 };
    topic.questionCount += 1;
    if (answers[index] === answerIndex) topic.correctCount += 1;
    topicsById.set(topicId, topic);
  }
  const topics = [...topicsById.values()];
  const correctCount = sumBy(topics, (topic) => topic.correctCount);
  const score = Math.floor((100 * correctCount) / questionCount);
  return { score, correctCount, questionCount, topics };
}
