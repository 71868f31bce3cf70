import { AppError, DELEGATED_INTERVIEW_SERVICE_ID } from '@xincheng/domain';

import { getCandidateReference, requireJob } from './jobs.js';
import { createServiceOrder } from '../orders/index.js';
import { assertAccess } from '../platform/access.js';
import { findRecord, getRecord, getTimestamp } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// The byte order mark makes Windows and Android viewers read the file as UTF-8.
const toTextFile = (name, text) => ({ name: `${name}.txt`, bytes: Buffer.from(`\uFEFF${text}`) });

/** A candidate belongs to one order at a time. A retry of `orderId` is not a second delegation. */
async function assertDelegable(candidate, orderId) {
  if (!candidate.orderId || candidate.orderId === orderId) return;
  const order = await findRecord(db.doc(`ServiceOrder/${candidate.orderId}`));
  if (order && order.status !== 'cancelled') {
    throw new AppError(
      'screening_already_delegated',
      `Candidate ${candidate.id} belongs to order ${order.id}`,
    );
  }
}

/** Orders first-round interviews, with the job description and the resumes in the order's thread. */
export async function delegateInterviews({ cipher, userId, input }) {
  const { jobId, orderId, shownPriceFen, note } = input;
  const job = await requireJob({ cipher, userId, jobId });
  const references = [...new Set(input.candidateIds)].map(getCandidateReference);
  const candidates = await Promise.all(
    references.map(async (reference) => {
      const record = await getRecord(reference);
      assertAccess(record.jobId === jobId, userId, `${reference.path} through job ${jobId}`);
      await assertDelegable(record, orderId);
      return cipher.decryptRecord(reference.path, record);
    }),
  );

  await createServiceOrder({
    cipher,
    userId,
    orderId,
    shownPriceFen,
    note,
    serviceId: DELEGATED_INTERVIEW_SERVICE_ID,
    companyId: job.companyId,
    // These two mark the service's materials as provided.
    answers: {
      role: `${job.title} × ${candidates.length}`,
      resumes: candidates.map(({ name }) => name).join('、'),
    },
    attachments: [
      toTextFile(`JD-${job.title}`, job.jd),
      ...candidates.map(({ name, resumeText }) => toTextFile(name, resumeText)),
    ],
  });

  const batch = db.batch();
  for (const reference of references)
    batch.update(reference, { orderId, updatedAt: getTimestamp() });
  await batch.commit();
  return { status: 'ok', result: { orderId } };
}
