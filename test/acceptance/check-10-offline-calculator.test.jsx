import { screen } from '@testing-library/react-native';
import { POLICY_TABLES } from '@xincheng/domain';

import {
  launchApp,
  openField,
  openRoute,
  press,
  setOnline,
  typeText,
  waitForMirror,
} from '../support/app';
import { writeDocuments } from '../support/emulator-data';

async function enterBeijingWage(projectId) {
  const services = await launchApp({ projectId });
  await openRoute('Salary');
  await typeText('税前月薪', '30000');
  await openField('城市');
  await press('北京');
  return services;
}

test('the salary calculator works on a first launch without a network', async () => {
  await setOnline(false);
  await enterBeijingWage();
  expect(await screen.findByText('−3,153.00')).toBeOnTheScreen();
});

test('offline, the salary calculator uses the published row from the cache', async () => {
  const projectId = `demo-${Date.now()}`;
  const [beijingRow] = POLICY_TABLES.CityPolicy.bundledRows;
  await writeDocuments(
    { 'CityPolicy/110000_2026-07': { ...beijingRow, medicalAddOnFen: 7_77 } },
    projectId,
  );
  const services = await enterBeijingWage(projectId);
  await waitForMirror(services, '"medicalAddOnFen":777');

  await setOnline(false);
  await enterBeijingWage(projectId);
  expect(await screen.findByText('−3,157.77')).toBeOnTheScreen();
});
