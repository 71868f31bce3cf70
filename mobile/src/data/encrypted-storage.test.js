import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEncryptedStorage } from './encrypted-storage';

const createStorageWithNewKey = () =>
  createEncryptedStorage({ getItem: async () => null, setItem: async () => {} });

test('the last of several concurrent writes wins', async () => {
  const storage = createStorageWithNewKey();
  await Promise.all(['一', '二', '三'].map((value) => storage.setItem('item', value)));
  expect(await storage.getItem('item')).toBe('三');
});

test('a value that no longer decrypts is removed', async () => {
  await createStorageWithNewKey().setItem('item', 'value');
  expect(await createStorageWithNewKey().getItem('item')).toBeNull();
  expect(await AsyncStorage.getItem('item')).toBeNull();
});
