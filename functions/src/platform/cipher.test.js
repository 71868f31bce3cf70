import { createCipher } from './cipher.js';

const createKey = (version) => `${version}:${Buffer.alloc(32, version).toString('base64')}`;
const cipher = createCipher(createKey(1));
const FIELDS = { monthlyWageFen: 100 };

test('the same fields encrypt differently each time', () => {
  expect(cipher.encryptFields('Profile/a', FIELDS)).not.toBe(
    cipher.encryptFields('Profile/a', FIELDS),
  );
});

test('a ciphertext copied to another document does not decrypt', () => {
  const encrypted = cipher.encryptFields('Profile/a', FIELDS);
  expect(() => cipher.decryptFields('Profile/b', encrypted)).toThrow('unable to authenticate data');
});

test('data under an older key decrypts after a rotation', () => {
  const rotatedCipher = createCipher(`${createKey(2)},${createKey(1)}`);
  expect(
    rotatedCipher.decryptFields('Profile/a', cipher.encryptFields('Profile/a', FIELDS)),
  ).toEqual(FIELDS);
});

test('a key of the wrong length is refused', () => {
  expect(() => createCipher('1:c2hvcnQ=').encryptFields('Profile/a', FIELDS)).toThrow(/32 bytes/);
});
