import { addDaysToDay, addMonthsToDay } from '@xincheng/domain';

import { getToday } from '../../../functions/src/platform/documents.js';
import {
  grantBenefit,
  joinWallet,
  openTopUp,
  partner,
  payFromWallet,
} from '../../../test/support/wallet.js';
import { createServer } from '../../backend/server.js';

const HISTORY_MONTH_COUNT = 5;
const JOINED_COLLEAGUE_COUNT = 21;
const REJECTION_REASON_BY_NAME = { 赵晓雯: 'account_unverified', 周航: 'account_frozen' };

// Merchants are fictional. A purchase is a category, a merchant and an amount in fen.
const MONTHLY_PURCHASES = [
  ['food_delivery', '巷口面馆', 36_00],
  ['rides', '顺途出行', 42_60],
  ['shopping', '拾光书店', 128_00],
  ['in_store', '街角便利店', 23_50],
  ['local_services', '净衣坊洗衣', 58_00],
  ['food_delivery', '南山小厨', 47_80],
  ['shopping', '四季鲜果', 89_90],
];

/** Extra grants, by months before this one. `names` limits the recipients. */
const EXTRA_GRANTS = {
  4: { occasion: 'festival', note: '节日快乐，辛苦了', amountFen: 300_00 },
  3: { occasion: 'birthday', note: '生日快乐', amountFen: 200_00, names: ['陈明', '何静', '高远'] },
  2: { occasion: 'transport', note: '加班打车补贴', amountFen: 100_00 },
  1: { occasion: 'recognition', note: '季度之星', amountFen: 800_00, names: ['孙立', '梁爽'] },
};

/**
 * Returns one company's operations, through the real callables on a server with a settable clock.
 * Notifications would reach the emulator's functions, which run on the real clock, so the partner
 * holds them and each event is fetched with `syncWithPartner`.
 */
async function openHistory({ companyId, admin: adminAccount, employees, user: userAccount }) {
  let now;
  const server = createServer({ getNow: () => now });
  const connectUser = ({ id }) => ({ call: (name, input) => server.callAs(id, name, input) });
  const admin = connectUser(adminAccount);
  const user = connectUser(userAccount);
  const walletId = employees[0].id;
  await partner.setBehavior(companyId, { notifications: 'hold' });

  return {
    setClock(day, chinaTime) {
      now = new Date(`${day}T${chinaTime}:00+08:00`).toISOString();
    },
    async fundCompany(amountFen) {
      const { topUpId, url } = await openTopUp(admin, companyId, amountFen);
      await partner.completeLink(url, { occurredAt: now });
      await admin.call('syncWithPartner', { topUpId });
    },
    joinWallet: (account, { id: employeeId, idLast4 }) =>
      joinWallet(admin, connectUser(account), { companyId, employeeId, idLast4 }),
    async sendGrants({ amountFen, names, ...input }) {
      const recipients = employees
        .filter(({ name, hireDate }) => hireDate < now && (names?.includes(name) ?? true))
        .map(({ id }) => ({ employeeId: id, amountFen }));
      return (await grantBenefit(admin, companyId, recipients, input)).batchId;
    },
    refundBatch: (batchId) => admin.call('refundGrant', { batchId }),
    async payMerchant([category, merchant, amountFen]) {
      const payment = { category, merchant, amountFen, occurredAt: now };
      const transactionId = await payFromWallet(user, walletId, payment);
      await user.call('syncWithPartner', { walletId });
      return transactionId;
    },
    async refundPayment(transactionId, amountFen) {
      await partner.refundPayment({ transactionId, amountFen, occurredAt: now });
      await user.call('syncWithPartner', { walletId });
    },
    close: () => partner.resetBehavior(companyId),
  };
}

function getPastDay(monthCount, dayOfMonth) {
  return addMonthsToDay(`${getToday().slice(0, 7)}-${dayOfMonth}`, -monthCount);
}

const getRecentDay = (dayCount) => addDaysToDay(getToday(), -dayCount);

async function seedPastMonth(history, monthCount) {
  history.setClock(getPastDay(monthCount, '05'), '10:00');
  await history.sendGrants({ occasion: 'meal', note: '每月餐补', amountFen: 200_00 });
  if (EXTRA_GRANTS[monthCount]) {
    history.setClock(getPastDay(monthCount, '08'), '15:30');
    await history.sendGrants(EXTRA_GRANTS[monthCount]);
  }
  for (const [index, dayOfMonth] of ['09', '14', '20'].entries()) {
    history.setClock(getPastDay(monthCount, dayOfMonth), `${12 + index * 3}:${dayOfMonth}`);
    const purchaseIndex = (monthCount * 3 + index) % MONTHLY_PURCHASES.length;
    await history.payMerchant(MONTHLY_PURCHASES[purchaseIndex]);
  }
}

/** Sends a batch of which the partner rejects two grants. A resend of them succeeds. */
async function sendBatchWithFailures(history, employees) {
  const rejectedEmployees = employees.filter(({ name }) => REJECTION_REASON_BY_NAME[name]);
  for (const { id, name } of rejectedEmployees) {
    const rejectionReason = REJECTION_REASON_BY_NAME[name];
    await partner.setBehavior(id, { grants: 'reject', rejectionReason });
  }
  const batch = { occasion: 'festival', note: '感谢一路同行', amountFen: 500_00 };
  const batchId = await history.sendGrants(batch);
  for (const { id } of rejectedEmployees) await partner.resetBehavior(id);
  return batchId;
}

async function seedRecentDays(history, employees) {
  history.setClock(getRecentDay(5), '09:40');
  await history.fundCompany(30_000_00);
  history.setClock(getRecentDay(4), '11:05');
  const mistake = { occasion: 'care', note: '', amountFen: 300_00, names: ['唐敏'] };
  await history.refundBatch(await history.sendGrants(mistake));
  history.setClock(getRecentDay(3), '10:00');
  const batchId = await sendBatchWithFailures(history, employees);

  history.setClock(getRecentDay(2), '18:05');
  const transactionId = await history.payMerchant(['cinema', '星光影城', 90_00]);
  history.setClock(getRecentDay(2), '20:41');
  await history.refundPayment(transactionId, 45_00);
  history.setClock(getRecentDay(1), '08:52');
  await history.payMerchant(['rides', '顺途出行', 26_80]);
  history.setClock(getRecentDay(1), '12:18');
  await history.payMerchant(['food_delivery', '巷口面馆', 32_00]);
  return batchId;
}

async function seedMainCompany({ server, accounts, companyId, employees }) {
  const { admin, employee: user } = accounts;
  const history = await openHistory({ companyId, admin, employees, user });
  history.setClock(getPastDay(HISTORY_MONTH_COUNT, '02'), '14:20');
  await history.fundCompany(60_000_00);
  await history.joinWallet(user, employees[0]);
  for (const colleague of employees.slice(1, 1 + JOINED_COLLEAGUE_COUNT)) {
    await history.joinWallet(await server.createUser(), colleague);
  }
  for (let monthCount = HISTORY_MONTH_COUNT; monthCount > 0; monthCount -= 1) {
    await seedPastMonth(history, monthCount);
  }
  const batchId = await seedRecentDays(history, employees);
  await history.close();
  return batchId;
}

async function seedSecondCompany({ id: companyId, admin, employees }, user) {
  const history = await openHistory({ companyId, admin, employees, user });
  history.setClock(getPastDay(1, '10'), '16:00');
  await history.fundCompany(5000_00);
  await history.joinWallet(user, employees[0]);
  await history.sendGrants({ occasion: 'recognition', note: '项目顺利交付', amountFen: 300_00 });
  history.setClock(getPastDay(1, '18'), '14:36');
  await history.payMerchant(['in_store', '慢半拍咖啡', 38_00]);
  await history.close();
}

/** Sets `demo.wallet`: the batch with two failures, and 陈明's wallet at each company. */
export async function seed(demo) {
  const batchId = await seedMainCompany(demo);
  await seedSecondCompany(demo.secondCompany, demo.accounts.employee);
  demo.wallet = {
    batchId,
    walletId: demo.employees[0].id,
    secondWalletId: demo.secondCompany.employees[0].id,
  };
}
