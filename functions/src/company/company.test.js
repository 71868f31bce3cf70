import { createServer } from '../../../dev/backend/server.js';
import { addCompanyAdmin, COMPANY_FIELDS, createCompany } from '../../../test/support/company.js';
import { auth, db } from '../platform/firebase.js';

const server = createServer();

const readDocument = async (path) => (await db.doc(path).get()).data();
const readCompany = (admin) => readDocument(`Company/${admin.companyId}`);
const createInvite = (admin) => admin.call('createAdminInvite', { companyId: admin.companyId });
const removeAdmin = (caller, { id, companyId }) =>
  caller.call('removeCompanyAdmin', { companyId, adminId: id });
const expectError = (promise, code) => expect(promise).rejects.toMatchObject({ code });

async function createAdmin(options) {
  const admin = await server.createUser(options);
  await createCompany(admin);
  return admin;
}

async function createTwoAdmins() {
  const founder = await createAdmin({ profile: { displayName: '王芳' } });
  const coAdmin = await server.createUser();
  await addCompanyAdmin(founder, coAdmin);
  return { founder, coAdmin };
}

describe('createCompany', () => {
  test('starts with the caller as only admin, no employees and no funds', async () => {
    const admin = await createAdmin();
    expect(await readCompany(admin)).toMatchObject({
      name: '云杉科技',
      adminIds: [admin.id],
      inviteEpoch: 0,
      headcount: 0,
      fundedFen: 0,
    });
  });

  test('makes an individual an admin', async () => {
    const { id, companyId } = await createAdmin({ role: 'individual' });
    expect(await readDocument(`Profile/${id}`)).toMatchObject({ role: 'admin', companyId });
    expect((await auth.getUser(id)).customClaims).toEqual({ role: 'admin' });
  });

  test.each([
    [{ creditCode: '91440300192317458' }, 'invalid_input'],
    [{ creditCode: '91440300192317458G' }, 'company_checksum_unconfirmed'],
    [{ foundedOn: '2999-01-01' }, 'invalid_input'],
    [{ fundedFen: 100 }, 'invalid_input'],
  ])('refuses %j', async (fields, code) => {
    await expectError(createCompany(await server.createUser(), fields), code);
  });

  test('accepts a checksum mismatch once it is confirmed', async () => {
    const admin = await server.createUser();
    await createCompany(admin, { creditCode: '91350100M0001TGQXM', isChecksumConfirmed: true });
    expect((await readCompany(admin)).creditCode).toBe('91350100M0001TGQXM');
  });

  test('refuses a second company', async () => {
    await expectError(createCompany(await createAdmin()), 'company_already_joined');
  });

  test('refuses an adviser', async () => {
    const adviser = await server.createUser();
    await db.doc(`Profile/${adviser.id}`).update({ role: 'adviser' });
    await expectError(createCompany(adviser), 'forbidden');
  });
});

describe('a Company edit', () => {
  const editCompany = (editor, recordId, fields) =>
    editor.edit({
      collection: 'Company',
      action: 'update',
      recordId,
      patch: { ...COMPANY_FIELDS, ...fields },
    });

  test('changes the details', async () => {
    const admin = await createAdmin();
    await editCompany(admin, admin.companyId, { name: '云杉数科' });
    expect((await readCompany(admin)).name).toBe('云杉数科');
  });

  test.each([{ fundedFen: 1 }, { adminIds: ['someone'] }])('refuses %j', async (fields) => {
    const admin = await createAdmin();
    await expectError(editCompany(admin, admin.companyId, fields), 'invalid_input');
  });

  test("refuses another company's admin", async () => {
    const [admin, outsider] = [await createAdmin(), await createAdmin()];
    await expectError(editCompany(outsider, admin.companyId, {}), 'forbidden');
  });
});

describe('an admin invite', () => {
  test('adds its holder to the admins', async () => {
    const { founder, coAdmin } = await createTwoAdmins();
    expect(await coAdmin.call('listCompanyAdmins', { companyId: founder.companyId })).toEqual([
      { id: founder.id, name: '王芳' },
      { id: coAdmin.id, name: null },
    ]);
  });

  test('is accepted in lower case with hyphens', async () => {
    const admin = await createAdmin();
    const code = (await createInvite(admin)).code.toLowerCase().replace(/.{4}/, '$&-');
    const user = await server.createUser();
    expect(await user.call('joinCompany', { code })).toEqual({ companyId: admin.companyId });
  });

  test('works once', async () => {
    const invite = await createInvite(await createAdmin());
    await (await server.createUser()).call('joinCompany', invite);
    const user = await server.createUser();
    await expectError(user.call('joinCompany', invite), 'company_invite_invalid');
  });

  test('expires', async () => {
    const admin = await createAdmin();
    const invite = await createInvite(admin);
    const { docs } = await db.collection('AdminInvite').where('ownerId', '==', admin.id).get();
    await docs[0].ref.update({ validUntil: '2020-01-01' });
    const user = await server.createUser();
    await expectError(user.call('joinCompany', invite), 'company_invite_invalid');
  });

  test('is voided when any admin is removed', async () => {
    const { founder, coAdmin } = await createTwoAdmins();
    const invite = await createInvite(founder);
    await removeAdmin(founder, coAdmin);
    await expectError(coAdmin.call('joinCompany', invite), 'company_invite_invalid');
  });

  test('cannot be tried an eleventh time in an hour', async () => {
    const user = await server.createUser();
    const guessCode = () => user.call('joinCompany', { code: 'AAAABBBBCCCC' });
    for (let index = 0; index < 10; index += 1) {
      await expectError(guessCode(), 'company_invite_invalid');
    }
    await expectError(guessCode(), 'company_invite_attempts');
  });
});

describe('removeCompanyAdmin', () => {
  test('advances the invite epoch', async () => {
    const { founder, coAdmin } = await createTwoAdmins();
    await removeAdmin(founder, coAdmin);
    expect(await readCompany(founder)).toMatchObject({ adminIds: [founder.id], inviteEpoch: 1 });
  });

  test('makes the removed admin an individual', async () => {
    const { founder, coAdmin } = await createTwoAdmins();
    await removeAdmin(founder, coAdmin);
    const profile = await readDocument(`Profile/${coAdmin.id}`);
    expect(profile).toMatchObject({ role: 'individual', companyId: null });
  });

  test('refuses to remove the last admin', async () => {
    const admin = await createAdmin();
    await expectError(removeAdmin(admin, admin), 'company_last_admin');
  });

  test("refuses to remove another company's admin", async () => {
    const { founder } = await createTwoAdmins();
    const { id } = await createAdmin();
    await expectError(removeAdmin(founder, { id, companyId: founder.companyId }), 'not_found');
  });

  test('leaves one admin when two remove each other at once', async () => {
    const { founder, coAdmin } = await createTwoAdmins();
    await Promise.allSettled([removeAdmin(founder, coAdmin), removeAdmin(coAdmin, founder)]);
    expect((await readCompany(founder)).adminIds).toHaveLength(1);
  });
});

test.each(['createAdminInvite', 'listCompanyAdmins', 'removeCompanyAdmin'])(
  '%s refuses a removed admin',
  async (name) => {
    const { founder, coAdmin } = await createTwoAdmins();
    await removeAdmin(founder, coAdmin);
    const input = { companyId: founder.companyId, adminId: founder.id };
    await expectError(coAdmin.call(name, input), 'forbidden');
  },
);

describe('account deletion', () => {
  test('is blocked for the last admin', async () => {
    expect(await (await createAdmin()).call('listDeletionBlockers')).toEqual([
      { code: 'company_last_admin', companyName: '云杉科技' },
    ]);
  });

  test('removes a co-admin from the company', async () => {
    const { founder, coAdmin } = await createTwoAdmins();
    await coAdmin.call('deleteAccount');
    expect(await readCompany(founder)).toMatchObject({ adminIds: [founder.id], inviteEpoch: 1 });
  });
});
