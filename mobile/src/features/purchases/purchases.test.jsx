import { act, screen } from '@testing-library/react-native';

import { createTestBilling } from '../../../../test/fakes/billing';
import { createUser, launchApp, openRoute, press } from '../../../../test/support/app';

const BUY_LABEL = '购买人力资源考前预测卷，¥18';
const OWNED_TEXT = '已购买';

let billing;

async function openPurchases(user) {
  await launchApp({ user, overrides: () => ({ billing }) });
  await openRoute('Purchases');
}

async function buyPaperWithOutcome(outcome) {
  billing.chooseOutcome.mockResolvedValueOnce(outcome);
  await openPurchases(await createUser());
  await press(BUY_LABEL);
}

beforeEach(() => {
  billing = createTestBilling();
});

test.each([
  ['cancelled', '已取消购买'],
  ['pending', '等待商店确认付款'],
  ['failed', /^付款没有成功/],
])('a %s purchase says so and leaves the paper on sale', async (outcome, message) => {
  await buyPaperWithOutcome(outcome);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('a pending purchase takes effect when the store approves it', async () => {
  await buyPaperWithOutcome('pending');
  await screen.findByText('等待商店确认付款');
  await act(() => billing.approvePendingPayments());
  expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('等待商店确认付款')).toBeNull();
});

test('an interrupted purchase is completed at the next launch', async () => {
  await buyPaperWithOutcome('interrupted');
  await screen.findByText(/^连不上应用商店/);
  await openPurchases();
  expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
});

test('buying again after an interruption does not charge twice', async () => {
  await buyPaperWithOutcome('interrupted');
  await screen.findByText(/^连不上应用商店/);
  await press(BUY_LABEL);
  await screen.findByText(OWNED_TEXT);
  expect(billing.chooseOutcome).toHaveBeenCalledTimes(1);
});

test("restoring another account's purchase says whose it is", async () => {
  const buyer = await createUser();
  const intent = await buyer.call('createPurchaseIntent', { paperId: 'hr-mock' });
  await billing.buy(intent.productId, intent);
  await openPurchases(await createUser());
  await press('恢复购买');
  expect(await screen.findByText(/^这笔购买属于另一个薪程账号/)).toBeOnTheScreen();
});

test('restoring with no purchase says that there is none', async () => {
  await openPurchases(await createUser());
  await press('恢复购买');
  expect(await screen.findByText('没有可恢复的购买')).toBeOnTheScreen();
});

test('a device without a store says so and cannot buy', async () => {
  billing.isAvailable = async () => false;
  await openPurchases(await createUser());
  await screen.findByText('这台设备无法应用内购买');
  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeDisabled();
});
