import { getLegalReplyId, truncateText } from '@xincheng/domain';

import { composeReply } from './compose-reply.js';
import { findOwnedRecord } from '../platform/access.js';
import { findRecord, getTimestamp, listRecords, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

const MESSAGE_COLLECTION = 'LegalMessage';
const HISTORY_MESSAGE_COUNT = 4;
const TITLE_LENGTH = 60;

/** Returns the last messages before `askedAt` as `{ role, text }`, oldest first. */
async function listHistory({ cipher, messages, askedAt }) {
  const query = messages.where('createdAt', '<', askedAt).orderBy('createdAt', 'desc');
  const records = await listRecords(query.limit(HISTORY_MESSAGE_COUNT));
  // Sending a refused question again would get the next one refused too.
  const refusedIds = records
    .filter(({ status }) => status === 'refused')
    .map(({ questionId }) => questionId);
  return records
    .filter(({ id }) => !refusedIds.includes(id))
    .map((record) => cipher.decryptRecord(messages.doc(record.id).path, record))
    .filter(({ text }) => text !== '')
    .map(({ role, text }) => ({ role, text }))
    .reverse();
}

/** Answers a question and stores it with its reply, whether or not the model succeeded. */
export async function answerQuestion({ cipher, llmClient, userId, input }) {
  const { threadId, questionId, question, language } = input;
  const threadReference = db.doc(`LegalThread/${threadId}`);
  const messages = threadReference.collection(MESSAGE_COLLECTION);
  await findOwnedRecord(userId, threadReference);

  // A retry keeps its position in the thread, and a reply sorts directly after its question.
  const askedAt = (await findRecord(messages.doc(questionId)))?.createdAt ?? getTimestamp();
  const repliedAt = new Date(Date.parse(askedAt) + 1).toISOString();
  const history = await listHistory({ cipher, messages, askedAt });
  const { status, ...reply } = await composeReply({
    llmClient,
    userId,
    question,
    history,
    language,
  });

  await db.runTransaction(async (transaction) => {
    function setDocument(reference, plainFields, sensitiveFields) {
      const encrypted = cipher.encryptFields(reference.path, sensitiveFields);
      transaction.set(reference, stampDocument({ ...plainFields, ownerId: userId, encrypted }));
    }

    if (await findOwnedRecord(userId, threadReference, transaction)) {
      transaction.update(threadReference, { updatedAt: getTimestamp() });
    } else {
      setDocument(threadReference, {}, { title: truncateText(question, TITLE_LENGTH) });
    }
    setDocument(messages.doc(questionId), { role: 'user', createdAt: askedAt }, { text: question });
    setDocument(
      messages.doc(getLegalReplyId(questionId)),
      { role: 'assistant', status, questionId, createdAt: repliedAt },
      reply,
    );
  });
  return { status, result: reply };
}

/** An owner reads a thread and its messages, and deletes them together. */
export function defineThreadRecordTypes({ cipher }) {
  const threadType = defineOwnedRecordType({ cipher, collection: 'LegalThread' });

  // The owned type refuses every edit but the owner's delete.
  async function deleteThread(options) {
    const { transaction, reference } = options;
    const messages = await transaction.get(reference.collection(MESSAGE_COLLECTION).select());
    await threadType.applyEdit(options);
    for (const message of messages.docs) transaction.delete(message.ref);
  }

  return [
    { ...threadType, applyEdit: deleteThread },
    { collection: MESSAGE_COLLECTION, canRead: threadType.canRead },
  ];
}
