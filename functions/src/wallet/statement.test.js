import { assignAdviser } from '../../../test/support/advisers.js';
import { addEmployee } from '../../../test/support/company.js';
import { setUpWalletServer } from '../../../test/support/wallet-server.js';
import { grantBenefit, openTopUp, partner } from '../../../test/support/wallet.js';
import { db } from '../platform/firebase.js';

const { server, createScenario, overrideClock } = await setUpWalletServer();

const FEBRUARY = '2026-02-10T02:00:00.000Z';
// The first instant of March and the last minute of March in China.
const MARCH_START = '2026-02-28T16:00:00.000Z';
const MARCH_END = '2026-03-31T15:59:00.000Z';

const { admin, companyId, listGrants, setBehavior } = await createScenario({ fundedFen: 0 });
const formulaEmployee = await addEmployee(admin, { name: '=1+1', employeeNumber: '007' });
const otherEmployee = await addEmployee(admin, { name: '周航', department: '研发部' });

async function fundAt(now, amountFen) {
  const caller = overrideClock(admin, now);
  const { topUpId, url } = await openTopUp(caller, companyId, amountFen);
  const { transactionId } = await partner.completeLink(url, { occurredAt: now });
  await caller.call('syncWithPartner', { topUpId });
  return `CZ${transactionId}`;
}

function grantAt(now, { id: employeeId }, amountFen) {
  return grantBenefit(overrideClock(admin, now), companyId, [{ employeeId, amountFen }]);
}

async function withdrawAt(now, amountFen) {
  const adviser = await server.createUser();
  await assignAdviser(adviser, { companyId });
  await db.doc('ServiceOrder/order').set({ companyId, service: 'fund-withdrawal' });
  const input = { orderId: 'order', amountFen, reference: '20260331000000000001' };
  await overrideClock(adviser, now).call('recordWithdrawal', input);
}

await setBehavior({ notifications: 'hold' });
await fundAt(FEBRUARY, 1000_00);
const [februaryGrant] = await listGrants((await grantAt(FEBRUARY, otherEmployee, 200_00)).batchId);
const marchReference = await fundAt(MARCH_START, 500_00);
await grantAt(MARCH_START, formulaEmployee, 300_50);
await overrideClock(admin, MARCH_START).call('refundGrant', { grantId: februaryGrant.id });
await withdrawAt(MARCH_END, 100_00);
await setBehavior({ grants: 'defer' });
const { batchId: lateBatchId } = await grantAt(MARCH_END, otherEmployee, 50_00);
await setBehavior({ grants: 'confirm' });
const aprilAdmin = overrideClock(admin, '2026-04-01T02:00:00.000Z');
await aprilAdmin.call('syncWithPartner', { batchId: lateBatchId });

const getStatement = (month, input) =>
  aprilAdmin.call('getBenefitStatement', { companyId, month, ...input });

test('a month closes on its own entries, with a grant that was confirmed later as pending', async () => {
  expect(await getStatement('2026-03')).toMatchObject({
    isClosed: true,
    openingFen: 800_00,
    topUpFen: 500_00,
    withdrawnFen: 100_00,
    sentFen: 300_50,
    refundedFen: 200_00,
    closingFen: 1099_50,
    pendingFen: 50_00,
    availableFen: 1049_50,
  });
});

test('the current month opens with the previous closing balance and is not closed', async () => {
  expect(await getStatement('2026-04')).toMatchObject({
    isClosed: false,
    openingFen: 1099_50,
    closingFen: 1049_50,
    pendingFen: 0,
  });
});

test('a month without entries carries the balance', async () => {
  expect(await getStatement('2026-06')).toMatchObject({
    openingFen: 1049_50,
    closingFen: 1049_50,
    topUps: [],
    employees: [],
  });
});

test('the CSV has a byte order mark, numeric amounts, and text that Excel leaves alone', async () => {
  const { file } = await getStatement('2026-03', { withFile: true });
  expect(file.name).toBe('云杉科技 福利对账单 2026-03.csv');
  expect(Buffer.from(file.base64, 'base64').toString().split('\r\n')).toEqual([
    '\uFEFF福利对账单,',
    '企业,云杉科技',
    '月份,2026年3月',
    '',
    '项目,金额（元）',
    '期初余额,800.00',
    '加：充值,500.00',
    '减：提现,100.00',
    '减：发放,300.50',
    '加：撤回,200.00',
    '期末余额,1099.50',
    '其中：等待确认,50.00',
    '其中：可用余额,1049.50',
    '',
    '充值入账日期,金额（元）,流水号',
    `2026-03-01,500.00,${marchReference}`,
    '',
    '提现日期,金额（元）,流水号',
    '2026-03-31,100.00,20260331000000000001\t',
    '',
    '姓名,部门,工号,发放（元）,撤回（元）,净额（元）',
    "'=1+1,,007\t,300.50,0.00,300.50",
    '周航,研发部,,0.00,200.00,-200.00',
    '合计,,,300.50,200.00,100.50',
    '',
  ]);
});

test('the English CSV has no Chinese label', async () => {
  const { file } = await getStatement('2026-06', { withFile: true, language: 'en' });
  const text = Buffer.from(file.base64, 'base64').toString();
  expect(text).toContain('Closing balance,1049.50');
  expect(text.replace('云杉科技', '')).not.toMatch(/\p{Script=Han}/u);
});
