import { randomInt } from 'node:crypto';

import {
  AppError,
  assertOrderPrice,
  createOrderState,
  getClientPath,
  getOrderThreadId,
} from '@xincheng/domain';

import { getOrderReference } from './update-order.js';
import {
  assertAttachmentSize,
  buildThread,
  ensureAdviser,
  findAdviser,
  postMessage,
  writeMessage,
} from '../advisers/index.js';
import { assertAccess, getProfileReference, requireCompanyAdmin } from '../platform/access.js';
import {
  findRecord,
  getRecord,
  getTimestamp,
  getToday,
  stampDocument,
} from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Returns the Service `serviceId` while it is on offer. */
export async function getService(serviceId) {
  const service = await findRecord(db.doc(`Service/${serviceId}`));
  if (!service) throw new AppError('service_unavailable', `Service ${serviceId} is not published`);
  return service;
}

function assertAudience(service, companyId) {
  const audience = companyId ? 'company' : 'individual';
  if (!service.audiences.includes(audience)) {
    throw new AppError(
      `service_not_for_${audience}`,
      `Service ${service.id} has audiences ${service.audiences.join(', ')}, not ${audience}`,
    );
  }
}

/** Returns what a client writes on a bank transfer: `XC`, the day as YYMMDD and eight random digits. */
function generateReference() {
  const dayDigits = getToday().replaceAll('-', '').slice(2);
  return `XC${dayDigits}${String(randomInt(100_000_000)).padStart(8, '0')}`;
}

function describeService(service, answers) {
  return {
    service: service.id,
    serviceName: service.name,
    icon: service.icon,
    productId: service.productId,
    materials: service.materials.map(({ id, label, kind, isRequired }) => ({
      id,
      label,
      kind,
      isRequired,
      isProvided: Boolean(answers[id]),
    })),
  };
}

/** Writes the order, its thread and the first message, or returns the order of an earlier call. */
async function storeOrder(transaction, request, service) {
  const { cipher, userId, orderId, companyId, clientPath, note, answers } = request;
  const orderReference = getOrderReference(orderId);
  const storedOrder = await findRecord(orderReference, transaction);
  if (storedOrder) {
    const isSameRequest =
      storedOrder.clientPath === clientPath && storedOrder.service === service.id;
    assertAccess(isSameRequest, userId, orderReference.path);
    return storedOrder;
  }
  assertOrderPrice(service.priceFen, request.shownPriceFen);

  const profile = await getRecord(getProfileReference(userId), transaction);
  const company = companyId && (await requireCompanyAdmin(userId, companyId, transaction));
  const client = company ?? profile;
  const adviser = await findAdviser(client.advisorId, transaction);
  const parties = { ownerId: userId, companyId, clientPath };
  const order = stampDocument({
    ...parties,
    ...describeService(service, answers),
    ...createOrderState(service, getTimestamp()),
    advisorId: adviser?.id ?? null,
    reference: generateReference(),
    cityCode: client.cityCode ?? null,
    note,
    ...(request.subsidyId && { subsidyId: request.subsidyId }),
    encrypted: cipher.encryptFields(orderReference.path, { answers }),
  });
  transaction.create(orderReference, order);

  const { reference, serviceName, icon, status, priceFen } = order;
  const senderName = profile.displayName ?? '';
  const thread = buildThread({
    ...parties,
    clientName: company?.name ?? senderName,
    adviser,
    order: { id: orderId, reference, serviceName, icon, status },
  });
  writeMessage(
    transaction,
    { ...thread, id: getOrderThreadId(orderId) },
    {
      id: 'submit',
      senderId: userId,
      senderRole: 'client',
      senderName,
      text: note,
      event: { action: 'submit', priceFen },
    },
  );
  return { ...order, id: orderId };
}

/**
 * Creates a ServiceOrder with its thread, once per `orderId`, and returns it. The order belongs to
 * `companyId` when that is given. `shownPriceFen` is the price that the user saw, null for a quote.
 * `note` and `attachments` (`[{ name, bytes }]`) go into the thread; a repeat call posts only the
 * attachments that are still missing. `subsidyId` names the programme of an application.
 */
export async function createServiceOrder({
  cipher,
  userId,
  orderId,
  serviceId,
  companyId = null,
  shownPriceFen = null,
  note = '',
  answers = {},
  attachments = [],
  subsidyId,
}) {
  attachments.forEach(assertAttachmentSize);
  const service = await getService(serviceId);
  assertAudience(service, companyId);
  if (companyId) await requireCompanyAdmin(userId, companyId);
  const clientPath = getClientPath({ userId, companyId });
  await ensureAdviser(clientPath);

  const request = {
    cipher,
    userId,
    orderId,
    companyId,
    clientPath,
    shownPriceFen,
    note,
    answers,
    subsidyId,
  };
  const order = await db.runTransaction((transaction) => storeOrder(transaction, request, service));
  const threadId = getOrderThreadId(orderId);
  for (const [index, attachment] of attachments.entries()) {
    await postMessage({ cipher, userId, threadId, messageId: `attachment-${index}`, attachment });
  }
  return order;
}
