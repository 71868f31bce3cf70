import { assertAccess, requireCompanyAdmin } from '../platform/access.js';
import { findRecord, stampDocument } from '../platform/documents.js';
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

/** Returns a new document created at `now`. */
export function stampAt(now, fields) {
  return stampDocument({ createdAt: now, updatedAt: now, ...fields });
}

export function addHours(timestamp, hourCount) {
  return new Date(Date.parse(timestamp) + hourCount * HOUR_MS).toISOString();
}

export function splitIntoChunks(items, chunkSize) {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns `{ record, company }` if `userId` is an admin of the record's company. */
export async function requireCompanyRecord(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertAccess(record, userId, reference.path);
  return { record, company: await requireCompanyAdmin(userId, record.companyId, transaction) };
}
