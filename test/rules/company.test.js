import { setUpRules } from '../support/rules.js';

const ADMIN_PATHS = ['Company/spruce', 'Employee/ming', 'LifeEvent/event'];

const rules = setUpRules({
  'Company/spruce': { adminIds: ['alice'] },
  'Company/other': { adminIds: ['bob'] },
  'Profile/removed': { companyId: 'spruce', role: 'admin' },
  'Employee/ming': { companyId: 'spruce', walletUserId: 'ming' },
  'LifeEvent/event': { companyId: 'spruce', employeeId: 'ming' },
  'AdminInvite/hash': { companyId: 'spruce', ownerId: 'alice' },
});

test.each(ADMIN_PATHS)('an admin reads %s', async (path) => {
  expect(await rules.canRead('alice', path)).toBe(true);
});

describe.each([
  ["another company's admin", 'bob'],
  ['a removed admin', 'removed'],
  ['the employee', 'ming'],
  ['a guest', null],
])('%s', (_, userId) => {
  test.each(ADMIN_PATHS)('cannot read %s', async (path) => {
    expect(await rules.canRead(userId, path)).toBe(false);
  });

  test('cannot list the employees', async () => {
    expect(await rules.canList(userId, 'Employee', ['companyId', '==', 'spruce'])).toBe(false);
  });
});

test.each(['Employee', 'LifeEvent'])("an admin lists the company's %s records", async (name) => {
  expect(await rules.canList('alice', name, ['companyId', '==', 'spruce'])).toBe(true);
});

test('nobody reads an admin invite', async () => {
  expect(await rules.canRead('alice', 'AdminInvite/hash')).toBe(false);
});

test.each([...ADMIN_PATHS, 'AdminInvite/hash'])('no client writes %s directly', async (path) => {
  expect(await rules.canWrite('alice', path)).toBe(false);
});
