import { toChinaDay } from '@xincheng/domain';

import { assertAccess, requireCompanyAdmin } from '../platform/access.js';
import { findRecord, listRecords, stampDocument, toRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

export const batches = db.collection('GrantBatch');
export const benefitMonths = db.collection('BenefitMonth');
export const employees = db.collection('Employee');
export const eventReceipts = db.collection('PartnerEvent');
export const grants = db.collection('BenefitGrant');
export const invites = db.collection('WalletInvite');
export const ledgerEntries = db.collection('LedgerEntry');
export const linkChanges = db.collection('WalletLinkChange');
export const reconciliationRecords = db.collection('ReconciliationRecord');
export const topUps = db.collection('TopUp');
export const wallets = db.collection('Wallet');
export const walletTxns = db.collection('WalletTxn');

const HOUR_MS = 60 * 60 * 1000;
const ROSTER_FIELDS = [
  'companyId',
  'name',
  'department',
  'employeeNumber',
  'status',
  'isArchived',
  'walletUserId',
];

/** Returns a new document created at `now`. */
export function stampAt(now, fields) {
  return stampDocument({ createdAt: now, updatedAt: now, ...fields });
}

export function addHours(timestamp, hourCount) {
  return new Date(Date.parse(timestamp) + hourCount * HOUR_MS).toISOString();
}

export function toChinaMonth(timestamp) {
  return toChinaDay(timestamp).slice(0, 7);
}

export function splitIntoChunks(items, chunkSize) {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Reads the documents `ids` of `collection` in one request. A missing one is null. */
export async function findRecords(collection, ids, transaction) {
  if (ids.length === 0) return [];
  const snapshots = await (transaction ?? db).getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.map(toRecord);
}

/** Returns `{ record, company }` if `userId` is an admin of the record's company. */
export async function requireCompanyRecord(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertAccess(record, userId, reference.path);
  return { record, company: await requireCompanyAdmin(userId, record.companyId, transaction) };
}

/** Returns the company's employees, including those who left, by department and name. */
export async function listRoster(companyId) {
  const query = employees.where('companyId', '==', companyId).select(...ROSTER_FIELDS);
  return (await listRecords(query)).sort(compareByDepartmentAndName);
}

const chineseCollator = new Intl.Collator('zh');

export function compareByDepartmentAndName(first, second) {
  return (
    chineseCollator.compare(first.department ?? '', second.department ?? '') ||
    chineseCollator.compare(first.name, second.name)
  );
}

/** Returns the fields that identify an employee in a list or an export. */
export function describeEmployee({ id, name, department, employeeNumber }) {
  return {
    employeeId: id,
    name,
    department: department ?? '',
    employeeNumber: employeeNumber ?? '',
  };
}
