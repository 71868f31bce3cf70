import { assignAdviser, placeOrder } from '../../../test/support/advisers.js';
import { addEmployee, createCompany } from '../../../test/support/company.js';
import { fundCompany, joinWallet, partner } from '../../../test/support/wallet.js';

export async function captureStaffQueue(driver, { accounts, orderIds }) {
  await driver.signIn(accounts.adviser);
  await driver.waitForText('条对话等你回复');
  await driver.capture('home-adviser');
  await driver.press('打开工作台');
  await driver.waitForText('薪酬核算与个税申报');
  await driver.capture('staff-queue');
  await driver.open('Order', { orderId: orderIds.admin });
  await driver.waitForText('办理进度');
  await driver.capture('staff-order');
  await driver.press('报价');
  await driver.type('报价金额', '1800');
  await driver.capture('staff-quote');
}

export async function captureStaffFunds(driver, { server, accounts: { adviser } }) {
  const admin = await server.createUser({ role: 'admin' });
  const companyId = await createCompany(admin, { name: '远帆物流' });
  await assignAdviser(adviser, { companyId });
  await fundCompany(admin, companyId, 50_000_00);
  const { id: employeeId, idLast4 } = await addEmployee(admin, {
    name: '孙立',
    department: '仓储部',
  });
  await joinWallet(admin, await server.createUser(), { companyId, employeeId, idLast4 });
  const answers = { amount: '12000', account: '远帆物流，演示银行，1100000000000001' };
  const orderId = await placeOrder(admin, { serviceId: 'fund-withdrawal', companyId, answers });
  await adviser.call('updateOrder', { orderId, action: 'start' });
  await partner.injectEvent({
    type: 'top_up',
    companyId,
    topUpId: 'unknown',
    amountFen: 800_00,
    reference: 'CZ0001',
  });

  await driver.signIn(adviser);
  await driver.press('企业资金');
  await driver.waitForText('远帆物流');
  await driver.capture('staff-companies');
  await driver.press('远帆物流');
  await driver.type('输入员工姓名', '孙');
  await driver.press('孙立');
  await driver.type('换绑原因', '原微信已注销');
  await driver.press('确认换绑');
  await driver.waitForText('孙立的新邀请码');
  await driver.capture('staff-funds');
  await driver.press('去登记');
  await driver.waitForText('实际退回金额');
  await driver.capture('staff-withdrawal');
  await driver.press('取消');
  await driver.press('找不到对应的充值');
  await driver.waitForText('重新入账');
  await driver.capture('staff-reconciliation');
}
