import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

// The part of expo-crypto that the app uses, on node:crypto. Sealed data is nonce, ciphertext, tag.

export { randomUUID } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const wrapKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const wrapData = (bytes) => ({ bytes, combined: async (encoding) => bytes.toString(encoding) });

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export const AESEncryptionKey = {
  generate: async () => wrapKey(randomBytes(32)),
  import: async (text, encoding) => wrapKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (!ArrayBuffer.isView(bytes))
      throw new TypeError('Android takes combined data only as bytes');
    return wrapData(Buffer.from(bytes));
  },
};

export async function digestStringAsync(algorithm, text) {
  return createHash(algorithm).update(text).digest('hex');
}

export async function aesEncryptAsync(plaintext, key) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  return wrapData(
    Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync({ bytes }, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const plaintext = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
  return new Uint8Array(Buffer.concat([plaintext, decipher.final()]));
}
