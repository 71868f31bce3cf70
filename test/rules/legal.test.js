import { setUpRules } from '../support/rules.js';

const COLLECTIONS = ['LegalThread', 'LegalThread/record/LegalMessage', 'Document'];

const rules = setUpRules(
  Object.fromEntries(
    COLLECTIONS.map((collection) => [`${collection}/record`, { ownerId: 'alice' }]),
  ),
);

describe.each(COLLECTIONS)('%s', (collection) => {
  const path = `${collection}/record`;

  test('the owner lists her records', async () => {
    expect(await rules.canList('alice', collection, ['ownerId', '==', 'alice'])).toBe(true);
  });

  test("another user cannot list the owner's records", async () => {
    expect(await rules.canList('bob', collection, ['ownerId', '==', 'alice'])).toBe(false);
  });

  test.each(['bob', null])('%s cannot read a record', async (userId) => {
    expect(await rules.canRead(userId, path)).toBe(false);
  });

  test('not even the owner writes directly', async () => {
    expect(await rules.canWrite('alice', path)).toBe(false);
  });
});
