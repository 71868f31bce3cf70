import { AppError, assertUploadSize, LIMITS, sumBy, toChinaDay } from '@xincheng/domain';

import { findConflict } from './conflicts.js';
import { HEADER_SEARCH_ROW_COUNT, listMissingFields, REQUIRED_FIELDS } from './roster/columns.js';
import { findTables } from './roster/find-tables.js';
import { parseTableRows } from './roster/parse-rows.js';
import { readCsvSheets } from './roster/read-csv.js';
import { readWorkbookSheets } from './roster/read-workbook.js';
import { isZipFile } from '../platform/uploads.js';

const TEXT_FILE_PATTERN = /\.(csv|tsv|txt)$/i;
const MAX_QUOTED_LENGTH = 30;

async function readSheets(buffer, fileName) {
  if (isZipFile(buffer)) return readWorkbookSheets(buffer);
  if (TEXT_FILE_PATTERN.test(fileName)) return readCsvSheets(buffer);
  throw new AppError('roster_format', 'The file is not XLSX, and fileName is not CSV, TSV or TXT');
}

/** Names the first required column that the row most like a header lacks. */
function createHeaderError(sheets) {
  const [[field]] = sheets
    .flatMap((sheet) => sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(listMissingFields))
    .concat([REQUIRED_FIELDS])
    .filter((fields) => fields.length > 0)
    .sort((first, second) => first.length - second.length);
  return new AppError(`roster_no_${field}_column`, `No header row has a column for ${field}`);
}

function findRosterTables(sheets) {
  const limit = LIMITS.rosterRowCount;
  const tables = sheets.flatMap((sheet) => findTables(sheet, limit));
  if (tables.length === 0) throw createHeaderError(sheets);
  const rowCount = sumBy(tables, (table) => table.rows.length);
  if (rowCount === 0) throw new AppError('roster_empty', 'The file has a header and no employee');
  if (rowCount > limit) {
    throw new AppError('roster_too_long', `The file has more than ${limit} employees`, { limit });
  }
  return tables;
}

/** A misplaced cell can hold an identity number, which no error may repeat. */
function quoteCell(text = '') {
  return text.replace(/\d{10,}/g, '…').slice(0, MAX_QUOTED_LENGTH);
}

function describeError({ sheetName, rowNumber, texts }, { code, field }) {
  return {
    sheet: sheetName,
    row: rowNumber,
    name: quoteCell(texts.name),
    code,
    field,
    value: field === 'idLast4' ? '' : quoteCell(texts[field]),
    message: `Row ${rowNumber}: ${code}${field ? ` in ${field}` : ''}`,
  };
}

/**
 * Reads an XLSX or CSV roster, as docs/roster.md describes. Resolves to:
 * - `employees`: outputs of `employeeSchema`;
 * - `locations`: the `{ sheet, row }` of each of them;
 * - `errors`: one `{ sheet, row, name, code, field, value, message }` for each other row.
 *
 * Rejects with an AppError when the file as a whole cannot be used.
 */
export async function parseRoster(buffer, fileName, today = toChinaDay(new Date().toISOString())) {
  assertUploadSize(buffer.length);
  const tables = findRosterTables(await readSheets(buffer, fileName));
  const roster = { employees: [], errors: [], locations: [] };
  for (const row of tables.flatMap((table) => parseTableRows(table, today))) {
    const conflict = row.employee && findConflict(row.employee, roster.employees);
    const error = conflict ? { code: conflict, field: 'employeeNumber' } : row.error;
    if (error) {
      roster.errors.push(describeError(row, error));
    } else {
      roster.employees.push(row.employee);
      roster.locations.push({ sheet: row.sheetName, row: row.rowNumber });
    }
  }
  return roster;
}
