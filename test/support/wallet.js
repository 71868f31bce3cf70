import { randomUUID } from 'node:crypto';

import { partner } from '../fakes/payment-partner/control.js';

// Drives the wallet through its callables and the fake partner, for server and screen tests alike.

export { partner };

const RETURN_URL = 'xincheng://wallet';

/** Returns `{ topUpId, url }` of a top-up that is not paid yet. */
export function openTopUp(admin, companyId, amountFen) {
  const requestId = randomUUID();
  return admin.call('createTopUp', { companyId, requestId, amountFen, returnUrl: RETURN_URL });
}

/** Opens and pays a top-up. Returns `{ topUpId, transactionId }`. */
export async function fundCompany(admin, companyId, amountFen) {
  const { topUpId, url } = await openTopUp(admin, companyId, amountFen);
  const { transactionId } = await partner.completeLink(url);
  return { topUpId, transactionId };
}

/** `recipients` are `[{ employeeId, amountFen }]`. `input` overrides the callable's other fields. */
export function grantBenefit(admin, companyId, recipients, input) {
  return admin.call('grantBenefit', {
    companyId,
    requestId: randomUUID(),
    occasion: 'festival',
    recipients,
    ...input,
  });
}

export async function issueInviteCode(admin, companyId, employeeId) {
  const input = { companyId, employeeIds: [employeeId] };
  const { invites } = await admin.call('issueWalletInvites', input);
  return invites[0].code;
}

export async function joinWallet(admin, user, { companyId, employeeId, idLast4 }) {
  const code = await issueInviteCode(admin, companyId, employeeId);
  return user.call('joinWallet', { code, idLast4 });
}

/** Returns `{ handoffId, url }` of a payment link that is not paid yet. */
export function openPayment(user, walletId, category = 'food_delivery') {
  return user.call('payHandoff', { walletId, category, returnUrl: RETURN_URL });
}

/** `payment` is `{ amountFen, merchant, occurredAt }`. Returns the partner's transaction id. */
export async function payFromWallet(user, walletId, { category, ...payment }) {
  const { url } = await openPayment(user, walletId, category);
  return (await partner.completeLink(url, payment)).transactionId;
}

/** Refunds a payment as its merchant. Returns the refund's transaction id. */
export async function refundPayment(transactionId, amountFen) {
  return (await partner.refundPayment({ transactionId, amountFen })).transactionId;
}
