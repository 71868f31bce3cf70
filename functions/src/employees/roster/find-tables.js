import { AppError } from '@xincheng/domain';

import {
  HEADER_SEARCH_ROW_COUNT,
  listMissingFields,
  matchColumns,
  REQUIRED_FIELDS,
} from './columns.js';

// Control and format characters, except tabs, line breaks and the zero-width joiner.
const INVISIBLE_PATTERN = /(?![\t\n\r\u200D])[\p{Cc}\p{Cf}]/gu;
// Longer than any field allows, so a cut cell is still refused.
const MAX_CELL_LENGTH = 500;
const PLACEHOLDER_PATTERN = /^([-–—/\\]+|无|暂无|n\/?a|null|none)$/i;
const FOOTER_PATTERNS = [
  /^([合总小]\s*计|共\s*计?\s*\d|#)/,
  /^(备\s*注|说\s*明|注|制表|填表|审核|审批|导出|打印)(人|日期|时间)?\s*([:：\d]|$)/,
  /^((sub|grand )?total|notes?)\s*([:\d]|$)/i,
];

/** Removes invisible characters, and the `'0012` or `="0012"` that exports use to force text. */
function cleanCell(cell) {
  const text = cell
    .slice(0, MAX_CELL_LENGTH)
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^['`‘’]|^="(.*)"$/, '$1');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns the headers that end in `cells`, which may be the lower half of a two-row header. */
function findHeaders(cells, previousCells) {
  if (listMissingFields(cells).length === 0) return cells;
  if (!previousCells) return null;
  const length = Math.max(cells.length, previousCells.length);
  const stackedCells = Array.from(
    { length },
    (_, index) => cells[index] || previousCells[index] || '',
  );
  return listMissingFields(stackedCells).length === 0 ? stackedCells : null;
}

function createTable(sheetName, headers) {
  const columns = matchColumns(headers);
  if (REQUIRED_FIELDS.every((field) => columns[field].length > 1)) {
    throw new AppError('roster_side_by_side', 'Every required column appears more than once');
  }
  return { sheetName, headers, columns, rows: [] };
}

function toTableRow({ headers, columns }, cells, rowNumber) {
  const entries = Object.entries(columns).map(([field, [index]]) => [field, cells[index] ?? '']);
  const hasExtraCells = cells.slice(headers.length).some(Boolean);
  return { rowNumber, texts: Object.fromEntries(entries), hasExtraCells };
}

/** False for a total, a signature line or a heading between rows. */
function describesPerson({ texts }, cells) {
  if (/\d{3}/.test(texts.idLast4) && /\d{4}/.test(texts.hireDate)) return true;
  const isFooter = FOOTER_PATTERNS.some((pattern) => pattern.test(cells.find(Boolean)));
  return !isFooter && REQUIRED_FIELDS.some((field) => texts[field]);
}

/**
 * Returns the tables of a sheet, each `{ sheetName, headers, columns, rows }`, where a row is
 * `{ rowNumber, texts, hasExtraCells }` with its texts by field. A repeated header starts a table.
 * It stops one row past `maxRowCount`.
 */
export function findTables(sheet, maxRowCount) {
  const tables = [];
  let rowCount = 0;
  let previousCells;
  for (const [index, rawCells] of sheet.rows.entries()) {
    const table = tables.at(-1);
    if (table ? rowCount > maxRowCount : index >= HEADER_SEARCH_ROW_COUNT) break;
    const cells = rawCells.map(cleanCell);
    if (!cells.some(Boolean)) continue;

    const headers = findHeaders(cells, previousCells);
    previousCells = table || headers ? undefined : cells;
    if (headers) {
      tables.push(createTable(sheet.name, headers));
    } else if (table) {
      const row = toTableRow(table, cells, index + 1);
      if (!describesPerson(row, cells)) continue;
      table.rows.push(row);
      rowCount += 1;
    }
  }
  return tables;
}
