import { createBilling } from './billing';

const NATIVE_TRANSACTION = { id: '7', store: 'apple', productId: 'paper.a', receipt: 'jws' };

const buyWith = (buy) => createBilling({ buy }).buy('paper.a', { intentId: 'intent' });

test('finishes a bought transaction by its native id', async () => {
  const finishTransaction = jest.fn();
  const buy = async () => ({ status: 'purchased', transaction: NATIVE_TRANSACTION });
  const billing = createBilling({ buy, finishTransaction });
  const { transaction } = await billing.buy('paper.a', { intentId: 'intent' });
  await transaction.finish();
  expect(finishTransaction).toHaveBeenCalledWith('7');
});

test.each(['pending', 'cancelled'])(
  'resolves a %s purchase without a transaction',
  async (status) => {
    expect(await buyWith(async () => ({ status }))).toEqual({ status });
  },
);

test.each([
  ['unavailable', 'purchase_product_unavailable'],
  ['failed', 'purchase_failed'],
])('rejects the status %s with %s', async (status, code) => {
  await expect(buyWith(async () => ({ status }))).rejects.toMatchObject({ code });
});

test('reports a native exception as an unreachable store', async () => {
  await expect(buyWith(() => Promise.reject(new Error('network')))).rejects.toMatchObject({
    code: 'purchase_store_unreachable',
  });
});

test('cancels a restore when the user closes the store sign-in', async () => {
  const billing = createBilling({ syncAccount: async () => false });
  await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
});
