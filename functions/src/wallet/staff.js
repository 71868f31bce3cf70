import { AppError, FUND_WITHDRAWAL_SERVICE_ID, getAvailableFen, LIMITS } from '@xincheng/domain';

import { requireAdvisedRecord, requireCompanyAdviser } from './access.js';
import { employees, ledgerEntries, reconciliationRecords } from './collections.js';
import { assertFundsAvailable, assertSameRequest } from './funds.js';
import { createInvite } from './invites.js';
import { getEntryId, postEntries } from './ledger.js';
import { describeEmployee, listRoster } from './roster.js';
import { removeOwner, requireLinkedWallet, stopPayments } from './unlink.js';
import { findRecord, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const compareNewestFirst = (first, second) => second.createdAt.localeCompare(first.createdAt);
const getWithdrawalReference = (orderId) => ledgerEntries.doc(getEntryId('withdrawal', orderId));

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

export async function hasWithdrawalEntry(orderId, transaction) {
  return Boolean(await findRecord(getWithdrawalReference(orderId), transaction));
}

/** Records the return of unused funds to the company, once per service order. */
export function recordWithdrawal({ getNow }, { userId, input }) {
  const { orderId, amountFen, reference } = input;
  const orderReference = db.collection('ServiceOrder').doc(orderId);
  const entryReference = getWithdrawalReference(orderId);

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
