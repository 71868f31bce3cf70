import { addCompanyAdmin } from '../../../test/support/company.js';
import {
  expectError,
  queryRecords,
  readRecord,
  setUpWalletServer,
} from '../../../test/support/wallet-server.js';
import { joinWallet, openPayment, partner, refundPayment } from '../../../test/support/wallet.js';

const { server, createScenario, overridePartner } = await setUpWalletServer();

async function createLinkedWallet() {
  const scenario = await createScenario({ isJoined: true });
  const { admin, walletId } = scenario;
  await scenario.sendGrant(100_00);
  return {
    ...scenario,
    unlinkWallet: (caller = admin) => caller.call('unlinkWallet', { employeeId: walletId }),
    readOwnerId: async () => (await readRecord(`Wallet/${walletId}`)).ownerId,
  };
}

describe('unlinkWallet', () => {
  test('lets the right account join with the whole balance', async () => {
    const { admin, companyId, walletId, unlinkWallet } = await createLinkedWallet();
    await unlinkWallet();
    const invite = { companyId, employeeId: walletId, idLast4: '1234' };
    const result = await joinWallet(admin, await server.createUser(), invite);
    expect(result).toMatchObject({ balanceFen: 100_00 });
  });

  test("cancels the wrong account's open payment links", async () => {
    const { user, walletId, unlinkWallet } = await createLinkedWallet();
    const { url } = await openPayment(user, walletId);
    await unlinkWallet();
    await expect(partner.completeLink(url, { amountFen: 1 })).rejects.toThrow('已失效');
  });

  test('is refused for spending that only the partner knows of', async () => {
    const { payAmount, setBehavior, unlinkWallet } = await createLinkedWallet();
    await setBehavior({ notifications: 'hold' });
    await payAmount(1);
    await expectError(unlinkWallet(), 'wallet_has_spending');
  });

  test('changes nothing while the partner is unavailable', async () => {
    const { user, setBehavior, unlinkWallet, readOwnerId } = await createLinkedWallet();
    await setBehavior({ isUnavailable: true });
    await expectError(unlinkWallet(), 'wallet_partner_unavailable');
    expect(await readOwnerId()).toBe(user.id);
  });

  test('is refused when a payment link is handed out just after the cancellation', async () => {
    const { admin, user, walletId, unlinkWallet } = await createLinkedWallet();
    const caller = overridePartner(admin, {
      async cancelPaymentLinks(input) {
        const result = await server.paymentPartner.cancelPaymentLinks(input);
        await openPayment(user, walletId);
        return result;
      },
    });
    await expectError(unlinkWallet(caller), 'wallet_in_use');
  });

  test('withholds a payment link that is created just after it', async () => {
    const { user, walletId, unlinkWallet } = await createLinkedWallet();
    const caller = overridePartner(user, {
      async createPaymentLink(input) {
        await unlinkWallet();
        return server.paymentPartner.createPaymentLink(input);
      },
    });
    await expectError(openPayment(caller, walletId), 'forbidden');
  });
});

describe('deleting an account', () => {
  async function deleteAccountAfterSpending() {
    const scenario = await createLinkedWallet();
    const transactionId = await scenario.payAmount(100_00, { merchant: '星光影城' });
    await scenario.user.call('deleteAccount');
    return { ...scenario, transactionId };
  }

  test('is blocked by a wallet balance', async () => {
    const { user } = await createLinkedWallet();
    expect(await user.call('listDeletionBlockers')).toEqual([
      { code: 'wallet_balance', amountFen: 100_00, companyName: '云杉科技' },
    ]);
  });

  test('unlinks the wallet and keeps the ledger', async () => {
    const { walletId, readOwnerId } = await deleteAccountAfterSpending();
    expect(await readOwnerId()).toBeNull();
    expect(await readRecord(`Employee/${walletId}`)).toMatchObject({ walletUserId: null });
    expect(await queryRecords('LedgerEntry', 'employeeId', walletId)).toHaveLength(2);
  });

  test('removes nothing while the partner is unavailable', async () => {
    const { admin, user, payAmount, setBehavior } = await createLinkedWallet();
    await payAmount(100_00);
    await addCompanyAdmin(admin, user);
    await setBehavior({ isUnavailable: true });
    await expectError(user.call('deleteAccount'), 'wallet_partner_unavailable');
    expect(await readRecord(`Profile/${user.id}`)).toMatchObject({ role: 'admin' });
  });

  test('leaves a later merchant refund in the wallet', async () => {
    const { transactionId, readBalanceFen } = await deleteAccountAfterSpending();
    await refundPayment(transactionId, 40_00);
    expect(await readBalanceFen()).toBe(40_00);
  });

  test('leaves no merchant name for whoever joins next', async () => {
    const { transactionId, walletId } = await deleteAccountAfterSpending();
    await refundPayment(transactionId, 40_00);
    const walletTxns = await queryRecords('WalletTxn', 'employeeId', walletId);
    expect(JSON.stringify(walletTxns)).not.toContain('星光影城');
  });
});
