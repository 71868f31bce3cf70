import { AppError, FUNCTIONS_REGION } from '@xincheng/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { listenToRecords } from './firestore-listeners';

const CALL_TIMEOUT_MS = 70_000;

/** The server's errors carry their code in `details`. Without one, the outcome is unknown. */
function toAppError(name, error) {
  const { code = 'unreachable', ...details } = error.details ?? {};
  return new AppError(code, `${name}: ${error.message}`, details);
}

/**
 * Creates the Firebase clients. `firestoreHost` and `functionsOrigin` replace Google's hosts.
 * `callFunction` rejects with an AppError, whose code is `unreachable` when no answer came.
 */
export function createFirebaseClient({ options, persistence, firestoreHost, functionsOrigin }) {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  const db = initializeFirestore(app, firestoreHost ? { host: firestoreHost } : {});
  const functions = getFunctions(app, functionsOrigin || FUNCTIONS_REGION);

  async function callFunction(name, input = {}, { timeoutMs = CALL_TIMEOUT_MS } = {}) {
    try {
      // The SDK would send an undefined field as null; JSON drops it.
      const data = JSON.parse(JSON.stringify(input));
      return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
    } catch (error) {
      throw toAppError(name, error);
    }
  }

  return {
    app,
    auth,
    db,
    functions,
    callFunction,
    listenToRecords: (recordQuery, handlers) => listenToRecords(db, recordQuery, handlers),
  };
}
