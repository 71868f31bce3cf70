import { randomUUID } from 'node:crypto';

import { recordLifeEvent } from '../../../test/support/company.js';
import {
  expectError,
  queryRecords,
  readRecord,
  setUpWalletServer,
} from '../../../test/support/wallet-server.js';
import {
  fundCompany,
  openPayment,
  openTopUp,
  partner,
  refundPayment,
} from '../../../test/support/wallet.js';
import { db } from '../platform/firebase.js';

const { server, createScenario, overrideClock, overridePartner, runRecovery } =
  await setUpWalletServer();

/** A joined employee who holds one grant of ¥100. */
async function createFundedWallet(behavior = {}) {
  const scenario = await createScenario({ isJoined: true });
  const grantId = await scenario.sendGrant(100_00);
  await scenario.setBehavior(behavior);
  return { ...scenario, grantId };
}

const createWalletWithoutNotifications = () => createFundedWallet({ notifications: 'hold' });

describe('a top-up', () => {
  test("raises the funds only with the partner's event", async () => {
    const { admin, companyId, readFunds } = await createScenario({ fundedFen: 0 });
    const { url } = await openTopUp(admin, companyId, 500_00);
    expect(await readFunds()).toMatchObject({ fundedFen: 0 });
    await partner.completeLink(url);
    expect(await readFunds()).toMatchObject({ fundedFen: 500_00 });
  });

  test('is credited once when recovery and its notification both see it', async () => {
    const { admin, companyId, readFunds, setBehavior } = await createScenario({ fundedFen: 0 });
    await setBehavior({ notifications: 'hold' });
    const { transactionId } = await fundCompany(admin, companyId, 500_00);
    await Promise.all([runRecovery(), partner.deliverNotification(transactionId)]);
    expect(await readFunds()).toMatchObject({ fundedFen: 500_00 });
  });

  test('whose notification is lost is fetched by syncWithPartner', async () => {
    const { admin, companyId, readFunds, setBehavior } = await createScenario({ fundedFen: 0 });
    await setBehavior({ notifications: 'hold' });
    const { topUpId } = await fundCompany(admin, companyId, 500_00);
    await admin.call('syncWithPartner', { topUpId });
    expect(await readFunds()).toMatchObject({ fundedFen: 500_00 });
  });

  test('keeps one link for a requestId, and refuses another amount under it', async () => {
    const { admin, companyId } = await createScenario({ fundedFen: 0 });
    const input = { companyId, requestId: randomUUID(), amountFen: 1, returnUrl: 'xincheng://a' };
    expect(await admin.call('createTopUp', input)).toEqual(await admin.call('createTopUp', input));
    await expectError(
      admin.call('createTopUp', { ...input, amountFen: 2 }),
      'wallet_request_conflict',
    );
  });

  test('expires unpaid after a day, and is still credited when its event comes later', async () => {
    const { admin, companyId, readFunds } = await createScenario({ fundedFen: 0 });
    const earlierAdmin = overrideClock(admin, '2026-03-01T08:00:00.000Z');
    const { topUpId, url } = await openTopUp(earlierAdmin, companyId, 500_00);
    await runRecovery();
    expect(await readRecord(`TopUp/${topUpId}`)).toMatchObject({ status: 'expired' });
    await partner.completeLink(url, { occurredAt: '2026-03-02T07:59:00.000Z' });
    expect(await readFunds()).toMatchObject({ fundedFen: 500_00 });
  });
});

describe('a payment', () => {
  test('appears in the feed with its merchant and handoffId', async () => {
    const { user, walletId } = await createFundedWallet();
    const { url, handoffId } = await openPayment(user, walletId, 'cinema');
    await partner.completeLink(url, { amountFen: 90_00, merchant: '星光影城' });
    expect(await queryRecords('WalletTxn', 'handoffId', handoffId)).toMatchObject([
      { kind: 'payment', amountFen: -90_00, merchant: '星光影城', category: 'cinema' },
    ]);
  });

  test("spends the grants as the partner's allocation says", async () => {
    const { grantId, sendGrant, payAmount } = await createFundedWallet();
    const newerGrantId = await sendGrant(50_00);
    await payAmount(120_00);
    expect(await readRecord(`BenefitGrant/${grantId}`)).toMatchObject({ spentFen: 100_00 });
    expect(await readRecord(`BenefitGrant/${newerGrantId}`)).toMatchObject({ spentFen: 20_00 });
  });

  test("does not write the company's document", async () => {
    const { companyId, payAmount } = await createFundedWallet();
    const readUpdateTime = async () => (await db.doc(`Company/${companyId}`).get()).updateTime;
    const updateTime = await readUpdateTime();
    await payAmount(1_00);
    expect(await readUpdateTime()).toEqual(updateTime);
  });

  test('counts in the month of its time in China', async () => {
    const { walletId, payAmount } = await createFundedWallet();
    await payAmount(1_00, { occurredAt: '2026-03-31T16:00:00Z' });
    expect((await readRecord(`Wallet/${walletId}`)).monthlyTotals['2026-04']).toEqual({
      receivedFen: 0,
      returnedFen: 0,
      spentFen: 1_00,
      refundedFen: 0,
    });
  });

  test('is possible after leaving the company', async () => {
    const { admin, walletId, payAmount, readBalanceFen } = await createFundedWallet();
    await recordLifeEvent(admin, walletId, 'leave');
    await payAmount(30_00);
    expect(await readBalanceFen()).toBe(70_00);
  });

  test('gets no link from an empty wallet', async () => {
    const { user, walletId } = await createScenario({ fundedFen: 0, isJoined: true });
    await expectError(openPayment(user, walletId), 'wallet_empty');
  });

  test('from a grant that is still pending here settles the grant first', async () => {
    const scenario = await createFundedWallet();
    const caller = overridePartner(scenario.admin, {
      async issueGrants(input) {
        await server.paymentPartner.issueGrants(input);
        return { decisions: [] };
      },
    });
    await scenario.grantAmounts([50_00], { caller });
    await scenario.payAmount(140_00);
    expect(await scenario.readBalanceFen()).toBe(10_00);
  });
});

describe('a notification', () => {
  test('that is delivered twice applies once', async () => {
    const { payAmount, readBalanceFen } = await createFundedWallet();
    expect(await partner.deliverNotification(await payAmount(30_00))).toBe(204);
    expect(await readBalanceFen()).toBe(70_00);
  });

  test.each([
    ['is 5 minutes old', { ageSeconds: 300 }],
    ['is dated 6 minutes ahead', { ageSeconds: -360 }],
    ['is badly signed', { secret: 'another-secret' }],
  ])('that %s is refused', async (_, options) => {
    const { payAmount, readBalanceFen } = await createWalletWithoutNotifications();
    expect(await partner.deliverNotification(await payAmount(30_00), options)).toBe(401);
    expect(await readBalanceFen()).toBe(100_00);
  });

  test('that is lost is made up for by reconciliation', async () => {
    const { payAmount, readBalanceFen } = await createWalletWithoutNotifications();
    await payAmount(30_00);
    await runRecovery();
    expect(await readBalanceFen()).toBe(70_00);
  });

  test("that is late is made up for by the owner's syncWithPartner", async () => {
    const { user, walletId, payAmount, readBalanceFen } = await createWalletWithoutNotifications();
    await payAmount(30_00);
    await user.call('syncWithPartner', { walletId });
    expect(await readBalanceFen()).toBe(70_00);
  });

  test('of the last event of pay 100, refund 50, pay 50 applies all three in order', async () => {
    const { walletId, payAmount } = await createWalletWithoutNotifications();
    await refundPayment(await payAmount(100_00), 50_00);
    expect(await partner.deliverNotification(await payAmount(50_00))).toBe(204);
    expect(await readRecord(`Wallet/${walletId}`)).toMatchObject({
      balanceFen: 0,
      lastEventSequence: 3,
    });
  });

  test('behind a gap that cannot be fetched is answered with a request to retry', async () => {
    const { payAmount, readBalanceFen, setBehavior } = await createWalletWithoutNotifications();
    await payAmount(10_00);
    const transactionId = await payAmount(20_00);
    await setBehavior({ isUnavailable: true });
    expect(await partner.deliverNotification(transactionId)).toBe(503);
    expect(await readBalanceFen()).toBe(100_00);
  });
});

test('partial merchant refunds return to the wallet, linked to their payment', async () => {
  const { payAmount, readBalanceFen } = await createFundedWallet();
  const transactionId = await payAmount(90_00, { merchant: '星光影城' });
  await refundPayment(transactionId, 45_00);
  await refundPayment(transactionId, 45_00);
  const [payment] = await queryRecords('WalletTxn', 'transactionId', transactionId);
  expect(payment.refundedFen).toBe(90_00);
  expect(await queryRecords('WalletTxn', 'paymentId', payment.id)).toMatchObject([
    { amountFen: 45_00, merchant: '星光影城' },
    { amountFen: 45_00, merchant: '星光影城' },
  ]);
  expect(await readBalanceFen()).toBe(100_00);
});
