import { OFFER_RULES } from '@xincheng/domain';

import { createServer } from '../../../dev/backend/server.js';
import { LAWFUL_OFFER, UNFAIR_OFFER } from '../../../test/fixtures/offers/documents.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { findLibraryEntry } from '../legal/index.js';
import { db } from '../platform/firebase.js';

const server = createServer();
const { llmClient } = server;

let user;
let checkId;

const checkOffer = (text, caller = user) =>
  caller.call('checkOffer', { checkId, text, cityCode: '110000' });
const readCheck = async () =>
  (await user.call('readRecords', { collection: 'OfferCheck', ids: [checkId] }))[0];
const editCheck = (patch) =>
  user.edit({ collection: 'OfferCheck', action: 'update', recordId: checkId, patch });

async function reviewWithFinding(finding) {
  await checkOffer(LAWFUL_OFFER);
  await llmClient.setReply(user.id, { findings: [{ explanation: '请对方修改。', ...finding }] });
  await user.call('aiOffer', { checkId });
  return readCheck();
}

beforeEach(async () => {
  user = await grantAiConsent(await server.createUser());
  checkId = `check-${user.id}`;
});

test('has every article that a rule cites in the statute library', () => {
  const citations = Object.values(OFFER_RULES).flatMap((rule) => rule.citations);
  expect(citations.filter((citation) => !findLibraryEntry(citation))).toEqual([]);
});

test('runs the rules for a user without AI consent', async () => {
  await user.call('setAiConsent', { isGranted: false });
  await checkOffer(UNFAIR_OFFER);
  expect(await readCheck()).toMatchObject({ risk: 'high', problemCount: 4, text: UNFAIR_OFFER });
});

test('stores neither the text nor its quotes in plain form', async () => {
  await checkOffer(UNFAIR_OFFER);
  expect(JSON.stringify((await db.doc(`OfferCheck/${checkId}`).get()).data())).not.toMatch(
    /试用期|12k/,
  );
});

test('reports no missing terms for an offer that the rules cannot read', async () => {
  await checkOffer('We are pleased to offer you the role of engineer at RMB 20,000 a month.');
  expect(await readCheck()).toMatchObject({ isChinese: false, flags: [] });
});

test('adds a model finding once, however often the review runs', async () => {
  await checkOffer(UNFAIR_OFFER);
  await user.call('aiOffer', { checkId });
  await user.call('aiOffer', { checkId });
  const { flags } = await readCheck();
  expect(flags.filter(({ isFromModel }) => isFromModel)).toMatchObject([
    { code: 'other', severity: 'low', quote: '6. 员工须无条件服从公司对岗位和工作地点的安排' },
  ]);
});

test('drops a model finding whose quote is not in the offer', async () => {
  const check = await reviewWithFinding({ code: 'deposit_required', quote: '需缴纳押金500元' });
  expect(check).toMatchObject({ risk: 'low', flags: [] });
});

test('takes a model finding’s severity and citations from the rule table', async () => {
  const check = await reviewWithFinding({
    code: 'no_rest_day',
    quote: '周一至周五9:30-18:30',
    severity: 'low',
    citations: [],
  });
  expect(check).toMatchObject({
    risk: 'high',
    flags: [{ citations: [{ statuteSlug: 'labor-law', articleNumber: 38 }] }],
  });
});

test('removes a citation that the model invents', async () => {
  const explanation = '这违反《职场保护法》第九条。请对方修改。';
  const check = await reviewWithFinding({ code: 'other', quote: '每月10日发薪', explanation });
  expect(check.flags[0].explanation).toBe('请对方修改。');
});

test.each([
  ['timeout', 'timeout'],
  ['refuse', 'refused'],
  ['garbage', 'failed'],
])('keeps the rule flags when the model behavior is %s', async (behavior, status) => {
  await checkOffer(UNFAIR_OFFER);
  await llmClient.setBehavior(user.id, behavior);
  await user.call('aiOffer', { checkId });
  expect(await readCheck()).toMatchObject({ reviewStatus: status, risk: 'high', problemCount: 4 });
});

test('lets the owner save checklist answers', async () => {
  await checkOffer(LAWFUL_OFFER);
  await editCheck({ partnerAnswers: { defaulter: 'found' } });
  expect(await readCheck()).toMatchObject({
    partnerAnswers: { defaulter: 'found' },
    text: LAWFUL_OFFER,
  });
});

test('refuses an edit of the risk', async () => {
  await checkOffer(UNFAIR_OFFER);
  await expect(editCheck({ partnerAnswers: {}, risk: 'low' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test.each(['checkOffer', 'aiOffer'])('refuses %s on another user’s check', async (name) => {
  await checkOffer(UNFAIR_OFFER);
  const otherUser = await server.createUser();
  const request = otherUser.call(name, { checkId, text: '月薪', cityCode: '110000' });
  await expect(request).rejects.toMatchObject({ code: 'forbidden' });
});

test('deletes the checks with the account', async () => {
  await checkOffer(UNFAIR_OFFER);
  await user.call('deleteAccount');
  expect((await db.doc(`OfferCheck/${checkId}`).get()).exists).toBe(false);
});
