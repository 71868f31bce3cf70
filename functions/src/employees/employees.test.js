import { createServer } from '../../../dev/backend/server.js';
import {
  addEmployee,
  createCompany,
  deleteEmployee,
  recordLifeEvent,
  updateEmployee,
} from '../../../test/support/company.js';
import { db } from '../platform/firebase.js';

const server = createServer();
let admin;

const readCompany = async () => (await db.doc(`Company/${admin.companyId}`).get()).data();
const readEmployee = async (id, reader = admin) =>
  (await reader.call('readRecords', { collection: 'Employee', ids: [id] }))[0];
const expectError = (promise, code) => expect(promise).rejects.toMatchObject({ code });

async function listLifeEvents(employeeId) {
  const snapshot = await db.collection('LifeEvent').where('employeeId', '==', employeeId).get();
  return snapshot.docs.map((document) => document.data());
}

beforeEach(async () => {
  admin = await server.createUser();
  await createCompany(admin);
});

describe('adding an employee', () => {
  test('stores the identity digits only encrypted', async () => {
    const { id } = await addEmployee(admin, { idLast4: '038x' });
    expect((await db.doc(`Employee/${id}`).get()).get('idLast4')).toBeUndefined();
    expect((await readEmployee(id)).idLast4).toBe('038X');
  });

  test('makes the name, its initials and the number searchable by prefix', async () => {
    const { id } = await addEmployee(admin, { name: '曾明', employeeNumber: 'A7' });
    expect(await readEmployee(id)).toMatchObject({
      sortKey: 'z曾m明',
      searchKeys: ['', '曾', '曾明', 'a', 'a7', 'z', 'zm'],
    });
  });

  test('counts towards the headcount and the department', async () => {
    await addEmployee(admin, { department: '研发部' });
    await addEmployee(admin);
    expect(await readCompany()).toMatchObject({
      headcount: 2,
      departments: [{ name: '研发部', headcount: 1 }],
    });
  });

  test('refuses the same name and identity digits', async () => {
    await addEmployee(admin, { name: '张伟' });
    await expectError(addEmployee(admin, { name: '张伟' }), 'employee_duplicate');
  });

  test('accepts a namesake with the same digits and another number', async () => {
    await addEmployee(admin, { name: '张伟', employeeNumber: '1' });
    await addEmployee(admin, { name: '张伟', employeeNumber: '2' });
    expect((await readCompany()).headcount).toBe(2);
  });

  test('refuses a number that is taken', async () => {
    await addEmployee(admin, { employeeNumber: '1' });
    await expectError(addEmployee(admin, { employeeNumber: '1' }), 'employee_number_taken');
  });

  test.each([{ walletUserId: 'someone' }, { idLast4: '12' }, { probationEndDate: '2020-01-01' }])(
    'refuses %j',
    (fields) => expectError(addEmployee(admin, fields), 'invalid_input'),
  );
});

describe('editing an employee', () => {
  test('keeps the fields that the patch does not name', async () => {
    const { id } = await addEmployee(admin, { idLast4: '0012', department: '研发部' });
    await updateEmployee(admin, id, { name: '李雷' });
    expect(await readEmployee(id)).toMatchObject({
      name: '李雷',
      sortKey: 'l李l雷',
      idLast4: '0012',
      department: '研发部',
    });
  });

  test.each([
    { status: 'left' },
    { hasGrants: false },
    { companyId: 'other' },
    { isArchived: true },
  ])('refuses %j', async (patch) => {
    const { id } = await addEmployee(admin);
    await expectError(updateEmployee(admin, id, patch), 'invalid_input');
  });

  test('refuses a hire date after the last event', async () => {
    const { id } = await addEmployee(admin);
    await recordLifeEvent(admin, id, 'leave', { date: '2025-06-30' });
    const update = updateEmployee(admin, id, { hireDate: '2025-07-01' });
    await expectError(update, 'employee_hire_after_event');
  });
});

describe('a life-cycle event', () => {
  test('is stored and changes the status', async () => {
    const { id } = await addEmployee(admin, { status: 'probation' });
    await recordLifeEvent(admin, id, 'confirm', { note: '考核通过' });
    expect((await readEmployee(id)).status).toBe('active');
    expect(await listLifeEvents(id)).toMatchObject([{ kind: 'confirm', note: '考核通过' }]);
  });

  test('moves a transferred employee between departments', async () => {
    const { id } = await addEmployee(admin, { department: '研发部' });
    await recordLifeEvent(admin, id, 'transfer', { department: '产品部' });
    expect((await readCompany()).departments).toEqual([{ name: '产品部', headcount: 1 }]);
  });

  test('takes a leaver out of the headcount', async () => {
    await recordLifeEvent(admin, (await addEmployee(admin)).id, 'leave');
    expect((await readCompany()).headcount).toBe(0);
  });

  test('is refused when the status does not allow it', async () => {
    const { id } = await addEmployee(admin, { status: 'left' });
    await expectError(recordLifeEvent(admin, id, 'transfer'), 'employee_transition_refused');
  });

  test.each(['2023-02-28', '2999-01-01'])('is refused on %s', async (date) => {
    const { id } = await addEmployee(admin, { hireDate: '2023-03-01' });
    await expectError(recordLifeEvent(admin, id, 'leave', { date }), 'invalid_input');
  });
});

describe('deleting an employee', () => {
  async function archiveEmployee(walletFields) {
    const { id } = await addEmployee(admin);
    await db.doc(`Employee/${id}`).update(walletFields);
    await deleteEmployee(admin, id);
    return id;
  }

  test('removes the record with its events', async () => {
    const { id } = await addEmployee(admin);
    await recordLifeEvent(admin, id, 'transfer');
    await deleteEmployee(admin, id);
    expect(await readEmployee(id)).toBeUndefined();
    expect(await listLifeEvents(id)).toEqual([]);
  });

  test.each([{ hasGrants: true }, { walletUserId: 'someone' }])(
    'archives a record with %j',
    async (walletFields) => {
      expect((await readEmployee(await archiveEmployee(walletFields))).isArchived).toBe(true);
    },
  );

  test('lowers the headcount once when it is repeated', async () => {
    await deleteEmployee(admin, await archiveEmployee({ hasGrants: true }));
    expect((await readCompany()).headcount).toBe(0);
  });

  test('can be undone for an archived record', async () => {
    await updateEmployee(admin, await archiveEmployee({ hasGrants: true }), { isArchived: false });
    expect((await readCompany()).headcount).toBe(1);
  });
});

test.each([
  ['add', (outsider, { companyId }) => addEmployee(outsider, { companyId })],
  ['read', (outsider, { id }) => readEmployee(id, outsider)],
  ['edit', (outsider, { id }) => updateEmployee(outsider, id, { name: '李雷' })],
  ['dismiss', (outsider, { id }) => recordLifeEvent(outsider, id, 'leave')],
  ['delete', (outsider, { id }) => deleteEmployee(outsider, id)],
])("another company's admin cannot %s an employee", async (_, attemptAction) => {
  const outsider = await server.createUser();
  await createCompany(outsider);
  await expectError(attemptAction(outsider, await addEmployee(admin)), 'forbidden');
});
