import { recordLifeEvent } from '../../../test/support/company.js';
import { createBenefitsCompany } from '../../../test/support/wallet-scenarios.js';
import { partner, payFromWallet, refundPayment } from '../../../test/support/wallet.js';

/** Presses `name`, and closes the partner's page that it opens after `onPage(url)`. */
async function visitPartnerPage(driver, name, onPage) {
  const popupEvent = driver.page.waitForEvent('popup');
  await driver.press(name);
  const popup = await popupEvent;
  await popup.waitForLoadState();
  await onPage?.(popup.url());
  await popup.close();
}

export async function captureJoining(driver, { server }) {
  const { join } = await createBenefitsCompany(server.createUser);
  const user = await server.createUser();
  await driver.signIn(user);
  await driver.open('Wallet');
  await driver.waitForText('还没有开通钱包');
  await driver.capture('wallet-no-company');
  await driver.press('输入邀请码');
  await driver.type('邀请码', 'ABCDE-FGHJK');
  await driver.type('身份证后四位', '0618');
  await driver.press('开通钱包');
  await driver.waitForText('请核对后重试');
  await driver.capture('wallet-join-refused');
  await driver.press('返回');
  await driver.press('放弃');

  await join(user);
  await driver.waitForText('还没有明细');
  await driver.capture('wallet-zero-balance');
  await driver.open('WalletGuide');
  await driver.capture('wallet-guide');
}

export async function captureSpending(driver, { server }) {
  const { admin, companyId, employees, grant, join } = await createBenefitsCompany(
    server.createUser,
    { fundsFen: 5000_00 },
  );
  const user = await join(await server.createUser({ profile: { displayName: '陈明' } }));
  const walletId = employees[0].id;
  await grant(863_50, { occasion: 'meal' });
  await grant(500_00, { note: '新年福利' });
  const tickets = { amountFen: 90_00, merchant: '星光影城', category: 'cinema' };
  await refundPayment(await payFromWallet(user, walletId, tickets), 45_00);

  await driver.signIn(user);
  await driver.waitForText('新年福利');
  await driver.capture('wallet-home');
  await driver.open('Benefits');
  await driver.capture('wallet-hub');
  await driver.open('Wallet');
  await visitPartnerPage(driver, '到店付款');
  await driver.waitForText('还没有收到付款记录');
  await driver.capture('wallet-payment-none');
  await driver.press('完成');
  const lunch = { amountFen: 32_00, merchant: '巷口面馆' };
  await visitPartnerPage(driver, '外卖', (url) => partner.completeLink(url, lunch));
  await driver.waitForText('付款成功');
  await driver.capture('wallet-payment-paid');
  await driver.press('完成');
  await driver.capture('wallet-activity');
  await driver.press('星光影城 退款');
  await driver.waitForText('原付款');
  await driver.capture('wallet-refund-details');
  await driver.press('关闭');

  const second = await createBenefitsCompany(server.createUser, {
    companyFields: { name: '青禾设计' },
  });
  await second.join(user);
  await driver.press('云杉科技');
  await partner.setBehavior(companyId, { grants: 'defer' });
  await grant(200_00, { occasion: 'birthday' });
  await recordLifeEvent(admin, walletId, 'leave');
  await driver.waitForText('你已从云杉科技离职');
  await driver.capture('wallet-left-pending');
  await driver.setOffline(true);
  await driver.waitForText('需要联网');
  await driver.capture('wallet-offline');
}

export async function captureTwoEmployers(driver, { accounts }) {
  await driver.signIn(accounts.employee);
  await driver.waitForText('个钱包合计');
  await driver.capture('wallet-home-two-employers');
  await driver.press('付款');
  await driver.waitForText(/^收到 /);
  await driver.capture('wallet-two-employers');
}
