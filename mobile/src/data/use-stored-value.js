import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSession } from './SessionProvider';
import { getStorageName } from './user-storage';
import { useServices } from '../services/context';

/**
 * A JSON value of the current user in encrypted device storage, such as a draft, which survives a
 * restart. Returns `{ value, isLoading, saveValue }`; `saveValue` takes the value, null to remove
 * it, or a function from the current value to the next.
 */
export function useStoredValue(itemName) {
  const { storage } = useServices();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const name = getStorageName(userId, itemName);

  const { data = null, isLoading } = useQuery({
    queryKey: [userId, 'stored', name],
    queryFn: async () => JSON.parse(await storage.getItem(name)),
    networkMode: 'always',
    staleTime: Infinity,
  });

  const saveValue = useCallback(
    (update) => {
      const value = queryClient.setQueryData([userId, 'stored', name], update);
      return value === null
        ? storage.removeItem(name)
        : storage.setItem(name, JSON.stringify(value));
    },
    [name, queryClient, storage, userId],
  );

  return { value: data, isLoading, saveValue };
}
