/**
 * The steps between the device's store and the server. `billing` is the Billing service, and a
 * verification is `{ status, paperId, orderId }` as `verifyPurchase` returns it.
 */
export function createStoreTransactions({ billing, callFunction }) {
  /** The store keeps a transaction until it is finished, so a failure here loses no payment. */
  async function verifyTransaction({ store, productId, receipt, finish }) {
    const verification = await callFunction('verifyPurchase', { store, productId, receipt });
    if (verification.status !== 'pending') await finish();
    return verification;
  }

  /** Returns `{ verifications, errors }`, so that one refused receipt does not block the others. */
  async function verifyTransactions(transactions) {
    const outcome = { verifications: [], errors: [] };
    for (const transaction of transactions) {
      try {
        outcome.verifications.push(await verifyTransaction(transaction));
      } catch (error) {
        outcome.errors.push(error);
      }
    }
    return outcome;
  }

  async function completeUnfinished() {
    const transactions = await billing.owned();
    return verifyTransactions(transactions.filter((transaction) => !transaction.isFinished));
  }

  /** Buys `{ paperId }` or pays `{ orderId }`, and returns the status. */
  async function buyItem(item) {
    // An earlier payment for this item may still await verification: it must not be charged twice.
    const { verifications, errors } = await completeUnfinished();
    const retryableError = errors.find((error) => !isRefusal(error));
    if (retryableError) throw retryableError;
    const earlierPayment = verifications.find((verification) => isPaymentFor(item, verification));
    if (earlierPayment) return earlierPayment.status;

    const { productId, intentId } = await callFunction('createPurchaseIntent', item);
    const { status, transaction } = await billing.buy(productId, { intentId });
    if (status !== 'purchased') return status;
    try {
      return (await verifyTransaction(transaction)).status;
    } catch (error) {
      if (isRefusal(error)) throw error;
      return 'unverified';
    }
  }

  /** Verifies everything that the store account owns. Returns `restored` or `nothing_to_restore`. */
  async function restoreItems() {
    const { verifications, errors } = await verifyTransactions(await billing.restore());
    const retryableError = errors.find((error) => !isRefusal(error));
    if (retryableError) throw retryableError;
    if (verifications.some(({ status }) => status === 'purchased')) return 'restored';
    if (errors.length > 0) throw errors[0];
    return 'nothing_to_restore';
  }

  return { buyItem, completeUnfinished, restoreItems };
}

/** True when the server refused the receipt itself, so that a retry would change nothing. */
function isRefusal(error) {
  return ['purchase_invalid_receipt', 'purchase_other_account'].includes(error.code);
}

function isPaymentFor(item, { status, paperId, orderId }) {
  const isSameItem = item.paperId ? item.paperId === paperId : item.orderId === orderId;
  return isSameItem && ['purchased', 'pending'].includes(status);
}
