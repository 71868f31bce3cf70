import { employeeSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { REQUIRED_FIELDS } from './columns.js';
import { createDayParser } from './parse-days.js';
import { createIdParser, SCIENTIFIC_NOTATION_PATTERN } from './parse-id-numbers.js';

const DAY_FIELDS = ['hireDate', 'probationEndDate', 'leaveDate'];
const NO_PROBATION_PATTERN = /^(已转正|未转正|[无免]试用期?)$/;
const LEAVERS_SHEET_PATTERN = /^(?!.*[在入]职).*(离职|former|leavers)/i;
// `current` says that the person is employed, and leaves the exact status to the dates.
const STATUS_PATTERNS = {
  left: /^(已?(离职|辞职|辞退|退休|解聘)|非正常|否|left|resigned|terminated|inactive|no)$/i,
  onboarding: /^([待未]入职|onboarding)$/i,
  probation: /试用|probation/i,
  current:
    /^(在职|在岗|正常|是|待离职|active|employed|current|yes)|正式|转正|实习|兼职|全职|返聘|假|leave$/i,
};

function parseName(text) {
  // Excel saves a character that the file's encoding lacks as a question mark.
  if (text.includes('?')) return { errorCode: 'unreadable' };
  // HR pads a two-character name with spaces, to align it with longer ones.
  return { value: text.replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, '') };
}

function parseEmployeeNumber(text) {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return { errorCode: 'number_rounded' };
  return { value: text.normalize('NFKC') };
}

function parseStatus(text) {
  const value = Object.keys(STATUS_PATTERNS).find((status) => STATUS_PATTERNS[status].test(text));
  return value ? { value } : { errorCode: 'status_unknown' };
}

/** Returns a parser for each field. Some read a cell by what the table's other rows show. */
function createFieldParsers({ headers, columns, rows }) {
  const listTexts = (field) => rows.map((row) => row.texts[field]);
  const parseDay = createDayParser(DAY_FIELDS.flatMap(listTexts).filter(Boolean));
  return {
    name: parseName,
    idLast4: createIdParser(headers[columns.idLast4[0]], listTexts('idLast4')),
    hireDate: parseDay,
    department: (text) => ({ value: text }),
    employeeNumber: parseEmployeeNumber,
    probationEndDate: (text) => (NO_PROBATION_PATTERN.test(text) ? {} : parseDay(text)),
    leaveDate: parseDay,
    status: parseStatus,
  };
}

/** Returns the status that the file states, or undefined when the dates decide it. */
function resolveStatus({ status, hireDate, leaveDate }, sheetName, today) {
  if (status) return status === 'current' ? undefined : status;
  const hasLeft = leaveDate
    ? leaveDate >= hireDate && leaveDate <= today
    : LEAVERS_SHEET_PATTERN.test(sheetName ?? '');
  return hasLeft ? 'left' : undefined;
}

function parseCells(parsers, texts) {
  const values = {};
  for (const [field, parseText] of Object.entries(parsers)) {
    if (texts[field].includes('\uFFFD')) return { error: { code: 'unreadable', field } };
    const emptyResult = REQUIRED_FIELDS.includes(field) ? { errorCode: 'missing' } : {};
    const { value, errorCode } = texts[field] ? parseText(texts[field]) : emptyResult;
    if (errorCode) return { error: { code: errorCode, field } };
    values[field] = value;
  }
  return { values };
}

/** Returns, for each row of `table`, the row with its `employee` or its `error: { code, field }`. */
export function parseTableRows(table, today) {
  const parsers = createFieldParsers(table);

  function parseRow({ texts, hasExtraCells }) {
    if (hasExtraCells) return { error: { code: 'extra_cells', field: null } };
    const { values, error } = parseCells(parsers, texts);
    if (error) return { error };

    const { leaveDate, status: statedStatus, ...fields } = values;
    const status = resolveStatus(values, table.sheetName, today);
    const result = v.safeParse(employeeSchema, { ...fields, ...(status && { status }) });
    if (result.success) return { employee: result.output };
    const field = v.getDotPath(result.issues[0]);
    return { error: { code: field === 'probationEndDate' ? 'before_hire' : 'too_long', field } };
  }

  return table.rows.map((row) => ({ ...row, sheetName: table.sheetName, ...parseRow(row) }));
}
