import { db } from '../../functions/src/platform/firebase.js';

const MAX_ATTEMPT_COUNT = 5;
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * Makes transactions retry after the emulator has closed them on a lock timeout. The SDK retries
 * production's errors for contention, but does not know the emulator's.
 */
export function retryClosedTransactions() {
  const runOnce = db.runTransaction.bind(db);
  db.runTransaction = async function runWithRetry(...parameters) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runOnce(...parameters);
      } catch (error) {
        const isClosed = error.message.includes(CLOSED_TRANSACTION_MESSAGE);
        if (!isClosed || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
