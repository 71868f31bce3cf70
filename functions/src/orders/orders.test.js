import { randomUUID } from 'node:crypto';

import {
  createServiceOrder,
  recordStorePayment,
  recordStoreRefund,
  requirePayableOrder,
} from './index.js';
import { createServer } from '../../../dev/backend/server.js';
import { publish as publishServices } from '../../../scripts/publishers/services.js';
import { assignAdviser, placeOrder, sendMessage } from '../../../test/support/advisers.js';
import { findRecord, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const server = createServer();
const FIXED = { serviceId: 'legal-consultation' };
const QUOTED = { serviceId: 'household-registration' };

let adviser;
let client;

beforeAll(async () => {
  await publishServices();
  adviser = await server.createUser({ profile: { displayName: '林悦' } });
});

beforeEach(async () => {
  client = await server.createUser({ profile: { displayName: '陈明' } });
  await assignAdviser(adviser, { userId: client.id });
});

const readOrder = (orderId) => findRecord(db.doc(`ServiceOrder/${orderId}`));
const readThread = (orderId) => findRecord(db.doc(`Thread/order_${orderId}`));
const listMessages = (orderId) =>
  listRecords(db.collection(`Thread/order_${orderId}/Message`).orderBy('createdAt'));
const updateOrder = (user, orderId, action, fields) =>
  user.call('updateOrder', { orderId, action, ...fields });
const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const runInTransaction = (action, fields) =>
  db.runTransaction((transaction) => action({ transaction, ...fields }));

async function createCompany(...admins) {
  const companyId = randomUUID();
  const adminIds = admins.map(({ id }) => id);
  await db.doc(`Company/${companyId}`).set({ name: '云杉科技', adminIds, advisorId: null });
  return companyId;
}

describe('placing an order', () => {
  test('stores the listed price and the client’s adviser', async () => {
    const orderId = await placeOrder(client, FIXED);
    expect(await readOrder(orderId)).toMatchObject({
      status: 'submitted',
      priceFen: 198_00,
      productId: 'service_legal_consultation_198',
      advisorId: adviser.id,
      reference: expect.stringMatching(/^XC\d{14}$/),
    });
  });

  test('opens a thread that starts with the note and awaits the adviser', async () => {
    const orderId = await placeOrder(client, { ...FIXED, note: '下午方便' });
    expect(await readThread(orderId)).toMatchObject({
      advisorName: '林悦',
      isAwaitingReply: true,
      lastMessage: { text: '下午方便', event: { action: 'submit' } },
    });
  });

  test.each([
    ['a lower price', { ...FIXED, shownPriceFen: 1_00 }, 'order_price_changed'],
    ['a quote for a fixed price', { ...FIXED, shownPriceFen: null }, 'order_price_changed'],
    ['a price for a quote', { ...QUOTED, shownPriceFen: 1_00 }, 'order_price_changed'],
    ['a missing required answer', { ...FIXED, answers: { issue: ' ' } }, 'invalid_input'],
    ['a company service without a company', { serviceId: 'payroll' }, 'service_not_for_individual'],
  ])('refuses %s and stores nothing', async (description, request, code) => {
    const orderId = randomUUID();
    await expectRefusal(placeOrder(client, { ...request, orderId }), code);
    expect(await readOrder(orderId)).toBeNull();
  });

  test('refuses a service that is not published', async () => {
    const request = { orderId: 'unknown', serviceId: 'unknown', shownPriceFen: null };
    await expectRefusal(client.call('createOrder', request), 'service_unavailable');
  });

  test('ignores a status and a price sent by the client', async () => {
    const orderId = await placeOrder(client, { ...FIXED, status: 'paid', priceFen: 1 });
    expect(await readOrder(orderId)).toMatchObject({ status: 'submitted', priceFen: 198_00 });
  });

  test('a repeated request makes one order', async () => {
    const orderId = await placeOrder(client, FIXED);
    await placeOrder(client, { ...FIXED, orderId });
    expect(await listMessages(orderId)).toHaveLength(1);
  });

  test('another user cannot reuse an order id', async () => {
    const orderId = await placeOrder(client, FIXED);
    await expectRefusal(placeOrder(await server.createUser(), { ...FIXED, orderId }), 'forbidden');
  });

  test('answers are stored encrypted', async () => {
    const orderId = await placeOrder(client, { ...FIXED, answers: { issue: '欠薪三个月' } });
    expect(JSON.stringify(await readOrder(orderId))).not.toContain('欠薪');
  });

  test('the adviser reads the answers', async () => {
    const orderId = await placeOrder(client, { ...FIXED, answers: { issue: '欠薪三个月' } });
    const [order] = await adviser.call('readRecords', {
      collection: 'ServiceOrder',
      ids: [orderId],
    });
    expect(order.answers).toEqual({ issue: '欠薪三个月' });
  });

  test('a file sent for a material ticks it off', async () => {
    const orderId = await placeOrder(client, FIXED);
    const attachment = { name: '合同.pdf', base64: 'AAAA' };
    await sendMessage(client, `order_${orderId}`, { attachment, materialId: 'contract' });
    expect((await readOrder(orderId)).materials[1]).toMatchObject({
      id: 'contract',
      isProvided: true,
    });
  });

  test('another feature’s attachments are posted once, also when it repeats the call', async () => {
    const attachments = ['甲.txt', '乙.txt'].map((name) => ({ name, bytes: Buffer.from(name) }));
    const request = {
      ...QUOTED,
      cipher: server.cipher,
      userId: client.id,
      orderId: randomUUID(),
      attachments,
    };
    await createServiceOrder(request);
    await createServiceOrder(request);
    const messages = await listMessages(request.orderId);
    expect(messages.map(({ attachment }) => attachment?.name)).toEqual([
      undefined,
      '甲.txt',
      '乙.txt',
    ]);
  });
});

describe('a company’s order', () => {
  test('gives the company its admin’s adviser', async () => {
    const companyId = await createCompany(client);
    await placeOrder(client, { serviceId: 'payroll', companyId });
    expect((await findRecord(db.doc(`Company/${companyId}`))).advisorId).toBe(adviser.id);
  });

  test('cannot be placed by an outsider', async () => {
    const companyId = await createCompany(await server.createUser());
    await expectRefusal(placeOrder(client, { serviceId: 'payroll', companyId }), 'forbidden');
  });

  test('is handled by every admin', async () => {
    const colleague = await server.createUser();
    const companyId = await createCompany(client, colleague);
    const orderId = await placeOrder(client, { serviceId: 'payroll', companyId });
    await updateOrder(colleague, orderId, 'cancel');
    expect((await readOrder(orderId)).status).toBe('cancelled');
  });

  test('is closed to the admin who placed it once they are removed', async () => {
    const companyId = await createCompany(client);
    const orderId = await placeOrder(client, { serviceId: 'payroll', companyId });
    await db.doc(`Company/${companyId}`).update({ adminIds: ['successor'] });
    await expectRefusal(updateOrder(client, orderId, 'cancel'), 'forbidden');
  });
});

describe('updating an order', () => {
  test('a quoted order reaches done, and its thread reports each step', async () => {
    const orderId = await placeOrder(client, QUOTED);
    await updateOrder(adviser, orderId, 'quote', { priceFen: 3000_00, note: '含全部材料' });
    await updateOrder(client, orderId, 'accept_quote', { priceFen: 3000_00 });
    await updateOrder(client, orderId, 'report_transfer');
    for (const action of ['confirm_transfer', 'start', 'complete']) {
      await updateOrder(adviser, orderId, action);
    }
    expect(await readOrder(orderId)).toMatchObject({
      status: 'done',
      payment: { method: 'transfer', amountFen: 3000_00 },
    });
    expect((await listMessages(orderId)).map(({ event }) => event.action)).toEqual([
      'submit',
      'quote',
      'accept_quote',
      'report_transfer',
      'confirm_transfer',
      'start',
      'complete',
    ]);
    expect((await readThread(orderId)).order.status).toBe('done');
  });

  test('a client cannot confirm their own transfer', async () => {
    const orderId = await placeOrder(client, FIXED);
    await expectRefusal(updateOrder(client, orderId, 'confirm_transfer'), 'order_state_changed');
  });

  test('nobody takes a store’s action through the callable', async () => {
    const orderId = await placeOrder(client, FIXED);
    await expectRefusal(updateOrder(client, orderId, 'pay_in_store'), 'invalid_input');
  });

  test('an unassigned adviser neither updates nor reads it', async () => {
    const orderId = await placeOrder(client, FIXED);
    const otherAdviser = await server.createUser();
    await assignAdviser(otherAdviser);
    await expectRefusal(updateOrder(otherAdviser, orderId, 'cancel'), 'forbidden');
    const request = { collection: 'ServiceOrder', ids: [orderId] };
    await expectRefusal(otherAdviser.call('readRecords', request), 'forbidden');
  });

  test('two concurrent cancellations record one refund', async () => {
    const orderId = await placeOrder(client, FIXED);
    await updateOrder(adviser, orderId, 'confirm_transfer');
    await Promise.allSettled([client, adviser].map((user) => updateOrder(user, orderId, 'cancel')));
    expect((await readOrder(orderId)).refunds).toMatchObject([
      { amountFen: 198_00, status: 'pending' },
    ]);
  });
});

describe('a store payment', () => {
  test('may start for the order’s own product', async () => {
    const orderId = await placeOrder(client, FIXED);
    const order = await requirePayableOrder({ userId: client.id, orderId });
    expect(order).toMatchObject({ productId: 'service_legal_consultation_198', priceFen: 198_00 });
  });

  test('cannot start for a cancelled order', async () => {
    const orderId = await placeOrder(client, FIXED);
    await updateOrder(client, orderId, 'cancel');
    const request = { userId: client.id, orderId };
    await expectRefusal(requirePayableOrder(request), 'order_state_changed');
  });

  test('is recorded once', async () => {
    const purchase = { orderId: await placeOrder(client, FIXED), purchaseId: 'first' };
    await runInTransaction(recordStorePayment, purchase);
    await runInTransaction(recordStorePayment, purchase);
    expect(await readOrder(purchase.orderId)).toMatchObject({ status: 'paid', refunds: [] });
  });

  test('that the store refunds cancels the order, once', async () => {
    const purchase = { orderId: await placeOrder(client, FIXED), purchaseId: 'first' };
    await runInTransaction(recordStorePayment, purchase);
    await runInTransaction(recordStoreRefund, purchase);
    await runInTransaction(recordStoreRefund, purchase);
    expect(await readOrder(purchase.orderId)).toMatchObject({
      status: 'cancelled',
      refunds: [{ purchaseId: 'first', status: 'completed' }],
      events: { length: 3 },
    });
  });

  test('that was a duplicate is refunded without cancelling the order', async () => {
    const orderId = await placeOrder(client, FIXED);
    await runInTransaction(recordStorePayment, { orderId, purchaseId: 'first' });
    await runInTransaction(recordStorePayment, { orderId, purchaseId: 'second' });
    await runInTransaction(recordStoreRefund, { orderId, purchaseId: 'second' });
    expect(await readOrder(orderId)).toMatchObject({
      status: 'paid',
      refunds: [{ purchaseId: 'second', status: 'completed' }],
    });
  });
});

describe('deleting the account', () => {
  test('waits for paid work to finish', async () => {
    await updateOrder(adviser, await placeOrder(client, FIXED), 'confirm_transfer');
    expect(await client.call('listDeletionBlockers')).toEqual([
      { code: 'orders_unsettled', count: 1 },
    ]);
  });

  test('removes the user’s orders, threads and messages', async () => {
    const orderId = await placeOrder(client, FIXED);
    await client.call('deleteAccount');
    const remains = [
      await readOrder(orderId),
      await readThread(orderId),
      await listMessages(orderId),
    ];
    expect(remains).toEqual([null, null, []]);
  });
});
