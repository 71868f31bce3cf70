import { addHoursToTimestamp, AppError } from '@xincheng/domain';

import { topUps } from './collections.js';
import { syncTopUp } from './events.js';
import { assertSameRequest } from './funds.js';
import { requireCompanyAdmin } from '../platform/access.js';
import { findRecord, getRecord, stampDocumentAt } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const TOP_UP_VALID_HOURS = 24;

function openTopUp({ getNow }, { userId, input: { companyId, requestId, amountFen } }) {
  const reference = topUps.doc(requestId);
  return db.runTransaction(async (transaction) => {
    const company = await requireCompanyAdmin(userId, companyId, transaction);
    const storedTopUp = await findRecord(reference, transaction);
    const now = getNow();
    if (storedTopUp) {
      const isSame = storedTopUp.companyId === companyId && storedTopUp.requestedFen === amountFen;
      assertSameRequest(isSame, requestId);
      if (storedTopUp.status !== 'open' || storedTopUp.expiresAt <= now) {
        throw new AppError('wallet_top_up_closed', `Top-up ${requestId} is paid or expired`);
      }
      return { company, expiresAt: storedTopUp.expiresAt };
    }

    const expiresAt = addHoursToTimestamp(now, TOP_UP_VALID_HOURS);
    transaction.create(
      reference,
      stampDocumentAt(now, {
        companyId,
        requestedFen: amountFen,
        amountFen,
        status: 'open',
        expiresAt,
        reference: null,
        paidAt: null,
        createdBy: userId,
      }),
    );
    return { company, expiresAt };
  });
}

/** Returns the partner's link. Only the partner's event raises the company's funds. */
export async function createTopUp(context, request) {
  const { requestId: topUpId, amountFen, returnUrl } = request.input;
  const { company, expiresAt } = await openTopUp(context, request);
  const { url } = await context.paymentPartner.createTopUpLink({
    topUpId,
    companyId: company.id,
    companyName: company.name,
    amountFen,
    expiresAt,
    returnUrl,
  });
  return { topUpId, url, expiresAt };
}

/** Applies an open top-up's event, or marks the top-up expired when its time has passed. */
export async function resumeTopUp(context, topUp) {
  const now = context.getNow();
  await syncTopUp(context, topUp.id);
  if (topUp.expiresAt > now) return;

  const reference = topUps.doc(topUp.id);
  await db.runTransaction(async (transaction) => {
    const { status } = await getRecord(reference, transaction);
    if (status === 'open') transaction.update(reference, { status: 'expired', updatedAt: now });
  });
}
