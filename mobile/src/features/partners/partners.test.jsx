import { screen } from '@testing-library/react-native';

import { createUser, launchApp, openRoute, press, typeText } from '../../../../test/support/app';
import { createCompany } from '../../../../test/support/company';

let services;

async function enterPartner(creditCode) {
  await press('核查新的合作方');
  await typeText('对方名称', '青禾设计');
  await typeText('统一社会信用代码', creditCode);
}

beforeEach(async () => {
  const user = await createUser({ role: 'admin' });
  await createCompany(user);
  services = await launchApp({ user });
  await openRoute('PartnerChecks');
});

test('decodes a code that fails its checksum, and asks to confirm it', async () => {
  await enterPartner('91350100M0001TGQXM');
  expect(screen.getByText('福州 · 350100')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '代码无误，继续核查' })).toBeOnTheScreen();
});

test('scores an answer after the user has opened its register', async () => {
  await enterPartner('911101085923662400');
  await press('开始核查');
  await press('打开中国裁判文书网', 'link');
  expect(services.browser.openPage).toHaveBeenCalledWith('https://wenshu.court.gov.cn/');
  await press('没问题', 'radio');
  expect(await screen.findByText('10/10 分')).toBeOnTheScreen();
});

test('orders verification in one tap at the shown price', async () => {
  await enterPartner('911101085923662400');
  await press('开始核查');
  await press('请顾问核查 · ¥198');
  expect(await screen.findByText('青禾设计 911101085923662400')).toBeOnTheScreen();
});
