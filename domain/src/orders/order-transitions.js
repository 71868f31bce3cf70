export const ORDER_STATUSES = ['submitted', 'quoted', 'paid', 'in_progress', 'done', 'cancelled'];

const UNPAID_STATUSES = ['submitted', 'quoted'];

export function hasPendingOrderRefund(order) {
  return order.refunds.some((refund) => refund.status === 'pending');
}

/** Whether the client has agreed to a price and has not paid it. */
export function isOrderPaymentDue(order) {
  return order.isPriceAccepted && order.priceFen > 0 && order.payment === null;
}

const isPriceOpen = (order) => !order.isPriceAccepted;
const isFree = (order) => order.pricing === 'free';
const isTransferReported = (order) => order.isTransferReported;
const hasNoTransferInFlight = (order) => !order.isTransferReported;
const canSendTransfer = (order) => isOrderPaymentDue(order) && hasNoTransferInFlight(order);
const canReceiveTransfer = (order) => isOrderPaymentDue(order) || isTransferReported(order);

/**
 * Who may move an order from which status to which, as `[actor, action, from, to, condition]`.
 * A `to` of null keeps the status. The first matching row applies, and anything else is refused.
 */
const ORDER_TRANSITIONS = [
  ['client', 'accept_quote', ['quoted'], null, isPriceOpen],
  ['client', 'report_transfer', UNPAID_STATUSES, null, canSendTransfer],
  ['client', 'cancel', [...UNPAID_STATUSES, 'paid'], 'cancelled', hasNoTransferInFlight],

  ['adviser', 'quote', UNPAID_STATUSES, 'quoted', isPriceOpen],
  ['adviser', 'confirm_transfer', UNPAID_STATUSES, 'paid', isOrderPaymentDue],
  ['adviser', 'confirm_transfer', ['paid', 'in_progress', 'done'], null, isTransferReported],
  ['adviser', 'confirm_transfer', ['cancelled'], null, canReceiveTransfer],
  ['adviser', 'reject_transfer', ORDER_STATUSES, null, isTransferReported],
  ['adviser', 'start', ['submitted'], 'in_progress', isFree],
  ['adviser', 'start', ['paid'], 'in_progress'],
  ['adviser', 'complete', ['in_progress'], 'done'],
  [
    'adviser',
    'cancel',
    [...UNPAID_STATUSES, 'paid', 'in_progress'],
    'cancelled',
    hasNoTransferInFlight,
  ],
  ['adviser', 'confirm_refund', ORDER_STATUSES, null, hasPendingOrderRefund],

  // A store reports money that has already moved, so its actions are accepted in every status.
  ['store', 'pay_in_store', ['submitted'], 'paid'],
  ['store', 'pay_in_store', ORDER_STATUSES, null],
  ['store', 'revoke_payment', ['paid', 'in_progress'], 'cancelled'],
  ['store', 'revoke_payment', ORDER_STATUSES, null],
  ['store', 'revoke_surplus_payment', ORDER_STATUSES, null],
].map(([actor, action, from, to, condition = () => true]) => ({
  actor,
  action,
  from,
  to,
  condition,
}));

function listTransitions(order, actor) {
  return ORDER_TRANSITIONS.filter(
    (row) => row.actor === actor && row.from.includes(order.status) && row.condition(order),
  );
}

/** Returns the actions that `actor` (`client`, `adviser` or `store`) may take on `order` now. */
export function listOrderActions(order, actor) {
  return listTransitions(order, actor).map((row) => row.action);
}

/** Returns the status after `action`, or null when `actor` may not take it now. */
export function findNextOrderStatus(order, actor, action) {
  const transition = listTransitions(order, actor).find((row) => row.action === action);
  return transition ? (transition.to ?? order.status) : null;
}

/** Returns the statuses that `order` has yet to pass on its way to `done`. */
export function listUpcomingOrderStatuses({ status, pricing }) {
  const route = {
    quote: ['submitted', 'quoted', 'paid', 'in_progress', 'done'],
    fixed: ['submitted', 'paid', 'in_progress', 'done'],
    free: ['submitted', 'in_progress', 'done'],
  }[pricing];
  return status === 'cancelled' ? [] : route.slice(route.indexOf(status) + 1);
}

/** Returns what `order` waits for, or its status when it waits for nothing in particular. */
export function getOrderStage(order) {
  if (order.isTransferReported) return 'awaiting_confirmation';
  if (hasPendingOrderRefund(order)) return 'awaiting_refund';
  if (['in_progress', 'done', 'cancelled'].includes(order.status)) return order.status;
  if (order.priceFen === null) return 'awaiting_quote';
  if (!order.isPriceAccepted) return 'awaiting_acceptance';
  return isOrderPaymentDue(order) ? 'awaiting_payment' : 'awaiting_start';
}
