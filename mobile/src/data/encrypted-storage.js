import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT_VERSION } from '@xincheng/domain';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const KEY_NAME = 'storage-key';
const KEY_RETRY_DELAY_MS = 500;
// The code of Android's DecryptException, which also wraps a Keystore that is briefly unavailable.
const DECRYPT_ERROR_CODE = 'ERR_DECRYPT';
const MAX_DECRYPT_FAILURE_COUNT = 4;

/** On Android, `fromCombined` takes only bytes, although its type also allows base64. */
function decodeBase64(base64) {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/**
 * Resolves to the stored key, or to null if there is none or it repeatedly fails to decrypt. Any
 * other error, such as a locked keychain, is retried without limit: a rejection would make Firebase
 * Auth start signed out, and a change of user clears the previous user's data.
 */
async function readStoredKey(secureStore) {
  let decryptFailureCount = 0;
  while (decryptFailureCount < MAX_DECRYPT_FAILURE_COUNT) {
    try {
      return await secureStore.getItem(KEY_NAME);
    } catch (error) {
      if (error.code === DECRYPT_ERROR_CODE) decryptFailureCount += 1;
      await new Promise((resolve) => setTimeout(resolve, KEY_RETRY_DELAY_MS));
    }
  }
  return null;
}

async function loadKey(secureStore) {
  const storedKey = await readStoredKey(secureStore);
  if (storedKey) return AESEncryptionKey.import(storedKey, 'hex');
  const key = await AESEncryptionKey.generate();
  await secureStore.setItem(KEY_NAME, await key.encoded('hex'));
  return key;
}

/**
 * AsyncStorage with each value stored as `<format version>:<AES-GCM data as base64>`, under a key
 * held in `secureStore`. A value that no longer decrypts is removed.
 */
export function createEncryptedStorage(secureStore) {
  let key;
  let lastOperation = Promise.resolve();

  /** Encryption is asynchronous, so operations are chained to keep their order. */
  function runInOrder(operation) {
    const result = lastOperation.then(async () => {
      key ??= await loadKey(secureStore);
      return operation();
    });
    lastOperation = result.catch(() => {});
    return result;
  }

  async function readItem(name) {
    const storedValue = await AsyncStorage.getItem(name);
    if (storedValue === null) return null;
    try {
      const sealedData = AESSealedData.fromCombined(decodeBase64(storedValue.split(':')[1]));
      return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
    } catch {
      await AsyncStorage.removeItem(name);
      return null;
    }
  }

  async function writeItem(name, value) {
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(value), key);
    await AsyncStorage.setItem(name, `${FORMAT_VERSION}:${await sealedData.combined('base64')}`);
  }

  return {
    getItem: (name) => runInOrder(() => readItem(name)),
    setItem: (name, value) => runInOrder(() => writeItem(name, value)),
    removeItem: (name) => runInOrder(() => AsyncStorage.removeItem(name)),
    listNames: () => runInOrder(() => AsyncStorage.getAllKeys()),
  };
}
