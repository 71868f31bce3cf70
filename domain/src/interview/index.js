import * as v from 'valibot';

import { documentTextSchema } from '../ai/index.js';
import { LIMITS } from '../core/limits.js';
import { createTextSchema } from '../core/schemas.js';

/** An interview has one question for each competency, in this order. */
export const INTERVIEW_COMPETENCIES = [
  'motivation',
  'expertise',
  'problem_solving',
  'collaboration',
  'growth',
];

export const INTERVIEW_QUESTION_COUNT = INTERVIEW_COMPETENCIES.length;
export const INTERVIEW_ANSWER_MAX_LENGTH = 1500;

export const interviewSetupSchema = v.object({
  role: createTextSchema(LIMITS.nameLength),
  jd: documentTextSchema,
});

export const interviewAnswerSchema = createTextSchema(INTERVIEW_ANSWER_MAX_LENGTH);

/**
 * Returns the index in `session.qa` of the question that accepts an answer, or null while it is the
 * model's turn. An answer that the model refused can be replaced.
 */
export function findOpenQuestionIndex({ qa, aiStatus }) {
  const isOpen = qa.length > 0 && (qa.at(-1).a === null || aiStatus === 'refused');
  return isOpen ? qa.length - 1 : null;
}
