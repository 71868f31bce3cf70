import { AppError } from '@xincheng/domain';

import { requireCompanyRecord } from './access.js';
import { employees, invites, linkChanges, wallets, walletTxns } from './collections.js';
import { syncWallet } from './events.js';
import { findRecord, getRecord, listRecords, stampDocumentAt } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

export async function requireLinkedWallet(employee) {
  if (!employee.walletUserId) {
    throw new AppError('wallet_not_linked', `Employee ${employee.id} has no walletUserId`);
  }
  return getRecord(wallets.doc(employee.id));
}

/** Ends the owner's payments and applies the last of them, so that `removeOwner` sees them all. */
export async function stopPayments(context, walletId) {
  await context.paymentPartner.cancelPaymentLinks({ walletId });
  await syncWallet(context, walletId);
}

/**
 * Removes the owner of `wallet`, which was read before the partner cancelled its payment links.
 * Balances and the ledger stay. Merchant names go, because another account may join next.
 */
export async function removeOwner(transaction, { wallet, action, actorId, reason = '', now }) {
  const { id: employeeId, companyId } = wallet;
  const { ownerId, handoffCount } = await getRecord(wallets.doc(employeeId), transaction);
  if (ownerId !== wallet.ownerId || handoffCount !== wallet.handoffCount) {
    throw new AppError('wallet_in_use', `Wallet ${employeeId} changed during its unlinking`);
  }
  const employee = await findRecord(employees.doc(employeeId), transaction);
  const spendingQuery = walletTxns
    .where('employeeId', '==', employeeId)
    .where('group', '==', 'spending');
  const spending = await listRecords(spendingQuery.select(), transaction);

  for (const { id } of spending) {
    transaction.update(walletTxns.doc(id), { merchant: null, updatedAt: now });
  }
  transaction.update(wallets.doc(employeeId), { ownerId: null, joinedAt: null, updatedAt: now });
  if (employee) {
    transaction.update(employees.doc(employeeId), { walletUserId: null, updatedAt: now });
  }
  transaction.delete(invites.doc(employeeId));
  transaction.create(
    linkChanges.doc(),
    stampDocumentAt(now, {
      action,
      companyId,
      employeeId,
      actorId,
      previousOwnerId: ownerId,
      reason,
    }),
  );
}

/** Lets an admin unlink a wrong account, provided that the partner reports no spending. */
export async function unlinkWallet({ paymentPartner, getNow }, { userId, input }) {
  const { record: employee } = await requireCompanyRecord(userId, employees.doc(input.employeeId));
  const wallet = await requireLinkedWallet(employee);
  const { hasSpending } = await paymentPartner.cancelPaymentLinks({ walletId: wallet.id });
  if (hasSpending) {
    throw new AppError('wallet_has_spending', `The partner reports spending from ${wallet.id}`);
  }
  await db.runTransaction((transaction) =>
    removeOwner(transaction, { wallet, action: 'unlink', actorId: userId, now: getNow() }),
  );
}

const listOwnedWallets = (userId) => listRecords(wallets.where('ownerId', '==', userId));

export async function listWalletDeletionBlockers(userId) {
  return (await listOwnedWallets(userId))
    .filter((wallet) => wallet.balanceFen > 0)
    .map(({ balanceFen, companyName }) => ({
      code: 'wallet_balance',
      amountFen: balanceFen,
      companyName,
    }));
}

/** Unlinks a deleted account. Money that arrives later stays in the wallet for a new invite. */
export async function unlinkOwnedWallets(context, userId) {
  for (const wallet of await listOwnedWallets(userId)) {
    await stopPayments(context, wallet.id);
    await db.runTransaction((transaction) =>
      removeOwner(transaction, {
        wallet,
        action: 'account_deletion',
        actorId: userId,
        now: context.getNow(),
      }),
    );
  }
}
