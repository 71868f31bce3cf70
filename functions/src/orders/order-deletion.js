import { hasPendingOrderRefund } from '@xincheng/domain';

import { deleteMatchingDocuments, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

function selectByClient(collection, clientPath) {
  return db.collection(collection).where('clientPath', '==', clientPath);
}

function holdsClientMoney(order) {
  const isUnfinished = order.payment !== null && ['paid', 'in_progress'].includes(order.status);
  return isUnfinished || order.isTransferReported || hasPendingOrderRefund(order);
}

/** Returns a deletion blocker while the client has paid for unfinished work or is owed a refund. */
export async function listOrderBlockers(clientPath) {
  const orders = await listRecords(selectByClient('ServiceOrder', clientPath));
  const count = orders.filter(holdsClientMoney).length;
  return count > 0 ? [{ code: 'orders_unsettled', count }] : [];
}

/** Deletes the orders and threads of the client at `clientPath`, with their attachments. */
export async function deleteClientOrders(clientPath) {
  await deleteMatchingDocuments(selectByClient('Thread', clientPath));
  await deleteMatchingDocuments(selectByClient('ServiceOrder', clientPath));
}
