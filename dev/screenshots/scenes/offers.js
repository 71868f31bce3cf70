import { UNFAIR_OFFER } from '../../../test/fixtures/offers/documents.js';
import { assignAdviser, placeOrder } from '../../../test/support/advisers.js';
import { grantAiConsent } from '../../../test/support/ai.js';

export async function captureOfferCheck(driver, { server }) {
  await driver.signIn(await server.createUser({ profile: { cityCode: '110000' } }));
  await driver.open('OfferCheck');
  await driver.capture('offers-form');
  await driver.press('检查记录');
  await driver.waitForText('还没有检查过');
  await driver.capture('offers-history-empty');
  await driver.press('去检查');
  await driver.type('公司名称', '启航优选商贸');
  await driver.type('Offer 或合同原文', UNFAIR_OFFER);
  await driver.press('开始检查');
  await driver.press('让 AI 再查一遍');
  await driver.press('同意并继续');
  await driver.waitForText('其他值得留意的条款');
  await driver.capture('offers-result');
  await driver.press('查查这家公司');
  await driver.capture('offers-employer');
}

export async function captureSubsidies(driver, { accounts }) {
  await driver.signIn(accounts.employee);
  await driver.open('OfferHistory');
  await driver.waitForText('远山数据');
  await driver.capture('offers-history');
  await driver.press('远山数据');
  await driver.waitForText('没有发现明显违法');
  await driver.capture('offers-result-lawful');
  await driver.open('Subsidies');
  await driver.waitForText('人才住房自测');
  await driver.capture('subsidies-list');
  await driver.press('人才住房自测');
  await driver.capture('subsidies-unconfirmed');
  await driver.press('返回');
  await driver.press('资讯与指南');
  await driver.waitForText('照这四步走');
  await driver.capture('subsidies-feed');
  await driver.press('注册个体户，还是有限公司？');
  await driver.waitForText('债务谁来担');
  await driver.capture('subsidies-guide');
}

export async function captureCompanyTools(driver, { accounts }) {
  await driver.signIn(accounts.admin);
  await driver.open('SubsidyMatches');
  await driver.waitForText('项可能符合');
  await driver.capture('subsidies-matches');
  await driver.press('失业保险稳岗返还');
  await driver.press('是');
  await driver.type('参保人数', '30');
  await driver.type('去年裁员人数', '1');
  await driver.type('去年缴纳的失业保险费', '48000');
  await driver.capture('subsidies-retention');
  await driver.press('申请');
  await driver.capture('subsidies-apply');
  await driver.press('取消');
  await driver.open('PartnerChecks');
  await driver.waitForText('青禾设计');
  await driver.capture('partners-list');
  await driver.press('启航优选商贸');
  await driver.waitForText('¥198');
  await driver.capture('partners-check');
  await driver.open('NewPartnerCheck');
  await driver.type('统一社会信用代码', '91350100M0001TGQXM');
  await driver.capture('partners-new');
}

export async function captureOfferFailures(driver, { server }) {
  const user = await grantAiConsent(await server.createUser({ profile: { cityCode: '310000' } }));
  await server.llmClient.setBehavior(user.id, 'timeout');
  await driver.signIn(user);
  await driver.open('OfferCheck');
  await driver.type('Offer 或合同原文', '月薪2200元，包吃住。');
  await driver.press('开始检查');
  await driver.waitForText('AI 响应超时');
  await driver.capture('offers-result-timeout');
  await driver.setOffline(true);
  await driver.open('OfferCheck');
  await driver.waitForText('需要联网');
  await driver.capture('offers-form-offline');
}

export async function captureStaffScreens(driver, { server }) {
  const adviser = await grantAiConsent(await server.createUser());
  const client = await grantAiConsent(
    await server.createUser({ profile: { displayName: '周宁', cityCode: '310000' } }),
  );
  await assignAdviser(adviser, { userId: client.id });
  const orderId = await placeOrder(client, {
    serviceId: 'personal-insurance',
    answers: { request: '上海，按最低基数续缴社保' },
  });
  await driver.signIn(adviser);
  await driver.open('Order', { orderId });
  await driver.press('生成摘要');
  await driver.waitForText('尚未提供的材料');
  await driver.capture('subsidies-order-insights');
  await driver.open('StaffFeed');
  await driver.press('写资讯');
  await driver.press('发布给所有用户');
  await driver.capture('subsidies-post-form');
}
