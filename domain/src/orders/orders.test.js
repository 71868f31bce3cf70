import fc from 'fast-check';

import {
  applyOrderEvent,
  createOrderState,
  getOrderStage,
  listOrderActions,
  listUpcomingOrderStatuses,
} from './index.js';
import { sumBy } from '../core/money.js';

const AT = '2027-01-10T02:00:00.000Z';
const SERVICES = {
  fixed: { pricing: 'fixed', priceFen: 198_00 },
  quote: { pricing: 'quote', priceFen: null },
  free: { pricing: 'free', priceFen: 0 },
};

const QUOTE = { actor: 'adviser', action: 'quote', priceFen: 500_00 };
const ACCEPT = { actor: 'client', action: 'accept_quote', priceFen: 500_00 };
const REPORT = { actor: 'client', action: 'report_transfer' };
const CONFIRM = { actor: 'adviser', action: 'confirm_transfer' };
const PAY = { actor: 'store', action: 'pay_in_store', purchaseId: 'purchase' };
const REVOKE = { actor: 'store', action: 'revoke_payment', purchaseId: 'purchase' };
const START = { actor: 'adviser', action: 'start' };
const COMPLETE = { actor: 'adviser', action: 'complete' };
const CANCEL = { actor: 'client', action: 'cancel' };
const REFUND = { actor: 'adviser', action: 'confirm_refund' };

function applyEvent(order, event) {
  return { ...order, ...applyOrderEvent(order, { ...event, at: AT }) };
}

function buildOrder(pricing, ...events) {
  return events.reduce(applyEvent, createOrderState(SERVICES[pricing], AT));
}

test.each([
  ['awaiting_quote', ['quote'], ['cancel'], ['quote', 'cancel']],
  ['awaiting_acceptance', ['quote', QUOTE], ['accept_quote', 'cancel'], ['quote', 'cancel']],
  [
    'awaiting_payment',
    ['quote', QUOTE, ACCEPT],
    ['report_transfer', 'cancel'],
    ['confirm_transfer', 'cancel'],
  ],
  ['awaiting_payment', ['fixed'], ['report_transfer', 'cancel'], ['confirm_transfer', 'cancel']],
  ['awaiting_confirmation', ['fixed', REPORT], [], ['confirm_transfer', 'reject_transfer']],
  ['awaiting_start', ['fixed', PAY], ['cancel'], ['start', 'cancel']],
  ['awaiting_start', ['free'], ['cancel'], ['start', 'cancel']],
  ['in_progress', ['fixed', PAY, START], [], ['complete', 'cancel']],
  ['done', ['fixed', PAY, START, COMPLETE], [], []],
  ['awaiting_refund', ['fixed', PAY, CANCEL], [], ['confirm_refund']],
  ['cancelled', ['quote', CANCEL], [], []],
])('stage %s offers each party only its own actions (%#)', (stage, history, client, adviser) => {
  const order = buildOrder(...history);
  expect({
    stage: getOrderStage(order),
    client: listOrderActions(order, 'client'),
    adviser: listOrderActions(order, 'adviser'),
  }).toEqual({ stage, client, adviser });
});

test('a refused action names the actor, the action and the status', () => {
  expect(() => buildOrder('fixed', START)).toThrow(
    'Actor adviser cannot take action start on this order in status submitted',
  );
});

test('a quote that was revised since the client saw it cannot be accepted', () => {
  expect(() => buildOrder('quote', QUOTE, { ...QUOTE, priceFen: 800_00 }, ACCEPT)).toThrow(
    'shownPriceFen is 50000, but the current priceFen is 80000',
  );
});

test('cancelling an unpaid order records no refund', () => {
  expect(buildOrder('fixed', CANCEL).refunds).toEqual([]);
});

test('cancelling a paid order records a full refund by the same method', () => {
  expect(buildOrder('quote', QUOTE, ACCEPT, CONFIRM, CANCEL).refunds).toMatchObject([
    { method: 'transfer', amountFen: 500_00, status: 'pending' },
  ]);
});

test.each([PAY, CONFIRM])(
  'money that arrives after cancellation is owed back ($action)',
  (event) => {
    expect(buildOrder('fixed', CANCEL, event)).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountFen: 198_00, status: 'pending' }],
    });
  },
);

test('a transfer that arrives after a store payment is owed back', () => {
  expect(buildOrder('fixed', REPORT, PAY, CONFIRM)).toMatchObject({
    status: 'paid',
    payment: { method: 'store' },
    refunds: [{ method: 'transfer', status: 'pending' }],
  });
});

test('a reported transfer is owed back after a store refund has cancelled the order', () => {
  expect(buildOrder('fixed', REPORT, PAY, REVOKE, CONFIRM).refunds).toMatchObject([
    { method: 'store', status: 'completed' },
    { method: 'transfer', status: 'pending' },
  ]);
});

test('the store’s refund completes the pending one instead of adding another', () => {
  expect(buildOrder('fixed', PAY, CANCEL, REVOKE).refunds).toMatchObject([{ status: 'completed' }]);
});

test('the adviser’s confirmation completes the refund', () => {
  expect(buildOrder('fixed', CONFIRM, CANCEL, REFUND).refunds).toMatchObject([
    { status: 'completed' },
  ]);
});

test('a store refund leaves finished work done', () => {
  expect(buildOrder('fixed', PAY, START, COMPLETE, REVOKE).status).toBe('done');
});

test.each([
  ['quote', ['quoted', 'paid', 'in_progress', 'done']],
  ['fixed', ['paid', 'in_progress', 'done']],
  ['free', ['in_progress', 'done']],
])('a new %s order has %j ahead', (pricing, statuses) => {
  expect(listUpcomingOrderStatuses(buildOrder(pricing))).toEqual(statuses);
});

test('after any actions, the money kept is the price of live work and nothing otherwise', () => {
  const choices = fc.array(fc.nat(), { maxLength: 12 });
  fc.assert(
    fc.property(fc.constantFrom('fixed', 'quote'), choices, (pricing, choiceIndexes) => {
      let order = buildOrder(pricing);
      let receivedFen = 0;
      for (const [stepIndex, choiceIndex] of choiceIndexes.entries()) {
        const events = ['client', 'adviser'].flatMap((actor) =>
          listOrderActions(order, actor).map((action) => ({ actor, action, priceFen: 500_00 })),
        );
        if (pricing === 'fixed') events.push({ ...PAY, purchaseId: `purchase-${stepIndex}` });
        if (events.length === 0) break;
        const event = events[choiceIndex % events.length];
        order = applyEvent(order, event);
        if (['pay_in_store', 'confirm_transfer'].includes(event.action))
          receivedFen += order.priceFen;
      }
      const isLive = ['paid', 'in_progress', 'done'].includes(order.status);
      const keptFen = receivedFen - sumBy(order.refunds, (refund) => refund.amountFen);
      expect(keptFen).toBe(isLive ? { fixed: 198_00, quote: 500_00 }[pricing] : 0);
    }),
  );
});
