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
import { defineCallable, parseInput } from '../platform/callable.js';

export { createServiceOrder };
export { recordStorePayment, recordStoreRefund, requirePayableOrder } from './store-payments.js';
export { requireOrderAccess } from './update-order.js';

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
    listDeletionBlockers: listOrderBlockers,
    deleteUserData: (userId) => deleteClientOrders(getClientPath({ userId })),
  };
}
