import { getUserThreadId, idSchema, messageSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { findAdviser, openUserThread } from './assignment.js';
import { readAttachment } from './attachments.js';
import { postMessage } from './messages.js';
import { getThreadReference, markThreadRead } from './threads.js';
import { defineCallable } from '../platform/callable.js';
import { db } from '../platform/firebase.js';
import { decodeUpload } from '../platform/uploads.js';

export { grantAdviserRole, reassignClient, removeAdviserRole } from './adviser-role.js';
export { ensureAdviser, findAdviser, listAdviserLoads } from './assignment.js';
export { assertAttachmentSize, postMessage } from './messages.js';
export {
  buildThread,
  findParticipantRole,
  getThreadReference,
  requireParticipant,
  writeMessage,
} from './threads.js';

export function createAdvisersFeature({ cipher }) {
  async function sendMessage({ userId, input: { attachment: upload, ...message } }) {
    const attachment = upload && { name: upload.name, bytes: decodeUpload(upload) };
    if (message.threadId === getUserThreadId(userId)) await openUserThread(userId);
    await postMessage({ ...message, cipher, userId, attachment });
  }

  return {
    functions: {
      sendMessage: defineCallable({
        schema: messageSchema,
        handler: sendMessage,
        memory: '512MiB',
      }),
      markThreadRead: defineCallable({
        schema: v.object({ threadId: idSchema, isHandled: v.optional(v.boolean(), false) }),
        handler: markThreadRead,
      }),
      readAttachment: defineCallable({
        schema: v.object({ threadId: idSchema, messageId: idSchema }),
        handler: (request) => readAttachment({ ...request, cipher }),
        memory: '512MiB',
      }),
    },
    initializeUserData: openUserThread,
    listDeletionBlockers: async (userId) =>
      (await findAdviser(userId)) ? [{ code: 'adviser_role' }] : [],
    deleteUserData: (userId) => db.recursiveDelete(getThreadReference(getUserThreadId(userId))),
  };
}
