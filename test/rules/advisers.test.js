import { setUpRules } from '../support/rules.js';

const PERSONAL = { ownerId: 'alice', clientPath: 'Profile/alice', advisorId: 'adviser' };
const COMPANY = { ownerId: 'formerAdmin', clientPath: 'Company/acme', advisorId: 'adviser' };
const PERSONAL_PATHS = [
  'Thread/user_alice',
  'Thread/user_alice/Message/first',
  'Thread/order_personal',
  'Thread/order_personal/Message/first',
  'ServiceOrder/personal',
];
const COMPANY_PATHS = [
  'Thread/order_company',
  'Thread/order_company/Message/first',
  'ServiceOrder/company',
];
const PRIVATE_PATHS = [...PERSONAL_PATHS, ...COMPANY_PATHS];
const CHUNK_PATH = 'Thread/user_alice/Message/first/AttachmentChunk/0';

const rules = setUpRules({
  ...Object.fromEntries(PERSONAL_PATHS.map((path) => [path, PERSONAL])),
  ...Object.fromEntries(COMPANY_PATHS.map((path) => [path, COMPANY])),
  [CHUNK_PATH]: PERSONAL,
  'Company/acme': { adminIds: ['admin'], advisorId: 'adviser' },
  'Company/alice': { adminIds: ['bob'], advisorId: null },
  'Profile/otherAdviser': { role: 'adviser' },
  'Service/payroll': { priceFen: 100 },
});

test.each(PERSONAL_PATHS)('the client reads %s', async (path) => {
  expect(await rules.canRead('alice', path)).toBe(true);
});

test.each(COMPANY_PATHS)('a company admin reads %s', async (path) => {
  expect(await rules.canRead('admin', path)).toBe(true);
});

test.each(COMPANY_PATHS)('the removed admin who ordered cannot read %s', async (path) => {
  expect(await rules.canRead('formerAdmin', path)).toBe(false);
});

test.each(PRIVATE_PATHS)('the assigned adviser reads %s', async (path) => {
  expect(await rules.canRead('adviser', path)).toBe(true);
});

test.each(PRIVATE_PATHS)('an unassigned adviser cannot read %s', async (path) => {
  expect(await rules.canRead('otherAdviser', path)).toBe(false);
});

test.each(PRIVATE_PATHS)('another user cannot read %s', async (path) => {
  expect(await rules.canRead('bob', path)).toBe(false);
});

test.each([...PRIVATE_PATHS, 'Service/payroll'])('a guest cannot read %s', async (path) => {
  expect(await rules.canRead(null, path)).toBe(false);
});

test('a user reads the catalogue', async () => {
  expect(await rules.canList('bob', 'Service')).toBe(true);
});

test('an attachment’s chunks are read only through the server', async () => {
  expect(await rules.canRead('alice', CHUNK_PATH)).toBe(false);
});

describe.each(['alice', 'adviser'])('%s', (userId) => {
  test.each([...PERSONAL_PATHS, CHUNK_PATH, 'Service/payroll'])('cannot write %s', async (path) => {
    expect(await rules.canWrite(userId, path)).toBe(false);
  });
});

describe.each(['Thread', 'ServiceOrder'])('listing %s', (collection) => {
  const clientFilter = ['clientPath', 'in', ['Profile/admin', 'Company/acme']];

  test('an admin lists their own and their company’s together', async () => {
    expect(await rules.canList('admin', collection, clientFilter)).toBe(true);
  });

  test('an outsider cannot add a company to their own list', async () => {
    const filter = ['clientPath', 'in', ['Profile/bob', 'Company/acme']];
    expect(await rules.canList('bob', collection, filter)).toBe(false);
  });

  test('an adviser lists what is assigned', async () => {
    expect(await rules.canList('adviser', collection, ['advisorId', '==', 'adviser'])).toBe(true);
  });

  test.each(['adviser', null])('an adviser cannot list those of adviser %s', async (advisorId) => {
    const filter = ['advisorId', '==', advisorId];
    expect(await rules.canList('otherAdviser', collection, filter)).toBe(false);
  });
});

test('an adviser lists the assigned companies', async () => {
  expect(await rules.canList('adviser', 'Company', ['advisorId', '==', 'adviser'])).toBe(true);
});

test('an unassigned adviser cannot read a company', async () => {
  expect(await rules.canRead('otherAdviser', 'Company/acme')).toBe(false);
});
