import { screen } from '@testing-library/react-native';

import { createUser, launchApp, openRoute, press, typeText } from '../support/app';
import { BEIJING_PROFILE } from '../support/calculators';

test('a target of 6,000 against an estimate of 4,000 shows a gap of 2,000 and a saving', async () => {
  await launchApp({ user: await createUser({ profile: BEIJING_PROFILE }) });
  await openRoute('PensionGap');
  await press('如果从现在起不再缴费', 'switch');
  // 12,049 × 20 × 1% = 2,409.80, and 186,053.40 ÷ 117 = 1,590.20.
  await typeText('税前月薪', '12116');
  await typeText('已缴年限', '20');
  await typeText('个人账户余额', '186053.40');
  await typeText('期望月收入', '6000');

  expect(await screen.findByText('¥4,000/月')).toBeOnTheScreen();
  expect(screen.getByText('¥2,000/月')).toBeOnTheScreen();
  expect(screen.getByText('要补上缺口，每月需多存')).toBeOnTheScreen();
});
