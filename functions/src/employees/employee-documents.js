import { AppError, getInitialEmployeeStatus, recountCompanyEmployees } from '@xincheng/domain';

import { createNameKeys } from './name-keys.js';
import { getCompanyReference } from '../platform/access.js';
import { getTimestamp, getToday, listRecords, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const MAX_IN_FILTER_LENGTH = 30;
// The departments are listed in the Company document, which every admin screen reads.
const MAX_DEPARTMENT_COUNT = 500;

export function splitIntoChunks(items, chunkLength) {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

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

/** Writes the company's counts after `changes`, which `recountCompanyEmployees` describes. */
export function writeHeadcount(transaction, company, changes) {
  const counts = recountCompanyEmployees(company, changes);
  if (counts.departments.length > MAX_DEPARTMENT_COUNT) {
    throw new AppError(
      'employee_department_limit',
      `Company would have ${counts.departments.length} departments, limit ${MAX_DEPARTMENT_COUNT}`,
      { limit: MAX_DEPARTMENT_COUNT },
    );
  }
  transaction.update(getCompanyReference(company.id), { ...counts, updatedAt: getTimestamp() });
}

/** Returns, decrypted, the company's employees who share a name or a number with any of `people`. */
export async function listSimilarEmployees({ cipher, transaction, companyId, people }) {
  const employees = db.collection('Employee').where('companyId', '==', companyId);
  const queries = ['name', 'employeeNumber'].flatMap((field) => {
    const values = [...new Set(people.map((person) => person[field]).filter(Boolean))];
    return splitIntoChunks(values, MAX_IN_FILTER_LENGTH).map((chunk) =>
      employees.where(field, 'in', chunk).select('name', 'employeeNumber', 'encrypted'),
    );
  });
  const results = await Promise.all(queries.map((query) => listRecords(query, transaction)));
  const recordsById = new Map(results.flat().map((record) => [record.id, record]));
  return [...recordsById.values()].map((record) =>
    cipher.decryptRecord(`Employee/${record.id}`, record),
  );
}
