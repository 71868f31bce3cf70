import { createPolicy, POLICY_TABLES } from '@xincheng/domain';

import { listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const CACHE_LIFETIME_MS = 5 * 60 * 1000;

let cache = null;

/** Returns the bundled policy with the published rows, read at most every five minutes. */
export async function loadPolicy() {
  if (!cache || cache.expiresAtMs < Date.now()) {
    const tables = await Promise.all(
      Object.keys(POLICY_TABLES).map(async (name) => [
        name,
        await listRecords(db.collection(name)),
      ]),
    );
    const policy = createPolicy(Object.fromEntries(tables));
    cache = { policy, expiresAtMs: Date.now() + CACHE_LIFETIME_MS };
  }
  return cache.policy;
}
