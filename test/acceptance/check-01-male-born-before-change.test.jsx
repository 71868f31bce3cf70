import { screen } from '@testing-library/react-native';

import { createUser } from '../support/app';
import { enterMaleBirthDate } from '../support/calculators';

test('a man born on 1964-06-15 retires at 60 on 2024-06-15, with no delay', async () => {
  await enterMaleBirthDate('1964-06-15', { user: await createUser() });
  expect(await screen.findByText('2024年6月15日')).toBeOnTheScreen();
  expect(screen.getByText('60岁')).toBeOnTheScreen();
  expect(screen.getByText('不延迟')).toBeOnTheScreen();
});
