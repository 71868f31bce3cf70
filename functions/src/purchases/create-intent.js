import { randomUUID } from 'node:crypto';

import { AppError, assertParameter } from '@xincheng/domain';

import { hasEntitlement } from './entitlements.js';
import { getIntentReference } from './purchase-records.js';
import { requirePayableOrder } from '../orders/index.js';
import { getRecord, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

async function getPaperItem(userId, paperId) {
  const { paid, productId, priceFen, title } = await getRecord(db.doc(`ExamPaper/${paperId}`));
  assertParameter(paid, 'paperId', paperId, 'a paid paper');
  if (await hasEntitlement(userId, paperId)) {
    throw new AppError('purchase_already_owned', `User ${userId} already owns paper ${paperId}`);
  }
  return { paperId, orderId: null, productId, priceFen, title };
}

async function getOrderItem(userId, orderId) {
  const { productId, priceFen, serviceName } = await requirePayableOrder({ userId, orderId });
  return { paperId: null, orderId, productId, priceFen, title: serviceName };
}

/**
 * Records who is about to buy what. The intent's id travels through the store inside the receipt,
 * and is a UUID because StoreKit takes nothing else.
 */
export async function createPurchaseIntent({ userId, input: { paperId, orderId } }) {
  const item = await (paperId ? getPaperItem(userId, paperId) : getOrderItem(userId, orderId));
  const intentId = randomUUID();
  await getIntentReference(intentId).create(stampDocument({ ownerId: userId, item }));
  return { intentId, productId: item.productId };
}
