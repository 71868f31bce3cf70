import { createServer } from '../../../dev/backend/server.js';
import { createCompany } from '../../../test/support/company.js';
import { db } from '../platform/firebase.js';

const server = createServer();
const collection = 'PartnerCheck';

let admin;

function createCheck(fields, user = admin) {
  const patch = {
    companyId: admin.companyId,
    name: '青禾设计',
    creditCode: '911101085923662400',
    answers: {},
    ...fields,
  };
  return user.edit({ collection, action: 'create', patch });
}
const readCheck = async (id) => (await db.collection(collection).doc(id).get()).data();

beforeAll(async () => {
  admin = await server.createUser({ role: 'admin' });
  await createCompany(admin);
});

test('scores the answers on the server', async () => {
  const recordId = await createCheck();
  const patch = { answers: { registration: 'clear', penalty: 'found' } };
  await admin.edit({ collection, action: 'update', recordId, patch });
  expect(await readCheck(recordId)).toMatchObject({ score: 20, level: 'medium' });
});

test.each([[{ score: 100 }], [{ creditCode: '9111010859236624' }]])(
  'refuses %j',
  async (fields) => {
    await expect(createCheck(fields)).rejects.toMatchObject({ code: 'invalid_input' });
  },
);

test('accepts a genuine early code that fails its checksum', async () => {
  const recordId = await createCheck({ creditCode: '91350100M0001TGQXM' });
  expect((await readCheck(recordId)).level).toBe('incomplete');
});

test('refuses to create a check for another company', async () => {
  await expect(createCheck({}, await server.createUser())).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each(['update', 'delete'])('refuses an outsider’s %s', async (action) => {
  const outsider = await server.createUser();
  const request = outsider.edit({ collection, action, recordId: await createCheck(), patch: {} });
  await expect(request).rejects.toMatchObject({ code: 'forbidden' });
});

test('deletes a check for an admin', async () => {
  const recordId = await createCheck();
  await admin.edit({ collection, action: 'delete', recordId });
  expect(await readCheck(recordId)).toBeUndefined();
});
