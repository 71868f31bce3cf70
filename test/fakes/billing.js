import { createFakeBilling } from '../../dev/mobile/fake-billing';

/**
 * The fake Billing of screen tests, with a store account in memory. Its `chooseOutcome` mock pays
 * by default. Hand one instance to two launches to keep the store account between them.
 */
export function createTestBilling() {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  const chooseOutcome = jest.fn().mockResolvedValue('purchased');
  return { ...createFakeBilling({ storage, chooseOutcome }), chooseOutcome };
}
