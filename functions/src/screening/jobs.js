import { assertAccess, requireCompanyAdmin } from '../platform/access.js';
import { findRecord, getRecord, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { findProtectedDetails, parseJob } from '../resume/index.js';

export const getJobReference = (jobId) => db.doc(`ScreeningJob/${jobId}`);
export const getCandidateReference = (candidateId) => db.doc(`Candidate/${candidateId}`);
export const queryCandidates = (jobId) => db.collection('Candidate').where('jobId', '==', jobId);

/** Returns the decrypted ScreeningJob if `userId` is an admin of its company. */
export async function requireJob({ cipher, userId, jobId }) {
  const reference = getJobReference(jobId);
  const record = await getRecord(reference);
  await requireCompanyAdmin(userId, record.companyId);
  return cipher.decryptRecord(reference.path, record);
}

/**
 * Stores the job once per `jobId`, with its parsed `requirements`, so that all its candidates meet
 * the same ones.
 */
export async function createJob({ cipher, userId, input: { jobId, companyId, title, jd } }) {
  await requireCompanyAdmin(userId, companyId);
  const reference = getJobReference(jobId);
  const encrypted = cipher.encryptFields(reference.path, {
    jd,
    requirements: parseJob(jd),
    ignoredRequirements: findProtectedDetails(jd),
  });
  await db.runTransaction(async (transaction) => {
    const storedJob = await findRecord(reference, transaction);
    assertAccess(!storedJob || storedJob.companyId === companyId, userId, reference.path);
    if (storedJob) return;
    transaction.create(
      reference,
      stampDocument({ companyId, title, candidateCount: 0, encrypted }),
    );
  });
  return { status: 'ok', result: { jobId } };
}
