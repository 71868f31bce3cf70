import { randomBytes } from 'node:crypto';

import { createServer } from '../../../dev/backend/server.js';
import { assignAdviser, sendMessage } from '../../../test/support/advisers.js';
import { findRecord, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const FIVE_MEGABYTES = 5_242_880;
const server = createServer();

let adviser;
let client;
let threadId;

beforeAll(async () => {
  adviser = await server.createUser();
});

beforeEach(async () => {
  client = await server.createUser({ profile: { displayName: '陈明' } });
  threadId = `user_${client.id}`;
  await assignAdviser(adviser, { userId: client.id });
});

const readThread = () => findRecord(db.doc(`Thread/${threadId}`));
const listMessages = () => listRecords(db.collection(`Thread/${threadId}/Message`));
const listChunks = (messageId) =>
  listRecords(db.collection(`Thread/${threadId}/Message/${messageId}/AttachmentChunk`));
const sendText = (user, text = '你好') => sendMessage(user, threadId, { text });
const sendFile = (bytes) =>
  sendMessage(client, threadId, {
    attachment: { name: '合同.pdf', base64: bytes.toString('base64') },
  });
const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('a message', () => {
  test('from the client is unread for the adviser and awaits a reply', async () => {
    await sendText(client);
    expect(await readThread()).toMatchObject({
      adviserUnreadCount: 1,
      clientUnreadCount: 0,
      isAwaitingReply: true,
    });
  });

  test('from the adviser is unread for the client and ends the wait', async () => {
    await sendText(client);
    await sendText(adviser);
    expect(await readThread()).toMatchObject({ clientUnreadCount: 1, isAwaitingReply: false });
  });

  test('that follows an unanswered one keeps the thread’s queue position', async () => {
    await sendText(client);
    const { queuedAt } = await readThread();
    await sendText(client, '还在吗');
    expect((await readThread()).queuedAt).toBe(queuedAt);
  });

  test('makes the thread findable by the client’s current name', async () => {
    await sendText(client);
    expect((await readThread()).searchTerms).toEqual(['陈', '陈明', '明']);
  });

  test('that is sent twice is stored and counted once', async () => {
    const messageId = await sendText(client);
    await sendMessage(client, threadId, { messageId, text: '你好' });
    expect([(await listMessages()).length, (await readThread()).adviserUnreadCount]).toEqual([
      1, 1,
    ]);
  });

  test('is counted when several arrive at once', async () => {
    await Promise.all([sendText(client), sendText(client), sendText(client)]);
    expect((await readThread()).adviserUnreadCount).toBe(3);
  });

  test('cannot pose as the adviser’s or as an order event', async () => {
    await sendMessage(client, threadId, {
      text: '你好',
      senderRole: 'adviser',
      event: { action: 'complete' },
    });
    const [{ senderRole, event }] = await listMessages();
    expect([senderRole, event]).toEqual(['client', undefined]);
  });

  test.each([
    ['blank', ' \n'],
    ['over 4,000 characters', '字'.repeat(4001)],
  ])('that is %s is refused', async (description, text) => {
    await expectRefusal(sendText(client, text), 'invalid_input');
  });

  test('from an unassigned adviser is refused', async () => {
    const otherAdviser = await server.createUser();
    await assignAdviser(otherAdviser);
    await expectRefusal(sendText(otherAdviser), 'forbidden');
  });
});

describe('marking a thread read', () => {
  test('clears only the reader’s count', async () => {
    await sendText(client);
    await sendText(adviser);
    await client.call('markThreadRead', { threadId });
    expect(await readThread()).toMatchObject({ clientUnreadCount: 0, adviserUnreadCount: 1 });
  });

  test('leaves it awaiting a reply', async () => {
    await sendText(client);
    await adviser.call('markThreadRead', { threadId });
    expect((await readThread()).isAwaitingReply).toBe(true);
  });

  test('as handled takes it out of the adviser’s queue', async () => {
    await sendText(client, '谢谢');
    await adviser.call('markThreadRead', { threadId, isHandled: true });
    expect((await readThread()).isAwaitingReply).toBe(false);
  });
});

describe('an attachment', () => {
  test('of exactly 5 MB reaches the adviser unchanged', async () => {
    const bytes = randomBytes(FIVE_MEGABYTES);
    const messageId = await sendFile(bytes);
    const { base64 } = await adviser.call('readAttachment', { threadId, messageId });
    expect(Buffer.from(base64, 'base64').equals(bytes)).toBe(true);
  });

  test('is stored encrypted', async () => {
    const [chunk] = await listChunks(await sendFile(Buffer.from('wage 20000')));
    expect(Buffer.from(chunk.encrypted.split(':')[1], 'base64').includes('wage')).toBe(false);
  });

  test('one byte over the limit is refused, and nothing is stored', async () => {
    await expectRefusal(sendFile(Buffer.alloc(FIVE_MEGABYTES + 1)), 'file_too_large');
    expect(await listMessages()).toEqual([]);
  });

  test('with no content is refused', async () => {
    await expectRefusal(sendFile(Buffer.alloc(0)), 'attachment_empty');
  });

  test('is closed to other users', async () => {
    const messageId = await sendFile(Buffer.from('合同'));
    const stranger = await server.createUser();
    await expectRefusal(stranger.call('readAttachment', { threadId, messageId }), 'forbidden');
  });

  test('is deleted with the account', async () => {
    const messageId = await sendFile(Buffer.from('合同'));
    await client.call('deleteAccount');
    expect([await readThread(), await listChunks(messageId)]).toEqual([null, []]);
  });
});
