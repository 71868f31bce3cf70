import { AppError } from '@xincheng/domain';

import { requireAdvisedRecord } from './access.js';
import { eventReceipts, reconciliationRecords, wallets } from './collections.js';
import { syncTopUp, syncWallet } from './events.js';
import { createEmptyWallet } from './ledger.js';
import { findRecord, getRecord, stampDocumentAt } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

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
    transaction.create(
      eventReceipts.doc(reference.id),
      stampDocumentAt(now, { status: 'dismissed' }),
    );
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
