import {
  createIntegerSchema,
  idSchema,
  INTERVIEW_QUESTION_COUNT,
  interviewAnswerSchema,
  interviewSetupSchema,
  languageSchema,
} from '@xincheng/domain';
import * as v from 'valibot';

import { createInterviewActions } from './sessions.js';
import { defineCallable } from '../platform/callable.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

const sessionEntries = { sessionId: idSchema, language: languageSchema };

const requestSchema = v.variant('action', [
  v.object({
    action: v.literal('start'),
    ...sessionEntries,
    ...interviewSetupSchema.entries,
  }),
  v.object({
    action: v.literal('answer'),
    ...sessionEntries,
    questionIndex: createIntegerSchema(0, INTERVIEW_QUESTION_COUNT - 1),
    answer: interviewAnswerSchema,
  }),
  v.object({ action: v.literal('continue'), ...sessionEntries }),
]);

export function createInterviewFeature({ cipher, llmClient }) {
  const actions = createInterviewActions({ cipher, llmClient });
  return {
    recordTypes: [defineOwnedRecordType({ cipher, collection: 'InterviewSession' })],
    functions: {
      aiInterview: defineCallable({
        schema: requestSchema,
        handler: (request) => actions[request.input.action](request),
      }),
    },
  };
}
