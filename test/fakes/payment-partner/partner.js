import { createHmac } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { createAccounts } from './accounts.js';
import { FAKE_PARTNER_CREDENTIALS } from './credentials.js';

/** The scope of a behavior that applies to every company. */
export const GLOBAL_SCOPE_ID = '*';

const DEFAULT_BEHAVIOR = {
  // `confirm`, `reject`, `defer` (answer without a decision) or `hang` (hold the whole request).
  grants: 'confirm',
  rejectionReason: 'account_unverified',
  // `deliver` or `hold`.
  notifications: 'deliver',
  // Answers 503 to every request.
  isUnavailable: false,
};

export function computeSignature({ timestamp, subject, body, secret }) {
  return createHmac('sha256', secret ?? FAKE_PARTNER_CREDENTIALS.secret)
    .update(`${timestamp}\n${subject}\n${body}`)
    .digest('hex');
}

/** The fake partner without its HTTP layer. It posts notifications to `notificationUrl`. */
export function createPartner({ notificationUrl }) {
  const accounts = createAccounts();
  const behaviors = new Map();
  const behaviorChanges = new EventEmitter().setMaxListeners(0);

  /** A wallet's behavior overrides its company's, which overrides the global one. */
  function getBehavior({ companyId, walletId } = {}) {
    const scopeIds = [
      GLOBAL_SCOPE_ID,
      companyId ?? accounts.findWalletCompanyId(walletId),
      walletId,
    ];
    return Object.assign({}, DEFAULT_BEHAVIOR, ...scopeIds.map((id) => behaviors.get(id)));
  }

  function setBehavior({ scopeId, ...behavior }) {
    behaviors.set(scopeId, { ...behaviors.get(scopeId), ...behavior });
    behaviorChanges.emit('change');
  }

  function resetBehavior({ scopeId }) {
    behaviors.delete(scopeId);
    behaviorChanges.emit('change');
  }

  function isUnavailable({ companyId, walletId, grantId }) {
    const scope = { companyId, walletId: walletId ?? accounts.findGrantWalletId(grantId) };
    return getBehavior(scope).isUnavailable;
  }

  /** A held request is decided once the behavior changes, even if its sender has timed out. */
  async function issueGrants({ companyId, grants }) {
    const getGrantBehavior = ({ walletId }) => getBehavior({ companyId, walletId });
    while (grants.some((grant) => getGrantBehavior(grant).grants === 'hang')) {
      await once(behaviorChanges, 'change');
    }
    const decisions = grants.map((grant) => {
      const { grants: mode, rejectionReason: reason } = getGrantBehavior(grant);
      const decisionByMode = {
        confirm: { status: 'confirmed' },
        reject: { status: 'rejected', reason },
      };
      return accounts.decideGrant(companyId, grant, decisionByMode[mode]);
    });
    return { decisions: decisions.filter(Boolean) };
  }

  /** Posts an event's notification. Returns the HTTP status of the answer, or null without one. */
  async function deliverNotification({ transactionId, ageSeconds = 0, secret }) {
    if (!notificationUrl) return null;
    const body = JSON.stringify(accounts.findEvent(transactionId));
    const timestamp = String(Math.floor(Date.now() / 1000) - ageSeconds);
    const signature = computeSignature({ timestamp, subject: 'notification', body, secret });
    const headers = {
      'Content-Type': 'application/json',
      'Xincheng-Timestamp': timestamp,
      'Xincheng-Signature': signature,
    };
    const response = await fetch(notificationUrl, { method: 'POST', headers, body }).catch(
      () => null,
    );
    return response?.status ?? null;
  }

  async function publishEvent(event) {
    const { transactionId } = event;
    if (getBehavior(event).notifications === 'deliver')
      await deliverNotification({ transactionId });
    return { transactionId };
  }

  function getReturnUrl(token, result) {
    const { returnUrl } = accounts.findLink(token);
    return `${returnUrl}${returnUrl.includes('?') ? '&' : '?'}result=${result}`;
  }

  async function completeLink({ token, merchant = '巷口面馆', ...payment }) {
    const published = await publishEvent(accounts.completeLink(token, { merchant, ...payment }));
    return { ...published, returnUrl: getReturnUrl(token, 'paid') };
  }

  return {
    accounts,
    completeLink,
    deliverNotification,
    getBehavior,
    getReturnUrl,
    isUnavailable,
    issueGrants,
    resetBehavior,
    setBehavior,
    refundPayment: (refund) => publishEvent(accounts.refundPayment(refund)),
    /** Publishes an event that no quota backs, as a faulty partner would. */
    injectEvent: (fields) => publishEvent(accounts.appendEvent(fields)),
  };
}
