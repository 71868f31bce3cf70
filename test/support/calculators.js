import { launchApp, openRoute, pickDate, press } from './app';

export const BEIJING_PROFILE = {
  cityCode: '110000',
  birthDate: '1985-06-15',
  gender: 'male',
  category: 'employee',
};

/** Opens the retirement calculator and enters a male employee's birth date. */
export async function enterMaleBirthDate(birthDate, launchOptions) {
  const services = await launchApp(launchOptions);
  await openRoute('Retirement');
  await press('男', 'radio');
  await pickDate('出生日期', birthDate);
  return services;
}
