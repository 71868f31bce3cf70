import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../support/app';
import { enterMaleBirthDate } from '../support/calculators';
import { readDocuments } from '../support/emulator-data';

test('a future birth date gets an inline error and cannot be saved', async () => {
  const user = await createUser();
  await enterMaleBirthDate('2999-01-01', { user });
  expect(await screen.findByText('出生日期不能晚于今天')).toBeOnTheScreen();

  const saveButton = screen.getByRole('button', { name: '保存测算' });
  fireEvent.press(saveButton);
  expect(saveButton).toBeDisabled();
  expect(await readDocuments('Calculation', ['ownerId', '==', user.id])).toEqual([]);
});
