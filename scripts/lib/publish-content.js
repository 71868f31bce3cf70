import path from 'node:path';

import { importDirectory } from './import-directory.js';

const PUBLISHER_DIRECTORY = path.resolve(import.meta.dirname, '../publishers');

/**
 * Runs each module of scripts/publishers, or those named by `filters`. A module's `publish()`
 * validates its data, writes it to Firestore and returns a line that says what it wrote.
 */
export async function publishContent(filters) {
  const summaries = [];
  for (const publisher of await importDirectory(PUBLISHER_DIRECTORY, filters)) {
    summaries.push(await publisher.publish());
  }
  return summaries;
}
