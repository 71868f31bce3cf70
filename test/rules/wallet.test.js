import { setUpRules } from '../support/rules.js';

const companyFields = { companyId: 'spruce' };
const walletFields = { companyId: 'spruce', employeeId: 'chen' };

const ADMIN_PATHS = ['TopUp/top-up', 'GrantBatch/batch', 'BenefitMonth/month'];
const OWNER_PATHS = ['Wallet/chen', 'WalletTxn/payment'];
const SHARED_PATHS = ['BenefitGrant/grant', 'Employee/chen'];
const SERVER_PATHS = [
  'LedgerEntry/entry',
  'WalletInvite/chen',
  'WalletLinkChange/change',
  'PartnerEvent/event',
  'PartnerCursor/events',
  'ReconciliationRecord/record',
];
const ALL_PATHS = [...ADMIN_PATHS, ...OWNER_PATHS, ...SHARED_PATHS, ...SERVER_PATHS];

const rules = setUpRules({
  ...Object.fromEntries(ALL_PATHS.map((path) => [path, walletFields])),
  'Company/spruce': { adminIds: ['admin'] },
  'Company/other': { adminIds: ['other-admin'] },
  'Wallet/chen': { ...companyFields, ownerId: 'owner', balanceFen: 100 },
  'Wallet/zhou': { ...companyFields, ownerId: 'colleague' },
  'Wallet/unjoined': { ...companyFields, ownerId: null },
});

const READABLE_PATHS_BY_USER = [
  ['admin', [...ADMIN_PATHS, ...SHARED_PATHS]],
  ['owner', [...OWNER_PATHS, ...SHARED_PATHS]],
  ['colleague', []],
  ['other-admin', []],
  [null, []],
];

test.each(READABLE_PATHS_BY_USER)('%s reads exactly %j', async (userId, expectedPaths) => {
  const results = await Promise.all(ALL_PATHS.map((path) => rules.canRead(userId, path)));
  expect(ALL_PATHS.filter((_, index) => results[index])).toEqual(expectedPaths);
});

test('a guest cannot read a wallet that has no owner', async () => {
  expect(await rules.canRead(null, 'Wallet/unjoined')).toBe(false);
});

test.each(['GrantBatch/new', 'TopUp/new'])('%s can be watched before it exists', async (path) => {
  expect(await rules.canRead('admin', path)).toBe(true);
});

test.each([
  ['owner', 'Wallet', 'ownerId', 'owner', true],
  ['owner', 'WalletTxn', 'employeeId', 'chen', true],
  ['owner', 'BenefitGrant', 'employeeId', 'chen', true],
  ['owner', 'BenefitGrant', 'companyId', 'spruce', false],
  ['owner', 'Employee', 'companyId', 'spruce', false],
  ['colleague', 'WalletTxn', 'employeeId', 'chen', false],
  ['admin', 'BenefitGrant', 'companyId', 'spruce', true],
  ['admin', 'GrantBatch', 'companyId', 'spruce', true],
  ['admin', 'TopUp', 'companyId', 'spruce', true],
  ['admin', 'BenefitMonth', 'companyId', 'spruce', true],
  ['admin', 'WalletTxn', 'companyId', 'spruce', false],
  ['admin', 'Wallet', 'companyId', 'spruce', false],
  ['other-admin', 'GrantBatch', 'companyId', 'spruce', false],
])('%s lists %s where %s is %s: %s', async (userId, collection, field, value, isAllowed) => {
  expect(await rules.canList(userId, collection, [field, '==', value])).toBe(isAllowed);
});

describe.each(['admin', 'owner'])('the %s', (userId) => {
  test.each(['Company/spruce', ...ALL_PATHS])('cannot write %s', async (path) => {
    expect(await rules.canWrite(userId, path)).toBe(false);
  });
});
