import { screen, waitFor } from '@testing-library/react-native';

import { assignAdviser, placeOrder } from '../../../../test/support/advisers';
import { grantAiConsent } from '../../../../test/support/ai';
import { createUser, launchApp, openRoute, press, typeText } from '../../../../test/support/app';
import { createCompany } from '../../../../test/support/company';

async function openSubsidies(cityCode) {
  await launchApp({ user: await createUser({ profile: { cityCode } }) });
  await openRoute('Subsidies');
}

test('applies for a subsidy of the user’s city', async () => {
  await openSubsidies('310000');
  await press(/上海首次创业补贴/);
  await press('申请');
  await press('提交申请');
  expect(await screen.findByText(/\? 这是我第一次创业/)).toBeOnTheScreen();
});

test('shows no amount for an unconfirmed programme, and offers the adviser', async () => {
  await openSubsidies('330100');
  await press(/人才住房自测/);
  await screen.findByRole('heading', { name: '杭州应届生租房补贴' });
  expect(screen.getByText('金额待核实')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '咨询顾问' })).toBeOnTheScreen();
});

test('keeps the audience filter across the feed', async () => {
  await openSubsidies('310000');
  await press('企业');
  await press('资讯与指南', 'radio');
  await press('补贴', 'radio');
  expect(screen.getByRole('button', { name: '企业' })).toBeSelected();
});

describe('a company’s matches', () => {
  beforeEach(async () => {
    const user = await createUser({ role: 'admin' });
    await createCompany(user);
    await launchApp({ user });
    await openRoute('SubsidyMatches');
  });

  test('rule out the refund when layoffs pass the limit', async () => {
    await press(/失业保险稳岗返还/);
    await typeText('参保人数', '100');
    await typeText('去年裁员人数', '6');
    expect(await screen.findByText('暂不符合')).toBeOnTheScreen();
  });

  test('count one fewer when the check rules one out', async () => {
    await press(/失业保险稳岗返还/);
    await typeText('参保人数', '100');
    await typeText('去年裁员人数', '6');
    await press('返回');
    expect(await screen.findByText('3 项可能符合')).toBeOnTheScreen();
  });

  test('count one fewer after a dismissal', async () => {
    await screen.findByText('4 项可能符合');
    await press('忽略');
    expect(await screen.findByText('3 项可能符合')).toBeOnTheScreen();
  });
});

describe('an adviser', () => {
  let adviser;
  let client;

  beforeAll(async () => {
    adviser = await grantAiConsent(await createUser());
    client = await createUser({ profile: { cityCode: '310000' } });
    await assignAdviser(adviser, { userId: client.id });
  });

  test('publishes a post that a user then reads', async () => {
    const title = `申报提醒 ${client.id}`;
    await launchApp({ user: adviser });
    await openRoute('StaffFeed');
    await press('写资讯');
    await typeText('标题', title);
    await typeText('一句话摘要', '别错过截止日期');
    await typeText('正文', '请在月底前提交材料。');
    await press('发布给所有用户');
    await screen.findByText(title);
    await waitFor(() => expect(screen.queryByText(/待同步/)).toBeNull());

    await launchApp({ user: client });
    await openRoute('Subsidies');
    await press('资讯与指南', 'radio');
    await press(new RegExp(title));
    expect(await screen.findByText('请在月底前提交材料。')).toBeOnTheScreen();
  });

  test('sees a programme’s conditions without a check', async () => {
    await launchApp({ user: adviser });
    await openRoute('Subsidy', { subsidyId: 'job-retention-refund', audience: 'company' });
    await screen.findByText('申请条件');
    expect(screen.queryByText('条件自测')).toBeNull();
  });

  test('sees an order’s policies and drafts its case summary', async () => {
    const orderId = await placeOrder(client, { serviceId: 'business-registration' });
    await launchApp({ user: adviser });
    await openRoute('Order', { orderId });
    await screen.findByText('上海首次创业补贴');
    await press('生成摘要');
    expect(await screen.findByText(/还有 2 项材料未提供/)).toBeOnTheScreen();
  });
});
