import { purchaseItemSchema, storeReceiptSchema } from '@xincheng/domain';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { createPurchaseIntent } from './create-intent.js';
import { handleAppStoreNotification, syncPlayRefunds } from './revocations.js';
import { verifyPurchase } from './verify-purchase.js';
import { defineCallable } from '../platform/callable.js';
import { deleteMatchingDocuments, getTimestamp } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

export { hasEntitlement } from './entitlements.js';

/** Purchases stay without an owner: the store sells a paper to one store account only once. */
async function deleteUserData(userId) {
  const queryOwned = (collection) => db.collection(collection).where('ownerId', '==', userId);
  for (const collection of ['PurchaseIntent', 'Purchase']) {
    const { docs } = await queryOwned(collection).select().get();
    const changes = { ownerId: null, updatedAt: getTimestamp() };
    await Promise.all(docs.map((document) => document.ref.update(changes)));
  }
  await deleteMatchingDocuments(queryOwned('Entitlement'));
}

/** `storeClients` is `{ apple, google }`. */
export function createPurchasesFeature({ storeClients }) {
  return {
    deleteUserData,
    functions: {
      createPurchaseIntent: defineCallable({
        schema: purchaseItemSchema,
        handler: createPurchaseIntent,
      }),
      verifyPurchase: defineCallable({
        schema: storeReceiptSchema,
        handler: (request) => verifyPurchase({ ...request, storeClients }),
      }),
      receiveAppStoreNotification: onRequest(async (request, response) => {
        const signedPayload = request.body?.signedPayload;
        response.sendStatus(await handleAppStoreNotification(storeClients.apple, signedPayload));
      }),
      syncPlayRefunds: onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 540 }, () =>
        syncPlayRefunds(storeClients.google),
      ),
    },
  };
}
