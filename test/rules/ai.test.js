import { setUpRules } from '../support/rules.js';

const OWNED_PATHS = ['InterviewSession/session', 'Resume/resume'];
const COMPANY_PATHS = ['ScreeningJob/job', 'Candidate/candidate'];
const ALL_PATHS = [...OWNED_PATHS, ...COMPANY_PATHS];

const rules = setUpRules({
  'Company/acme': { adminIds: ['alice'] },
  'Company/other': { adminIds: ['bob'] },
  ...Object.fromEntries(OWNED_PATHS.map((path) => [path, { ownerId: 'alice' }])),
  ...Object.fromEntries(COMPANY_PATHS.map((path) => [path, { companyId: 'acme' }])),
});

test.each(ALL_PATHS)('the owner or company admin reads %s', async (path) => {
  expect(await rules.canRead('alice', path)).toBe(true);
});

test.each(ALL_PATHS)("another company's admin cannot read %s", async (path) => {
  expect(await rules.canRead('bob', path)).toBe(false);
});

test.each(ALL_PATHS)('a guest cannot read %s', async (path) => {
  expect(await rules.canRead(null, path)).toBe(false);
});

test.each(ALL_PATHS)('no client writes %s directly', async (path) => {
  expect(await rules.canWrite('alice', path)).toBe(false);
});

test.each([
  ['alice', true],
  ['bob', false],
])("listing acme's candidates as %s is allowed: %s", async (userId, isAllowed) => {
  expect(await rules.canList(userId, 'Candidate', ['companyId', '==', 'acme'])).toBe(isAllowed);
});
