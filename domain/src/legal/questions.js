import * as v from 'valibot';

import { LIMITS } from '../core/limits.js';
import { createTextSchema, idSchema, languageSchema } from '../core/schemas.js';

/** The app chooses both ids. Repeating a `questionId` replaces that question's reply. */
export const legalQuestionSchema = v.object({
  threadId: idSchema,
  questionId: idSchema,
  question: createTextSchema(LIMITS.messageLength),
  language: languageSchema,
});

/** Returns the message id of the reply to the message `questionId`. */
export function getLegalReplyId(questionId) {
  return `${questionId}-reply`;
}
