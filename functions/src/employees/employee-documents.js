import { AppError, getInitialEmployeeStatus, recountCompanyEmployees } from '@xincheng/domain';

import { createNameKeys } from './name-keys.js';
import { getCompanyReference } from '../platform/access.js';
import { getTimestamp, getToday, listRecords, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// The departments are listed in the Company document, which every admin screen reads.
const MAX_DEPARTMENT_COUNT = 500;

/** Returns the stored form of an output of `employeeSchema`, without its status. */
export function toEmployeeFields({ cipher, reference, fields }) {
  const { idLast4, status, ...plainFields } = fields;
  return {
    ...plainFields,
    ...createNameKeys(fields),
    encrypted: cipher.encryptFields(reference.path, { idLast4 }),
  };
}

export function createEmployeeDocument({ cipher, reference, companyId, fields }) {
  return stampDocument({
    ...toEmployeeFields({ cipher, reference, fields }),
    companyId,
    status: fields.status ?? getInitialEmployeeStatus(fields, getToday()),
    lastEventDate: null,
    isArchived: false,
    walletUserId: null,
    hasGrants: false,
  });
}

/**
 * Writes the company's counts after `changes`, which `recountCompanyEmployees` describes, and
 * advances its `rosterRevision`. Every edit and import of employees calls it.
 */
export function writeHeadcount(transaction, company, changes) {
  const counts = recountCompanyEmployees(company, changes);
  if (counts.departments.length > MAX_DEPARTMENT_COUNT) {
    throw new AppError(
      'employee_department_limit',
      `Company would have ${counts.departments.length} departments, limit ${MAX_DEPARTMENT_COUNT}`,
      { limit: MAX_DEPARTMENT_COUNT },
    );
  }
  transaction.update(getCompanyReference(company.id), {
    ...counts,
    rosterRevision: company.rosterRevision + 1,
    updatedAt: getTimestamp(),
  });
}

/** Returns, decrypted, what identifies each employee of the company who matches `filter`, if any. */
export async function listEmployeeIdentities({ cipher, transaction, companyId, filter }) {
  const allEmployees = db.collection('Employee').where('companyId', '==', companyId);
  const query = filter ? allEmployees.where(filter) : allEmployees;
  const records = await listRecords(
    query.select('name', 'employeeNumber', 'encrypted'),
    transaction,
  );
  return records.map((record) => cipher.decryptRecord(`Employee/${record.id}`, record));
}
