import { AppError, FUND_WITHDRAWAL_SERVICE_ID, getAvailableFen, LIMITS } from '@xincheng/domain';

import { syncTopUp, syncWallet } from './events.js';
import { assertFundsAvailable, assertSameRequest } from './funds.js';
import { createInvite } from './invites.js';
import { createEmptyWallet, getEntryId, postEntries } from './ledger.js';
import { describeEmployee, listRoster } from './roster.js';
import {
  employees,
  eventReceipts,
  ledgerEntries,
  reconciliationRecords,
  stampAt,
  wallets,
} from './store.js';
import { removeOwner, requireLinkedWallet, stopPayments } from './unlink.js';
import { assertAccess, getCompanyReference, requireAdviser } from '../platform/access.js';
import { findRecord, getRecord, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Returns the Company if `userId` is an adviser and is assigned to it. */
async function requireCompanyAdviser(userId, companyId, transaction) {
  await requireAdviser(userId, transaction);
  const reference = getCompanyReference(companyId);
  const company = await findRecord(reference, transaction);
  assertAccess(company?.advisorId === userId, userId, reference.path);
  return company;
}

/** Returns `{ record, company }` if `userId` is the adviser of the record's company. */
async function requireAdvisedRecord(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertAccess(record?.companyId, userId, reference.path);
  return { record, company: await requireCompanyAdviser(userId, record.companyId, transaction) };
}

const compareNewestFirst = (first, second) => second.createdAt.localeCompare(first.createdAt);

async function listWithdrawals(companyId) {
  const query = ledgerEntries.where('companyId', '==', companyId).where('kind', '==', 'withdrawal');
  return (await listRecords(query)).sort(compareNewestFirst).map((entry) => ({
    orderId: entry.sourceId,
    at: entry.createdAt,
    amountFen: entry.amountFen,
    reference: entry.reference,
  }));
}

async function listReconciliationRecords(companyId) {
  const records = await listRecords(reconciliationRecords.where('companyId', '==', companyId));
  records.sort(compareNewestFirst);
  const closedRecords = records.filter((record) => record.status !== 'open');
  return [
    ...records.filter((record) => record.status === 'open'),
    ...closedRecords.slice(0, LIMITS.pageSize),
  ];
}

async function listLinkedEmployees(companyId, namePrefix) {
  return (await listRoster(companyId))
    .filter((employee) => employee.walletUserId && employee.name.startsWith(namePrefix))
    .slice(0, LIMITS.pageSize)
    .map(describeEmployee);
}

export async function getCompanyWalletSummary(context, { userId, input }) {
  const company = await requireCompanyAdviser(userId, input.companyId);
  const [withdrawals, records, linkedEmployees] = await Promise.all([
    listWithdrawals(company.id),
    listReconciliationRecords(company.id),
    listLinkedEmployees(company.id, input.employeeName),
  ]);
  const { name: companyName, fundedFen, reservedFen, grantedFen } = company;
  return {
    companyName,
    fundedFen,
    reservedFen,
    grantedFen,
    availableFen: getAvailableFen(company),
    withdrawals,
    records,
    linkedEmployees,
  };
}

/** Records the return of unused funds to the company, once per service order. */
export function recordWithdrawal({ getNow }, { userId, input }) {
  const { orderId, amountFen, reference } = input;
  const orderReference = db.collection('ServiceOrder').doc(orderId);
  const entryReference = ledgerEntries.doc(getEntryId('withdrawal', orderId));

  return db.runTransaction(async (transaction) => {
    const { record, company } = await requireAdvisedRecord(userId, orderReference, transaction);
    const storedEntry = await findRecord(entryReference, transaction);
    if (storedEntry) {
      const isSame = storedEntry.amountFen === amountFen && storedEntry.reference === reference;
      assertSameRequest(isSame, orderId);
      return;
    }
    if (record.service !== FUND_WITHDRAWAL_SERVICE_ID || record.status === 'cancelled') {
      throw new AppError(
        'wallet_order_ineligible',
        `Order ${orderId} has service ${record.service} and status ${record.status}`,
      );
    }
    assertFundsAvailable(company, amountFen);
    const entry = { kind: 'withdrawal', sourceId: orderId, amountFen, reference, actorId: userId };
    postEntries(transaction, { companyId: company.id, entries: [entry], now: getNow() });
  });
}

/** Unlinks a wallet whatever it has spent, records why, and returns a code for the right account. */
export async function relinkWallet(context, { userId, input }) {
  const { cipher, getNow } = context;
  const { employeeId, reason } = input;
  const { record, company } = await requireAdvisedRecord(userId, employees.doc(employeeId));
  const wallet = await requireLinkedWallet(record);
  await stopPayments(context, employeeId);
  return db.runTransaction(async (transaction) => {
    const now = getNow();
    await removeOwner(transaction, { wallet, action: 'relink', actorId: userId, reason, now });
    return createInvite(transaction, { cipher, company, employeeId, now });
  });
}

/** Fetches the partner's current version of the record's event, and the events behind it. */
function syncRecordSource(context, { employeeId, topUpId }) {
  return employeeId ? syncWallet(context, employeeId) : syncTopUp(context, topUpId);
}

/** Skips the event without moving money, which unblocks its wallet's sequence and the cursor. */
function dismissEvent({ getNow }, reference, resolution) {
  return db.runTransaction(async (transaction) => {
    const { status, companyId, employeeId, sequence } = await getRecord(reference, transaction);
    if (status !== 'open') return;
    const wallet = employeeId && (await findRecord(wallets.doc(employeeId), transaction));
    const now = getNow();

    if (sequence === (wallet?.lastEventSequence ?? 0) + 1) {
      const newWalletFields = wallet ? {} : { ...createEmptyWallet(now), companyId };
      const fields = { ...newWalletFields, lastEventSequence: sequence, updatedAt: now };
      transaction.set(wallets.doc(employeeId), fields, { merge: true });
    }
    transaction.create(eventReceipts.doc(reference.id), stampAt(now, { status: 'dismissed' }));
    transaction.update(reference, { ...resolution, status: 'dismissed', updatedAt: now });
  });
}

export async function resolveReconciliationRecord(context, { userId, input }) {
  const reference = reconciliationRecords.doc(input.recordId);
  const { record } = await requireAdvisedRecord(userId, reference);
  if (record.status !== 'open') return { status: record.status };

  const resolution = { note: input.note, resolvedBy: userId };
  if (input.action === 'dismiss') await dismissEvent(context, reference, resolution);
  await syncRecordSource(context, record);

  const { status } = await getRecord(reference);
  if (status === 'open') {
    throw new AppError('wallet_record_unresolved', `Event ${record.id} still has a conflict`);
  }
  if (status === 'applied') await reference.update(resolution);
  return { status };
}
