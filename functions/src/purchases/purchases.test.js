import { randomUUID } from 'node:crypto';

import { AppError } from '@xincheng/domain';

import { hasEntitlement } from './entitlements.js';
import { handleAppStoreNotification } from './revocations.js';
import { createServer } from '../../../dev/backend/server.js';
import { publish as publishExams } from '../../../scripts/publishers/exams.js';
import { publish as publishServices } from '../../../scripts/publishers/services.js';
import { createFakeReceipt, createFakeStoreClient } from '../../../test/fakes/store-client.js';
import { placeOrder } from '../../../test/support/advisers.js';
import { buyItem, payForItem } from '../../../test/support/purchases.js';
import { getRecord, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const PAPER = { paperId: 'hr-mock' };
const REVOKED_AT = '2027-01-07T00:00:00.000Z';
const LATER = '2027-01-09T00:00:00.000Z';

const storeClient = {};
const server = createServer({ storeClients: { apple: storeClient, google: storeClient } });
let user;
let acknowledgements;

const ownsPaper = (owner) => hasEntitlement(owner.id, PAPER.paperId);
const verifyReceipt = (caller, receipt) => caller.call('verifyPurchase', receipt);
const listPurchases = (owner) =>
  listRecords(db.collection('Purchase').where('ownerId', '==', owner.id));

function sendNotification({ receipt }, revokedAt, decidedAt = revokedAt) {
  const { transactionId } = JSON.parse(receipt);
  const signedPayload = JSON.stringify({ transactionId, revokedAt, decidedAt });
  return handleAppStoreNotification(storeClient, signedPayload);
}

beforeAll(() => Promise.all([publishExams(), publishServices()]));
beforeEach(async () => {
  acknowledgements = [];
  Object.assign(storeClient, createFakeStoreClient(), {
    acknowledgeReceipt: async (acknowledgement) => acknowledgements.push(acknowledgement),
  });
  user = await server.createUser();
});

describe('createPurchaseIntent', () => {
  test('refuses a free paper', async () => {
    await expect(payForItem(user, { paperId: 'hr-basics' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('refuses a paper that the user owns', async () => {
    await buyItem(user, PAPER);
    await expect(payForItem(user, PAPER)).rejects.toMatchObject({ code: 'purchase_already_owned' });
  });
});

describe('verifyPurchase', () => {
  test('stores the Purchase at the published price and unlocks the paper', async () => {
    await buyItem(user, PAPER);
    expect(await listPurchases(user)).toMatchObject([
      { productId: 'paper.hr_mock', priceFen: 1800, revokedAt: null },
    ]);
    expect(await ownsPaper(user)).toBe(true);
  });

  test('stores one Purchase when a receipt arrives twice at once', async () => {
    const receipt = await payForItem(user, PAPER);
    await Promise.all([verifyReceipt(user, receipt), verifyReceipt(user, receipt)]);
    expect(await listPurchases(user)).toHaveLength(1);
  });

  test('acknowledges a paper without consuming it', async () => {
    await buyItem(user, PAPER);
    expect(acknowledgements).toMatchObject([{ productId: 'paper.hr_mock', isConsumable: false }]);
  });

  test('acknowledges on a retry after the acknowledgement failed', async () => {
    const receipt = await payForItem(user, PAPER);
    const { acknowledgeReceipt } = storeClient;
    storeClient.acknowledgeReceipt = () =>
      Promise.reject(new AppError('purchase_store_unreachable'));
    await expect(verifyReceipt(user, receipt)).rejects.toMatchObject({
      code: 'purchase_store_unreachable',
    });
    storeClient.acknowledgeReceipt = acknowledgeReceipt;
    await verifyReceipt(user, receipt);
    expect(acknowledgements).toHaveLength(1);
  });

  test.each([
    ['pending', { state: 'pending' }],
    ['cancelled', { state: 'cancelled' }],
    ['revoked', { revokedAt: REVOKED_AT }],
  ])('leaves the paper locked for a %s receipt', async (status, fields) => {
    const receipt = await payForItem(user, PAPER, fields);
    expect(await verifyReceipt(user, receipt)).toMatchObject({ status });
    expect(await ownsPaper(user)).toBe(false);
  });

  test.each([
    ['a cheaper product than its intent', { productId: 'paper.cheap' }],
    ['an unknown intent', { intentId: randomUUID() }],
    ['no intent', { intentId: null }],
  ])('refuses a receipt with %s', async (description, fields) => {
    await expect(buyItem(user, PAPER, fields)).rejects.toMatchObject({
      code: 'purchase_invalid_receipt',
    });
  });

  test.each([
    ['verified', buyItem],
    ['unverified', payForItem],
  ])("refuses another user's %s receipt", async (description, getReceipt) => {
    const receipt = await getReceipt(await server.createUser(), PAPER);
    await expect(verifyReceipt(user, receipt)).rejects.toMatchObject({
      code: 'purchase_other_account',
    });
  });

  test("refuses another user's transaction under the caller's own intent", async () => {
    const transactionId = randomUUID();
    await buyItem(await server.createUser(), PAPER, { transactionId });
    await expect(buyItem(user, PAPER, { transactionId })).rejects.toMatchObject({
      code: 'purchase_other_account',
    });
  });
});

describe('a refund', () => {
  test('locks the paper and marks the Purchase', async () => {
    await sendNotification(await buyItem(user, PAPER), REVOKED_AT);
    expect(await ownsPaper(user)).toBe(false);
    expect(await listPurchases(user)).toMatchObject([{ revokedAt: REVOKED_AT }]);
  });

  test.each([
    ['after', buyItem],
    ['before', payForItem],
  ])('made %s verification is not undone by the original receipt', async (order, getReceipt) => {
    const receipt = await getReceipt(user, PAPER);
    await sendNotification(receipt, REVOKED_AT);
    expect(await verifyReceipt(user, receipt)).toMatchObject({ status: 'revoked' });
    expect(await ownsPaper(user)).toBe(false);
  });

  test('that is reversed unlocks the paper, even when the refund is delivered again', async () => {
    const receipt = await buyItem(user, PAPER);
    await sendNotification(receipt, REVOKED_AT);
    await sendNotification(receipt, null, LATER);
    await sendNotification(receipt, REVOKED_AT);
    expect(await ownsPaper(user)).toBe(true);
  });

  test('of one of two purchases leaves the paper open', async () => {
    const receipts = [await payForItem(user, PAPER), await payForItem(user, PAPER)];
    for (const receipt of receipts) await verifyReceipt(user, receipt);
    await sendNotification(receipts[0], REVOKED_AT);
    expect(await ownsPaper(user)).toBe(true);
  });

  test('in Google Play is found by the scheduled sync', async () => {
    const intent = await user.call('createPurchaseIntent', PAPER);
    await verifyReceipt(user, { ...createFakeReceipt(intent), store: 'google' });
    storeClient.listRevocations = async () => [
      { transactionId: intent.intentId, revokedAt: REVOKED_AT, decidedAt: REVOKED_AT },
    ];
    await server.functions.syncPlayRefunds.run();
    expect(await ownsPaper(user)).toBe(false);
  });

  test('in Google Play is applied although an earlier one fails', async () => {
    const orderId = await placeOrder(user, { serviceId: 'personal-insurance' });
    const revocations = [];
    for (const item of [{ orderId }, PAPER]) {
      const intent = await user.call('createPurchaseIntent', item);
      await verifyReceipt(user, { ...createFakeReceipt(intent), store: 'google' });
      const transactionId = intent.intentId;
      revocations.push({ transactionId, revokedAt: REVOKED_AT, decidedAt: REVOKED_AT });
    }
    storeClient.listRevocations = async () => revocations;
    // An interrupted account deletion leaves an order without its thread.
    await db.doc(`Thread/order_${orderId}`).delete();
    await server.functions.syncPlayRefunds.run();
    expect(await ownsPaper(user)).toBe(false);
  });

  test('notification with a bad signature is answered with 400', async () => {
    storeClient.readRevocation = () => Promise.reject(new AppError('purchase_invalid_receipt'));
    expect(await handleAppStoreNotification(storeClient, 'forged')).toBe(400);
  });
});

describe('a service order', () => {
  const createOrder = () => placeOrder(user, { serviceId: 'personal-insurance' });
  const getStatus = async (orderId) => (await getRecord(db.doc(`ServiceOrder/${orderId}`))).status;

  test('is paid by its own receipt only', async () => {
    const [orderId, otherOrderId] = [await createOrder(), await createOrder()];
    const transactionId = randomUUID();
    await buyItem(user, { orderId }, { transactionId });
    await buyItem(user, { orderId: otherOrderId }, { transactionId });
    expect([await getStatus(orderId), await getStatus(otherOrderId)]).toEqual([
      'paid',
      'submitted',
    ]);
  });

  test('consumes its product', async () => {
    await buyItem(user, { orderId: await createOrder() });
    expect(acknowledgements).toMatchObject([{ isConsumable: true }]);
  });

  test('gets no intent from another user', async () => {
    const item = { orderId: await createOrder() };
    await expect(payForItem(await server.createUser(), item)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('gets no second intent once it is paid', async () => {
    const item = { orderId: await createOrder() };
    await buyItem(user, item);
    await expect(payForItem(user, item)).rejects.toMatchObject({ code: 'order_state_changed' });
  });

  test('is cancelled by a refund', async () => {
    const orderId = await createOrder();
    await sendNotification(await buyItem(user, { orderId }), REVOKED_AT);
    expect(await getStatus(orderId)).toBe('cancelled');
  });
});

describe('account deletion', () => {
  test('leaves no purchase record that names the user', async () => {
    await buyItem(user, PAPER);
    await user.call('deleteAccount');
    const queries = ['Purchase', 'PurchaseIntent', 'Entitlement'].map((collection) =>
      listRecords(db.collection(collection).where('ownerId', '==', user.id)),
    );
    expect(await Promise.all(queries)).toEqual([[], [], []]);
  });

  test('lets exactly one new account restore the paper', async () => {
    const receipt = await buyItem(user, PAPER);
    await user.call('deleteAccount');
    const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];
    await verifyReceipt(firstUser, receipt);
    expect(await ownsPaper(firstUser)).toBe(true);
    await expect(verifyReceipt(secondUser, receipt)).rejects.toMatchObject({
      code: 'purchase_other_account',
    });
  });
});
