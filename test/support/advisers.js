import { randomUUID } from 'node:crypto';

import { getClientPath, getUserThreadId } from '@xincheng/domain';

import { writeDocuments } from './emulator-data.js';
import { SERVICES } from '../../content/services/index.js';

// These work in server tests and in screen tests. A server test that places an order first runs
// `publish()` of scripts/publishers/services.js.

const ADVISER_NAME = '林悦';

/**
 * Makes `adviser`, any user, an adviser named 林悦 and assigns each of `clients`, which are
 * `{ userId }` or `{ companyId }`, whoever else is available. Call it before a client's first order.
 */
export async function assignAdviser(adviser, ...clients) {
  const advisorId = adviser.id;
  const fieldsByPath = { [`Profile/${advisorId}`]: { role: 'adviser', displayName: ADVISER_NAME } };
  for (const client of clients) {
    fieldsByPath[getClientPath(client)] = { advisorId };
    if (client.companyId) continue;
    fieldsByPath[`Thread/${getUserThreadId(client.userId)}`] = {
      advisorId,
      advisorName: ADVISER_NAME,
    };
  }
  await writeDocuments(fieldsByPath, process.env.GCLOUD_PROJECT);
}

/** Orders `serviceId` at its listed price, with every text material answered. Returns the order id. */
export async function placeOrder(user, { serviceId, ...fields }) {
  const { priceFen, materials } = SERVICES.find(({ id }) => id === serviceId);
  const textMaterials = materials.filter(({ kind }) => kind === 'text');
  const answers = Object.fromEntries(textMaterials.map(({ id }) => [id, '见对话']));
  const order = { orderId: randomUUID(), serviceId, shownPriceFen: priceFen, answers, ...fields };
  await user.call('createOrder', order);
  return order.orderId;
}

/** Sends `{ text, attachment, materialId }` to a thread. Returns the message id. */
export async function sendMessage(user, threadId, fields) {
  const message = { threadId, messageId: randomUUID(), ...fields };
  await user.call('sendMessage', message);
  return message.messageId;
}
