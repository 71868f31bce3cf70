import { screen } from '@testing-library/react-native';

import { createTestBilling } from '../fakes/billing';
import { createUser, launchApp, openRoute, press } from '../support/app';

const LOCKED_TEXT = '购买后解锁';
const FIRST_QUESTION = /^员工工作 4 年 7 个月/;

async function openPaidPaper(options) {
  await launchApp(options);
  await openRoute('Exams');
  await press(/企业人力资源管理师/);
  await press(/人力资源考前预测卷/);
}

describe('check 12: a paid paper', () => {
  test('is locked without a purchase', async () => {
    await openPaidPaper({ user: await createUser() });
    expect(await screen.findByText(LOCKED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '开始答题' })).toBeNull();
  });

  test('opens after buying', async () => {
    await openPaidPaper({ user: await createUser() });
    await press('¥18 解锁');
    await press('开始答题');
    expect(await screen.findByText(FIRST_QUESTION)).toBeOnTheScreen();
  });

  test('opens after restoring a purchase that only the store knows', async () => {
    const user = await createUser();
    const billing = createTestBilling();
    const intent = await user.call('createPurchaseIntent', { paperId: 'hr-mock' });
    const { transaction } = await billing.buy(intent.productId, intent);
    await transaction.finish();

    await openPaidPaper({ user, overrides: () => ({ billing }) });
    await screen.findByText(LOCKED_TEXT);
    await press('恢复购买');
    await press('开始答题');
    expect(await screen.findByText(FIRST_QUESTION)).toBeOnTheScreen();
  });
});
