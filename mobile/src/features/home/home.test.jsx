import { screen } from '@testing-library/react-native';

import { createUser, launchApp, press, typeText } from '../../../../test/support/app';
import { createCompany } from '../../../../test/support/company';

async function pressCityChip(coordinates) {
  const { location } = await launchApp({ user: await createUser() });
  if (coordinates) location.getCoordinates.mockResolvedValue(coordinates);
  await press('选择城市');
}

test('the city comes from the location', async () => {
  await pressCityChip({ latitude: 30.25, longitude: 120.16 });
  expect(await screen.findByRole('button', { name: '杭州' })).toBeOnTheScreen();
});

test('a denied location leads to the picker, which searches pinyin', async () => {
  await pressCityChip();
  await screen.findByText('未获得定位权限，请在下方选择城市。');
  await typeText('搜索城市或拼音', 'chengd');
  expect(screen.getByRole('button', { name: '成都' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '北京' })).toBeNull();
});

test('a location far from every city leads to the picker', async () => {
  await pressCityChip({ latitude: 39.47, longitude: 75.99 });
  expect(await screen.findByText(/^附近没有已收录的城市/)).toBeOnTheScreen();
});

test('the eye button hides every amount', async () => {
  await launchApp({
    user: await createUser({ profile: { cityCode: '110000', monthlyWageFen: 20_000_00 } }),
  });
  await screen.findAllByText(/¥/);
  await press('隐藏金额');
  expect(screen.queryByText(/¥/)).toBeNull();
});

test('the countdown keeps a saved input that the Profile does not hold', async () => {
  const profile = { birthDate: '1990-01-01', gender: 'female', category: 'flexible' };
  await launchApp({ user: await createUser({ profile }) });
  await press(/距法定退休/);
  await press(/按原 50 岁退休计算/, 'switch');
  await press('保存测算');
  await press('返回');
  expect(await screen.findByText('2045年1月 · 55岁退休')).toBeOnTheScreen();
});

test('a freelancer gets the labor fee calculator instead of a payslip', async () => {
  await launchApp({ user: await createUser({ profile: { category: 'flexible' } }) });
  await press(/劳务报酬/);
  expect(await screen.findByLabelText('税前报酬')).toBeOnTheScreen();
});

test('a new admin is led to create a company', async () => {
  await launchApp({ user: await createUser({ role: 'admin' }) });
  await press('创建企业');
  expect(await screen.findByLabelText('统一社会信用代码')).toBeOnTheScreen();
});

test('an admin sees the company’s funds', async () => {
  const user = await createUser({ role: 'admin' });
  await createCompany(user, { name: '远帆物流' });
  await launchApp({ user });
  expect(await screen.findByText('远帆物流 · 在职 0 人')).toBeOnTheScreen();
});
