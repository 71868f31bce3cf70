import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPlayStoreClient } from './play-store-client.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.xincheng.app/purchases';
const TOKEN_PATH = `${PURCHASES_PATH}/products/paper.hr_mock/tokens/token-1`;
const RECEIPT = { productId: 'paper.hr_mock', receipt: 'token-1' };

let client;
let replies;
let requestLines;

const server = createServer((request, response) => {
  requestLines.push(`${request.method} ${request.url.replace(/[?&]key=test-key/, '')}`);
  const { status = 200, body = {} } = replies.shift() ?? {};
  response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
  response.end(JSON.stringify(body));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // An API key as `auth` keeps the library from looking for a service account.
  const rootUrl = `http://127.0.0.1:${server.address().port}/`;
  const apiOptions = { rootUrl, auth: 'test-key', retry: false, noProxy: ['127.0.0.1'] };
  client = createPlayStoreClient({ packageName: 'com.xincheng.app', apiOptions });
});
beforeEach(() => {
  replies = [];
  requestLines = [];
});
afterAll(() => once(server.close(), 'close'));

describe('verifyReceipt', () => {
  test('looks the token up under the app and the product', async () => {
    await client.verifyReceipt(RECEIPT);
    expect(requestLines).toEqual([`GET ${TOKEN_PATH}`]);
  });

  test('reads a completed purchase', async () => {
    const body = { purchaseState: 0, acknowledgementState: 0, obfuscatedExternalAccountId: 'i-1' };
    replies = [{ body }];
    expect(await client.verifyReceipt(RECEIPT)).toEqual({
      transactionId: 'token-1',
      productId: 'paper.hr_mock',
      intentId: 'i-1',
      state: 'purchased',
      revokedAt: null,
      isSandbox: false,
      isAcknowledged: false,
    });
  });

  test.each([
    [1, 'cancelled'],
    [2, 'pending'],
  ])('reads purchaseState %i as %s', async (purchaseState, state) => {
    replies = [{ body: { purchaseState } }];
    expect(await client.verifyReceipt(RECEIPT)).toMatchObject({ state });
  });

  test.each([
    [400, 'purchase_invalid_receipt'],
    [410, 'purchase_invalid_receipt'],
    [401, 'purchase_store_unreachable'],
    [503, 'purchase_store_unreachable'],
  ])('reports HTTP %i as %s without the token', async (status, code) => {
    replies = [{ status, body: { error: { code: status, message: 'token-1' } } }];
    await expect(client.verifyReceipt(RECEIPT)).rejects.toMatchObject({
      code,
      message: `Google Play request failed with status ${status}`,
    });
  });
});

describe('acknowledgeReceipt', () => {
  test('acknowledges a product that is not consumable', async () => {
    await client.acknowledgeReceipt({ ...RECEIPT, isConsumable: false });
    expect(requestLines).toEqual([`POST ${TOKEN_PATH}:acknowledge`]);
  });

  test('does not call the receipt invalid when a concurrent call consumed it first', async () => {
    replies = [{ status: 400 }];
    await expect(
      client.acknowledgeReceipt({ ...RECEIPT, isConsumable: true }),
    ).rejects.toMatchObject({ code: 'purchase_store_unreachable' });
  });

  test('consumes a consumable product', async () => {
    await client.acknowledgeReceipt({ ...RECEIPT, isConsumable: true });
    expect(requestLines).toEqual([`POST ${TOKEN_PATH}:consume`]);
  });
});

describe('listRevocations', () => {
  test('reads every page', async () => {
    const createPage = (purchaseToken) => ({
      voidedPurchases: [{ purchaseToken, voidedTimeMillis: '1799280000000' }],
    });
    replies = [
      { body: { ...createPage('token-1'), tokenPagination: { nextPageToken: 'page-2' } } },
      { body: createPage('token-2') },
    ];
    expect(await client.listRevocations()).toMatchObject([
      { transactionId: 'token-1', revokedAt: '2027-01-07T00:00:00.000Z' },
      { transactionId: 'token-2', revokedAt: '2027-01-07T00:00:00.000Z' },
    ]);
    expect(requestLines[1]).toBe(`GET ${PURCHASES_PATH}/voidedpurchases?token=page-2`);
  });

  test('returns an empty list when nothing was refunded', async () => {
    expect(await client.listRevocations()).toEqual([]);
  });
});
