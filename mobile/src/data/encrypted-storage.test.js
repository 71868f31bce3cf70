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

describe('a key that cannot be read', () => {
  const createNativeError = (code) => Object.assign(new Error('Cannot read the key'), { code });

  /** Stores one item and returns the secure store that holds its key. */
  async function storeItem() {
    let storedKey = null;
    const secureStore = {
      getItem: jest.fn(async () => storedKey),
      setItem: async (name, value) => (storedKey = value),
    };
    await createEncryptedStorage(secureStore).setItem('item', 'value');
    return secureStore;
  }

  test('resets the storage when it never decrypts', async () => {
    const secureStore = await storeItem();
    secureStore.getItem.mockRejectedValue(createNativeError('ERR_DECRYPT'));
    expect(await createEncryptedStorage(secureStore).getItem('item')).toBeNull();
  });

  test.each([
    ['ERR_DECRYPT', 1],
    ['ERR_KEY_CHAIN', 5],
  ])('loses nothing when %s stops after %i reads', async (code, failureCount) => {
    const secureStore = await storeItem();
    for (let index = 0; index < failureCount; index += 1) {
      secureStore.getItem.mockRejectedValueOnce(createNativeError(code));
    }
    expect(await createEncryptedStorage(secureStore).getItem('item')).toBe('value');
  });
});
