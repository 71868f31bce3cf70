import { screen } from '@testing-library/react-native';

import { createUser } from '../support/app';
import { enterMaleBirthDate } from '../support/calculators';

test('a man born on 1970-01-10 retires 16 months later, on 2031-05-10', async () => {
  await enterMaleBirthDate('1970-01-10', { user: await createUser() });
  expect(await screen.findByText('2031年5月10日')).toBeOnTheScreen();
  expect(screen.getByText('16个月')).toBeOnTheScreen();
});
