import { findConflict } from './conflicts.js';
import {
  createEmployeeDocument,
  listEmployeeIdentities,
  writeHeadcount,
} from './employee-documents.js';
import { requireCompanyAdmin } from '../platform/access.js';
import { splitIntoChunks } from '../platform/chunks.js';
import { db } from '../platform/firebase.js';
import { decodeUpload } from '../platform/uploads.js';

// With their search index entries, these rows stay within Firestore's 10 MiB for a transaction.
const CHUNK_ROW_COUNT = 200;

/** Adds to each row its `conflict` with `employees`, which is null for a new one. */
function checkRows(rows, employees) {
  return rows.map((row) => ({ ...row, conflict: findConflict(row.fields, employees) }));
}

async function previewRows({ cipher, companyId }, rows) {
  return checkRows(rows, await listEmployeeIdentities({ cipher, companyId }));
}

/**
 * `knownRoster` is `{ revision, employees }` after the previous chunk. The employees are read again
 * only if someone else has changed them since, such as a second import of the same file.
 */
function storeChunk({ cipher, userId, companyId }, rows, knownRoster) {
  return db.runTransaction(async (transaction) => {
    const company = await requireCompanyAdmin(userId, companyId, transaction);
    const employees =
      company.rosterRevision === knownRoster?.revision
        ? knownRoster.employees
        : await listEmployeeIdentities({ cipher, transaction, companyId });
    const checkedRows = checkRows(rows, employees);
    const newPeople = checkedRows.filter((row) => !row.conflict).map((row) => row.fields);

    const added = [];
    for (const fields of newPeople) {
      const reference = db.collection('Employee').doc();
      added.push(createEmployeeDocument({ cipher, reference, companyId, fields }));
      transaction.create(reference, added.at(-1));
    }
    writeHeadcount(transaction, company, { added });
    const roster = {
      revision: company.rosterRevision + 1,
      employees: [...employees, ...newPeople],
    };
    return { checkedRows, roster };
  });
}

async function storeRows(context, rows) {
  const checkedRows = [];
  let knownRoster = null;
  for (const chunkRows of splitIntoChunks(rows, CHUNK_ROW_COUNT)) {
    const chunk = await storeChunk(context, chunkRows, knownRoster);
    checkedRows.push(...chunk.checkedRows);
    knownRoster = chunk.roster;
  }
  return checkedRows;
}

/**
 * Adds the file's employees who are not stored yet, or with `isPreview` only reports them. A stored
 * employee is never changed, so an interrupted import is finished by repeating it. Returns
 * `{ added, existing, errors }`, each a list of rows with their `sheet` and `row`.
 */
export async function importRoster({ cipher, userId, input: { companyId, file, isPreview } }) {
  await requireCompanyAdmin(userId, companyId);
  const { parseRoster } = await import('./parse-roster.js');
  const { employees, locations, errors } = await parseRoster(decodeUpload(file), file.name);
  const rows = employees.map((fields, index) => ({ fields, location: locations[index] }));
  const processRows = isPreview ? previewRows : storeRows;
  const checkedRows = await processRows({ cipher, userId, companyId }, rows);

  const listRows = (conflict) =>
    checkedRows
      .filter((row) => row.conflict === conflict)
      .map(({ fields, location }) => ({ ...fields, ...location }));
  const numberErrors = listRows('number_taken').map(({ sheet, row, name, employeeNumber }) => ({
    sheet,
    row,
    name,
    code: 'number_taken',
    field: 'employeeNumber',
    value: employeeNumber,
  }));
  return {
    added: listRows(null),
    existing: listRows('duplicate'),
    errors: [...errors, ...numberErrors].sort((first, second) => first.row - second.row),
  };
}
