import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

/** Resolves to false when the rules refuse `request`, and to true when it succeeds. */
async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Loads firestore.rules and stores `documents` (`{ [path]: fields }`) for this test file. Returns
 * checks that resolve to whether `userId` (null for a guest) is allowed the request.
 */
export function setUpRules(documents) {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: process.env.GCLOUD_PROJECT,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, fields]) => db.doc(path).set(fields)),
      );
    });
  });
  afterAll(() => environment.cleanup());

  function getDatabase(userId) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  return {
    canRead: (userId, path) => isAllowed(getDatabase(userId).doc(path).get()),
    canList(userId, collectionPath, ...filters) {
      const collection = getDatabase(userId).collection(collectionPath);
      return isAllowed(filters.reduce((query, filter) => query.where(...filter), collection).get());
    },
    /** True when any of update, delete or creating a copy beside the document is allowed. */
    async canWrite(userId, path) {
      const db = getDatabase(userId);
      const results = await Promise.all([
        isAllowed(db.doc(path).set(documents[path] ?? {})),
        isAllowed(db.doc(`${path}-copy`).set(documents[path] ?? {})),
        isAllowed(db.doc(path).delete()),
      ]);
      return results.includes(true);
    },
  };
}
