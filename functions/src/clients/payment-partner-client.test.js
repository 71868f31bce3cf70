import { once } from 'node:events';
import { createServer } from 'node:http';

import { jest } from '@jest/globals';

import { createPaymentPartnerClient } from './payment-partner-client.js';
import { FAKE_PARTNER_CREDENTIALS } from '../../../test/fakes/payment-partner/credentials.js';
import { startFakePartner } from '../../../test/fakes/payment-partner/server.js';

const UNAVAILABLE = { code: 'wallet_partner_unavailable' };

/** Returns what `sendRequest(client)` gives against a server that always answers `body`. */
async function requestWithAnswer(body, sendRequest) {
  const server = createServer((request, response) => response.end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  try {
    return await sendRequest(createPaymentPartnerClient({ ...FAKE_PARTNER_CREDENTIALS, baseUrl }));
  } finally {
    server.close().closeAllConnections();
  }
}

test.each(['<html>', '{}', '{"decisions":[{"grantId":"a","status":"maybe"}]}'])(
  'the answer %s counts as no answer',
  async (body) => {
    const request = requestWithAnswer(body, (client) => client.issueGrants({}));
    await expect(request).rejects.toMatchObject(UNAVAILABLE);
  },
);

test('an unknown rejection reason becomes "other"', async () => {
  const body = '{"decisions":[{"grantId":"a","status":"rejected","reason":"new_reason"}]}';
  expect(await requestWithAnswer(body, (client) => client.issueGrants({}))).toEqual({
    decisions: [{ grantId: 'a', status: 'rejected', reason: 'other' }],
  });
});

test('the partner refuses a request signed with another secret', async () => {
  const { port, stop } = await startFakePartner();
  const client = createPaymentPartnerClient({
    ...FAKE_PARTNER_CREDENTIALS,
    baseUrl: `http://127.0.0.1:${port}`,
    secret: 'another-secret',
  });
  await expect(client.listEvents({ afterPosition: 0 }).finally(stop)).rejects.toThrow('status 401');
});

describe('verifyNotification', () => {
  // The example of docs/partner-protocol.md, signed with `openssl dgst -sha256 -hmac`.
  const body =
    '{"type":"top_up","transactionId":"T1","position":1,"companyId":"C1","topUpId":"U1","amountFen":100000,"reference":"CZ1","occurredAt":"2027-01-15T16:00:00+08:00"}';
  const headers = {
    'xincheng-timestamp': '1800000000',
    'xincheng-signature': '42b59c60577c0bce7b9e7ce15d4486157320cac75fffe14dc3a59eaea19abae5',
  };
  const { verifyNotification } = createPaymentPartnerClient({ secret: 'example-secret' });

  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(1_800_000_299_000));
  afterEach(() => jest.restoreAllMocks());

  test('accepts the documented example 299 seconds later', () => {
    expect(verifyNotification({ headers, rawBody: Buffer.from(body) })).toMatchObject({
      amountFen: 100000,
      occurredAt: '2027-01-15T08:00:00.000Z',
    });
  });

  test.each([
    ['a changed amount', { headers, rawBody: Buffer.from(body.replace('100000', '900000')) }],
    ['the same JSON in other bytes', { headers, rawBody: Buffer.from(`${body} `) }],
    ['a request without headers or body', { headers: {} }],
  ])('refuses %s', (_, request) => {
    expect(verifyNotification(request)).toBeNull();
  });
});
