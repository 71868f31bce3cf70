import * as v from 'valibot';

import { LIMITS } from '../core/limits.js';
import { createOptionalTextSchema, idSchema, uploadSchema } from '../core/schemas.js';

// A Thread is a conversation between a client and an adviser. A client is a user or a company, and
// `clientPath` is the path of its document: `Profile/<id>` or `Company/<id>`.

export const messageSchema = v.pipe(
  v.object({
    threadId: idSchema,
    messageId: idSchema,
    text: v.optional(createOptionalTextSchema(LIMITS.messageLength), ''),
    attachment: v.optional(uploadSchema),
    materialId: v.optional(idSchema),
  }),
  v.check(({ text, attachment }) => text !== '' || Boolean(attachment), 'validation.required'),
);

export function getClientPath({ userId, companyId }) {
  return companyId ? `Company/${companyId}` : `Profile/${userId}`;
}

export function getUserThreadId(userId) {
  return `user_${userId}`;
}

export function getOrderThreadId(orderId) {
  return `order_${orderId}`;
}

/**
 * Returns the fields of `thread` that change when `message` is added. `queuedAt` orders the
 * adviser's queue: it stays at the first unanswered message, so that writing again loses no priority.
 */
export function summarizeThread(thread, message) {
  const { senderRole, text, attachment, event, createdAt } = message;
  const lastMessage = { senderRole, text: [...text].slice(0, 80).join(''), attachment, event };
  const commonFields = { lastMessage, lastMessageAt: createdAt, updatedAt: createdAt };
  if (senderRole === 'adviser') {
    return {
      ...commonFields,
      clientUnreadCount: thread.clientUnreadCount + 1,
      isAwaitingReply: false,
      queuedAt: createdAt,
    };
  }
  return {
    ...commonFields,
    adviserUnreadCount: thread.adviserUnreadCount + 1,
    isAwaitingReply: true,
    queuedAt: thread.isAwaitingReply ? thread.queuedAt : createdAt,
  };
}
