import { publish as publishServices } from '../../../scripts/publishers/services.js';
import { assignAdviser, placeOrder } from '../../../test/support/advisers.js';
import {
  expectError,
  queryRecords,
  readRecord,
  setUpWalletServer,
} from '../../../test/support/wallet-server.js';
import { partner } from '../../../test/support/wallet.js';
import { db } from '../platform/firebase.js';

const { server, createScenario, overridePartner, runRecovery } = await setUpWalletServer();
const adviser = await server.createUser();
await publishServices();

/** A company of ¥1,000 whose joined employee holds a grant of ¥100. */
async function createAdvisedCompany() {
  const scenario = await createScenario({ isJoined: true });
  const { companyId } = scenario;
  await assignAdviser(adviser, { companyId });
  return {
    ...scenario,
    grantId: await scenario.sendGrant(100_00),
    getSummary: (input) => adviser.call('getCompanyWalletSummary', { companyId, ...input }),
  };
}

describe('recordWithdrawal', () => {
  async function createWithdrawalOrder() {
    const scenario = await createAdvisedCompany();
    const { admin, companyId } = scenario;
    const orderId = await placeOrder(admin, { serviceId: 'fund-withdrawal', companyId });
    const recordWithdrawal = (amountFen) =>
      adviser.call('recordWithdrawal', { orderId, amountFen, reference: 'TX1' });
    return { ...scenario, orderId, recordWithdrawal };
  }

  test('lowers the funds once for an order', async () => {
    const { orderId, recordWithdrawal, getSummary } = await createWithdrawalOrder();
    await recordWithdrawal(400_00);
    await recordWithdrawal(400_00);
    expect(await getSummary()).toMatchObject({
      fundedFen: 600_00,
      withdrawals: [{ orderId, amountFen: 400_00, reference: 'TX1' }],
    });
  });

  test('refuses another amount for the same order', async () => {
    const { recordWithdrawal } = await createWithdrawalOrder();
    await recordWithdrawal(400_00);
    await expectError(recordWithdrawal(1), 'wallet_request_conflict');
  });

  describe('and its started order', () => {
    let withdrawal;
    const updateOrder = (action) =>
      adviser.call('updateOrder', { orderId: withdrawal.orderId, action });

    beforeEach(async () => {
      withdrawal = await createWithdrawalOrder();
      await updateOrder('start');
    });

    test.each([
      ['complete', false, 'order_withdrawal_not_recorded'],
      ['cancel', true, 'order_withdrawal_recorded'],
    ])('refuses %s when isRecorded is %s', async (action, isRecorded, expectedCode) => {
      if (isRecorded) await withdrawal.recordWithdrawal(400_00);
      await expectError(updateOrder(action), expectedCode);
    });

    test.each([
      ['complete', true, 'done'],
      ['cancel', false, 'cancelled'],
    ])('allows %s when isRecorded is %s', async (action, isRecorded, expectedStatus) => {
      if (isRecorded) await withdrawal.recordWithdrawal(400_00);
      await updateOrder(action);
      const order = await db.doc(`ServiceOrder/${withdrawal.orderId}`).get();
      expect(order.get('status')).toBe(expectedStatus);
    });
  });

  test('refuses funds that are granted', async () => {
    const { recordWithdrawal } = await createWithdrawalOrder();
    await expectError(recordWithdrawal(900_01), 'wallet_insufficient_funds');
  });

  test.each([{ status: 'cancelled' }, { service: 'another-service' }])(
    'refuses an order with %j',
    async (fields) => {
      const { orderId, recordWithdrawal } = await createWithdrawalOrder();
      await db.doc(`ServiceOrder/${orderId}`).update(fields);
      await expectError(recordWithdrawal(1), 'wallet_order_ineligible');
    },
  );
});

describe('relinkWallet', () => {
  async function relinkSpentWallet() {
    const scenario = await createAdvisedCompany();
    await scenario.setBehavior({ notifications: 'hold' });
    await scenario.payAmount(30_00);
    const input = { employeeId: scenario.walletId, reason: '微信账号丢失' };
    return { ...scenario, ...(await adviser.call('relinkWallet', input)) };
  }

  test('moves a wallet with spending to the account that enters the new code', async () => {
    const { code } = await relinkSpentWallet();
    const newUser = await server.createUser();
    const result = await newUser.call('joinWallet', { code, idLast4: '1234' });
    expect(result).toMatchObject({ balanceFen: 70_00 });
  });

  test('records who unlinked whom and why', async () => {
    const { user } = await relinkSpentWallet();
    expect(await queryRecords('WalletLinkChange', 'previousOwnerId', user.id)).toMatchObject([
      { action: 'relink', actorId: adviser.id, reason: '微信账号丢失' },
    ]);
  });
});

test('getCompanyWalletSummary finds linked employees by the start of their name', async () => {
  const { walletId, getSummary } = await createAdvisedCompany();
  expect((await getSummary({ employeeName: '员工' })).linkedEmployees).toMatchObject([
    { employeeId: walletId },
  ]);
  expect((await getSummary({ employeeName: '周' })).linkedEmployees).toEqual([]);
});

describe('an event that contradicts the ledger', () => {
  const resolveRecord = (recordId, action, caller = adviser) =>
    caller.call('resolveReconciliationRecord', { recordId, action, note: '已与平台核实' });
  const readCursorPosition = async () => (await readRecord('PartnerCursor/events')).position;

  /** The wallet has paid ¥30. `createFields` returns the faulty event's own fields. */
  async function injectFaultyEvent(createFields) {
    const scenario = await createAdvisedCompany();
    const { companyId, walletId, grantId } = scenario;
    const paymentTransactionId = await scenario.payAmount(30_00);
    const createSpending = (type, amountFen, fields) => ({
      type,
      walletId,
      amountFen,
      allocations: [{ grantId, amountFen }],
      ...(type === 'payment' ? { handoffId: 'a', merchant: 'a' } : { paymentTransactionId }),
      ...fields,
    });
    const fields = createFields({ ...scenario, createSpending });
    const { transactionId: recordId } = await partner.injectEvent({ companyId, ...fields });
    return { ...scenario, recordId };
  }

  const injectExcessiveRefund = () =>
    injectFaultyEvent(({ createSpending }) => createSpending('merchant_refund', 30_01));

  afterEach(async () => {
    for (const { id } of await queryRecords('ReconciliationRecord', 'status', 'open')) {
      await resolveRecord(id, 'dismiss');
    }
  });

  test.each([
    ['refund_exceeds_payment', ({ createSpending }) => createSpending('merchant_refund', 30_01)],
    ['payment_exceeds_grant', ({ createSpending }) => createSpending('payment', 70_01)],
    ['allocation_mismatch', ({ createSpending }) => createSpending('payment', 1, { amountFen: 2 })],
    [
      'unknown_payment',
      ({ createSpending }) => createSpending('merchant_refund', 1, { paymentTransactionId: 'a' }),
    ],
    [
      'unknown_grant',
      ({ walletId }) => ({ type: 'grant_revocation', walletId, grantId: 'a', amountFen: 1 }),
    ],
    [
      'revoked_grant_spent',
      ({ walletId, grantId }) => ({
        type: 'grant_revocation',
        walletId,
        grantId,
        amountFen: 100_00,
      }),
    ],
    ['unknown_top_up', () => ({ type: 'top_up', topUpId: 'a', amountFen: 1, reference: 'a' })],
  ])('moves no money and shows staff a record of %s', async (reason, createFields) => {
    const { recordId, getSummary, readBalanceFen } = await injectFaultyEvent(createFields);
    expect(await getSummary()).toMatchObject({
      fundedFen: 1000_00,
      records: [{ id: recordId, status: 'open', reason }],
    });
    expect(await readBalanceFen()).toBe(70_00);
  });

  test("holds back the wallet's later events until it is dismissed", async () => {
    const { recordId, payAmount, readBalanceFen } = await injectExcessiveRefund();
    await payAmount(20_00);
    expect(await readBalanceFen()).toBe(70_00);
    expect(await resolveRecord(recordId, 'dismiss')).toEqual({ status: 'dismissed' });
    expect(await readBalanceFen()).toBe(50_00);
  });

  test('ends the refund request of a revocation that is dismissed', async () => {
    const { recordId, grantId } = await injectFaultyEvent((scenario) => ({
      type: 'grant_revocation',
      walletId: scenario.walletId,
      grantId: scenario.grantId,
      amountFen: 100_00,
    }));
    await db.doc(`BenefitGrant/${grantId}`).update({ refundRequestedAt: '2027-01-10T00:00:00Z' });
    await resolveRecord(recordId, 'dismiss');
    expect(await readRecord(`BenefitGrant/${grantId}`)).toMatchObject({ refundRequestedAt: null });
  });

  test('stops the cursor until it is dismissed', async () => {
    const { recordId, walletId } = await injectExcessiveRefund();
    const { events } = await server.paymentPartner.listEvents({ walletId, afterSequence: 0 });
    const [payment, faultyRefund] = events;
    await runRecovery();
    expect(await readCursorPosition()).toBe(payment.position);
    await resolveRecord(recordId, 'dismiss');
    await runRecovery();
    expect(await readCursorPosition()).toBe(faultyRefund.position);
  });

  test("does not stop reconciliation of another wallet's later event", async () => {
    await injectExcessiveRefund();
    const other = await createAdvisedCompany();
    await other.setBehavior({ notifications: 'hold' });
    await other.payAmount(20_00);
    await runRecovery();
    expect(await other.readBalanceFen()).toBe(80_00);
  });

  test('gets a company without an adviser assigned to one', async () => {
    const { companyId } = await injectExcessiveRefund();
    await db.doc(`Company/${companyId}`).update({ advisorId: null });
    await runRecovery();
    expect(await readRecord(`Company/${companyId}`)).toMatchObject({ advisorId: adviser.id });
  });

  test('stays open after a retry while the partner has not corrected it', async () => {
    const { recordId } = await injectExcessiveRefund();
    await expectError(resolveRecord(recordId, 'retry'), 'wallet_record_unresolved');
  });

  test('is applied by a retry once the partner lists it correctly', async () => {
    const { user, walletId, payAmount, setBehavior, readBalanceFen } = await createAdvisedCompany();
    await setBehavior({ notifications: 'hold' });
    const recordId = await payAmount(30_00);
    const misinformedUser = overridePartner(user, {
      async listEvents(input) {
        const { events } = await server.paymentPartner.listEvents(input);
        return { events: [{ ...events[0], amountFen: 3 }], hasMore: false };
      },
    });
    await misinformedUser.call('syncWithPartner', { walletId });
    expect(await readRecord(`ReconciliationRecord/${recordId}`)).toMatchObject({ status: 'open' });
    expect(await resolveRecord(recordId, 'retry')).toEqual({ status: 'applied' });
    expect(await readBalanceFen()).toBe(70_00);
  });
});
