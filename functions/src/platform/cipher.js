import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function parseKeys(keyList) {
  return keyList.split(',').map((entry) => {
    const [version, base64Key = ''] = entry.trim().split(':');
    const key = Buffer.from(base64Key, 'base64');
    if (key.length !== KEY_BYTES) {
      throw new Error(`Each entry of keyList must be "<version>:<${KEY_BYTES} bytes as base64>"`);
    }
    return { version, key };
  });
}

/**
 * Creates the AES-256-GCM cipher of stored data. `keyList` is `<version>:<base64 key>` entries
 * separated by commas: the first encrypts, and all decrypt. The document path is the associated
 * data, so a ciphertext copied to another document does not decrypt.
 */
export function createCipher(keyList) {
  let parsedKeys;
  const getKeys = () => (parsedKeys ??= parseKeys(keyList));

  function encryptBytes(path, plaintext) {
    const [{ version, key }] = getKeys();
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(path));
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return `${version}:${Buffer.concat(parts).toString('base64')}`;
  }

  function decryptBytes(path, ciphertext) {
    const [version, base64] = ciphertext.split(':');
    const entry = getKeys().find((candidate) => candidate.version === version);
    if (!entry) throw new Error(`No encryption key has version ${version}, needed by ${path}`);
    const bytes = Buffer.from(base64, 'base64');
    const decipher = createDecipheriv(ALGORITHM, entry.key, bytes.subarray(0, NONCE_BYTES))
      .setAAD(Buffer.from(path))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    const plaintext = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    return Buffer.concat([plaintext, decipher.final()]);
  }

  /** Returns the value of a document's `encrypted` field that holds `fields`. */
  function encryptFields(path, fields) {
    return encryptBytes(path, Buffer.from(JSON.stringify(fields)));
  }

  /** Returns the fields inside a document's `encrypted` field, or {} when it has none. */
  function decryptFields(path, encrypted) {
    return encrypted ? JSON.parse(decryptBytes(path, encrypted).toString()) : {};
  }

  /** Returns `record` with its `encrypted` field replaced by the fields inside. */
  function decryptRecord(path, { encrypted, ...plainFields }) {
    return { ...plainFields, ...decryptFields(path, encrypted) };
  }

  return { encryptBytes, decryptBytes, encryptFields, decryptFields, decryptRecord };
}
