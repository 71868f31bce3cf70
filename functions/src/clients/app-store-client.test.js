import { createAppStoreClient } from './app-store-client.js';
import { createAppStoreSigner } from '../../../test/support/app-store-signer.js';

const BUNDLE_ID = 'com.xincheng.app';
const TRANSACTION = {
  transactionId: '2002',
  originalTransactionId: '2001',
  bundleId: BUNDLE_ID,
  productId: 'paper.hr_mock',
  appAccountToken: '0B6F1E7A-52C4-4D0B-9E55-0A8F6D3C2B11',
  environment: 'Production',
  signedDate: Date.parse('2027-01-05T00:00:00Z'),
};
const INVALID_RECEIPT = { code: 'purchase_invalid_receipt' };

const signer = createAppStoreSigner();
const signTransaction = (fields) => signer.signPayload({ ...TRANSACTION, ...fields });

function createClient(environments = ['Production']) {
  return createAppStoreClient({
    rootCertificates: [signer.rootCertificate],
    bundleId: BUNDLE_ID,
    appAppleId: 42,
    environments,
    hasOnlineChecks: false,
  });
}

function signNotification(notificationType, transactionFields) {
  return signer.signPayload({
    notificationType,
    signedDate: Date.parse('2027-01-08T00:00:00Z'),
    data: {
      bundleId: BUNDLE_ID,
      appAppleId: 42,
      environment: 'Production',
      signedTransactionInfo: signTransaction(transactionFields),
    },
  });
}

describe('verifyReceipt', () => {
  test('decodes a transaction that the trusted chain signed', async () => {
    expect(await createClient().verifyReceipt({ receipt: signTransaction() })).toEqual({
      transactionId: '2001',
      productId: 'paper.hr_mock',
      intentId: '0b6f1e7a-52c4-4d0b-9e55-0a8f6d3c2b11',
      state: 'purchased',
      revokedAt: null,
      isSandbox: false,
    });
  });

  test('reports the revocation date', async () => {
    const receipt = signTransaction({ revocationDate: Date.parse('2027-01-07T00:00:00Z') });
    expect(await createClient().verifyReceipt({ receipt })).toMatchObject({
      revokedAt: '2027-01-07T00:00:00.000Z',
    });
  });

  test.each([
    ['another certificate chain', createAppStoreSigner().signPayload(TRANSACTION)],
    ['another app', signTransaction({ bundleId: 'com.example.other' })],
    ['the sandbox', signTransaction({ environment: 'Sandbox' })],
    ['Xcode', signTransaction({ environment: 'Xcode' })],
    ['text that is no JWS', 'receipt'],
  ])('refuses a receipt from %s', async (source, receipt) => {
    await expect(createClient().verifyReceipt({ receipt })).rejects.toMatchObject(INVALID_RECEIPT);
  });

  test('refuses a payload that was changed after signing', async () => {
    const [header, , signature] = signTransaction().split('.');
    const [, payload] = signTransaction({ productId: 'paper.other' }).split('.');
    const receipt = [header, payload, signature].join('.');
    await expect(createClient().verifyReceipt({ receipt })).rejects.toMatchObject(INVALID_RECEIPT);
  });

  test('accepts a sandbox receipt when that environment is configured too', async () => {
    const client = createClient(['Production', 'Sandbox']);
    const receipt = signTransaction({ environment: 'Sandbox' });
    expect(await client.verifyReceipt({ receipt })).toMatchObject({ isSandbox: true });
  });

  test('cannot be configured with an environment that skips the signature', async () => {
    const receipt = signTransaction({ environment: 'Xcode' });
    await expect(createClient(['Xcode']).verifyReceipt({ receipt })).rejects.toThrow(
      'environment must be Production or Sandbox, received "Xcode"',
    );
  });
});

describe('readRevocation', () => {
  test('reads a refund', async () => {
    const revocationDate = Date.parse('2027-01-07T00:00:00Z');
    const signedPayload = signNotification('REFUND', { revocationDate });
    expect(await createClient().readRevocation(signedPayload)).toEqual({
      transactionId: '2001',
      revokedAt: '2027-01-07T00:00:00.000Z',
      decidedAt: '2027-01-08T00:00:00.000Z',
    });
  });

  test('reads a reversed refund as not revoked', async () => {
    const revocation = await createClient().readRevocation(signNotification('REFUND_REVERSED'));
    expect(revocation).toMatchObject({ transactionId: '2001', revokedAt: null });
  });

  test('returns null for a notification of another type', async () => {
    expect(await createClient().readRevocation(signNotification('ONE_TIME_CHARGE'))).toBeNull();
  });

  test('refuses a notification from another certificate chain', async () => {
    const signedPayload = createAppStoreSigner().signPayload({ notificationType: 'REFUND' });
    await expect(createClient().readRevocation(signedPayload)).rejects.toMatchObject(
      INVALID_RECEIPT,
    );
  });
});
