import { randomUUID } from 'node:crypto';

import { RESUME_BATCH_SIZE } from '@xincheng/domain';

import { HR_JOB } from '../fixtures/career-texts.js';

/** Creates a screening in the company of `admin`. Returns its id. */
export async function createScreeningJob(admin, fields) {
  const job = {
    jobId: randomUUID(),
    companyId: admin.companyId,
    title: '人事专员',
    jd: HR_JOB,
    ...fields,
  };
  const { result } = await admin.call('aiScreen', { action: 'create', ...job });
  return result.jobId;
}

/** Adds `resumes`, each `{ text }` or `{ file }`, in the app's batches. Returns `[{ error }]`. */
export async function addResumes(admin, jobId, resumes) {
  const results = [];
  for (let index = 0; index < resumes.length; index += RESUME_BATCH_SIZE) {
    const batch = resumes.slice(index, index + RESUME_BATCH_SIZE);
    const { result } = await admin.call('aiScreen', { action: 'add', jobId, resumes: batch });
    results.push(...result);
  }
  return results;
}
