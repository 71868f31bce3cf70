import {
  createOrderFormSchema,
  getClientPath,
  orderRequestSchema,
  orderUpdateSchema,
} from '@xincheng/domain';

import { createServiceOrder, getService } from './create-order.js';
import { deleteClientOrders, listOrderBlockers } from './order-deletion.js';
import { updateOrder } from './update-order.js';
import { findParticipantRole } from '../advisers/index.js';
import { getProfileReference } from '../platform/access.js';
import { defineCallable, parseInput } from '../platform/callable.js';
import { findRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

export { createServiceOrder };
export {
  recordStorePayment,
  recordStoreRefund,
  requireOrderAccess,
  requirePayableOrder,
} from './update-order.js';

/** Returns the clients that only this user acts for: the user, and a company with no other admin. */
async function listDependentClientPaths(userId) {
  const profile = await findRecord(getProfileReference(userId));
  const companyPath = profile?.companyId && getClientPath({ companyId: profile.companyId });
  const company = companyPath && (await findRecord(db.doc(companyPath)));
  const isSoleAdmin = company?.adminIds?.every((adminId) => adminId === userId);
  return [getClientPath({ userId }), ...(isSoleAdmin ? [companyPath] : [])];
}

/** `transferAccount` is `{ accountName, bankName, accountNumber }`: where clients send transfers. */
export function createOrdersFeature({ cipher, transferAccount }) {
  async function createOrder({ userId, input }) {
    const formValues = parseInput(createOrderFormSchema(await getService(input.serviceId)), input);
    await createServiceOrder({ ...input, ...formValues, cipher, userId });
  }

  return {
    functions: {
      createOrder: defineCallable({ schema: orderRequestSchema, handler: createOrder }),
      updateOrder: defineCallable({ schema: orderUpdateSchema, handler: updateOrder }),
      getTransferAccount: defineCallable({ handler: () => transferAccount }),
    },
    recordTypes: [
      {
        collection: 'ServiceOrder',
        canRead: ({ userId, record }) => findParticipantRole(userId, record),
      },
    ],
    async listDeletionBlockers(userId) {
      const clientPaths = await listDependentClientPaths(userId);
      return (await Promise.all(clientPaths.map(listOrderBlockers))).flat();
    },
    deleteUserData: (userId) => deleteClientOrders(getClientPath({ userId })),
  };
}
