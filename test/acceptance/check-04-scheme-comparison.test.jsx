import { screen } from '@testing-library/react-native';

import { createUser, launchApp, openRoute } from '../support/app';

test('the comparison shows three bar groups with non-zero values', async () => {
  await launchApp({
    user: await createUser({ profile: { cityCode: '110000', monthlyWageFen: 12_116_00 } }),
  });
  await openRoute('SchemeComparison');
  const groups = await screen.findAllByRole('img', { name: /新农合/ });
  expect(groups.map((group) => group.props['aria-label'])).toEqual([
    '每月自己缴: 职工 ¥1,275, 居民 ¥400, 新农合 ¥150',
    '每月养老金: 职工 ¥4,083, 居民 ¥1,591, 新农合 ¥1,151',
    '住院报销比例: 职工 84.1%, 居民 66%, 新农合 66%',
  ]);
});
