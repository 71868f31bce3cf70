import { strFromU8, unzipSync } from 'fflate';

import { createServer } from '../../../dev/backend/server.js';
import { addEmployee, createCompany, createRosterFile } from '../../../test/support/company.js';
import { db } from '../platform/firebase.js';

const LINES = ['陈明,11010519491231002X,2023-03-01,研发部,A1', '周航,0012,2024-01-02,研发部,A2'];
const TWO_CHUNKS = Array.from({ length: 201 }, (_, index) => `员工${index},1234,2023-03-01`);

const server = createServer();
let admin;

const readCompany = async () => (await db.doc(`Company/${admin.companyId}`).get()).data();
const importFile = (file, options) =>
  admin.call('importRoster', { companyId: admin.companyId, file, isPreview: false, ...options });
const importLines = (lines, options) => importFile(createRosterFile(lines), options);

async function countEmployees() {
  const query = db.collection('Employee').where('companyId', '==', admin.companyId);
  return (await query.count().get()).data().count;
}

beforeEach(async () => {
  admin = await server.createUser();
  await createCompany(admin);
});

test('a preview reports the rows and stores nothing', async () => {
  expect((await importLines(LINES, { isPreview: true })).added).toHaveLength(2);
  expect(await countEmployees()).toBe(0);
});

test('an import adds the good rows to the company and skips the bad ones', async () => {
  await importLines([...LINES, '何静,0013,昨天']);
  expect(await readCompany()).toMatchObject({
    headcount: 2,
    departments: [{ name: '研发部', headcount: 2 }],
  });
});

test('a second import adds no duplicates', async () => {
  await importLines(LINES);
  expect(await importLines(LINES)).toMatchObject({ added: [], existing: [{ row: 2 }, { row: 3 }] });
  expect(await countEmployees()).toBe(2);
});

test('two imports at once add no duplicates', async () => {
  await Promise.all([importLines(TWO_CHUNKS), importLines(TWO_CHUNKS)]);
  expect(await countEmployees()).toBe(201);
});

test('an employee who was added by hand is recognized', async () => {
  await addEmployee(admin, { name: '陈明', idLast4: '002X' });
  expect((await importLines(LINES)).existing).toMatchObject([{ name: '陈明' }]);
});

test("a row with another employee's number is an error", async () => {
  await addEmployee(admin, { employeeNumber: 'A2' });
  expect((await importLines(LINES)).errors).toMatchObject([{ row: 3, code: 'number_taken' }]);
});

test('an import that spans several transactions counts every row', async () => {
  await importLines(TWO_CHUNKS);
  expect((await readCompany()).headcount).toBe(201);
});

test("another company's admin cannot import", async () => {
  const companyId = await createCompany(await server.createUser());
  await expect(importLines(LINES, { companyId })).rejects.toMatchObject({ code: 'forbidden' });
});

test.each(['zh', 'en'])('the %s template has a readable header and no rows', async (language) => {
  const file = await admin.call('getRosterTemplate', { language });
  await expect(importFile(file)).rejects.toMatchObject({ code: 'roster_empty' });
});

test("the template's empty cells are formatted as text", async () => {
  const { base64 } = await admin.call('getRosterTemplate', { language: 'zh' });
  const files = unzipSync(Buffer.from(base64, 'base64'));
  expect(strFromU8(files['xl/styles.xml'])).toMatch(/formatCode="@"|numFmtId="49"/);
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toMatch(/<c r="B3" s="\d+"/);
});
