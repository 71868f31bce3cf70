import { jest } from '@jest/globals';

import { deleteMatchingDocuments, listRecords } from './documents.js';
import { db } from './firebase.js';

describe('deleteMatchingDocuments', () => {
  const receipts = db.collection('EditReceipt');

  beforeEach(async () => {
    const batch = db.batch();
    for (let index = 0; index < 250; index += 1) batch.set(receipts.doc(), { ownerId: 'first' });
    batch.set(receipts.doc('other'), { ownerId: 'second' });
    await batch.commit();
  });
  afterEach(() => jest.restoreAllMocks());

  const deleteReceipts = () => deleteMatchingDocuments(receipts.where('ownerId', '==', 'first'));

  test('deletes every match and no other document', async () => {
    await deleteReceipts();
    expect(await listRecords(receipts)).toEqual([{ id: 'other', ownerId: 'second' }]);
  });

  test('has at most 100 deletions in flight', async () => {
    const deleteRecursively = db.recursiveDelete.bind(db);
    let activeCount = 0;
    let maxActiveCount = 0;
    jest.spyOn(db, 'recursiveDelete').mockImplementation(async (reference) => {
      activeCount += 1;
      maxActiveCount = Math.max(maxActiveCount, activeCount);
      await deleteRecursively(reference);
      activeCount -= 1;
    });
    await deleteReceipts();
    expect(maxActiveCount).toBe(100);
  });
});
