import { createServer } from '../../../dev/backend/server.js';
import { auth, db } from '../platform/firebase.js';

const server = createServer();

const readProfile = (reader, userId) =>
  reader.call('readRecords', { collection: 'Profile', ids: [userId] });
const editProfile = (editor, recordId, patch) =>
  editor.edit({ collection: 'Profile', action: 'update', recordId, patch });

describe('createProfile', () => {
  test('sets the chosen role as a custom claim', async () => {
    const user = await server.createUser({ role: 'admin' });
    expect((await auth.getUser(user.id)).customClaims).toEqual({ role: 'admin' });
  });

  test('refuses the adviser role', async () => {
    await expect(server.createUser({ role: 'adviser' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('keeps the stored role on a repeat call', async () => {
    const user = await server.createUser({ role: 'individual' });
    await user.call('createProfile', { role: 'admin', termsVersion: '2027-01-10' });
    expect((await auth.getUser(user.id)).customClaims).toEqual({ role: 'individual' });
  });

  test('refuses a caller who is signed out', async () => {
    await expect(server.callAs(null, 'createProfile')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('a Profile edit', () => {
  test('keeps the encrypted fields that it does not name', async () => {
    const user = await server.createUser({ profile: { birthDate: '1985-06-15' } });
    await editProfile(user, user.id, { monthlyWageFen: 1234567 });
    expect(await readProfile(user, user.id)).toMatchObject([
      { birthDate: '1985-06-15', monthlyWageFen: 1234567 },
    ]);
  });

  test('stores no wage or birth date in clear', async () => {
    const user = await server.createUser({
      profile: { birthDate: '1985-06-15', monthlyWageFen: 1234567 },
    });
    const storedJson = JSON.stringify((await db.doc(`Profile/${user.id}`).get()).data());
    expect(storedJson).not.toMatch(/1985-06-15|1234567/);
  });

  test.each([
    { role: 'adviser' },
    { advisorId: 'someone' },
    { birthDate: '2999-01-01' },
    { monthlyWageFen: -1 },
  ])('refuses %j', async (patch) => {
    const user = await server.createUser();
    await expect(editProfile(user, user.id, patch)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test("refuses another user's Profile", async () => {
    const [owner, other] = await Promise.all([server.createUser(), server.createUser()]);
    await expect(editProfile(other, owner.id, { displayName: 'x' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test("readRecords refuses another user's Profile", async () => {
  const [owner, other] = await Promise.all([server.createUser(), server.createUser()]);
  await expect(readProfile(other, owner.id)).rejects.toMatchObject({ code: 'forbidden' });
});

describe('linkWechat', () => {
  test('lets the second WeChat account sign in as the same user', async () => {
    const user = await server.createUser();
    await user.call('linkWechat', { code: 'second-account' });
    const { customToken } = await server.callAs(null, 'signInWithWechat', {
      code: 'second-account',
    });
    expect(JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid).toBe(user.id);
  });

  test('refuses a WeChat account that belongs to another user', async () => {
    const [owner, other] = await Promise.all([server.createUser(), server.createUser()]);
    await expect(other.call('linkWechat', { code: owner.wechatCode })).rejects.toMatchObject({
      code: 'provider_in_use',
    });
  });
});
