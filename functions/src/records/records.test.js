import { createServer } from '../../../dev/backend/server.js';

const server = createServer();

const CALCULATION = {
  kind: 'compare',
  inputs: {
    cityCode: '110000',
    contributionBaseFen: null,
    years: 20,
    isFlexible: false,
    tierFen: null,
  },
  outputs: { employeePensionFen: 408338 },
  policyVersion: '2027-01-10',
};

const createCalculation = (user, edit) =>
  user.edit({ collection: 'Calculation', action: 'create', patch: CALCULATION, ...edit });
const readRecords = (user, collection, id) => user.call('readRecords', { collection, ids: [id] });

let owner;
let other;

beforeAll(async () => {
  owner = await server.createUser();
  other = await server.createUser();
});

test('the owner reads a record back with its encrypted fields', async () => {
  expect(await readRecords(owner, 'Calculation', await createCalculation(owner))).toMatchObject([
    CALCULATION,
  ]);
});

test('a replayed edit does not undo a later one', async () => {
  const renameUser = (operationId, displayName) =>
    owner.edit({
      operationId,
      collection: 'Profile',
      action: 'update',
      recordId: owner.id,
      patch: { displayName },
    });
  await renameUser('first', '甲');
  await renameUser('second', '乙');
  await renameUser('first', '甲');
  expect(await readRecords(owner, 'Profile', owner.id)).toMatchObject([{ displayName: '乙' }]);
});

test('an edit queued by another user is refused', async () => {
  await expect(createCalculation(other, { authorId: owner.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each(['create', 'update', 'delete'])(
  "another user cannot %s the owner's record",
  async (action) => {
    const recordId = await createCalculation(owner);
    await expect(createCalculation(other, { recordId, action })).rejects.toMatchObject({
      code: 'forbidden',
    });
  },
);

test("another user cannot read the owner's record", async () => {
  await expect(
    readRecords(other, 'Calculation', await createCalculation(owner)),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a patch cannot set the owner', async () => {
  const patch = { ...CALCULATION, ownerId: other.id };
  await expect(createCalculation(owner, { patch })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test.each(['Purchase', 'Company', 'CityPolicy'])('%s takes no queued edit', async (collection) => {
  await expect(createCalculation(owner, { collection })).rejects.toMatchObject({
    code: 'forbidden',
  });
});
