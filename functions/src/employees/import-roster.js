import { findConflict } from './conflicts.js';
import {
  createEmployeeDocument,
  listSimilarEmployees,
  splitIntoChunks,
  writeHeadcount,
} from './employee-documents.js';
import { requireCompanyAdmin } from '../platform/access.js';
import { db } from '../platform/firebase.js';
import { decodeUpload } from '../platform/uploads.js';

const CHUNK_ROW_COUNT = 300;

/** Adds to each row its `conflict` with the stored employees, which is null for a new one. */
async function findRowConflicts({ cipher, transaction, companyId }, rows) {
  const people = rows.map((row) => row.fields);
  const employees = await listSimilarEmployees({ cipher, transaction, companyId, people });
  return rows.map((row) => ({ ...row, conflict: findConflict(row.fields, employees) }));
}

/** Every employee write also writes the Company, so two imports at once cannot both add a row. */
function storeChunk({ cipher, userId, companyId }, rows) {
  return db.runTransaction(async (transaction) => {
    const company = await requireCompanyAdmin(userId, companyId, transaction);
    const checkedRows = await findRowConflicts({ cipher, transaction, companyId }, rows);
    const added = [];
    for (const { fields } of checkedRows.filter((row) => !row.conflict)) {
      const reference = db.collection('Employee').doc();
      added.push(createEmployeeDocument({ cipher, reference, companyId, fields }));
      transaction.create(reference, added.at(-1));
    }
    writeHeadcount(transaction, company, { added });
    return checkedRows;
  });
}

async function storeRows(context, rows) {
  const checkedRows = [];
  for (const chunk of splitIntoChunks(rows, CHUNK_ROW_COUNT)) {
    checkedRows.push(...(await storeChunk(context, chunk)));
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
  const processRows = isPreview ? findRowConflicts : storeRows;
  const checkedRows = await processRows({ cipher, userId, companyId }, rows);

  const listRows = (conflict) =>
    checkedRows
      .filter((row) => row.conflict === conflict)
      .map(({ fields, location }) => ({ ...fields, ...location }));
  const numberErrors = listRows('number_taken').map(({ sheet, row, name, employeeNumber }) => ({
    ...{ sheet, row, name },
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
