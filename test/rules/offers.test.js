import { setUpRules } from '../support/rules.js';

const DOCUMENTS = {
  'OfferCheck/check': { ownerId: 'owner' },
  'Subsidy/grant': { category: 'startup' },
  'FeedPost/post': { kind: 'news' },
  'SubsidyMatch/match': { companyId: 'company' },
  'PartnerCheck/check': { companyId: 'company' },
};

const rules = setUpRules({ ...DOCUMENTS, 'Company/company': { adminIds: ['owner'] } });

describe.each(['OfferCheck/check', 'SubsidyMatch/match', 'PartnerCheck/check'])('%s', (path) => {
  test('is readable by its owner or its company’s admin', async () => {
    expect(await rules.canRead('owner', path)).toBe(true);
  });

  test('is hidden from another user', async () => {
    expect(await rules.canRead('stranger', path)).toBe(false);
  });
});

describe.each(['Subsidy', 'FeedPost'])('%s', (collection) => {
  test('is listed for any signed-in user', async () => {
    expect(await rules.canList('stranger', collection)).toBe(true);
  });

  test('is hidden from a guest', async () => {
    expect(await rules.canList(null, collection)).toBe(false);
  });
});

test.each(Object.keys(DOCUMENTS))('no client writes %s', async (path) => {
  expect(await rules.canWrite('owner', path)).toBe(false);
});
