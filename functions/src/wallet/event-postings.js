import { sumAmounts } from '@xincheng/domain';

import { batches, grants, topUps, wallets, walletTxns } from './collections.js';
import { describeGrantEntry, getEntryId, postEntries, toIncrements } from './ledger.js';
import { findRecord, findRecords } from '../platform/documents.js';

// Each `post…` function checks one type of event against the stored records. It either writes the
// event's effects and returns APPLIED, or writes nothing and returns why.

export const APPLIED = { status: 'applied' };

const createConflict = (reason) => ({ status: 'conflict', reason });

async function postTopUp(transaction, { event, now }) {
  const { topUpId, companyId, amountFen, reference } = event;
  const topUp = await findRecord(topUps.doc(topUpId), transaction);
  if (topUp?.companyId !== companyId) return createConflict('unknown_top_up');
  if (topUp.status === 'paid') return createConflict('top_up_already_paid');

  // What the partner received is credited, also after expiry or when it differs from the request.
  transaction.update(topUps.doc(topUpId), {
    status: 'paid',
    amountFen,
    reference,
    paidAt: event.occurredAt,
    updatedAt: now,
  });
  const entries = [{ kind: 'top_up', sourceId: topUpId, amountFen, reference }];
  postEntries(transaction, { companyId, entries, now });
  return APPLIED;
}

/** Posts a payment (`direction` 1) or a merchant refund (−1) with the partner's allocation. */
function postSpending(transaction, { event, wallet, eventGrants, now }, { direction, walletTxn }) {
  const { transactionId, allocations, amountFen } = event;
  const hasRepeatedGrant = new Set(eventGrants.map((grant) => grant.id)).size < eventGrants.length;
  if (hasRepeatedGrant || sumAmounts(allocations) !== amountFen) {
    return createConflict('allocation_mismatch');
  }
  const updatedGrants = eventGrants.map((grant, index) => ({
    ...grant,
    spentFen: grant.spentFen + direction * allocations[index].amountFen,
  }));
  if (updatedGrants.some((grant) => grant.spentFen < 0)) {
    return createConflict('allocation_mismatch');
  }
  if (updatedGrants.some((grant) => grant.spentFen > grant.amountFen)) {
    return createConflict('payment_exceeds_grant');
  }

  for (const { id, spentFen } of updatedGrants) {
    transaction.update(grants.doc(id), { spentFen, updatedAt: now });
  }
  const entry = {
    kind: event.type,
    sourceId: transactionId,
    amountFen,
    employeeId: wallet.id,
    walletTxn: { ...walletTxn, transactionId, at: event.occurredAt },
    walletFields: { lastEventSequence: event.sequence },
  };
  postEntries(transaction, { companyId: wallet.companyId, entries: [entry], now });
  return APPLIED;
}

function postPayment(transaction, posting) {
  const { event, wallet } = posting;
  const walletTxn = {
    // Whoever joins an unlinked wallet next must not see where its previous owner paid.
    merchant: wallet.ownerId ? event.merchant : null,
    category: event.category,
    handoffId: event.handoffId,
    refundedFen: 0,
  };
  return postSpending(transaction, posting, { direction: 1, walletTxn });
}

async function postMerchantRefund(transaction, posting) {
  const { event, wallet, now } = posting;
  const paymentReference = walletTxns.doc(getEntryId('payment', event.paymentTransactionId));
  const payment = await findRecord(paymentReference, transaction);
  if (payment?.employeeId !== wallet.id) return createConflict('unknown_payment');
  const refundedFen = payment.refundedFen + event.amountFen;
  if (refundedFen > Math.abs(payment.amountFen)) return createConflict('refund_exceeds_payment');

  const walletTxn = {
    merchant: payment.merchant,
    category: payment.category,
    paymentId: payment.id,
  };
  const outcome = postSpending(transaction, posting, { direction: -1, walletTxn });
  if (outcome === APPLIED) transaction.update(paymentReference, { refundedFen, updatedAt: now });
  return outcome;
}

function postGrantRevocation(transaction, { event, eventGrants: [grant], now }) {
  const { amountFen } = grant;
  if (grant.spentFen > 0) return createConflict('revoked_grant_spent');
  if (event.amountFen !== amountFen) return createConflict('allocation_mismatch');

  transaction.update(grants.doc(grant.id), {
    status: 'refunded',
    refundRequestedAt: null,
    refundedAt: now,
    updatedAt: now,
  });
  transaction.update(batches.doc(grant.batchId), {
    ...toIncrements({
      sentCount: -1,
      sentFen: -amountFen,
      refundedCount: 1,
      refundedFen: amountFen,
    }),
    updatedAt: now,
  });
  const entry = {
    ...describeGrantEntry(grant),
    kind: 'grant_refund',
    walletFields: { lastEventSequence: event.sequence },
  };
  postEntries(transaction, { companyId: grant.companyId, entries: [entry], now });
  return APPLIED;
}

const POST_BY_WALLET_EVENT_TYPE = {
  payment: postPayment,
  merchant_refund: postMerchantRefund,
  grant_revocation: postGrantRevocation,
};

/** A wallet's events apply in the partner's order, and only to grants that are sent. */
async function postWalletEvent(transaction, { event, now }) {
  const wallet = await findRecord(wallets.doc(event.walletId), transaction);
  const nextSequence = (wallet?.lastEventSequence ?? 0) + 1;
  if (event.sequence > nextSequence) return { status: 'gap' };
  if (event.sequence < nextSequence) return createConflict('sequence_reused');

  const grantIds = event.allocations?.map((part) => part.grantId) ?? [event.grantId];
  const eventGrants = await findRecords(grants, grantIds, transaction);
  if (eventGrants.some((grant) => grant?.employeeId !== event.walletId)) {
    return createConflict('unknown_grant');
  }
  const pendingGrants = eventGrants.filter((grant) => grant.status === 'pending');
  if (pendingGrants.length > 0) {
    return { status: 'waiting', batchIds: pendingGrants.map((grant) => grant.batchId) };
  }
  if (eventGrants.some((grant) => grant.status !== 'sent')) return createConflict('grant_not_sent');

  return POST_BY_WALLET_EVENT_TYPE[event.type](transaction, { event, wallet, eventGrants, now });
}

/**
 * Posts `event` if it can be applied now. The outcome's `status` is `applied`, `gap` (an earlier
 * event is missing), `waiting` (grants of `batchIds` are pending) or `conflict` (with a `reason`).
 */
export function postEvent(transaction, { event, now }) {
  const post = event.type === 'top_up' ? postTopUp : postWalletEvent;
  return post(transaction, { event, now });
}
