import { onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState } from 'react';

import { createLiveRecords } from './live-records';
import { createMirror, createQueryClient } from './query-client';
import { removeOtherUsersData } from './user-storage';
import { createWriteQueue } from './write-queue';
import { useServices } from '../services/context';

const GUEST_ID = 'guest';

const SessionContext = createContext(null);

/** Returns `{ userId, isSignedIn, writeQueue, liveRecords }`. A guest's `userId` is `guest`. */
export function useSession() {
  return use(SessionContext);
}

function createSession({ firebase, storage }, userId) {
  const queryClient = createQueryClient();
  const liveRecords = createLiveRecords({ firebase, queryClient, userId });
  const writeQueue = createWriteQueue({
    storage,
    userId,
    sendEdit: (edit) => firebase.callFunction('applyEdit', edit),
    onApplied: liveRecords.cacheAppliedEdit,
  });
  const mirror = createMirror({ storage, userId });
  const isSignedIn = userId !== GUEST_ID;
  return { userId, isSignedIn, queryClient, mirror, liveRecords, writeQueue };
}

function RestoredContent({ children }) {
  return useIsRestoring() ? null : children;
}

/** Holds one user's cache, mirror and write queue. Give it `userId` as its key. */
export function SessionProvider({ userId = GUEST_ID, children }) {
  const services = useServices();
  const [session] = useState(() => createSession(services, userId));
  const [isQueueLoaded, setIsQueueLoaded] = useState(false);

  useEffect(() => {
    const { writeQueue, queryClient, mirror } = session;
    removeOtherUsersData(services.storage, session.userId);
    services.files.removeTemporaryFiles();
    writeQueue.start().then(() => setIsQueueLoaded(true));
    const unsubscribe = onlineManager.subscribe(writeQueue.sendEdits);
    return () => {
      unsubscribe();
      writeQueue.stop();
      mirror.close();
      // The readers unmount after this provider, and each would start a collection timer.
      queueMicrotask(() => queryClient.clear());
    };
  }, [services, session]);

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={session.queryClient}
        persistOptions={session.mirror.persistOptions}
      >
        <RestoredContent>{isQueueLoaded && children}</RestoredContent>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
