import { assignAdviser, placeOrder, sendMessage } from '../../../test/support/advisers.js';

const OVERSIZED_FILE = {
  name: '扫描件.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(6_000_000),
};
const SMALL_FILE = {
  name: '身份证正反面.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(240_000),
};

export async function captureNewClient(driver, { server }) {
  await driver.signIn(await server.createUser({ profile: { displayName: '何静' } }));
  await driver.open('Messages');
  await driver.waitForText('还没有订单消息');
  await driver.capture('services-messages-empty');
  await driver.open('AdviserChat');
  await driver.waitForText('有什么想问的');
  await driver.type('输入消息', '合同扫描件在附件里，麻烦看看');
  await driver.pickFiles('添加附件', [OVERSIZED_FILE]);
  await driver.waitForText('文件超过 5 MB');
  await driver.capture('services-chat-oversized');
  await driver.page.route('**/sendMessage', (route) => route.abort());
  await driver.press('发送');
  await driver.waitForText('发送失败');
  await driver.setOffline(true);
  await driver.waitForText('需要联网');
  await driver.capture('services-chat-failed');
  await driver.setOffline(false);
  await driver.page.unroute('**/sendMessage');

  await driver.open('Services');
  await driver.waitForText('落户办理');
  await driver.capture('services-catalogue');
  await driver.press('个人社保公积金代办');
  await driver.waitForText('服务包含');
  await driver.capture('services-service');
  await driver.press('立即办理');
  await driver.pickFiles('上传身份证正反面', [SMALL_FILE]);
  await driver.press('提交订单');
  await driver.waitForText('请填写这一项');
  await driver.capture('services-order-form');
  await driver.type('办理城市和事项', '北京，灵活就业参保');
  await driver.press('提交订单');
  await driver.press('去付款');
  await driver.waitForText('已发到对话中');
  await driver.capture('services-order-unpaid');
}

export async function captureDemoClient(driver, { accounts, orderIds }) {
  await driver.signIn(accounts.employee);
  await driver.open('Messages');
  await driver.waitForText('个人社保公积金代办');
  await driver.capture('services-messages');
  await driver.open('Order', { orderId: orderIds.employee });
  await driver.waitForText('办理进度');
  await driver.capture('services-order-in-progress');
}

export async function captureQuotedOrder(driver, { server, accounts: { adviser } }) {
  const client = await server.createUser({ profile: { displayName: '周航' } });
  await assignAdviser(adviser, { userId: client.id });
  const answers = { city: '深圳', background: '硕士，深圳社保 2 年' };
  const orderId = await placeOrder(client, {
    serviceId: 'household-registration',
    answers,
    note: '想在孩子入学前办好。',
  });
  const attachment = { name: SMALL_FILE.name, base64: SMALL_FILE.buffer.toString('base64') };
  await sendMessage(client, `order_${orderId}`, { attachment, materialId: 'identity' });
  const note = '含条件评估、材料预审和网上申报。';
  await adviser.call('updateOrder', { orderId, action: 'quote', priceFen: 1200_00, note });

  await driver.signIn(client);
  await driver.open('OrderChat', { orderId });
  await driver.waitForText(note);
  await driver.capture('services-order-chat');
  await driver.press('查看报价');
  await driver.press('接受报价');
  await driver.waitForText('这是全部服务费');
  await driver.capture('services-accept-quote');
  await driver.press('确认接受');
  await driver.press('转账付款');
  await driver.waitForText('收款账号');
  await driver.capture('services-transfer');
  await driver.press('我已转账');
  await driver.waitForText('核对到账中');
  await adviser.call('updateOrder', { orderId, action: 'confirm_transfer' });
  await client.call('updateOrder', { orderId, action: 'cancel' });
  await driver.waitForText('待退回');
  await driver.capture('services-order-refund');
}

export async function captureCompanyOrders(driver, { accounts }) {
  await driver.signIn(accounts.admin);
  await driver.open('Orders');
  await driver.waitForText('记账报税');
  await driver.capture('services-orders');
}
