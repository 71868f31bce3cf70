import * as v from 'valibot';

import { documentTextSchema } from '../ai/index.js';
import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import { createTextSchema } from '../core/schemas.js';

export const CANDIDATE_STAGES = ['new', 'screened', 'interviewed', 'rejected'];

/** Four files at the upload limit, as base64, stay below a function's 32 MB request limit. */
export const RESUME_BATCH_SIZE = 4;

export const DELEGATED_INTERVIEW_SERVICE_ID = 'delegated-interview';

export const screeningJobSchema = v.object({
  title: createTextSchema(LIMITS.nameLength),
  jd: documentTextSchema,
});

export const pastedResumeSchema = v.object({ text: documentTextSchema });

export function assertCandidateCount(candidateCount) {
  const limit = LIMITS.candidateCount;
  if (candidateCount > limit) {
    const message = `candidateCount would be ${candidateCount}, limit ${limit}`;
    throw new AppError('screening_too_many_candidates', message, { limit });
  }
}

/** True when the model has yet to review the candidate, and another attempt could succeed. */
export function needsCandidateReview({ aiStatus, stage }) {
  return aiStatus !== 'ok' && aiStatus !== 'refused' && stage !== 'rejected';
}
