import mammoth from 'mammoth';

import { createServer } from '../../../dev/backend/server.js';
import { createDraft, saveDocument } from '../../../test/support/documents.js';
import { db } from '../platform/firebase.js';

const server = createServer();
let owner;
let stranger;

beforeAll(async () => {
  [owner, stranger] = await Promise.all([server.createUser(), server.createUser()]);
});

async function readDocument(user, documentId) {
  const [document] = await user.call('readRecords', { collection: 'Document', ids: [documentId] });
  return document;
}

const updateDocument = (user, recordId, patch) =>
  user.edit({ collection: 'Document', action: 'update', recordId, patch });

async function exportText(documentId) {
  const { base64 } = await owner.call('exportDocument', { documentId });
  return (await mammoth.extractRawText({ buffer: Buffer.from(base64, 'base64') })).value;
}

describe('saving', () => {
  test('the server writes the text, whatever body the app sends', async () => {
    const patch = { ...createDraft('wage_claim'), body: '伪造的正文' };
    const documentId = await owner.edit({ collection: 'Document', action: 'create', patch });
    expect((await readDocument(owner, documentId)).body).toMatch(
      /^工资催付函\n北京远山商贸有限公司：/,
    );
  });

  test('fields and text are stored encrypted', async () => {
    const snapshot = await db.doc(`Document/${await saveDocument(owner, 'wage_claim')}`).get();
    expect(Object.keys(snapshot.data()).sort()).toEqual([
      'createdAt',
      'encrypted',
      'formatVersion',
      'ownerId',
      'partyName',
      'template',
      'updatedAt',
    ]);
  });

  test('an edit rewrites the text', async () => {
    const documentId = await saveDocument(owner, 'wage_claim');
    await updateDocument(owner, documentId, createDraft('wage_claim', { deadlineDays: 3 }));
    expect((await readDocument(owner, documentId)).body).toContain('收到本函之日起3日内');
  });

  test('an invalid field is named', async () => {
    await expect(saveDocument(owner, 'wage_claim', { unpaidWagesFen: -1 })).rejects.toMatchObject({
      code: 'invalid_input',
      details: { parameter: 'fields.unpaidWagesFen' },
    });
  });

  test('an unlawful contract is refused', async () => {
    await expect(
      saveDocument(owner, 'employment_contract', { termMonths: 12 }),
    ).rejects.toMatchObject({
      code: 'document_unlawful_terms',
      details: { codes: ['probation_too_long'] },
    });
  });

  test('an edit cannot make a contract unlawful', async () => {
    const documentId = await saveDocument(owner, 'employment_contract');
    const patch = createDraft('employment_contract', { additionalTerms: '乙方自愿放弃社保。' });
    await expect(updateDocument(owner, documentId, patch)).rejects.toMatchObject({
      code: 'document_unlawful_terms',
    });
  });
});

describe('exportDocument', () => {
  test('names the file after its title and the other party', async () => {
    const documentId = await saveDocument(owner, 'employment_contract');
    expect((await owner.call('exportDocument', { documentId })).name).toBe('劳动合同-周航.docx');
  });

  test('the Word file holds the whole saved text', async () => {
    const documentId = await saveDocument(owner, 'sales_agreement');
    const { body } = await readDocument(owner, documentId);
    expect((await exportText(documentId)).trim().split('\n\n')).toEqual(body.split('\n'));
  });

  test('markup in a field stays text', async () => {
    const documentId = await saveDocument(owner, 'wage_claim', { position: 'R&D </w:t>主管' });
    expect(await exportText(documentId)).toContain('担任R&D </w:t>主管。');
  });
});

test.each([
  ['read', (documentId) => readDocument(stranger, documentId)],
  ['edit', (documentId) => updateDocument(stranger, documentId, createDraft('wage_claim'))],
  ['delete', (recordId) => stranger.edit({ collection: 'Document', action: 'delete', recordId })],
  ['export', (documentId) => stranger.call('exportDocument', { documentId })],
])('another user cannot %s a document', async (name, request) => {
  await expect(request(await saveDocument(owner, 'wage_claim'))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('deleting the account deletes its documents', async () => {
  const user = await server.createUser();
  const documentId = await saveDocument(user, 'resignation_letter');
  await user.call('deleteAccount');
  expect((await db.doc(`Document/${documentId}`).get()).exists).toBe(false);
});
