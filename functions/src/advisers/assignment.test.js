import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { grantAdviserRole, listAdviserLoads, reassignClient, removeAdviserRole } from './index.js';
import { createServer } from '../../../dev/backend/server.js';
import { publish as publishServices } from '../../../scripts/publishers/services.js';
import { placeOrder, sendMessage } from '../../../test/support/advisers.js';
import { createCompany } from '../../../test/support/company.js';
import { findRecord } from '../platform/documents.js';
import { auth, db } from '../platform/firebase.js';

const server = createServer();

beforeAll(publishServices);

afterEach(async () => {
  for (const collection of ['Profile', 'Company'])
    await db.recursiveDelete(db.collection(collection));
});

async function createAdviser(displayName = '林悦') {
  const adviser = await server.createUser({ profile: { displayName } });
  await grantAdviserRole(adviser.id);
  return adviser;
}

const readAdvisorId = async (path) => (await findRecord(db.doc(path))).advisorId;
const runScript = (...scriptArguments) =>
  promisify(execFile)(process.execPath, ['scripts/manage-adviser.js', ...scriptArguments], {
    env: process.env,
  });

test('a new user gets an adviser and a thread with them', async () => {
  const adviser = await createAdviser();
  const user = await server.createUser();
  expect(await findRecord(db.doc(`Thread/user_${user.id}`))).toMatchObject({
    advisorId: adviser.id,
    advisorName: '林悦',
  });
});

test('a new user gets the least loaded adviser', async () => {
  await createAdviser();
  await server.createUser();
  await server.createUser();
  const newAdviser = await createAdviser();
  const user = await server.createUser();
  expect(await readAdvisorId(`Profile/${user.id}`)).toBe(newAdviser.id);
});

test('a user keeps their adviser when a less loaded one joins', async () => {
  const adviser = await createAdviser();
  const user = await server.createUser();
  await createAdviser();
  await sendMessage(user, `user_${user.id}`, { text: '你好' });
  expect(await readAdvisorId(`Thread/user_${user.id}`)).toBe(adviser.id);
});

test('an adviser is not their own adviser', async () => {
  const adviser = await createAdviser();
  expect(await readAdvisorId(`Profile/${adviser.id}`)).toBeNull();
});

test('with no adviser, a message is kept in a waiting thread', async () => {
  const user = await server.createUser();
  await sendMessage(user, `user_${user.id}`, { text: '有人吗' });
  expect(await findRecord(db.doc(`Thread/user_${user.id}`))).toMatchObject({
    advisorId: null,
    lastMessage: { text: '有人吗' },
  });
});

test('a granted adviser picks up waiting users, companies, orders and threads', async () => {
  const admin = await server.createUser({ role: 'admin' });
  const companyId = await createCompany(admin);
  const orderId = await placeOrder(admin, { serviceId: 'payroll', companyId });
  const { id } = await createAdviser();
  const paths = [
    `Thread/user_${admin.id}`,
    `Company/${companyId}`,
    `ServiceOrder/${orderId}`,
    `Thread/order_${orderId}`,
  ];
  expect(await Promise.all(paths.map(readAdvisorId))).toEqual([id, id, id, id]);
});

test('a company’s admin cannot be made an adviser', async () => {
  const admin = await server.createUser({ role: 'admin' });
  await createCompany(admin);
  await expect(grantAdviserRole(admin.id)).rejects.toThrow('use a separate staff account');
});

test("a wallet's owner is refused the adviser role", async () => {
  const user = await server.createUser();
  await db.doc(`Wallet/${user.id}`).set({ ownerId: user.id });
  await expect(grantAdviserRole(user.id)).rejects.toThrow('owns a wallet');
});

test('an adviser cannot delete their account', async () => {
  const adviser = await createAdviser();
  expect(await adviser.call('listDeletionBlockers')).toEqual([{ code: 'adviser_role' }]);
});

describe('removing the role', () => {
  test('spreads the clients over the other advisers', async () => {
    const leavingAdviser = await createAdviser();
    for (let index = 0; index < 3; index += 1) await server.createUser();
    await createAdviser();
    await createAdviser();
    await removeAdviserRole(leavingAdviser.id);
    // Three users and the three present or former advisers are clients.
    expect((await listAdviserLoads()).map(({ clientCount }) => clientCount)).toEqual([3, 3]);
  });

  test('makes the orders wait when no other adviser exists', async () => {
    const adviser = await createAdviser();
    const orderId = await placeOrder(await server.createUser(), {
      serviceId: 'legal-consultation',
    });
    await removeAdviserRole(adviser.id);
    expect(await readAdvisorId(`ServiceOrder/${orderId}`)).toBeNull();
  });

  test('ends the former adviser’s access at once', async () => {
    const adviser = await createAdviser();
    const user = await server.createUser();
    await removeAdviserRole(adviser.id);
    await expect(sendMessage(adviser, `user_${user.id}`, { text: '你好' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test('a client cannot be reassigned to somebody who is no adviser', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  await expect(reassignClient(`Profile/${user.id}`, otherUser.id)).rejects.toThrow(
    'is not an adviser',
  );
});

describe('the operator script', () => {
  test('grants the role as a custom claim', async () => {
    const user = await server.createUser();
    await runScript('grant', user.id);
    expect((await auth.getUser(user.id)).customClaims).toEqual({ role: 'adviser' });
  });

  test('reassigns one client', async () => {
    await createAdviser();
    const user = await server.createUser();
    const newAdviser = await createAdviser();
    await runScript('reassign', `Profile/${user.id}`, newAdviser.id);
    expect(await readAdvisorId(`Thread/user_${user.id}`)).toBe(newAdviser.id);
  });

  test('prints its usage for a missing argument', async () => {
    await expect(runScript('remove')).rejects.toThrow('Usage:');
  });
});
