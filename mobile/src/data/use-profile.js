import { createContext, use, useCallback } from 'react';

import { useSession } from './SessionProvider';

const GUEST_PROFILE = { role: null };

export const ProfileContext = createContext(GUEST_PROFILE);

/** Returns the decrypted Profile with its queued edits. A guest's has no fields. */
export function useProfile() {
  return use(ProfileContext);
}

/** Returns `updateProfile(patch)`, which queues the edit and resolves once it is stored. */
export function useUpdateProfile() {
  const { userId, writeQueue } = useSession();
  return useCallback(
    (patch) =>
      writeQueue.enqueueEdit({
        collection: 'Profile',
        action: 'update',
        recordId: userId,
        patch,
        isMergeable: true,
      }),
    [userId, writeQueue],
  );
}
