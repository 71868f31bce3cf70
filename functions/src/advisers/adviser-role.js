import { ensureAdviser, findAdviser, moveClient } from './assignment.js';
import { getProfileReference, setUserRole } from '../platform/access.js';
import { getRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

function listClientDocuments(collection, advisorId) {
  return db.collection(collection).where('advisorId', '==', advisorId).select('role').get();
}

/**
 * Finds an adviser for each client of `advisorId`, and returns the client count. Advisers go first,
 * since they have fewer candidates, and companies last, since they follow their admin.
 */
async function assignClientsOf(advisorId) {
  const profiles = await listClientDocuments('Profile', advisorId);
  const companies = await listClientDocuments('Company', advisorId);
  const isAdviser = (document) => document.get('role') === 'adviser';
  const clients = [
    ...profiles.docs.filter(isAdviser),
    ...profiles.docs.filter((document) => !isAdviser(document)),
    ...companies.docs,
  ];
  for (const client of clients) await ensureAdviser(client.ref.path);
  return clients.length;
}

/** Makes `userId` an adviser and assigns the waiting clients. A repeat call finishes an interrupted one. */
export async function grantAdviserRole(userId) {
  const profile = await getRecord(getProfileReference(userId));
  if (profile.companyId) {
    throw new Error(
      `User ${userId} administers company ${profile.companyId}: use a separate staff account`,
    );
  }
  const wallets = await db.collection('Wallet').where('ownerId', '==', userId).limit(1).get();
  if (!wallets.empty) throw new Error(`User ${userId} owns a wallet: use a separate staff account`);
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
