import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createStoreTransactions } from './store-transactions';
import { useSession } from '../../data/SessionProvider';
import { useCallFunction } from '../../data/use-callable';
import { useServices } from '../../services/context';

export function useStoreTransactions() {
  const { billing } = useServices();
  const callFunction = useCallFunction();
  return useMemo(() => createStoreTransactions({ billing, callFunction }), [billing, callFunction]);
}

/** Returns whether the device has a store that takes payments, or undefined until that is known. */
export function useHasStore() {
  const { billing } = useServices();
  const { userId } = useSession();
  const { data } = useQuery({
    queryKey: [userId, 'hasStore'],
    queryFn: () => billing.isAvailable(),
    networkMode: 'always',
  });
  return data;
}

/**
 * Returns `{ hasStore, buyItem, restorePurchases, isBuying, isRestoring, item, status, error }`.
 * `buyItem` takes `{ paperId }` or `{ orderId }`. `status` and `error` describe the last action, and
 * PurchaseNotice shows them. What was bought arrives through the item's own live record.
 */
export function usePurchase() {
  const hasStore = useHasStore();
  const { buyItem, restoreItems } = useStoreTransactions();
  const { mutate, variables, isPending, data, error } = useMutation({
    mutationFn: ({ item }) => (item ? buyItem(item) : restoreItems()),
  });
  const item = variables?.item;
  return {
    hasStore,
    buyItem: (itemToBuy) => mutate({ item: itemToBuy }),
    restorePurchases: () => mutate({}),
    isBuying: isPending && Boolean(item),
    isRestoring: isPending && !item,
    item,
    status: data,
    error,
  };
}
