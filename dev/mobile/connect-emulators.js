import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDocFromServer } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { withListenerResync } from './listener-resync';
import { createFirebaseClient } from '../../mobile/src/data/firebase-client';
import { PROJECT_ID } from '../backend/ports';

export function createEmulatorClient({ host, ports, persistence, projectId = PROJECT_ID }) {
  const firebase = createFirebaseClient({ options: { apiKey: 'demo', projectId }, persistence });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  const origin = `http://${host}:${ports.firestore}`;
  const listenToRecords = withListenerResync(firebase.listenToRecords, { origin, projectId });
  return { ...firebase, listenToRecords };
}

/**
 * Waits until the emulator has removed the listeners that the app has stopped, which it does before
 * it answers a later request. It keeps running a closed client's other queries after every write.
 */
export async function waitForListenerRemoval({ db }) {
  await getDocFromServer(doc(db, 'CityPolicy/none'));
}
