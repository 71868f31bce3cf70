import { readFileSync } from 'node:fs';

import { createServer } from '../dev/backend/server.js';
import { auth, db } from '../functions/src/platform/firebase.js';
import { auditLedger } from '../scripts/lib/audit-ledger.js';

const readFixture = (name) =>
  JSON.parse(readFileSync(`test/fixtures/stored-data-v1/${name}.json`, 'utf8'));

const documents = Object.entries(readFixture('server'));
const userIds = readFixture('user-ids');
const server = createServer();

beforeAll(async () => {
  const writer = db.bulkWriter();
  for (const [path, fields] of documents) writer.set(db.doc(path), fields);
  await writer.close();
});

describe('server data of format 1', () => {
  test('carries its format version on every document', () => {
    expect(
      documents.filter(([, fields]) => fields.formatVersion !== 1).map(([path]) => path),
    ).toEqual([]);
  });

  test('decrypts whole', () => {
    const encryptedDocuments = documents.filter(([, fields]) => fields.encrypted);
    const plaintexts = encryptedDocuments.map(([path, { encrypted }]) =>
      server.cipher.decryptBytes(path, encrypted),
    );
    expect(plaintexts.length).toBeGreaterThan(50);
  });

  test("gives the employee's Profile back", async () => {
    const input = { collection: 'Profile', ids: [userIds.employee] };
    expect(await server.callAs(userIds.employee, 'readRecords', input)).toMatchObject([
      { displayName: '陈明', birthDate: '1985-06-15', monthlyWageFen: 20_000_00 },
    ]);
  });

  test('meets the ledger invariants', async () => {
    expect(await auditLedger()).toEqual({ companyCount: 2, violations: [] });
  });
});

describe('deleting an account', () => {
  test.each([
    ['employee', 'wallet_balance'],
    ['admin', 'company_last_admin'],
    ['adviser', 'adviser_role'],
  ])('of the %s is blocked by %s', async (name, code) => {
    expect(await server.callAs(userIds[name], 'listDeletionBlockers')).toContainEqual(
      expect.objectContaining({ code }),
    );
    await expect(server.callAs(userIds[name], 'deleteAccount')).rejects.toMatchObject({
      code: 'deletion_blocked',
    });
  });

  test('leaves no document that names the user', async () => {
    await auth.createUser({ uid: userIds.freelancer });
    await server.callAs(userIds.freelancer, 'deleteAccount');
    const snapshots = await db.getAll(...documents.map(([path]) => db.doc(path)));
    const remainingPaths = snapshots
      .filter(
        (snapshot) =>
          snapshot.exists &&
          JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(userIds.freelancer),
      )
      .map((snapshot) => snapshot.ref.path);
    expect(remainingPaths).toEqual([]);
  });
});
