import {
  amountFenSchema,
  createOptionalTextSchema,
  idSchema,
  languageSchema,
  LIMITS,
  orderIdSchema,
  pastedResumeSchema,
  RESUME_BATCH_SIZE,
  screeningJobSchema,
  uploadSchema,
} from '@xincheng/domain';
import * as v from 'valibot';

import { addCandidates } from './add-candidates.js';
import { delegateInterviews } from './delegate-interviews.js';
import { createJob } from './jobs.js';
import { SCREENING_RECORD_TYPES } from './record-types.js';
import { reviewCandidates } from './review-candidates.js';
import { defineCallable } from '../platform/callable.js';

const HANDLERS_BY_ACTION = {
  create: createJob,
  add: addCandidates,
  review: reviewCandidates,
  delegate: delegateInterviews,
};

const resumeSourceSchema = v.union([v.object({ file: uploadSchema }), pastedResumeSchema]);

const requestSchema = v.variant('action', [
  v.object({
    action: v.literal('create'),
    jobId: idSchema,
    companyId: idSchema,
    ...screeningJobSchema.entries,
  }),
  v.object({
    action: v.literal('add'),
    jobId: idSchema,
    resumes: v.pipe(v.array(resumeSourceSchema), v.nonEmpty(), v.maxLength(RESUME_BATCH_SIZE)),
  }),
  v.object({ action: v.literal('review'), jobId: idSchema, language: languageSchema }),
  v.object({
    action: v.literal('delegate'),
    jobId: idSchema,
    orderId: orderIdSchema,
    candidateIds: v.pipe(v.array(idSchema), v.nonEmpty(), v.maxLength(LIMITS.candidateCount)),
    shownPriceFen: v.nullable(amountFenSchema),
    note: v.optional(createOptionalTextSchema(LIMITS.noteLength), ''),
  }),
]);

export function createScreeningFeature({ cipher, llmClient }) {
  return {
    recordTypes: SCREENING_RECORD_TYPES,
    functions: {
      aiScreen: defineCallable({
        memory: '1GiB',
        // A review of 50 candidates is five rounds of calls, each of up to 30 s.
        timeoutSeconds: 180,
        schema: requestSchema,
        handler: (request) =>
          HANDLERS_BY_ACTION[request.input.action]({ ...request, cipher, llmClient }),
      }),
    },
  };
}
