import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';

import { parseRoster } from './parse-roster.js';

const TODAY = '2027-01-10';
const HEADERS = ['姓名', '身份证号', '入职日期'];
const HEADER = HEADERS.join(',');
const CHEN = '陈明,11010519491231002X,2023-03-01';
const CHEN_FIELDS = { name: '陈明', idLast4: '002X', hireDate: '2023-03-01' };

const parseBytes = (buffer) => parseRoster(buffer, '花名册.csv', TODAY);
const parseLines = (...lines) => parseBytes(Buffer.from(lines.join('\n')));
const parseWorkbook = async (content) =>
  parseRoster(await writeExcelFile(content).toBuffer(), '花名册.xlsx', TODAY);
const expectOnlyChen = async (parsing) =>
  expect(await parsing).toMatchObject({ employees: [CHEN_FIELDS], errors: [] });

/** Parses one row for each of `texts`, placed in `field`. Returns the values and the error codes. */
async function parseColumn(field, texts) {
  const lines = texts.map((text, index) => {
    const cells = { name: `员工${index}`, idLast4: '1234', hireDate: '2023-03-01', [field]: text };
    return Object.values(cells).join('\t');
  });
  const { employees, errors } = await parseLines(HEADERS.join('\t'), ...lines);
  return [...employees.map((employee) => employee[field]), ...errors.map((error) => error.code)];
}

describe('a text file', () => {
  test.each([
    ['utf8', false],
    ['utf8', true],
    ['gbk', false],
    ['utf16le', true],
  ])('is read in %s, byte order mark %s', (encoding, addBOM) =>
    expectOnlyChen(parseBytes(iconv.encode(`${HEADER}\r\n${CHEN}`, encoding, { addBOM }))),
  );

  test.each([HEADER, 'Name,ID number,Hire date'])('keeps GBK names below %s', async (header) => {
    const names = '王伟 李芳 张娜 刘敏 陈静 杨丽 黄强 赵磊 周军 吴洋 徐勇 孙艳 马杰 朱娟'.split(
      ' ',
    );
    const text = [header, ...names.map((name) => `${name},1234,2023-03-01`)].join('\r\n');
    const { employees } = await parseBytes(iconv.encode(text, 'gbk'));
    expect(employees.map((employee) => employee.name)).toEqual(names);
  });

  test.each(['\t', ';', '|', '，', ', '])('is read with the separator %j', (separator) =>
    expectOnlyChen(parseLines(...[HEADER, CHEN].map((line) => line.replaceAll(',', separator)))),
  );

  test.each(['\r\n', '\r'])('is read with the line end %j', (lineEnd) =>
    expectOnlyChen(parseLines([HEADER, CHEN, ''].join(lineEnd))),
  );

  test('is read above a million empty rows', () =>
    expectOnlyChen(parseLines(HEADER, CHEN + '\n,,'.repeat(1_000_000))));

  test('reports a row whose stray comma shifts its cells', async () => {
    const { errors } = await parseLines(`${HEADER},部门,工号`, `${CHEN},研发,测试,A1`);
    expect(errors).toMatchObject([{ code: 'extra_cells' }]);
  });
});

describe('the layout', () => {
  test('may have a title, empty rows, a total and a signature', () =>
    expectOnlyChen(parseLines('员工花名册', '', HEADER, ',,', CHEN, '合计,1 人', '制表人：王芳')));

  test.each([
    '员工姓名,证件号码,到岗时间',
    '姓 名*,身份证号（后4位）,入职日期(必填)',
    'FULL NAME,ID No.,Start_Date',
    '姓名 Name,身份证号 ID Number,入职日期 Hire Date',
  ])('may have the header %s', (header) => expectOnlyChen(parseLines(header, CHEN)));

  test('may have a header of two rows', () =>
    expectOnlyChen(parseLines('姓名,基本信息,', ',身份证号,入职日期', CHEN)));

  test('may have look-alike columns before the right ones', () =>
    expectOnlyChen(
      parseLines(
        `紧急联系人姓名,身份证有效期,出生日期,${HEADER}`,
        `李梅,2040-01-01,1985-06-15,${CHEN}`,
      ),
    ));

  test('may repeat the header with another column order', async () => {
    const { employees } = await parseLines(
      HEADER,
      CHEN,
      '入职日期,姓名,身份证号',
      '2024-01-02,周航,0012',
    );
    expect(employees[1]).toMatchObject({ name: '周航', idLast4: '0012', hireDate: '2024-01-02' });
  });

  test('may pad a name with spaces', () =>
    expectOnlyChen(parseLines(HEADER, CHEN.replace('陈明', ' 陈\u3000明 '))));
});

describe('a date', () => {
  test.each([
    '2023/3/1',
    '2023.03.01',
    '20230301',
    '2023年3月1日',
    '23年3月1号',
    '二〇二三年三月一日',
    '２０２３－０３－０１',
    '2023/3/1 0:00',
    '2023-03-01T00:00:00+08:00',
    '2023-02-28T16:00:00.000Z',
    '2023年3月1日 星期三',
    '44986',
    '1-Mar-23',
    'Wednesday, March 1, 2023',
  ])('is read from %s', async (text) => {
    expect(await parseColumn('hireDate', [text])).toEqual(['2023-03-01']);
  });

  test.each([
    ['25/03/2023', '2023-02-01'],
    ['03/25/2023', '2023-01-02'],
  ])('beside %s, 01/02/2023 is %s', async (evidence, day) => {
    expect(await parseColumn('hireDate', ['01/02/2023', evidence])).toEqual([day, '2023-03-25']);
  });

  test.each(['01/02/2023', '23/03/01'])('%s alone is ambiguous', async (text) => {
    expect(await parseColumn('hireDate', [text])).toEqual(['date_ambiguous']);
  });

  test.each(['2023-02-30', '2023年3月', '2023.3', '2023', '2023031', '去年'])(
    '%s is invalid',
    async (text) => {
      expect(await parseColumn('hireDate', [text])).toEqual(['date_invalid']);
    },
  );
});

describe('an identity number', () => {
  test.each([
    ['11010519491231002x', '002X'],
    ["'440524188001010014", '0014'],
    ['="440524188001010014"', '0014'],
    ['440524 18800101 0014', '0014'],
    ['440524********0014', '0014'],
    ['440524800101001', '1001'],
    ['E12345678', '5678'],
    ['14', '0014'],
  ])('%s gives %s', async (text, idLast4) => {
    expect(await parseColumn('idLast4', [text])).toEqual([idLast4]);
  });

  test.each([
    ['4.40524E+17', 'number_rounded'],
    ['440524188001010000', 'number_rounded'],
    ['44052418800101001', 'id_invalid'],
    ['13800138000', 'id_invalid'],
    ['', 'missing'],
  ])('%j is refused as %s', async (text, code) => {
    expect(await parseColumn('idLast4', [text])).toEqual([code]);
  });

  test('never appears whole in the result', async () => {
    const roster = await parseLines(HEADER, CHEN, '周航,0012,440524188001010014');
    expect(JSON.stringify(roster)).not.toMatch(/\d{10}/);
  });
});

describe('the status', () => {
  test.each([
    ['员工状态', '已离职', 'left'],
    ['员工状态', '试用期', 'probation'],
    ['员工状态', '待离职', undefined],
    ['离职日期', '2026-12-31', 'left'],
    ['离职日期', '2027-02-01', undefined],
    ['离职日期', '/', undefined],
  ])('with %s %s is %s', async (header, text, status) => {
    const { employees } = await parseLines(`${HEADER},${header}`, `${CHEN},${text}`);
    expect(employees.map((employee) => employee.status)).toEqual([status]);
  });

  test('is not guessed from an unknown word', async () => {
    const { errors } = await parseLines(`${HEADER},状态`, `${CHEN},冻结`);
    expect(errors).toMatchObject([{ code: 'status_unknown', value: '冻结' }]);
  });
});

describe('a workbook', () => {
  const chenCells = [
    '陈明',
    '002X',
    { value: new Date('2023-03-01'), format: 'yyyy"年"m"月"d"日"' },
  ];

  test('is read with its date cells', () => expectOnlyChen(parseWorkbook([HEADERS, chenCells])));

  test('reports an identity number stored as a number', async () => {
    const { errors } = await parseWorkbook([HEADERS, ['陈明', 1.1010519491231e17, '2023-03-01']]);
    expect(errors).toMatchObject([{ code: 'number_rounded' }]);
  });

  test('gives a merged department to each of its rows', async () => {
    const { employees } = await parseWorkbook([
      [...HEADERS, '部门'],
      [...chenCells, { value: '研发部', rowSpan: 2 }],
      ['周航', '0012', '2024-01-02', null],
      ['何静', '0013', '2024-01-02', null],
    ]);
    expect(employees.map((employee) => employee.department)).toEqual(['研发部', '研发部', '']);
  });

  test('is read from every sheet with a header, and a sheet of leavers as left', async () => {
    const { employees } = await parseWorkbook([
      { sheet: '说明', data: [['请按格式填写']] },
      { sheet: '在职', data: [HEADERS, chenCells] },
      { sheet: '离职员工', data: [HEADERS, ['彭磊', '503X', '2022-05-09']] },
    ]);
    expect(employees.map(({ name, status }) => [name, status])).toEqual([
      ['陈明', undefined],
      ['彭磊', 'left'],
    ]);
  });
});

test('a bad row is reported with its row number, name, field and value', async () => {
  const { errors } = await parseLines('花名册', HEADER, CHEN, '', '周航,0012,2023-02-30');
  expect(errors).toMatchObject([
    { row: 5, name: '周航', code: 'date_invalid', field: 'hireDate', value: '2023-02-30' },
  ]);
});

test('an incomplete row of the 审核部 department is not taken for a signature line', async () => {
  const { errors } = await parseLines(`部门,${HEADER}`, '审核部,周航,,');
  expect(errors).toMatchObject([{ name: '周航', code: 'missing' }]);
});

test('a repeated person is reported once and read once', async () => {
  expect(await parseLines(HEADER, CHEN, CHEN)).toMatchObject({
    employees: [CHEN_FIELDS],
    errors: [{ row: 3, code: 'duplicate' }],
  });
});

describe('a whole file is refused', () => {
  test.each([
    ['roster_no_hireDate_column', ['姓名,身份证号,出生日期', CHEN]],
    ['roster_empty', [HEADER]],
    ['roster_quote', [HEADER, `"${CHEN}`, CHEN]],
    ['roster_side_by_side', [`${HEADER},${HEADER}`, `${CHEN},${CHEN}`]],
    ['roster_too_long', [HEADER, ...Array(2001).fill(CHEN)]],
  ])('with %s', async (code, lines) => {
    await expect(parseLines(...lines)).rejects.toMatchObject({ code });
  });

  test.each([
    ['a legacy workbook', 'roster.xls', 'd0cf11e0a1b11ae1'],
    ['a truncated workbook', 'roster.xlsx', '504b03041400'],
  ])('when it is %s', async (_, fileName, hexBytes) => {
    const parsing = parseRoster(Buffer.from(hexBytes, 'hex'), fileName);
    await expect(parsing).rejects.toMatchObject({ code: 'roster_format' });
  });
});
