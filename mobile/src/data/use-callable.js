import { useMutation, useQuery } from '@tanstack/react-query';
import { AppError } from '@xincheng/domain';
import { useCallback } from 'react';

import { getIsOnline } from './connection';
import { useSession } from './SessionProvider';
import { useServices } from '../services/context';

/** Returns `callFunction(name, input, { timeoutMs })`, which rejects with `offline` when offline. */
export function useCallFunction() {
  const { firebase } = useServices();
  return useCallback(
    async (name, input, options) => {
      if (!getIsOnline()) throw new AppError('offline', `Cannot call ${name} while offline`);
      return firebase.callFunction(name, input, options);
    },
    [firebase],
  );
}

/** Returns a mutation that calls the function `name`. It is never queued. */
export function useCallableMutation(name, { timeoutMs, ...options } = {}) {
  const callFunction = useCallFunction();
  return useMutation({
    mutationFn: (input) => callFunction(name, input, { timeoutMs }),
    ...options,
  });
}

/** Reads through the function `name`. Returns `{ data, isLoading, error, refetch }`. */
export function useCallableQuery(name, input, options) {
  const { userId } = useSession();
  const callFunction = useCallFunction();
  const { data, error, isLoading, isPaused, refetch } = useQuery({
    queryKey: [userId, 'callable', name, input],
    queryFn: () => callFunction(name, input),
    ...options,
  });
  const currentError = isPaused ? new AppError('offline', `Cannot call ${name}`) : error;
  return { data, isLoading, error: data === undefined ? currentError : null, refetch };
}
