import { screen } from '@testing-library/react-native';

import { createUser, launchApp, openRoute, press, typeText } from '../support/app';
import { readDocuments } from '../support/emulator-data';
import { refundPayment } from '../support/wallet';
import { createBenefitsCompany } from '../support/wallet-scenarios';
import {
  expectText,
  INVITE_CODE_PATTERN,
  payOnPartnerPage,
  reviewGrant,
} from '../support/wallet-steps';

async function topUpAndGrant(admin) {
  const services = await launchApp({ user: admin });
  await openRoute('TopUp');
  await typeText('充值金额', '1000');
  payOnPartnerPage(services);
  await press('去支付');
  await expectText('充值已到账');
  await press('完成');

  await reviewGrant(['陈明'], '300');
  await expectText('¥700.00');
  await press('确认发放');
  await expectText('已完成');
}

async function readInviteCode() {
  await openRoute('Invites');
  await press('生成邀请码');
  return (await screen.findByText(INVITE_CODE_PATTERN)).props.children;
}

async function joinAndPay(code) {
  const services = await launchApp({ user: await createUser() });
  await openRoute('Wallet');
  await press('输入邀请码');
  await typeText('邀请码', code.toLowerCase());
  await typeText('身份证后四位', '1234');
  await press('开通钱包');
  await expectText('可用余额 · 云杉科技');

  payOnPartnerPage(services, { amountFen: 90_00, merchant: '星光影城' });
  await press('电影');
  await expectText('付款成功');
  await expectText('¥210.00');
  await press('完成');
}

test('money goes from a top-up through a grant and a payment to a merchant refund', async () => {
  const { admin, employees } = await createBenefitsCompany(createUser, { fundsFen: 0 });
  await topUpAndGrant(admin);
  await joinAndPay(await readInviteCode());

  const [payment] = await readDocuments(
    'WalletTxn',
    ['employeeId', '==', employees[0].id],
    ['kind', '==', 'payment'],
  );
  await refundPayment(payment.transactionId, 45_00);

  await expectText('星光影城 退款');
  await expectText('¥255.00');
  await expectText('收到 ¥300.00 · 消费 ¥45.00');
});
