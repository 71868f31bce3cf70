import { LIMITS } from '@xincheng/domain';
import writeExcelFile from 'write-excel-file/node';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const COLUMN_WIDTH = 22;
const TEXTS_BY_LANGUAGE = {
  zh: {
    title: '员工花名册',
    hint: '带 * 的列必填。身份证号可以只填后四位，日期写成 2026-03-01。',
    headers: ['姓名*', '身份证号*', '入职日期*', '部门', '工号', '试用期结束日期'],
  },
  en: {
    title: 'Employee roster',
    hint: '* is required. The last four characters of an ID are enough. Write dates as 2026-03-01.',
    headers: [
      'Name*',
      'ID number*',
      'Hire date*',
      'Department',
      'Employee number',
      'Probation end',
    ],
  },
};

/** Returns an empty roster as `{ name, mimeType, base64 }`. */
export async function createRosterTemplate(language) {
  const { title, hint, headers } = TEXTS_BY_LANGUAGE[language];
  // In a cell formatted as text, Excel neither rounds an identity number nor drops leading zeros.
  const textCells = headers.map(() => ({ type: String, format: '@' }));
  const rows = [
    [{ value: hint, columnSpan: headers.length }],
    headers.map((value) => ({ value, fontWeight: 'bold', backgroundColor: '#EDE9FE' })),
    ...Array.from({ length: LIMITS.rosterRowCount }, () => textCells),
  ];
  const columns = headers.map(() => ({ width: COLUMN_WIDTH }));
  const buffer = await writeExcelFile(rows, {
    sheet: title,
    columns,
    stickyRowsCount: 2,
  }).toBuffer();
  return { name: `${title}.xlsx`, mimeType: XLSX_MIME_TYPE, base64: buffer.toString('base64') };
}
