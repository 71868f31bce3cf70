import { ensureAdviser, findAdviser, moveClient } from './assignment.js';
import { getProfileReference, setUserRole } from '../platform/access.js';
import { getRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Finds an adviser for each client of `advisorId`, users first. Returns the client count. */
async function assignClientsOf(advisorId) {
  let clientCount = 0;
  for (const collection of ['Profile', 'Company']) {
    const snapshot = await db
      .collection(collection)
      .where('advisorId', '==', advisorId)
      .select()
      .get();
    for (const document of snapshot.docs) await ensureAdviser(document.ref.path);
    clientCount += snapshot.size;
  }
  return clientCount;
}

/** Makes `userId` an adviser and assigns the waiting clients. A repeat call finishes an interrupted one. */
export async function grantAdviserRole(userId) {
  const profile = await getRecord(getProfileReference(userId));
  if (profile.companyId) {
    throw new Error(
      `User ${userId} administers company ${profile.companyId}: use a separate staff account`,
    );
  }
  await setUserRole(userId, 'adviser');
  await assignClientsOf(null);
}

/** Removes the role and reassigns the adviser's clients. Returns how many there were. */
export async function removeAdviserRole(userId) {
  const profile = await getRecord(getProfileReference(userId));
  if (profile.role === 'adviser') await setUserRole(userId, 'individual');
  return assignClientsOf(userId);
}

/** Moves the client at `clientPath`, with its threads and orders, to the adviser `advisorId`. */
export function reassignClient(clientPath, advisorId) {
  return db.runTransaction(async (transaction) => {
    const client = await getRecord(db.doc(clientPath), transaction);
    const adviser = await findAdviser(advisorId, transaction);
    if (!adviser) throw new Error(`User ${advisorId} is not an adviser`);
    if ((client.adminIds ?? [client.id]).includes(advisorId)) {
      throw new Error(`User ${advisorId} cannot advise their own account ${clientPath}`);
    }
    await moveClient(transaction, clientPath, adviser);
  });
}
