import { screen } from '@testing-library/react-native';

import { LAWFUL_OFFER, UNFAIR_OFFER } from '../../../../test/fixtures/offers/documents';
import { grantAiConsent, setLlmBehavior } from '../../../../test/support/ai';
import {
  createUser,
  launchApp,
  openRoute,
  press,
  setOnline,
  typeText,
} from '../../../../test/support/app';

const createApplicant = () => createUser({ profile: { cityCode: '110000' } });

async function fillOffer(user, text) {
  await launchApp({ user });
  await openRoute('OfferCheck');
  await typeText('Offer 或合同原文', text);
}

async function checkOffer(user, text) {
  await fillOffer(user, text);
  await press('开始检查');
}

test('shows a flag with its quote and article, without AI consent', async () => {
  await checkOffer(await createApplicant(), UNFAIR_OFFER);
  expect(await screen.findByRole('heading', { name: '试用期过长' })).toBeOnTheScreen();
  expect(screen.getByText('1. 合同期限一年，试用期三个月。')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '《劳动合同法》第十九条' })).toBeOnTheScreen();
});

test('keeps the rule flags when the model times out, and adds its finding on retry', async () => {
  const user = await grantAiConsent(await createApplicant());
  await setLlmBehavior(user.id, 'timeout');
  await checkOffer(user, UNFAIR_OFFER);
  await screen.findByText('AI 响应超时');
  expect(screen.getByRole('heading', { name: '收取押金或费用' })).toBeOnTheScreen();

  await setLlmBehavior(user.id, 'answer');
  await press('重试');
  expect(await screen.findByText('AI 生成')).toBeOnTheScreen();
});

test('says when the model finds nothing', async () => {
  await checkOffer(await grantAiConsent(await createApplicant()), LAWFUL_OFFER);
  expect(await screen.findByText(/没有发现规则之外的问题/)).toBeOnTheScreen();
});

test('raises the risk for a finding in the employer checklist', async () => {
  await checkOffer(await createApplicant(), LAWFUL_OFFER);
  await screen.findByRole('heading', { name: '低风险' });
  await press(/^查查这家公司/);
  await press('有问题', 'radio');
  await press('完成');
  expect(await screen.findByRole('heading', { name: '中风险' })).toBeOnTheScreen();
});

test('keeps the text when the check fails offline', async () => {
  await fillOffer(await createApplicant(), '月薪8000元');
  await setOnline(false);
  await press('开始检查');
  expect(await screen.findByText('需要联网，请连接网络后重试。')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('月薪8000元')).toBeOnTheScreen();
});

test('removes a deleted check from the history', async () => {
  const user = await createApplicant();
  await user.call('checkOffer', {
    checkId: `check-${user.id}`,
    text: UNFAIR_OFFER,
    cityCode: '110000',
  });
  await launchApp({ user });
  await openRoute('OfferHistory');
  await press(/北京的 Offer/);
  await press('删除');
  await screen.findByText('删除这次检查？');
  await press('删除');
  expect(await screen.findByText('还没有检查过 Offer')).toBeOnTheScreen();
});
