import { AppError, assertParameter } from '@xincheng/domain';

// The library skips signature verification in its other environments, Xcode and LocalTesting.
const SIGNED_ENVIRONMENTS = ['Production', 'Sandbox'];
const REVOCATION_NOTIFICATION_TYPES = ['REFUND', 'REVOKE', 'REFUND_REVERSED'];

const toTimestamp = (epochMs) => (epochMs ? new Date(epochMs).toISOString() : null);

/**
 * Verifies what the App Store signed. `rootCertificates` are Apple's roots as base64 DER, and
 * `environments` those whose purchases count. `hasOnlineChecks` asks Apple about each certificate.
 */
export function createAppStoreClient({
  rootCertificates,
  bundleId,
  appAppleId,
  environments,
  hasOnlineChecks = true,
}) {
  let verifiers;

  function createVerifier({ SignedDataVerifier }, environment) {
    const isSigned = SIGNED_ENVIRONMENTS.includes(environment);
    assertParameter(isSigned, 'environment', environment, SIGNED_ENVIRONMENTS.join(' or '));
    const roots = rootCertificates.map((certificate) => Buffer.from(certificate, 'base64'));
    return new SignedDataVerifier(roots, hasOnlineChecks, environment, bundleId, appAppleId);
  }

  /** Returns `decode(verifier)` of the first environment whose verifier accepts the data. */
  async function decodeSignedData(decode) {
    const library = await import('@apple/app-store-server-library');
    verifiers ??= environments.map((environment) => createVerifier(library, environment));
    const statuses = [];
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof library.VerificationException)) throw error;
        statuses.push(error.status);
      }
    }
    const message = `App Store verification failed with status ${statuses.join(', ')}`;
    if (statuses.includes(library.VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)) {
      throw new AppError('purchase_store_unreachable', message);
    }
    throw new AppError('purchase_invalid_receipt', message);
  }

  async function verifyReceipt({ receipt }) {
    const transaction = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    return {
      transactionId: transaction.originalTransactionId,
      productId: transaction.productId,
      intentId: transaction.appAccountToken?.toLowerCase(),
      state: 'purchased',
      revokedAt: toTimestamp(transaction.revocationDate),
      isSandbox: transaction.environment === 'Sandbox',
    };
  }

  /** Returns a notification as `{ transactionId, revokedAt, decidedAt }`, or null for another type. */
  async function readRevocation(signedPayload) {
    const { notificationType, data, signedDate } = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    if (!REVOCATION_NOTIFICATION_TYPES.includes(notificationType)) return null;
    const transaction = await verifyReceipt({ receipt: data.signedTransactionInfo });
    const decidedAt = toTimestamp(signedDate);
    const isReversal = notificationType === 'REFUND_REVERSED';
    const revokedAt = isReversal ? null : (transaction.revokedAt ?? decidedAt);
    return { transactionId: transaction.transactionId, revokedAt, decidedAt };
  }

  // The App Store takes its acknowledgement from the device, which finishes the transaction.
  return { verifyReceipt, acknowledgeReceipt: async () => {}, readRevocation };
}
