import { createHash, randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import device from './fixtures/stored-data-v1/device.json';
import userIds from './fixtures/stored-data-v1/user-ids.json';
import { launchApp, openRoute, secureStore, setOnline } from './support/app';
import { writeDocuments } from './support/emulator-data';

/** Restores the device of the fixture's employee and starts the app on it without a network. */
async function launchStoredDevice() {
  const { 'storage-key': storageKey, ...items } = device;
  await secureStore.setItem('storage-key', storageKey);
  await AsyncStorage.multiSet(Object.entries(items));

  const wechatCode = randomUUID();
  const identityId = createHash('sha256').update(wechatCode).digest('hex');
  await writeDocuments({ [`WechatIdentity/${identityId}`]: { ownerId: userIds.employee } });
  await setOnline(false);
  await launchApp({ user: { wechatCode } });
}

describe('device data of format 1', () => {
  test('shows its queued edit', async () => {
    await launchStoredDevice();
    expect(await screen.findByRole('heading', { name: '陈小明' })).toBeOnTheScreen();
  });

  test('shows its mirrored records', async () => {
    await launchStoredDevice();
    await openRoute('SavedCalculations');
    expect(await screen.findByText('2048年6月15日退休')).toBeOnTheScreen();
  });

  test('keeps its preferences', async () => {
    await launchStoredDevice();
    await openRoute('Settings');
    expect(await screen.findByRole('radio', { name: '深色' })).toBeChecked();
  });
});
