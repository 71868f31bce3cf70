import { AppError, FORMAT_VERSION, toChinaDay } from '@xincheng/domain';

import { db } from './firebase.js';

const DELETION_PAGE_SIZE = 100;

export function getTimestamp() {
  return new Date().toISOString();
}

/** Returns the current day in China Standard Time. */
export function getToday() {
  return toChinaDay(getTimestamp());
}

/** Returns `fields` with the metadata that every new document carries. */
export function stampDocument(fields) {
  return stampDocumentAt(getTimestamp(), fields);
}

/** Like `stampDocument`, for a document created at `timestamp`. */
export function stampDocumentAt(timestamp, fields) {
  return { formatVersion: FORMAT_VERSION, createdAt: timestamp, updatedAt: timestamp, ...fields };
}

/** Returns a snapshot's data with its id, or null when the document does not exist. */
export function toRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Reads a document, inside `transaction` when one is given. Returns null when it is missing. */
export async function findRecord(reference, transaction) {
  return toRecord(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Throws `not_found` when `record`, which was read from `reference`, is null. */
export function assertRecordExists(record, reference) {
  if (!record) throw new AppError('not_found', `Document ${reference.path} does not exist`);
}

/** Like `findRecord`, but throws `not_found` when the document is missing. */
export async function getRecord(reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertRecordExists(record, reference);
  return record;
}

/** Runs `query`, inside `transaction` when one is given. */
export async function listRecords(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(toRecord);
}

/** Deletes every document that `query` matches, with its subcollections. */
export async function deleteMatchingDocuments(query) {
  let page;
  do {
    page = await query.select().limit(DELETION_PAGE_SIZE).get();
    await Promise.all(page.docs.map((document) => db.recursiveDelete(document.ref)));
  } while (page.size === DELETION_PAGE_SIZE);
}

/** Reads the documents `ids` of `collection` in one request. A missing one is null. */
export async function findRecords(collection, ids, transaction) {
  if (ids.length === 0) return [];
  const snapshots = await (transaction ?? db).getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.map(toRecord);
}
