import { CANDIDATE_STAGES } from '@xincheng/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { getJobReference, queryCandidates } from './jobs.js';
import { assertAccess, canReadCompanyRecord, requireCompanyAdmin } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import { assertRecordExists, findRecord, getTimestamp } from '../platform/documents.js';

// These records belong to a company and name no user, so they outlive an admin's account.

const stagePatchSchema = v.object({ stage: v.picklist(CANDIDATE_STAGES) });

async function applyJobEdit({ transaction, userId, reference, edit }) {
  assertAccess(edit.action === 'delete', userId, `${edit.action} of ScreeningJob`);
  const job = await findRecord(reference, transaction);
  if (!job) return;
  await requireCompanyAdmin(userId, job.companyId, transaction);
  const candidates = await transaction.get(queryCandidates(job.id).select());
  for (const { ref } of candidates.docs) transaction.delete(ref);
  transaction.delete(reference);
}

/** An admin's edit is the only way to the stage `rejected`. */
async function applyCandidateEdit({ transaction, userId, reference, edit }) {
  assertAccess(edit.action !== 'create', userId, 'create of Candidate');
  const candidate = await findRecord(reference, transaction);
  if (!candidate && edit.action === 'delete') return;
  assertRecordExists(candidate, reference);
  await requireCompanyAdmin(userId, candidate.companyId, transaction);

  const updatedAt = getTimestamp();
  if (edit.action === 'update') {
    transaction.update(reference, { ...parseInput(stagePatchSchema, edit.patch), updatedAt });
    return;
  }
  transaction.delete(reference);
  transaction.update(getJobReference(candidate.jobId), {
    candidateCount: FieldValue.increment(-1),
    updatedAt,
  });
}

export const SCREENING_RECORD_TYPES = [
  { collection: 'ScreeningJob', canRead: canReadCompanyRecord, applyEdit: applyJobEdit },
  { collection: 'Candidate', canRead: canReadCompanyRecord, applyEdit: applyCandidateEdit },
];
