import { AppError } from '@xincheng/domain';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { assertArchiveSize } from '../../platform/uploads.js';

// Excel keeps 15 digits of a number.
const SMALLEST_ROUNDED_NUMBER = 1e15;

function toCellText(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  const isRounded = typeof value === 'number' && value >= SMALLEST_ROUNDED_NUMBER;
  return isRounded ? value.toExponential() : String(value ?? '');
}

function listTags(xml, tagName) {
  return xml.match(new RegExp(`<(\\w+:)?${tagName}\\s[^>]*>`, 'g')) ?? [];
}

function readAttribute(tag, name) {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1];
}

/** Returns each sheet's merged ranges (`B2:B5`), which read-excel-file does not report. */
function listMergedRanges(buffer) {
  const files = unzipSync(buffer, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const readXml = (path) => (files[`xl/${path}`] ? strFromU8(files[`xl/${path}`]) : '');
  const relationships = listTags(readXml('_rels/workbook.xml.rels'), 'Relationship');
  return listTags(readXml('workbook.xml'), 'sheet')
    .map((sheet) =>
      relationships.find((tag) => readAttribute(tag, 'Id') === readAttribute(sheet, 'id')),
    )
    .map((relationship) => readAttribute(relationship, 'Target').replace(/^\/xl\//, ''))
    .map((path) => listTags(readXml(path), 'mergeCell').map((tag) => readAttribute(tag, 'ref')));
}

/** A department merged over its employees' rows is stored only in the first of them. */
function fillMergedRange(rows, range) {
  const [, letters, firstRow, lastRow] = /^([A-Z]+)(\d+)(?::[A-Z]+(\d+))?$/.exec(range);
  const columnIndex =
    [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
  const [firstCells, ...otherRows] = rows.slice(firstRow - 1, Number(lastRow ?? firstRow));
  for (const cells of otherRows) cells[columnIndex] = firstCells[columnIndex] ?? '';
}

/** Returns every sheet of an XLSX file as `{ name, rows }`, with each cell as text. */
export async function readWorkbookSheets(buffer) {
  try {
    await assertArchiveSize(buffer);
    const rangesBySheet = listMergedRanges(buffer);
    return (await readExcelFile(buffer)).map(({ sheet, data }, index) => {
      const rows = data.map((cells) => cells.map(toCellText));
      for (const range of rangesBySheet[index]) fillMergedRange(rows, range);
      return { name: sheet, rows };
    });
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('roster_format', `The file is not a readable XLSX workbook (${error.name})`);
  }
}
