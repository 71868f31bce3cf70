import { screen, waitFor } from '@testing-library/react-native';

import { assignAdviser, placeOrder, sendMessage } from '../../../../test/support/advisers';
import {
  createUser,
  launchApp,
  openRoute,
  press,
  typeText,
  waitForSheetToClose,
} from '../../../../test/support/app';
import { addEmployee, createCompany } from '../../../../test/support/company';
import { fundCompany, joinWallet, partner } from '../../../../test/support/wallet';

// Users of parallel tests can be assigned to these advisers too, so each test looks for its own names.

async function createClient(adviser, displayName) {
  const client = await createUser({ profile: { displayName } });
  await assignAdviser(adviser, { userId: client.id });
  return client;
}

describe('the queue', () => {
  let adviser;

  beforeAll(async () => {
    adviser = await createUser();
    const names = ['客户甲', '客户乙', '客户丙'];
    const [first, second, third] = await Promise.all(
      names.map((name) => createClient(adviser, name)),
    );
    await sendMessage(second, `user_${second.id}`, { text: '先来的问题' });
    await placeOrder(first, { serviceId: 'legal-consultation' });
    await sendMessage(second, `user_${second.id}`, { text: '还在吗' });
    const orderId = await placeOrder(third, { serviceId: 'household-registration' });
    await adviser.call('updateOrder', { orderId, action: 'quote', priceFen: 900_00, note: '全包' });
  });

  beforeEach(async () => {
    await launchApp({ user: adviser });
    await openRoute('Queue');
  });

  function expectClients(expectedNames) {
    return waitFor(() => {
      const names = screen
        .queryAllByText(/^客户[甲乙丙]$/)
        .map((element) => element.props.children);
      expect(names).toEqual(expectedNames);
    });
  }

  test('starts with what awaits a reply, the oldest first', async () => {
    await expectClients(['客户乙', '客户甲']);
  });

  test.each([
    ['全部', ['客户丙', '客户甲', '客户乙']],
    ['已报价', ['客户丙']],
  ])('filters by %s', async (label, expectedNames) => {
    await press(label);
    await expectClients(expectedNames);
  });

  test('searches all assigned threads', async () => {
    await typeText('搜索客户、服务或订单号', '落户');
    await expectClients(['客户丙']);
  });
});

test('Home counts the threads that await a reply', async () => {
  const adviser = await createUser();
  const client = await createClient(adviser, '客户戊');
  await sendMessage(client, `user_${client.id}`, { text: '在吗' });
  await launchApp({ user: adviser });
  expect(await screen.findByText(/^\d+ 条对话等你回复$/)).toBeOnTheScreen();
});

test('a reply takes the thread out of the queue', async () => {
  const adviser = await createUser();
  const client = await createClient(adviser, '客户丁');
  await sendMessage(client, `user_${client.id}`, { text: '在吗' });
  await launchApp({ user: adviser });
  await press(/^工作台，\d+ 条未读/, 'tab');
  await press('客户丁');
  await typeText('输入消息', '在的');
  await press('发送');
  await press('返回');
  await screen.findByLabelText('搜索客户、服务或订单号');
  await waitFor(() => expect(screen.queryByText('客户丁')).toBeNull());
});

test('a client has no work queue', async () => {
  await launchApp({ user: await createUser() });
  await screen.findByRole('tab', { name: '消息' });
  expect(screen.queryByRole('tab', { name: /工作台/ })).toBeNull();
});

describe('an assigned company’s funds', () => {
  let adviser;
  let admin;
  let companyId;

  beforeEach(async () => {
    [adviser, admin] = await Promise.all([createUser(), createUser({ role: 'admin' })]);
    companyId = await createCompany(admin, { name: '远帆物流' });
    await assignAdviser(adviser, { companyId });
  });

  async function openFunds() {
    await launchApp({ user: adviser });
    await press(/企业资金/);
    await press('远帆物流');
  }

  test('a recorded withdrawal lowers the available balance', async () => {
    await fundCompany(admin, companyId, 1000_00);
    const orderId = await placeOrder(admin, { serviceId: 'fund-withdrawal', companyId });
    await adviser.call('updateOrder', { orderId, action: 'start' });
    await openFunds();
    await press(/去登记/);
    await typeText('实际退回金额', '400');
    await typeText('银行流水号', 'B001');
    await press('确认登记');
    await waitForSheetToClose();
    expect(await screen.findByText('¥600.00')).toBeOnTheScreen();
  });

  test('relinking a wallet shows a new invite code', async () => {
    const { id: employeeId, idLast4 } = await addEmployee(admin, { name: '周航' });
    await joinWallet(admin, await createUser(), { companyId, employeeId, idLast4 });
    await openFunds();
    await typeText('输入员工姓名', '周');
    await press(/周航/);
    await typeText('换绑原因', '原微信已注销');
    await press('确认换绑');
    expect(await screen.findByText('周航的新邀请码')).toBeOnTheScreen();
  });

  test('a reconciliation record is dismissed with a note', async () => {
    await partner.injectEvent({
      type: 'top_up',
      companyId,
      topUpId: `unknown-${companyId}`,
      amountFen: 50_00,
      reference: 'CZ0001',
    });
    await openFunds();
    await press(/找不到对应的充值/);
    await press(/作废这笔记录/, 'radio');
    await typeText('处理说明', '合作方确认为测试流水');
    await press('确认');
    expect(await screen.findByText('已作废')).toBeOnTheScreen();
  });
});
