import { AppError } from '@xincheng/domain';

const STORAGE_KEY = 'fake-store-account';

/**
 * Implements Billing without a store. `chooseOutcome(productId)` stands in for the payment sheet
 * and resolves to `purchased`, `cancelled`, `pending`, `failed`, or `interrupted`: paid, but the
 * app never hears of it. `storage` holds the store account, which outlives the app.
 */
export function createFakeBilling({ storage, chooseOutcome }) {
  const listeners = new Set();
  const readPayments = async () => JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];

  async function updatePayments(getNextPayments) {
    await storage.setItem(STORAGE_KEY, JSON.stringify(getNextPayments(await readPayments())));
  }

  function toTransaction({ productId, intentId, isFinished = false }) {
    const markFinished = (payment) =>
      payment.intentId === intentId ? { ...payment, isFinished: true } : payment;
    return {
      store: 'apple',
      productId,
      receipt: JSON.stringify({ transactionId: intentId, productId, intentId }),
      isFinished,
      finish: () => updatePayments((payments) => payments.map(markFinished)),
    };
  }

  async function buy(productId, { intentId }) {
    const outcome = await chooseOutcome(productId);
    if (outcome === 'cancelled') return { status: 'cancelled' };
    if (outcome === 'failed') throw new AppError('purchase_failed', `${productId} was declined`);

    const payment = { productId, intentId, isPending: outcome === 'pending' };
    await updatePayments((payments) => [...payments, payment]);
    if (outcome === 'pending') return { status: 'pending' };
    if (outcome === 'interrupted') {
      throw new AppError('purchase_store_unreachable', `The result for ${productId} was lost`);
    }
    return { status: 'purchased', transaction: toTransaction(payment) };
  }

  /** Like a store, it lists a service only until it is finished, and a paper for good. */
  async function listTransactions() {
    const isListed = ({ productId, isPending, isFinished }) =>
      !isPending && (!isFinished || productId.startsWith('paper.'));
    return (await readPayments()).filter(isListed).map(toTransaction);
  }

  async function approvePendingPayments() {
    await updatePayments((payments) => payments.map(({ isPending, ...payment }) => payment));
    await Promise.all([...listeners].map((listener) => listener()));
  }

  function addUpdateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  return {
    isAvailable: async () => true,
    buy,
    owned: listTransactions,
    restore: listTransactions,
    addUpdateListener,
    approvePendingPayments,
  };
}
