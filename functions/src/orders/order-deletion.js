import { getClientPath, hasPendingOrderRefund } from '@xincheng/domain';

import { getProfileReference } from '../platform/access.js';
import { deleteMatchingDocuments, findRecord, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

function selectByClient(collection, clientPath) {
  return db.collection(collection).where('clientPath', '==', clientPath);
}

function holdsClientMoney(order) {
  const isUnfinished = order.payment !== null && ['paid', 'in_progress'].includes(order.status);
  return isUnfinished || order.isTransferReported || hasPendingOrderRefund(order);
}

/** Returns a deletion blocker while the client has paid for unfinished work or is owed a refund. */
async function listClientBlockers(clientPath) {
  const orders = await listRecords(selectByClient('ServiceOrder', clientPath));
  const count = orders.filter(holdsClientMoney).length;
  return count > 0 ? [{ code: 'orders_unsettled', count }] : [];
}

/** Returns the clients that only this user acts for: the user, and a company with no other admin. */
async function listDependentClientPaths(userId) {
  const profile = await findRecord(getProfileReference(userId));
  const companyPath = profile?.companyId && getClientPath({ companyId: profile.companyId });
  const company = companyPath && (await findRecord(db.doc(companyPath)));
  const isSoleAdmin = company?.adminIds?.every((adminId) => adminId === userId);
  return [getClientPath({ userId }), ...(isSoleAdmin ? [companyPath] : [])];
}

export async function listOrderBlockers(userId) {
  const clientPaths = await listDependentClientPaths(userId);
  return (await Promise.all(clientPaths.map(listClientBlockers))).flat();
}

/** Deletes the orders and threads of the client at `clientPath`, with their attachments. */
export async function deleteClientOrders(clientPath) {
  await deleteMatchingDocuments(selectByClient('Thread', clientPath));
  await deleteMatchingDocuments(selectByClient('ServiceOrder', clientPath));
}
