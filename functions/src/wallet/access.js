import {
  assertAccess,
  getCompanyReference,
  requireAdviser,
  requireCompanyAdmin,
} from '../platform/access.js';
import { findRecord } from '../platform/documents.js';

/** Returns `{ record, company }` if `userId` is an admin of the record's company. */
export async function requireCompanyRecord(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertAccess(record, userId, reference.path);
  return { record, company: await requireCompanyAdmin(userId, record.companyId, transaction) };
}

/** Returns the Company if `userId` is an adviser and is assigned to it. */
export async function requireCompanyAdviser(userId, companyId, transaction) {
  await requireAdviser(userId, transaction);
  const reference = getCompanyReference(companyId);
  const company = await findRecord(reference, transaction);
  assertAccess(company?.advisorId === userId, userId, reference.path);
  return company;
}

/** Returns `{ record, company }` if `userId` is the adviser of the record's company. */
export async function requireAdvisedRecord(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertAccess(record?.companyId, userId, reference.path);
  return { record, company: await requireCompanyAdviser(userId, record.companyId, transaction) };
}
