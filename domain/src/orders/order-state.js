import { findNextOrderStatus } from './order-transitions.js';
import { AppError } from '../core/errors.js';

// A ServiceOrder document holds:
// - parties: `ownerId` (who ordered), `companyId` or null, `clientPath`, `advisorId` or null;
// - the service as ordered: `service` (its id), `serviceName`, `icon`, `pricing`, `productId`;
// - the request: `reference`, `cityCode`, `note`, `materials`, and the encrypted `answers`;
// - the state that `createOrderState` starts and `applyOrderEvent` advances.

export function assertOrderPrice(priceFen, shownPriceFen) {
  if (priceFen !== shownPriceFen) {
    throw new AppError(
      'order_price_changed',
      `shownPriceFen is ${shownPriceFen}, but the current priceFen is ${priceFen}`,
    );
  }
}

/**
 * Returns the state of a new order. `priceFen` is null until a quote. `payment` becomes
 * `{ method: 'store' | 'transfer', amountFen, purchaseId, paidAt }`, and a refund is a payment
 * with a `status` of `pending` or `completed`.
 */
export function createOrderState(service, timestamp) {
  return {
    status: 'submitted',
    pricing: service.pricing,
    priceFen: service.priceFen,
    isPriceAccepted: service.pricing !== 'quote',
    isTransferReported: false,
    payment: null,
    refunds: [],
    events: [{ action: 'submit', actor: 'client', at: timestamp, priceFen: service.priceFen }],
  };
}

function addPendingRefund(order, payment) {
  return [...order.refunds, { ...payment, status: 'pending' }];
}

/** Money that reaches a cancelled or an already paid order is owed back. */
function receivePayment(order, method, { purchaseId = null, at }) {
  const payment = { method, amountFen: order.priceFen, purchaseId, paidAt: at };
  const isSurplus = order.status === 'cancelled' || order.payment !== null;
  return {
    payment: order.payment ?? payment,
    refunds: isSurplus ? addPendingRefund(order, payment) : order.refunds,
  };
}

function completeRefunds(refunds, isMatch) {
  return refunds.map((refund) => (isMatch(refund) ? { ...refund, status: 'completed' } : refund));
}

function revokeStorePayment(order, { purchaseId }) {
  const isMatch = (refund) => refund.purchaseId === purchaseId;
  const refunds = order.refunds.some(isMatch)
    ? order.refunds
    : addPendingRefund(order, order.payment);
  return { refunds: completeRefunds(refunds, isMatch) };
}

const EFFECTS_BY_ACTION = {
  quote: (order, { priceFen }) => ({ priceFen }),
  accept_quote(order, { priceFen }) {
    assertOrderPrice(order.priceFen, priceFen);
    return { isPriceAccepted: true };
  },
  report_transfer: () => ({ isTransferReported: true }),
  reject_transfer: () => ({ isTransferReported: false }),
  confirm_transfer: (order, event) => ({
    ...receivePayment(order, 'transfer', event),
    isTransferReported: false,
  }),
  pay_in_store: (order, event) => receivePayment(order, 'store', event),
  cancel: (order) => (order.payment ? { refunds: addPendingRefund(order, order.payment) } : {}),
  confirm_refund: (order) => ({ refunds: completeRefunds(order.refunds, () => true) }),
  revoke_payment: revokeStorePayment,
  revoke_surplus_payment: revokeStorePayment,
};

/**
 * Returns the fields of `order` that `event` changes, or throws `order_state_changed`. `event` is
 * `{ action, actor, at, priceFen, purchaseId, note }`.
 */
export function applyOrderEvent(order, event) {
  const { actor, action } = event;
  const status = findNextOrderStatus(order, actor, action);
  if (!status) {
    throw new AppError(
      'order_state_changed',
      `Actor ${actor} cannot take action ${action} on this order in status ${order.status}`,
    );
  }
  const effects = EFFECTS_BY_ACTION[action]?.(order, event);
  return { ...effects, status, events: [...order.events, event] };
}
