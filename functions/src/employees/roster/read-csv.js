import { AppError, LIMITS } from '@xincheng/domain';
import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import { HEADER_SEARCH_ROW_COUNT, listMissingFields } from './columns.js';

// What Chinese Excel and WPS save. Among all encodings, a list of GBK names scores best as Korean.
const ENCODINGS = ['ASCII', 'UTF-8', 'GB18030', 'UTF-16LE', 'UTF-16BE'];
const DELIMITERS = [',', '\t', ';', '|', '，'];
// Room for titles and empty rows between the employees.
const MAX_LINE_COUNT = 5 * LIMITS.rosterRowCount;
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The delimiter is the one that reveals the most required headers, whatever a title contains. */
function selectDelimiter(text) {
  const missingCounts = DELIMITERS.map((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    const rows = parse(text, { ...CSV_OPTIONS, ...options });
    return Math.min(...rows.map((cells) => listMissingFields(cells).length));
  });
  return DELIMITERS[missingCounts.indexOf(Math.min(...missingCounts))];
}

/** Excel can save a million empty rows below a table, and parsing them takes minutes. */
function trimEmptyRows(text) {
  return text.slice(0, text.search(/[^\s,;|，][\s,;|，]*$/) + 1);
}

function parseRows(text) {
  try {
    return parse(text, {
      ...CSV_OPTIONS,
      delimiter: selectDelimiter(text),
      to: MAX_LINE_COUNT + 1,
    });
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) throw error;
    const row = error.records + 1;
    throw new AppError('roster_quote', `Row ${row} has an unclosed quotation mark`, { row });
  }
}

/** Returns the rows of a delimited text file as one sheet without a name. */
export function readCsvSheets(buffer) {
  const encoding = chardet.analyse(buffer).find(({ name }) => ENCODINGS.includes(name));
  if (!encoding) throw new AppError('roster_format', `The file is not text in ${ENCODINGS}`);
  const rows = parseRows(trimEmptyRows(iconv.decode(buffer, encoding.name)));
  if (rows.length > MAX_LINE_COUNT) {
    throw new AppError('roster_too_long', `The file has more than ${MAX_LINE_COUNT} lines`, {
      limit: LIMITS.rosterRowCount,
    });
  }
  return [{ name: null, rows }];
}
