import { AppError } from '@xincheng/domain';

/**
 * The Billing interface over `nativeModule`, which is modules/store-billing. A transaction is
 * `{ store, productId, receipt, isFinished, finish() }`; finish it once the server has verified it.
 *
 * - `buy(productId, { intentId })` resolves to `{ status, transaction }`. The status is
 *   `purchased`, `pending` or `cancelled`, and a failure rejects.
 * - `owned()` lists the account's papers and its unfinished transactions, with no prompt.
 * - `restore()` lists the same after syncing with the store, which may ask the user to sign in.
 * - `isAvailable()` tells whether the device has a store that takes payments.
 * - `addUpdateListener(listener)` reports a change made outside `buy`, such as a late approval.
 */
export function createBilling(nativeModule) {
  async function callStore(methodName, ...parameters) {
    try {
      return await nativeModule[methodName](...parameters);
    } catch (error) {
      const message = `StoreBilling.${methodName} failed with ${error.code}`;
      throw new AppError('purchase_store_unreachable', message);
    }
  }

  function toTransaction({ id, ...fields }) {
    return { ...fields, finish: () => callStore('finishTransaction', id) };
  }

  async function buy(productId, { intentId }) {
    const { status, transaction } = await callStore('buy', productId, intentId);
    if (status === 'unavailable') {
      throw new AppError('purchase_product_unavailable', `The store has no product ${productId}`);
    }
    if (status === 'failed') {
      throw new AppError('purchase_failed', `The store declined the payment for ${productId}`);
    }
    return { status, transaction: transaction && toTransaction(transaction) };
  }

  async function owned() {
    return (await callStore('listTransactions')).map(toTransaction);
  }

  async function restore() {
    const isSynced = await callStore('syncAccount');
    if (!isSynced) throw new AppError('cancelled', 'The user closed the store sign-in');
    return owned();
  }

  return {
    buy,
    owned,
    restore,
    isAvailable: () => callStore('isAvailable').catch(() => false),
    addUpdateListener: (listener) => nativeModule.addListener('onTransactionsChange', listener),
  };
}
