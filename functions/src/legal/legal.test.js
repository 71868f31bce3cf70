import { randomUUID } from 'node:crypto';

import { getCitationId } from '@xincheng/domain';

import { createServer } from '../../../dev/backend/server.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { db } from '../platform/firebase.js';

const QUESTION = '试用期最长多久';
const ARTICLE_ID = 'labor-contract-law:19';

const server = createServer();
let user;
let threadId;

beforeEach(async () => {
  user = await grantAiConsent(await server.createUser());
  threadId = randomUUID();
});

const askQuestion = (input, caller = user) =>
  caller.call('aiLegal', { threadId, questionId: randomUUID(), question: QUESTION, ...input });
const listCitedIds = ({ result }) => result.citations.map(getCitationId);
const getMessagePath = () => `LegalThread/${threadId}/LegalMessage`;
const listMessageDocuments = async () =>
  (await db.collection(getMessagePath()).orderBy('createdAt').get()).docs;

async function readMessages(reader = user) {
  const ids = (await listMessageDocuments()).map(({ id }) => id);
  return reader.call('readRecords', { collection: getMessagePath(), ids });
}

describe('an answer', () => {
  test('cites the retrieved article', async () => {
    expect(await askQuestion()).toMatchObject({
      status: 'ok',
      result: { text: expect.stringContaining('《劳动合同法》第十九条') },
    });
  });

  test('lists no source that was not retrieved', async () => {
    const sourceIds = [ARTICLE_ID, 'labor-contract-law:999', 'civil-code-contracts:604'];
    await server.llmClient.setReply(user.id, { answer: '最长六个月。', sourceIds });
    expect(listCitedIds(await askQuestion())).toEqual([ARTICLE_ID]);
  });

  test('lists a source that only its prose cites', async () => {
    await server.llmClient.setReply(user.id, { answer: '见《劳动合同法》第19条。', sourceIds: [] });
    expect(listCitedIds(await askQuestion())).toEqual([ARTICLE_ID]);
  });

  test('loses a sentence with an invented citation', async () => {
    const answer = '最长六个月。《劳动合同法》第一百条规定可以延长。';
    await server.llmClient.setReply(user.id, { answer, sourceIds: [] });
    expect((await askQuestion()).result.text).toBe('最长六个月。');
  });

  test('fails when nothing but invented citations is left', async () => {
    await server.llmClient.setReply(user.id, { answer: '见《试用期法》第三条。', sourceIds: [] });
    expect(await askQuestion()).toMatchObject({ status: 'failed', result: { text: '' } });
  });

  test('to a follow-up draws on the subject of the previous question', async () => {
    await askQuestion();
    await askQuestion({ question: '那我该怎么办' });
    const { context, input } = server.llmClient.getLastRequest(user.id);
    expect(context.sources.map(({ id }) => id)).toContain(ARTICLE_ID);
    expect(input.history.map(({ role }) => role)).toEqual(['user', 'assistant']);
  });
});

describe('when the model fails', () => {
  test.each([
    ['timeout', 'timeout'],
    ['refuse', 'refused'],
    ['garbage', 'failed'],
  ])('%s gives %s with the matching articles', async (behavior, expectedStatus) => {
    await server.llmClient.setBehavior(user.id, behavior);
    const response = await askQuestion();
    expect(response.status).toBe(expectedStatus);
    expect(listCitedIds(response)[0]).toBe(ARTICLE_ID);
  });

  test('the question is kept', async () => {
    await server.llmClient.setBehavior(user.id, 'timeout');
    await askQuestion();
    expect(await readMessages()).toMatchObject([{ text: QUESTION }, { status: 'timeout' }]);
  });

  test('a matching guiding case shows among the articles', async () => {
    await server.llmClient.setBehavior(user.id, 'timeout');
    const response = await askQuestion({ question: '绩效垫底被末位淘汰' });
    expect(listCitedIds(response)).toContain('guiding-cases:18');
  });

  test('a refused question is left out of the history of the next one', async () => {
    await server.llmClient.setBehavior(user.id, 'refuse');
    await askQuestion();
    await askQuestion({ question: '加班费怎么算' });
    expect(server.llmClient.getLastRequest(user.id).input.history).toEqual([]);
  });

  test('a retry replaces the reply in its position', async () => {
    await server.llmClient.setBehavior(user.id, 'timeout');
    await askQuestion({ questionId: 'first' });
    await server.llmClient.setBehavior(user.id, 'answer');
    await askQuestion({ questionId: 'second' });
    await askQuestion({ questionId: 'first' });
    expect(await readMessages()).toMatchObject([
      { id: 'first' },
      { id: 'first-reply', status: 'ok' },
      { id: 'second' },
      { id: 'second-reply' },
    ]);
  });
});

describe('a thread', () => {
  beforeEach(() => askQuestion());

  test('stores no text or citation in the clear', async () => {
    const documents = [
      await db.doc(`LegalThread/${threadId}`).get(),
      ...(await listMessageDocuments()),
    ];
    expect(JSON.stringify(documents.map((document) => document.data()))).not.toMatch(
      /试用期|labor-/,
    );
  });

  test('keeps its first question as its title', async () => {
    await askQuestion({ question: '工资呢' });
    const threads = await user.call('readRecords', { collection: 'LegalThread', ids: [threadId] });
    expect(threads).toMatchObject([{ title: QUESTION }]);
  });

  test.each([
    ['continue', (stranger) => askQuestion({}, stranger)],
    ['read', (stranger) => readMessages(stranger)],
    [
      'delete',
      (stranger) =>
        stranger.edit({ collection: 'LegalThread', action: 'delete', recordId: threadId }),
    ],
  ])('is not for another user to %s', async (name, request) => {
    await expect(request(await server.createUser())).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is deleted with its messages', async () => {
    await user.edit({ collection: 'LegalThread', action: 'delete', recordId: threadId });
    expect(await listMessageDocuments()).toEqual([]);
  });

  test('is deleted with the account', async () => {
    await user.call('deleteAccount');
    expect(await listMessageDocuments()).toEqual([]);
  });
});

test.each([' ', '问'.repeat(4001)])(
  'an empty or overlong question is refused (%#)',
  async (question) => {
    await expect(askQuestion({ question })).rejects.toMatchObject({ code: 'invalid_input' });
  },
);

describe('getStatuteSummary', () => {
  test('returns the summary with the version that it describes', async () => {
    const citation = { statuteSlug: 'labor-contract-law', articleNumber: 70 };
    expect(await user.call('getStatuteSummary', citation)).toMatchObject({
      summary: { zh: '非全日制不能设试用期。' },
      versionDate: '2012-12-28',
    });
  });

  test('refuses an article outside the library', async () => {
    const citation = { statuteSlug: 'labor-contract-law', articleNumber: 99 };
    await expect(user.call('getStatuteSummary', citation)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
