import { getFakePartnerUrl } from './credentials.js';

async function sendCommand(name, input) {
  const response = await fetch(`${getFakePartnerUrl()}/control/${name}`, {
    method: 'POST',
    body: JSON.stringify(input),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(`The fake partner refused ${name}: ${result.error}`);
  return result;
}

/** Drives the running fake partner. A command resolves after its notification has been answered. */
export const partner = {
  /** `scopeId` is a company's or a wallet's id. partner.js lists the fields of `behavior`. */
  setBehavior: (scopeId, behavior) => sendCommand('behavior', { scopeId, ...behavior }),
  resetBehavior: (scopeId) => sendCommand('reset-behavior', { scopeId }),

  /**
   * Pays a top-up or payment link. `payment` is `{ amountFen, merchant, occurredAt }`.
   * Resolves to `{ transactionId, returnUrl }`.
   */
  completeLink: (url, payment) =>
    sendCommand('complete-link', { token: url.split('/').at(-1), ...payment }),

  /** `refund` is `{ transactionId, amountFen, occurredAt }`. Resolves to `{ transactionId }`. */
  refundPayment: (refund) => sendCommand('refund-payment', refund),

  /** `options` are `ageSeconds` and a wrong `secret`. Resolves to the answer's HTTP status. */
  deliverNotification: (transactionId, options) =>
    sendCommand('deliver-notification', { transactionId, ...options }),

  /** Publishes an event that no quota backs. Resolves to `{ transactionId }`. */
  injectEvent: (fields) => sendCommand('inject-event', fields),

  /** Resolves to `{ topUpFen, balanceFenByWalletId }`, without empty wallets. */
  getBalances: (companyId) => sendCommand('balances', { companyId }),
};
