import { getClientPath, getUserThreadId } from '@xincheng/domain';

import { buildThread, getThreadReference } from './threads.js';
import { getProfileReference } from '../platform/access.js';
import { findRecord, getRecord, getTimestamp, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Returns the Profile of `userId` while it has the adviser role, and else null. */
export async function findAdviser(userId, transaction) {
  const profile = userId ? await findRecord(getProfileReference(userId), transaction) : null;
  return profile?.role === 'adviser' ? profile : null;
}

/** Returns each adviser as `{ id, displayName, clientCount }`, the least loaded first. */
export async function listAdviserLoads() {
  const profiles = db.collection('Profile');
  const advisers = await listRecords(profiles.where('role', '==', 'adviser'));
  const loads = await Promise.all(
    advisers.map(async ({ id, displayName }) => {
      const snapshot = await profiles.where('advisorId', '==', id).count().get();
      return { id, displayName, clientCount: snapshot.data().count };
    }),
  );
  return loads.sort((first, second) => first.clientCount - second.clientCount);
}

/** A company prefers the adviser of an admin. Nobody advises themselves or their own company. */
async function selectAdviserId(client) {
  const memberIds = client.adminIds ?? [client.id];
  const loads = (await listAdviserLoads()).filter(({ id }) => !memberIds.includes(id));
  const firstAdmin = client.adminIds && (await findRecord(getProfileReference(memberIds[0])));
  return (loads.find(({ id }) => id === firstAdmin?.advisorId) ?? loads[0])?.id;
}

/**
 * Gives the client at `clientPath`, with its threads and orders, to an available adviser, unless it
 * has one. With none available the client waits, with an `advisorId` of null.
 */
export async function ensureAdviser(clientPath) {
  const clientReference = db.doc(clientPath);
  const client = await getRecord(clientReference);
  if (await findAdviser(client.advisorId)) return;
  const candidateId = await selectAdviserId(client);
  if (!candidateId && client.advisorId === null) return;

  await db.runTransaction(async (transaction) => {
    const currentClient = await getRecord(clientReference, transaction);
    if (await findAdviser(currentClient.advisorId, transaction)) return;
    const adviser = await findAdviser(candidateId, transaction);
    // A new client has no threads, and querying for them would make concurrent sign-ups contend.
    if (currentClient.advisorId === undefined) {
      transaction.update(clientReference, { advisorId: adviser?.id ?? null });
    } else {
      await moveClient(transaction, clientPath, adviser);
    }
  });
}

/** Writes `adviser`, or null, to the client and to all of its threads and orders. */
export async function moveClient(transaction, clientPath, adviser) {
  const threadQuery = db.collection('Thread').where('clientPath', '==', clientPath);
  const threads = await listRecords(threadQuery.select('order'), transaction);
  const fields = { advisorId: adviser?.id ?? null, updatedAt: getTimestamp() };
  transaction.update(db.doc(clientPath), fields);
  for (const { id, order } of threads) {
    transaction.update(getThreadReference(id), {
      ...fields,
      advisorName: adviser?.displayName ?? '',
    });
    if (order) transaction.update(db.doc(`ServiceOrder/${order.id}`), fields);
  }
}

/** Gives the user an adviser and a thread with them. A repeat call changes nothing. */
export async function openUserThread(userId) {
  const clientPath = getClientPath({ userId });
  const reference = getThreadReference(getUserThreadId(userId));
  if ((await findRecord(reference))?.advisorId) return;

  await ensureAdviser(clientPath);
  await db.runTransaction(async (transaction) => {
    if (await findRecord(reference, transaction)) return;
    const profile = await getRecord(getProfileReference(userId), transaction);
    const adviser = await findAdviser(profile.advisorId, transaction);
    const clientName = profile.displayName ?? '';
    transaction.create(
      reference,
      buildThread({ ownerId: userId, clientPath, clientName, adviser }),
    );
  });
}
