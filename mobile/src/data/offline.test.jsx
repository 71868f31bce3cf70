import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@xincheng/domain';

import {
  createUser,
  launchApp,
  openRoute,
  pickDate,
  press,
  setDeviceDate,
  setOnline,
  typeText,
  waitForMirror,
} from '../../../test/support/app';
import { BEIJING_PROFILE } from '../../../test/support/calculators';
import { readDocuments, writeDocuments } from '../../../test/support/emulator-data';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const readCalculations = (user) => readDocuments('Calculation', ['ownerId', '==', user.id]);

test('an offline edit survives a restart and a week without network, then syncs once', async () => {
  const user = await createUser({ profile: BEIJING_PROFILE });
  await waitForMirror(await launchApp({ user }), '1985-06-15');
  await setOnline(false);
  await openRoute('Retirement');
  await press('保存测算');
  await screen.findByText('已保存到测算记录');

  setDeviceDate(new Date(Date.now() + WEEK_MS));
  await launchApp();
  await openRoute('SavedCalculations');
  await screen.findByText('退休年龄 · 待同步');
  expect(await readCalculations(user)).toHaveLength(0);

  await setOnline(true);
  await waitFor(() => expect(screen.queryByText(/待同步/)).toBeNull());
  expect(await readCalculations(user)).toHaveLength(1);
});

test('a refused edit shows a banner until it is discarded', async () => {
  const user = await createUser({ profile: BEIJING_PROFILE });
  await launchApp({ user });
  await openRoute('Retirement');
  await press('保存测算');
  await waitFor(async () => expect(await readCalculations(user)).toHaveLength(1));
  const [{ id }] = await readCalculations(user);
  await openRoute('SavedCalculations');
  await screen.findByText(/^退休年龄 · 今天/);
  await setOnline(false);
  await press('删除这条测算');
  await press('删除');

  await writeDocuments({ [`Calculation/${id}`]: { ownerId: 'another-user' } });
  await setOnline(true);
  await press('处理');
  await press('放弃修改');
  await waitFor(() => expect(screen.queryByText('1 项修改未能同步')).toBeNull());
});

test('an edit that gets no answer shows a banner until it is sent', async () => {
  const { firebase } = await launchApp({ user: await createUser({ profile: BEIJING_PROFILE }) });
  await openRoute('Retirement');
  firebase.callFunction.mockRejectedValueOnce(new AppError('unreachable', 'No answer'));
  await press('保存测算');
  await screen.findByText('连不上服务器，1 项修改会自动重试');
  await press('重试');
  await waitFor(() => expect(screen.queryByText(/^连不上服务器/)).toBeNull());
});

test('Firestore, the device and the function logs hold no wage or birth date in clear', async () => {
  const user = await createUser({ profile: { cityCode: '110000', gender: 'male' } });
  const services = await launchApp({ user });
  await openRoute('Profile');
  await pickDate('出生日期', '1983-09-27');
  await typeText('税前月薪', '23456.78');
  await press('保存');
  for (const routeName of ['Salary', 'Retirement']) {
    await openRoute(routeName);
    await press('保存测算');
  }
  await waitFor(async () => expect(await readCalculations(user)).toHaveLength(2));
  await waitForMirror(services, '2345678');

  const rawData = JSON.stringify([
    await readDocuments('Profile', ['ownerId', '==', user.id]),
    await readDocuments('EditReceipt', ['ownerId', '==', user.id]),
    await readCalculations(user),
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    readFileSync(process.env.XINCHENG_EMULATOR_LOG, 'utf8'),
  ]);
  expect(rawData.match(/1983-09-27|\b2345678\b|23,?456\.78/g)).toBeNull();
});
