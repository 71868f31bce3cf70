import { randomUUID } from 'node:crypto';

import { addMonthsToDay, matchOrderPolicies } from '@xincheng/domain';

import { SERVICES } from '../../../content/services/index.js';
import { createServer } from '../../../dev/backend/server.js';
import { publish as publishServices } from '../../../scripts/publishers/services.js';
import { publish as publishSubsidies } from '../../../scripts/publishers/subsidies.js';
import { assignAdviser, placeOrder, sendMessage } from '../../../test/support/advisers.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { addCompanyAdmin, addEmployee, createCompany } from '../../../test/support/company.js';
import { findLibraryEntry } from '../legal/index.js';
import { findRecord, getToday } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const server = createServer();
const { llmClient } = server;

const readDocument = (path) => findRecord(db.doc(path));
const applyFor = (user, subsidyId, fields) =>
  user.call('applyForSubsidy', {
    orderId: randomUUID(),
    subsidyId,
    companyId: user.companyId,
    ...fields,
  });

beforeAll(() => Promise.all([publishServices(), publishSubsidies()]));

describe('company matches', () => {
  let admin;
  const refreshMatches = (user = admin) =>
    user.call('refreshSubsidyMatches', { companyId: admin.companyId });
  const getMatchId = (subsidyId = 'job-expansion-grant') => `${admin.companyId}_${subsidyId}`;
  const readMatch = (subsidyId) => readDocument(`SubsidyMatch/${getMatchId(subsidyId)}`);
  const setStatus = (status, user = admin) =>
    user.edit({
      collection: 'SubsidyMatch',
      action: 'update',
      recordId: getMatchId(),
      patch: { status },
    });

  beforeEach(async () => {
    admin = await server.createUser({ role: 'admin' });
    await createCompany(admin, { cityCode: '310000', foundedOn: addMonthsToDay(getToday(), -20) });
    await refreshMatches();
  });

  test('estimates a per-hire ceiling from the past year’s hires', async () => {
    for (const monthCount of [2, 11, 13]) {
      await addEmployee(admin, { hireDate: addMonthsToDay(getToday(), -monthCount) });
    }
    await refreshMatches();
    expect(await readMatch()).toMatchObject({
      amountMaxFen: 3000_00,
      reason: { recentHireCount: 2 },
    });
  });

  test('gives the city and the company’s age as reasons', async () => {
    expect((await readMatch('startup-insurance-subsidy-shanghai')).reason).toMatchObject({
      regionName: { zh: '上海' },
      metConditions: [{ zh: '成立未满 3 年' }],
    });
  });

  test('removes a match that no longer fits the company', async () => {
    await db.doc(`Company/${admin.companyId}`).update({ cityCode: '110000' });
    await refreshMatches();
    expect(await readMatch('startup-insurance-subsidy-shanghai')).toBeNull();
  });

  test('keeps a dismissal through a refresh', async () => {
    await setStatus('dismissed');
    await refreshMatches();
    expect((await readMatch()).status).toBe('dismissed');
  });

  test('marks a match applied with its order', async () => {
    const { orderId } = await applyFor(admin, 'job-expansion-grant');
    expect(await readMatch()).toMatchObject({ status: 'applied', orderId });
  });

  test('offers a match again after its order is cancelled', async () => {
    const { orderId } = await applyFor(admin, 'job-expansion-grant');
    await admin.call('updateOrder', { orderId, action: 'cancel' });
    await refreshMatches();
    expect((await readMatch()).status).toBe('new');
  });

  test('returns the open order for a second application', async () => {
    const firstResult = await applyFor(admin, 'job-expansion-grant');
    expect(await applyFor(admin, 'job-expansion-grant')).toEqual(firstResult);
  });

  test('refuses the status applied in an edit', async () => {
    await expect(setStatus('applied')).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test.each([
    ['refresh', (user) => refreshMatches(user)],
    ['dismissal', (user) => setStatus('dismissed', user)],
    [
      'application',
      (user) => applyFor(user, 'job-expansion-grant', { companyId: admin.companyId }),
    ],
  ])('refuses an outsider’s %s', async (_, sendRequest) => {
    await expect(sendRequest(await server.createUser())).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test('an application holds the figures of its programme and the estimate', async () => {
  const admin = await server.createUser({ role: 'admin' });
  await createCompany(admin);
  const figures = {
    insuredHeadcount: 30,
    layoffCount: 0,
    premiumFen: 20_000_00,
    priorityHireCount: 2,
  };
  const { orderId } = await applyFor(admin, 'job-retention-refund', { answers: { figures } });
  const [order] = await admin.call('readRecords', { collection: 'ServiceOrder', ids: [orderId] });
  expect(order.answers.programme).toContain(
    '参保人数：30\n去年裁员人数：0\n去年缴纳的失业保险费：¥20,000\n估算最高金额：¥12,000',
  );
});

describe('a personal application', () => {
  test('creates an order that holds the self-check', async () => {
    const user = await server.createUser({ profile: { category: 'flexible' } });
    const answers = { statements: { 'self-insured': false } };
    const { orderId } = await applyFor(user, 'flexible-insurance-subsidy-graduate', { answers });
    const [order] = await user.call('readRecords', { collection: 'ServiceOrder', ids: [orderId] });
    expect(order).toMatchObject({
      service: 'subsidy-application',
      answers: {
        programme:
          '毕业生灵活就业社保补贴\n✓ 目前是灵活就业\n✗ 正在自己缴纳社保\n? 高校毕业不满两年',
      },
    });
  });

  test('returns the open order when it is repeated', async () => {
    const user = await server.createUser();
    const firstResult = await applyFor(user, 'startup-grant-shanghai');
    expect(await applyFor(user, 'startup-grant-shanghai')).toEqual(firstResult);
  });

  test('creates a new order after a cancellation', async () => {
    const user = await server.createUser();
    const { orderId } = await applyFor(user, 'startup-grant-shanghai');
    await user.call('updateOrder', { orderId, action: 'cancel' });
    expect(await applyFor(user, 'startup-grant-shanghai')).not.toEqual({ orderId });
  });

  test.each(['talent-housing', 'job-expansion-grant'])('is refused for %s', async (subsidyId) => {
    await expect(applyFor(await server.createUser(), subsidyId)).rejects.toMatchObject({
      code: 'subsidy_closed',
    });
  });
});

describe('the feed', () => {
  const text = { zh: '办理提醒', en: '' };
  const patch = { topic: 'tax', title: text, summary: text, body: text, sourceUrl: '' };
  const savePost = (user, edit) =>
    user.edit({ collection: 'FeedPost', action: 'create', patch, ...edit });
  let adviser;

  beforeAll(async () => {
    adviser = await server.createUser();
    await assignAdviser(adviser);
  });

  test('keeps an adviser’s post when the guides are published again', async () => {
    const postId = await savePost(adviser);
    await publishSubsidies();
    expect(await readDocument(`FeedPost/${postId}`)).toMatchObject({ kind: 'news', title: text });
  });

  test('refuses a post by a user who is not staff', async () => {
    await expect(savePost(await server.createUser())).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses to delete a guide', async () => {
    await expect(
      savePost(adviser, { action: 'delete', recordId: 'subsidy-steps' }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a source that is not a web address', async () => {
    await expect(
      savePost(adviser, { patch: { ...patch, sourceUrl: 'tel:12333' } }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('a case summary', () => {
  let adviser;
  let client;
  let orderId;
  const draftSummary = (user = adviser) => user.call('aiCaseSummary', { orderId });

  beforeEach(async () => {
    adviser = await grantAiConsent(await server.createUser());
    client = await grantAiConsent(await server.createUser({ profile: { cityCode: '310000' } }));
    await assignAdviser(adviser, { userId: client.id });
    orderId = await placeOrder(client, { serviceId: 'business-registration', note: '想开咖啡店' });
  });

  test('sends the conversation and the matching policies to the model', async () => {
    await draftSummary();
    const { input, context } = llmClient.getLastRequest(adviser.id);
    expect(input.conversation).toBe('client: 想开咖啡店');
    expect(context.policies[0].name).toBe('上海首次创业补贴');
  });

  test('lists the missing materials from the order, whatever the model says', async () => {
    await llmClient.setReply(adviser.id, {
      summary: '材料齐全。',
      suggestedMaterials: [],
      missingMaterials: [],
    });
    expect((await draftSummary()).result.missingMaterials).toEqual([
      '法定代表人和股东身份证',
      '注册地址证明',
    ]);
  });

  test('leaves out the words of a client without AI consent', async () => {
    await client.call('setAiConsent', { isGranted: false });
    await draftSummary();
    expect(llmClient.getLastRequest(adviser.id).input).toEqual({});
  });

  test("leaves out a co-admin's messages", async () => {
    const companyId = await createCompany(client);
    const coAdmin = await server.createUser();
    await addCompanyAdmin(client, coAdmin);
    await assignAdviser(adviser, { companyId });
    orderId = await placeOrder(client, { serviceId: 'payroll', companyId, note: '下月开始' });
    await sendMessage(coAdmin, `order_${orderId}`, { text: '我的月薪是两万' });
    await draftSummary();
    expect(llmClient.getLastRequest(adviser.id).input.conversation).toBe('client: 下月开始');
  });

  describe('of a conversation over the input limit', () => {
    // The last 8,000 characters start at the seventh digit of the identity number.
    beforeEach(async () => {
      for (const text of ['身份证310101199003071234', '甲'.repeat(3985), '乙'.repeat(3985)]) {
        await sendMessage(client, `order_${orderId}`, { text });
      }
    });

    test('sends no part of an identity number', async () => {
      await draftSummary();
      expect(llmClient.getLastRequest(adviser.id).input.conversation).not.toContain('19900307');
    });

    test('reports that the input was trimmed', async () => {
      expect(await draftSummary()).toMatchObject({ status: 'ok', isTrimmed: true });
    });
  });

  test('is refused to the client', async () => {
    await expect(draftSummary(client)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test('has every article that an order shows in the statute library', () => {
  const citations = SERVICES.flatMap(
    ({ id }) => matchOrderPolicies({ service: id }, [], getToday()).citations,
  );
  expect(citations.filter((citation) => !findLibraryEntry(citation))).toEqual([]);
});
