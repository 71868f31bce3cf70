import { setUpRules } from '../support/rules.js';

const POLICY_PATHS = ['CityPolicy/row', 'RetirementRule/row', 'NationalPolicy/row'];
const OWNED_PATHS = ['Profile/alice', 'WechatIdentity/identity', 'Calculation/calculation'];
const SERVER_PATHS = ['EditReceipt/receipt', 'Quota/quota', 'UnknownCollection/document'];
const ALL_PATHS = [...POLICY_PATHS, ...OWNED_PATHS, ...SERVER_PATHS];

const rules = setUpRules(Object.fromEntries(ALL_PATHS.map((path) => [path, { ownerId: 'alice' }])));

test.each(POLICY_PATHS)('a guest reads %s', async (path) => {
  expect(await rules.canRead(null, path)).toBe(true);
});

test.each(OWNED_PATHS)('the owner reads %s', async (path) => {
  expect(await rules.canRead('alice', path)).toBe(true);
});

test.each(OWNED_PATHS)('another user cannot read %s', async (path) => {
  expect(await rules.canRead('bob', path)).toBe(false);
});

test.each(OWNED_PATHS)('a guest cannot read %s', async (path) => {
  expect(await rules.canRead(null, path)).toBe(false);
});

test.each(SERVER_PATHS)('not even the owner reads %s', async (path) => {
  expect(await rules.canRead('alice', path)).toBe(false);
});

test.each(ALL_PATHS)('no client writes %s directly', async (path) => {
  expect(await rules.canWrite('alice', path)).toBe(false);
});

test('a user lists their own calculations', async () => {
  expect(await rules.canList('alice', 'Calculation', ['ownerId', '==', 'alice'])).toBe(true);
});

test("a user cannot list another user's calculations", async () => {
  expect(await rules.canList('bob', 'Calculation', ['ownerId', '==', 'alice'])).toBe(false);
});

test('nobody lists profiles', async () => {
  expect(await rules.canList('alice', 'Profile')).toBe(false);
});
