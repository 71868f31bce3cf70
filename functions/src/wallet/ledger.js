import {
  FORMAT_VERSION,
  sumAmounts,
  sumBy,
  toChinaMonth,
  WALLET_TXN_GROUP_BY_KIND,
} from '@xincheng/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { benefitMonths, ledgerEntries, wallets, walletTxns } from './collections.js';
import { getCompanyReference } from '../platform/access.js';
import { stampDocumentAt } from '../platform/documents.js';

// Every balance changes here, in the transaction that writes its ledger entries.

/** For each kind of entry, the sign with which its amount changes each balance. */
const SIGNS_BY_KIND = {
  top_up: { fundedFen: 1 },
  withdrawal: { fundedFen: -1 },
  reservation: { reservedFen: 1 },
  release: { reservedFen: -1 },
  grant: { reservedFen: -1, grantedFen: 1, balanceFen: 1 },
  grant_refund: { grantedFen: -1, balanceFen: -1 },
  payment: { balanceFen: -1 },
  merchant_refund: { balanceFen: 1 },
};

const WALLET_TOTAL_BY_KIND = {
  grant: 'receivedFen',
  grant_refund: 'returnedFen',
  payment: 'spentFen',
  merchant_refund: 'refundedFen',
};

function getChangeFen({ kind, amountFen }, balanceName) {
  const sign = SIGNS_BY_KIND[kind][balanceName];
  return sign ? sign * amountFen : 0;
}

/** Maps `{ field: number }` to increments, which need no read and so hold no read lock. */
export function toIncrements(changes) {
  return Object.fromEntries(
    Object.entries(changes).map(([field, change]) => [field, FieldValue.increment(change)]),
  );
}

/** The id is unique for a kind and a source, so posting an entry twice aborts the transaction. */
export function getEntryId(kind, sourceId) {
  return `${kind}_${sourceId}`;
}

function updateCompanyBalances(transaction, { companyId, entries, now }) {
  const sumChanges = (balanceName) => sumBy(entries, (entry) => getChangeFen(entry, balanceName));
  const listKind = (kind) => entries.filter((entry) => entry.kind === kind);
  const sumKind = (kind) => sumAmounts(listKind(kind));
  const month = toChinaMonth(now);

  transaction.update(getCompanyReference(companyId), {
    ...toIncrements({
      fundedFen: sumChanges('fundedFen'),
      reservedFen: sumChanges('reservedFen'),
      grantedFen: sumChanges('grantedFen'),
    }),
    updatedAt: now,
  });
  const totals = toIncrements({
    topUpFen: sumKind('top_up'),
    withdrawnFen: sumKind('withdrawal'),
    sentFen: sumKind('grant'),
    sentCount: listKind('grant').length,
    refundedFen: sumKind('grant_refund'),
    reservedChangeFen: sumChanges('reservedFen'),
  });
  transaction.set(
    benefitMonths.doc(`${companyId}_${month}`),
    { formatVersion: FORMAT_VERSION, companyId, month, ...totals, updatedAt: now },
    { merge: true },
  );
}

function updateWalletBalance(transaction, { companyId, entry, walletTxn, walletFields, now }) {
  const { kind, employeeId } = entry;
  const { at = now } = walletTxn;
  const month = toChinaMonth(at);
  const amountFen = getChangeFen(entry, 'balanceFen');
  const totals = { receivedFen: 0, returnedFen: 0, spentFen: 0, refundedFen: 0 };
  totals[WALLET_TOTAL_BY_KIND[kind]] = entry.amountFen;

  transaction.create(
    walletTxns.doc(getEntryId(kind, entry.sourceId)),
    stampDocumentAt(now, {
      ...walletTxn,
      companyId,
      employeeId,
      kind,
      group: WALLET_TXN_GROUP_BY_KIND[kind],
      amountFen,
      at,
      month,
    }),
  );
  transaction.set(
    wallets.doc(employeeId),
    {
      ...walletFields,
      balanceFen: FieldValue.increment(amountFen),
      monthlyTotals: { [month]: toIncrements(totals) },
      updatedAt: now,
    },
    { merge: true },
  );
}

/**
 * Appends `entries` of one company to the ledger and applies them to the balances. An entry is
 * `{ kind, sourceId, amountFen, ...details }`. One that changes a wallet adds `employeeId`,
 * `walletTxn` (details that only the wallet's owner reads) and `walletFields` (written with the
 * balance). The caller has checked that no balance becomes negative.
 */
export function postEntries(transaction, { companyId, entries, now }) {
  for (const { walletTxn, walletFields, ...entry } of entries) {
    const balanceNames = Object.keys(SIGNS_BY_KIND[entry.kind]);
    const changes = Object.fromEntries(
      balanceNames.map((name) => [name, getChangeFen(entry, name)]),
    );
    transaction.create(
      ledgerEntries.doc(getEntryId(entry.kind, entry.sourceId)),
      stampDocumentAt(now, { ...entry, companyId, changes, month: toChinaMonth(now) }),
    );
    if (walletTxn)
      updateWalletBalance(transaction, { companyId, entry, walletTxn, walletFields, now });
  }

  // Spending leaves the company's document alone, so payments do not contend with each other.
  if (entries.some((entry) => WALLET_TXN_GROUP_BY_KIND[entry.kind] !== 'spending')) {
    updateCompanyBalances(transaction, { companyId, entries, now });
  }
}

/** Returns the fields of a wallet that has no owner, funds or events yet. */
export function createEmptyWallet(now) {
  return stampDocumentAt(now, {
    ownerId: null,
    joinedAt: null,
    balanceFen: 0,
    lastEventSequence: 0,
    handoffCount: 0,
    monthlyTotals: {},
  });
}

/** Returns the fields that a grant's ledger entries and WalletTxns copy from it. */
export function describeGrantEntry(grant) {
  const { id, employeeId, employeeName, department, employeeNumber, occasion, note } = grant;
  return {
    sourceId: id,
    amountFen: grant.amountFen,
    employeeId,
    employeeName,
    department,
    employeeNumber,
    walletTxn: { grantId: id, occasion, note },
  };
}
