import { expectError, readRecord, setUpWalletServer } from '../../../test/support/wallet-server.js';
import { openPayment, partner, refundPayment } from '../../../test/support/wallet.js';

const { server, createScenario, overridePartner, runRecovery } = await setUpWalletServer();

async function createSentGrant() {
  const scenario = await createScenario({ isJoined: true });
  const grantId = await scenario.sendGrant(100_00);
  return {
    ...scenario,
    refundGrant: (caller = scenario.admin) => caller.call('refundGrant', { grantId }),
    readGrant: () => readRecord(`BenefitGrant/${grantId}`),
  };
}

test('an unspent grant returns from the wallet to the company', async () => {
  const { refundGrant, readBalanceFen, readFunds } = await createSentGrant();
  expect(await refundGrant()).toMatchObject({ refundedCount: 1, refundedFen: 100_00 });
  expect(await readBalanceFen()).toBe(0);
  expect(await readFunds()).toEqual({ fundedFen: 1000_00, reservedFen: 0, grantedFen: 0 });
});

test('a grant with one fen spent is refused', async () => {
  const { refundGrant, payAmount } = await createSentGrant();
  await payAmount(1);
  await expectError(refundGrant(), 'wallet_grant_spent');
});

test('a grant is refundable again after its payment is refunded in full', async () => {
  const { refundGrant, payAmount } = await createSentGrant();
  await refundPayment(await payAmount(30_00), 30_00);
  expect(await refundGrant()).toMatchObject({ refundedFen: 100_00 });
});

test.each(['defer', 'reject'])('a grant that was not sent (%s) is refused', async (grants) => {
  const { admin, setBehavior, sendGrant } = await createScenario();
  await setBehavior({ grants });
  const grantId = await sendGrant(100_00);
  await expectError(admin.call('refundGrant', { grantId }), 'wallet_grant_not_sent');
});

test('a double refund returns the money once', async () => {
  const { refundGrant, sendGrant, readFunds } = await createSentGrant();
  await sendGrant(250_00);
  await Promise.all([refundGrant(), refundGrant()]);
  await refundGrant();
  expect(await readFunds()).toMatchObject({ grantedFen: 250_00 });
});

describe('a refund that races a payment', () => {
  test('loses to a payment whose notification has not arrived', async () => {
    const { refundGrant, payAmount, setBehavior, readGrant } = await createSentGrant();
    await setBehavior({ notifications: 'hold' });
    await payAmount(30_00);
    await expectError(refundGrant(), 'wallet_grant_spent');
    expect(await readGrant()).toMatchObject({ status: 'sent', refundRequestedAt: null });
  });

  test('loses to a payment made after the refund request was stored', async () => {
    const { admin, refundGrant, payAmount, readBalanceFen } = await createSentGrant();
    const caller = overridePartner(admin, {
      async revokeGrant(input) {
        await payAmount(30_00);
        return server.paymentPartner.revokeGrant(input);
      },
    });
    await expectError(refundGrant(caller), 'wallet_grant_spent');
    expect(await readBalanceFen()).toBe(70_00);
  });

  test('wins over a payment link that is still unpaid', async () => {
    const { user, walletId, refundGrant } = await createSentGrant();
    const { url } = await openPayment(user, walletId);
    await refundGrant();
    await expect(partner.completeLink(url, { amountFen: 30_00 })).rejects.toThrow('余额不足');
  });
});

test('recovery completes a refund after a crash that follows the revocation', async () => {
  const { admin, refundGrant, readGrant } = await createSentGrant();
  const caller = overridePartner(admin, {
    async revokeGrant(input) {
      await server.paymentPartner.revokeGrant(input);
      throw new Error('Simulated crash');
    },
  });
  await expectError(refundGrant(caller), 'internal');
  expect(await readGrant()).toMatchObject({ status: 'sent' });
  await runRecovery();
  expect(await readGrant()).toMatchObject({ status: 'refunded', refundRequestedAt: null });
});

test('recovery completes a refund that the partner did not answer', async () => {
  const { refundGrant, setBehavior, readGrant } = await createSentGrant();
  await setBehavior({ isUnavailable: true });
  expect(await refundGrant()).toMatchObject({ refundedCount: 0, pendingCount: 1 });
  await setBehavior({ isUnavailable: false });
  await runRecovery();
  expect(await readGrant()).toMatchObject({ status: 'refunded' });
});

test('a batch refund returns the unspent grants and reports the rest', async () => {
  const scenario = await createScenario({ employeeCount: 4, isJoined: true });
  const { batchId } = await scenario.grantAmounts([100_00, 200_00, 300_00, 50_00]);
  await scenario.payAmount(1_00);
  expect(await scenario.admin.call('refundGrant', { batchId })).toEqual({
    refundedCount: 3,
    refundedFen: 550_00,
    spentCount: 1,
    pendingCount: 0,
  });
});
