import { deleteApp, initializeApp } from 'firebase/app';
import * as firestore from 'firebase/firestore/lite';

import { PROJECT_ID } from '../../dev/backend/ports.js';
import { getEmulatorPorts } from '../../dev/backend/users.js';

// Reads and writes past the security rules, for screen tests, in which the Admin SDK cannot load.

let clientCount = 0;

async function withDatabase(projectId, action) {
  clientCount += 1;
  const app = initializeApp({ projectId }, `emulator-data-${clientCount}`);
  const db = firestore.getFirestore(app);
  const { firestore: port } = getEmulatorPorts();
  firestore.connectFirestoreEmulator(db, '127.0.0.1', port, { mockUserToken: 'owner' });
  try {
    return await action(db);
  } finally {
    await firestore.terminate(db);
    await deleteApp(app);
  }
}

/** Returns the stored documents of a collection that match `filters`: `[field, operator, value]`. */
export function readDocuments(collectionPath, ...filters) {
  return withDatabase(PROJECT_ID, async (db) => {
    const constraints = filters.map((filter) => firestore.where(...filter));
    const query = firestore.query(firestore.collection(db, collectionPath), ...constraints);
    const snapshot = await firestore.getDocs(query);
    return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
  });
}

/** Merges fields into documents, given as `{ [path]: fields }`. */
export function writeDocuments(fieldsByPath, projectId = PROJECT_ID) {
  // Unlike a batch, a transaction is retried when a parallel test's function holds a lock.
  return withDatabase(projectId, (db) =>
    firestore.runTransaction(db, async (transaction) => {
      for (const [path, fields] of Object.entries(fieldsByPath)) {
        transaction.set(firestore.doc(db, path), fields, { merge: true });
      }
    }),
  );
}
