import { createBenefitsCompany } from '../../../test/support/wallet-scenarios.js';
import { partner } from '../../../test/support/wallet.js';

const PEOPLE = [
  ['赵晓雯', '市场部'],
  ['周航', '研发部'],
  ['孙立', '研发部'],
  ['陈明', '研发部'],
  ['何静', '财务部'],
  ['欧阳思远', '客户成功部'],
].map(([name, department], index) => ({ name, department, employeeNumber: `YS${1001 + index}` }));

export async function captureGranting(driver, { server }) {
  const { admin } = await createBenefitsCompany(server.createUser, { people: PEOPLE });
  await driver.signIn(admin);
  await driver.open('Benefits');
  await driver.capture('benefits-hub');
  await driver.press('发放福利');
  await driver.press('选择员工');
  await driver.press('研发部 3');
  await driver.waitForText(/^3 人$/);
  await driver.press('全选');
  await driver.capture('benefits-recipients');
  await driver.press('确定（3 人）');
  await driver.press('¥500');
  await driver.capture('benefits-grant');
  await driver.press('下一步');
  await driver.capture('benefits-review-over-balance');
  await driver.press('返回修改');
  await driver.press('逐人填写');
  await driver.type('周航的金额', '');
  await driver.type('孙立的金额', '200');
  await driver.press('下一步');
  await driver.capture('benefits-grant-each');
  await driver.type('周航的金额', '88.8');
  await driver.press('下一步');
  await driver.capture('benefits-review');
  await driver.page.route('**/grantBenefit', (route) => route.abort());
  await driver.press('确认发放');
  await driver.waitForText('可以放心重试');
  await driver.capture('benefits-review-unknown');
}

export async function captureBatch(driver, { server }) {
  const { admin, employees, grant } = await createBenefitsCompany(server.createUser, {
    fundsFen: 50_000_00,
    people: PEOPLE,
  });
  const [unverified, , waiting] = employees;
  await grant(300_00, { occasion: 'meal' });
  await partner.setBehavior(unverified.id, {
    grants: 'reject',
    rejectionReason: 'account_unverified',
  });
  const { batchId } = await grant(500_00, { note: '新年福利' });
  await partner.setBehavior(waiting.id, { grants: 'defer' });
  const pendingBatch = await grant(200_00, { occasion: 'transport' });

  await driver.signIn(admin);
  await driver.open('Employee', { employeeId: unverified.id });
  await driver.waitForText('交通补贴');
  await driver.capture('benefits-employee');
  await driver.open('GrantHistory');
  await driver.waitForText('新年福利');
  await driver.capture('benefits-history');
  await driver.open('GrantBatch', { batchId: pendingBatch.batchId });
  await driver.waitForText('何静');
  await driver.capture('benefits-batch-pending');
  await driver.open('GrantBatch', { batchId });
  await driver.waitForText('支付账户未实名');
  await driver.capture('benefits-batch');
  await driver.press('赵晓雯');
  await driver.waitForText('完成实名认证');
  await driver.capture('benefits-failed-grant');
  await driver.press('关闭');
  await driver.press('重发');
  await driver.capture('benefits-resend');
  await driver.press('取消');
  await driver.press('撤回');
  await driver.press('确认撤回');
  await driver.waitForText('撤回结果');
  await driver.capture('benefits-refund-report');
}

export async function captureFunds(driver, { server }) {
  const { admin, grant } = await createBenefitsCompany(server.createUser, {
    fundsFen: 50_000_00,
    people: PEOPLE,
  });
  await grant(500_00);
  await driver.signIn(admin);
  await driver.open('TopUp');
  await driver.press('¥5,000');
  await driver.waitForText('充值记录');
  await driver.capture('benefits-top-up');
  await driver.press('申请退回余额');
  await driver.waitForText('福利余额退回');
  await driver.press('返回');
  await driver.press('已到账');
  await driver.waitForText('充值已到账');
  await driver.capture('benefits-top-up-paid');
  await driver.open('Statement');
  await driver.waitForText('期初余额');
  await driver.capture('benefits-statement');
  await driver.open('Invites');
  await driver.capture('benefits-invites-start');
  await driver.press('生成邀请码');
  await driver.waitForText('还没开通');
  await driver.capture('benefits-invites');
  await driver.press('周航');
  await driver.capture('benefits-invite');
}

export async function captureDemoFunds(driver, { accounts }) {
  await driver.signIn(accounts.admin);
  await driver.open('Workspace');
  await driver.waitForText('每月发放');
  await driver.capture('benefits-workspace');
}
