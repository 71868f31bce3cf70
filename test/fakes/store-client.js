import { AppError } from '@xincheng/domain';

/** Returns a receipt that the fake store client accepts. `fields` override what it reports. */
export function createFakeReceipt({ productId, intentId }, fields) {
  const receipt = JSON.stringify({ transactionId: intentId, productId, intentId, ...fields });
  return { store: 'apple', productId, receipt };
}

/** Stands in for either store's client. Receipts and notifications are unsigned JSON. */
export function createFakeStoreClient() {
  async function verifyReceipt({ receipt }) {
    if (!receipt.startsWith('{')) {
      throw new AppError('purchase_invalid_receipt', 'The fake store accepts only JSON receipts');
    }
    return { state: 'purchased', revokedAt: null, isSandbox: true, ...JSON.parse(receipt) };
  }

  return {
    verifyReceipt,
    acknowledgeReceipt: async () => {},
    readRevocation: async (signedPayload) => JSON.parse(signedPayload),
    listRevocations: async () => [],
  };
}
