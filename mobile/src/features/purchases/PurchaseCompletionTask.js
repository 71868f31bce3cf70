import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useHasStore, useStoreTransactions } from './use-purchase';
import { useIsOnline } from '../../data/connection';
import { useServices } from '../../services/context';

/**
 * Verifies purchases that were interrupted or approved later: at launch, on reconnection, on
 * return to the foreground, and when the store reports a change.
 */
export function PurchaseCompletionTask() {
  const { billing } = useServices();
  const { completeUnfinished } = useStoreTransactions();
  const hasStore = useHasStore();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!hasStore || !isOnline) return undefined;
    // The store keeps an unfinished transaction, so the next trigger retries after a failure.
    const completePurchases = () => completeUnfinished().catch(() => {});
    completePurchases();
    const subscriptions = [
      billing.addUpdateListener(completePurchases),
      AppState.addEventListener('change', (state) => state === 'active' && completePurchases()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [billing, completeUnfinished, hasStore, isOnline]);

  return null;
}
