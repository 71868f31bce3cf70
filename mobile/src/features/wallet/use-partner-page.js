import { useMutation } from '@tanstack/react-query';

import { useCallableQuery } from '../../data/use-callable';
import { useServices } from '../../services/context';

const SYNC_INTERVAL_MS = 10_000;

/**
 * Returns a mutation that opens a page of the payment partner. `createLink(input, returnUrl)`
 * resolves to `{ url }`, and the partner returns to the deep link `getReturnPath(input)`.
 * `onReturn(result, input)` gets `paid`, `cancelled`, or `closed` when the user closed the page.
 * That result is a hint: only the partner's event proves a payment.
 */
export function usePartnerPage({ getReturnPath, createLink, onReturn, onError }) {
  const { browser } = useServices();
  return useMutation({
    async mutationFn(input) {
      const returnUrl = browser.createReturnUrl(getReturnPath(input));
      const { url } = await createLink(input, returnUrl);
      const returnedUrl = await browser.openSession(url, returnUrl);
      return returnedUrl ? new URL(returnedUrl).searchParams.get('result') : 'closed';
    },
    onSuccess: (result, input) => onReturn(result, input),
    onError,
  });
}

/**
 * While `isWaiting`, has the server ask the partner about `target` (`{ walletId }`, `{ topUpId }`
 * or `{ batchId }`), in case a notification is late. The answer arrives through the listeners.
 * With `isDelayed`, the first request waits for one interval.
 */
export function usePartnerRefresh(target, isWaiting, { isDelayed = false } = {}) {
  useCallableQuery('syncWithPartner', target, {
    enabled: isWaiting,
    refetchInterval: SYNC_INTERVAL_MS,
    ...(isDelayed && { initialData: null, staleTime: SYNC_INTERVAL_MS }),
  });
}
