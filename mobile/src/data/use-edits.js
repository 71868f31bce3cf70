import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useSession } from './SessionProvider';

export function useQueuedEdits() {
  const { writeQueue } = useSession();
  return useSyncExternalStore(writeQueue.subscribe, writeQueue.getEdits);
}

/**
 * Returns a mutation that queues `{ collection, action, recordId, patch, localFields, isMergeable }`,
 * online or offline. It succeeds with the record id once the edit is stored on the device.
 */
export function useEditMutation(options) {
  const { writeQueue } = useSession();
  return useMutation({ mutationFn: writeQueue.enqueueEdit, ...options });
}
