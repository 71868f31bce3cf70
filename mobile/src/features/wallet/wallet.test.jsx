import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createUser,
  launchApp,
  openRoute,
  press,
  setOnline,
  typeText,
  waitForMirror,
} from '../../../../test/support/app';
import { recordLifeEvent } from '../../../../test/support/company';
import { partner, payFromWallet, refundPayment } from '../../../../test/support/wallet';
import { createBenefitsCompany } from '../../../../test/support/wallet-scenarios';
import {
  expectText,
  listCallInputs,
  payOnPartnerPage,
} from '../../../../test/support/wallet-steps';

const LUNCH = { amountFen: 32_00, merchant: '巷口面馆' };

/** Opens the Wallet screen of a new employee who was granted `balanceFen`. */
async function openWallet(balanceFen = 500_00) {
  const company = await createBenefitsCompany(createUser);
  const user = await company.join();
  if (balanceFen > 0) await company.grant(balanceFen, { note: '新年福利' });
  const services = await launchApp({ user });
  await openRoute('Wallet');
  await expectText('可用余额 · 云杉科技');
  return { ...company, user, services, walletId: company.employees[0].id };
}

test('a wrong invite code is refused and stays in its field', async () => {
  await launchApp({ user: await createUser() });
  await openRoute('Wallet');
  await press('输入邀请码');
  await typeText('邀请码', 'ABCDE-FGHJK');
  await typeText('身份证后四位', '123x');
  await press('开通钱包');
  await expectText('邀请码或身份证后四位不正确，请核对后重试。');
  expect(screen.getByDisplayValue('ABCDE-FGHJK')).toBeOnTheScreen();
});

test('a pasted invitation becomes its code', async () => {
  await launchApp({ user: await createUser() });
  await openRoute('JoinWallet');
  await typeText(
    '邀请码',
    '云杉科技邀请你开通福利钱包，输入邀请码 ABCDE-FGHJK 和身份证后四位即可。',
  );
  expect(screen.getByDisplayValue('ABCDE-FGHJK')).toBeOnTheScreen();
});

test('Home shows the live balance and the last grant', async () => {
  const { grant } = await openWallet();
  await openRoute('Home');
  await grant(200_00, { occasion: 'birthday' });
  await expectText('¥700.00');
  await expectText(/到账 ¥200.00 · 生日福利$/);
});

describe('the wallet', () => {
  test('cannot pay with a zero balance', async () => {
    await openWallet(0);
    await expectText('暂无余额，收到福利后即可付款');
    expect(screen.getByRole('button', { name: '到店付款' })).toBeDisabled();
  });

  test('announces a pending grant, then adds it to the balance', async () => {
    const { companyId, grant } = await openWallet();
    await partner.setBehavior(companyId, { grants: 'hang' });
    const pendingCall = grant(200_00);
    await expectText('¥200.00 福利即将到账');
    await partner.setBehavior(companyId, { grants: 'confirm' });
    await pendingCall;
    await expectText('¥700.00');
  });

  test('shows its last balance after a restart offline, and does not pay', async () => {
    const { services } = await openWallet();
    await waitForMirror(services, '"balanceFen":50000');
    await setOnline(false);
    await launchApp();
    await openRoute('Wallet');
    await expectText('¥500.00');
    expect(screen.getByRole('button', { name: '到店付款' })).toBeDisabled();
  });

  test('still pays after its owner has left the company', async () => {
    const { admin, walletId } = await openWallet();
    await recordLifeEvent(admin, walletId, 'leave');
    await expectText('你已从云杉科技离职');
    expect(screen.getByRole('button', { name: '到店付款' })).toBeEnabled();
  });

  test('pays from the chosen one of two employers', async () => {
    const { user, services } = await openWallet();
    const second = await createBenefitsCompany(createUser, { companyFields: { name: '青禾设计' } });
    await second.join(user);
    await second.grant(80_00);
    await press('青禾设计');
    await expectText('¥80.00');
    await press('到店付款');
    expect(listCallInputs(services, 'payHandoff')).toMatchObject([
      { walletId: second.employees[0].id, category: 'in_store' },
    ]);
  });

  test('lists spending apart from benefits', async () => {
    const { user, walletId } = await openWallet();
    await payFromWallet(user, walletId, LUNCH);
    await press('消费', 'radio');
    await expectText('巷口面馆');
    expect(screen.queryByText('新年福利')).toBeNull();
  });

  test('shows the original payment in the details of a refund', async () => {
    const { user, walletId } = await openWallet();
    await refundPayment(await payFromWallet(user, walletId, LUNCH), 12_00);
    await press(/巷口面馆 退款/);
    await expectText('原付款');
    await expectText('¥32.00');
  });
});

describe('the result of a payment', () => {
  test('is not a success just because the returned link says so', async () => {
    const { services } = await openWallet();
    services.browser.openSession.mockResolvedValue('xincheng://wallet/payment?result=paid');
    await press('外卖');
    await expectText('正在确认付款');
  });

  test('says that nothing was charged after a cancellation', async () => {
    const { services } = await openWallet();
    services.browser.openSession.mockResolvedValue('xincheng://wallet/payment?result=cancelled');
    await press('外卖');
    await expectText('这次没有扣款。');
  });

  test('is fetched from the partner when its notification is lost', async () => {
    const { services, companyId } = await openWallet();
    await partner.setBehavior(companyId, { notifications: 'hold' });
    payOnPartnerPage(services, LUNCH);
    await press('外卖');
    await expectText('付款成功');
  });

  test('opens from the deep link after the system has ended the app', async () => {
    const { services } = await openWallet();
    services.browser.openSession.mockReturnValue(new Promise(() => {}));
    await press('外卖');
    await waitFor(() => expect(services.browser.openSession).toHaveBeenCalled());
    const [[url]] = services.browser.openSession.mock.calls;
    const { returnUrl } = await partner.completeLink(url, LUNCH);

    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(returnUrl);
    await launchApp();

    await expectText('付款成功');
  });
});
