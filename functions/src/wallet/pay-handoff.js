import { randomUUID } from 'node:crypto';

import { addHoursToTimestamp, AppError } from '@xincheng/domain';

import { wallets } from './collections.js';
import { requireOwnedRecord } from '../platform/access.js';
import { db } from '../platform/firebase.js';

const LINK_VALID_MINUTES = 15;

/** Returns a short-lived link that pays once from the caller's own wallet. */
export async function payHandoff({ paymentPartner, getNow }, { userId, input }) {
  const reference = wallets.doc(input.walletId);
  const wallet = await requireOwnedRecord(userId, reference);
  if (wallet.balanceFen === 0) {
    throw new AppError('wallet_empty', `Wallet ${wallet.id} has a balanceFen of 0`);
  }

  const handoffId = randomUUID();
  const expiresAt = addHoursToTimestamp(getNow(), LINK_VALID_MINUTES / 60);
  const { url } = await paymentPartner.createPaymentLink({ ...input, handoffId, expiresAt });

  // An unlink may have cancelled the wallet's links just before this one was created. Either it has
  // committed and the owner check fails here, or it will see the new `handoffCount` and fail.
  await db.runTransaction(async (transaction) => {
    const { handoffCount } = await requireOwnedRecord(userId, reference, transaction);
    transaction.update(reference, { handoffCount: handoffCount + 1 });
  });
  return { handoffId, url, expiresAt };
}
