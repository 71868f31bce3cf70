import { screen } from '@testing-library/react-native';
import { AppError } from '@xincheng/domain';

import { createTestBilling } from '../../../../test/fakes/billing';
import { assignAdviser, placeOrder } from '../../../../test/support/advisers';
import {
  createPickedFile,
  createUser,
  launchApp,
  openRoute,
  press,
  typeText,
  waitForSheetToClose,
} from '../../../../test/support/app';
import { createCompany } from '../../../../test/support/company';
import { readDocuments } from '../../../../test/support/emulator-data';

let adviser;
let client;

beforeEach(async () => {
  [adviser, client] = await Promise.all([
    createUser(),
    createUser({ profile: { displayName: '陈明' } }),
  ]);
  await assignAdviser(adviser, { userId: client.id });
});

const findStage = (name) => screen.findByRole('heading', { name });
const readOrders = () => readDocuments('ServiceOrder', ['ownerId', '==', client.id]);

/** Presses an action's button, fills its sheet with `fields`, and confirms it. */
async function confirmAction(label, confirmLabel, fields = {}) {
  await press(label);
  for (const [fieldLabel, text] of Object.entries(fields)) await typeText(fieldLabel, text);
  await press(confirmLabel);
  await waitForSheetToClose();
}

async function openOrder(serviceId, launchOptions) {
  const orderId = await placeOrder(client, { serviceId });
  const services = await launchApp({ user: client, ...launchOptions });
  await openRoute('Order', { orderId });
  return { orderId, services };
}

async function openQueuedOrder(prompt) {
  await launchApp({ user: adviser });
  await press(/^工作台/, 'tab');
  await press('落户办理');
  await press(prompt);
}

test('a quoted order goes from the catalogue to done with both parties', async () => {
  const services = await launchApp({ user: client });
  await openRoute('Services');
  await press('落户办理');
  await press('立即办理');
  await typeText('想落户的城市', '杭州');
  await typeText('学历和当地社保年限', '本科，7 年');
  services.files.pickFiles.mockResolvedValue([createPickedFile('身份证.pdf', Buffer.from('card'))]);
  await press('上传身份证正反面');
  await screen.findByText('身份证.pdf');
  await press('提交订单');
  await screen.findByRole('button', { name: '打开 身份证.pdf' });

  await openQueuedOrder('去报价');
  await screen.findByText('本科，7 年');
  await confirmAction('报价', '发送报价', { 报价金额: '1,200', 报价包含的内容: '含网上申报' });

  await launchApp({ user: client });
  await press('消息，1 条未读', 'tab');
  await press('顾问报价 ¥1,200');
  await press('查看报价');
  await confirmAction('接受报价', '确认接受');
  await confirmAction('转账付款', '我已转账');

  await openQueuedOrder('去核对');
  await confirmAction('确认到账', '已收到');
  await confirmAction('开始办理', '确认开始');
  await confirmAction('办结订单', '确认办结');

  await launchApp({ user: client });
  await openRoute('Orders');
  await press('已结束', 'radio');
  await press('落户办理');
  expect(await findStage('已完成')).toBeOnTheScreen();
});

test('the form places no order until the required materials are answered', async () => {
  await launchApp({ user: client });
  await openRoute('OrderForm', { serviceId: 'legal-consultation' });
  await press('提交订单');
  expect(await screen.findByText('请填写这一项')).toBeOnTheScreen();
  expect(await readOrders()).toEqual([]);
});

test('an admin’s order of a company service belongs to the company', async () => {
  const companyId = await createCompany(client);
  await launchApp({ user: client });
  await openRoute('OrderForm', { serviceId: 'legal-adviser' });
  await typeText('主要需求和服务期限', '合同审查，一年');
  await press('提交订单');
  await screen.findByText(/^订单已提交 · /);
  expect(await readOrders()).toMatchObject([{ companyId }]);
});

test('a fixed price is paid through the store', async () => {
  await openOrder('legal-consultation');
  await press('支付 ¥198');
  expect(await screen.findByText('已通过应用商店付款')).toBeOnTheScreen();
});

test('a device with no store pays a fixed price by bank transfer', async () => {
  const billing = { ...createTestBilling(), isAvailable: async () => false };
  await openOrder('legal-consultation', { overrides: () => ({ billing }) });
  await press('转账付款');
  expect(await screen.findByText('1100000000000000')).toBeOnTheScreen();
});

test('cancelling a paid order shows its refund', async () => {
  const { orderId } = await openOrder('legal-consultation');
  await adviser.call('updateOrder', { orderId, action: 'confirm_transfer' });
  await findStage('等待办理');
  await confirmAction('取消订单', '确认取消');
  expect(await screen.findByText('¥198 待退回')).toBeOnTheScreen();
});

describe('a quote that changes while the client is accepting it', () => {
  beforeEach(async () => {
    const { orderId } = await openOrder('household-registration');
    const sendQuote = (priceFen) =>
      adviser.call('updateOrder', { orderId, action: 'quote', priceFen, note: '全包' });
    await sendQuote(1000_00);
    await press('接受报价');
    await sendQuote(2000_00);
    await press('确认接受');
  });

  test('is refused', async () => {
    expect(await screen.findByText(/^价格刚刚有变动/)).toBeOnTheScreen();
  });

  test('can then be accepted at its new price', async () => {
    await screen.findByText(/^价格刚刚有变动/);
    await press('确认接受');
    await waitForSheetToClose();
    expect(await readOrders()).toMatchObject([{ priceFen: 2000_00, isPriceAccepted: true }]);
  });
});

test('a transfer cannot be reported without the account details', async () => {
  const billing = { ...createTestBilling(), isAvailable: async () => false };
  const { services } = await openOrder('legal-consultation', { overrides: () => ({ billing }) });
  await screen.findByRole('button', { name: '转账付款' });
  services.firebase.callFunction.mockRejectedValueOnce(new AppError('forbidden', 'Refused'));
  await press('转账付款');
  await screen.findByRole('button', { name: '重试' });
  expect(screen.getByRole('button', { name: '我已转账' })).toBeDisabled();
});

test('an adviser is not offered an adviser', async () => {
  await launchApp({ user: adviser });
  await openRoute('Service', { serviceId: 'legal-consultation' });
  await screen.findByRole('button', { name: '立即办理' });
  expect(screen.queryByRole('button', { name: '问顾问' })).toBeNull();
});
