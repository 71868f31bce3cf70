import { randomUUID } from 'node:crypto';

import {
  addCompanyAdmin,
  addEmployee,
  deleteEmployee,
  recordLifeEvent,
} from '../../../test/support/company.js';
import {
  expectError,
  queryRecords,
  readRecord,
  setUpWalletServer,
} from '../../../test/support/wallet-server.js';
import { grantBenefit, partner } from '../../../test/support/wallet.js';
import { db } from '../platform/firebase.js';

const { server, createPartnerClient, createScenario, overrideClock, overridePartner, runRecovery } =
  await setUpWalletServer();

async function createCoAdmin(admin) {
  const coAdmin = await server.createUser();
  await addCompanyAdmin(admin, coAdmin);
  return coAdmin;
}

const listErrorCodes = (results) => results.flatMap((result) => result.reason?.code ?? []);

describe('grantBenefit', () => {
  test('credits each wallet with its amount once the partner confirms', async () => {
    const scenario = await createScenario({ employeeCount: 2 });
    const result = await scenario.grantAmounts([300_00, 1]);
    expect(result).toMatchObject({ sentCount: 2, pendingCount: 0, failedCount: 0 });
    expect(await scenario.readBalanceFen()).toBe(300_00);
    expect(await scenario.readFunds()).toMatchObject({ reservedFen: 0, grantedFen: 300_01 });
  });

  test('accepts exactly the available funds', async () => {
    const scenario = await createScenario();
    expect(await scenario.grantAmounts([1000_00])).toMatchObject({ sentCount: 1 });
  });

  test('refuses a total over the balance and writes no grant', async () => {
    const scenario = await createScenario({ employeeCount: 2 });
    await expectError(scenario.grantAmounts([500_00, 1000_00]), 'wallet_insufficient_funds', {
      shortfallFen: 500_00,
    });
    expect(await queryRecords('BenefitGrant', 'companyId', scenario.companyId)).toEqual([]);
  });

  test('accepts one of two concurrent grants of 600 against 1,000', async () => {
    const { admin, companyId, employees, readFunds } = await createScenario({ employeeCount: 2 });
    const results = await Promise.allSettled(
      employees.map(({ id }) =>
        grantBenefit(admin, companyId, [{ employeeId: id, amountFen: 600_00 }]),
      ),
    );
    expect(listErrorCodes(results)).toEqual(['wallet_insufficient_funds']);
    expect(await readFunds()).toMatchObject({ grantedFen: 600_00 });
  });

  test('grants once on a double tap', async () => {
    const scenario = await createScenario();
    const requestId = randomUUID();
    const results = await Promise.all(
      [1, 2].map(() => scenario.grantAmounts([100_00], { requestId })),
    );
    expect(results).toMatchObject([{ sentCount: 1 }, { sentCount: 1 }]);
    expect(await scenario.readBalanceFen()).toBe(100_00);
  });

  test('refuses the same requestId with another amount', async () => {
    const scenario = await createScenario();
    const { batchId: requestId } = await scenario.grantAmounts([100_00]);
    await expectError(scenario.grantAmounts([200_00], { requestId }), 'wallet_request_conflict');
  });

  test.each([
    ['an amount of 0', [{ employeeId: 'a', amountFen: 0 }]],
    ['a fraction of a fen', [{ employeeId: 'a', amountFen: 1.5 }]],
    ['more than ¥100,000', [{ employeeId: 'a', amountFen: 100_000_01 }]],
    ['no recipient', []],
    ['an employee twice', [1, 2].map((amountFen) => ({ employeeId: 'a', amountFen }))],
    [
      '2,001 recipients',
      Array.from({ length: 2001 }, (_, index) => ({ employeeId: `e${index}`, amountFen: 1 })),
    ],
  ])('refuses %s', async (_, recipients) => {
    const caller = { call: (name, input) => server.callAs('someone', name, input) };
    await expectError(grantBenefit(caller, 'company', recipients), 'invalid_input');
  });

  test('refuses the whole batch when one recipient has left', async () => {
    const scenario = await createScenario({ employeeCount: 2 });
    const leaverId = scenario.employees[1].id;
    await recordLifeEvent(scenario.admin, leaverId, 'leave');
    await expectError(scenario.grantAmounts([100, 100]), 'wallet_recipient_ineligible', {
      employeeIds: [leaverId],
    });
  });

  test("refuses another company's employee", async () => {
    const [own, other] = await Promise.all([createScenario(), createScenario({ fundedFen: 0 })]);
    const recipients = [{ employeeId: other.walletId, amountFen: 100 }];
    await expectError(
      grantBenefit(own.admin, own.companyId, recipients),
      'wallet_recipient_ineligible',
    );
  });

  test('makes a later delete archive the employee', async () => {
    const { admin, walletId, sendGrant } = await createScenario();
    await sendGrant(100);
    await deleteEmployee(admin, walletId);
    expect(await readRecord(`Employee/${walletId}`)).toMatchObject({ isArchived: true });
  });
});

describe('the same recipients and amounts', () => {
  test('are sent once when two admins send them together', async () => {
    const scenario = await createScenario();
    const callers = [scenario.admin, await createCoAdmin(scenario.admin)];
    const results = await Promise.allSettled(
      callers.map((caller) => scenario.grantAmounts([100_00], { caller })),
    );
    expect(listErrorCodes(results)).toEqual(['wallet_duplicate_grant']);
    expect(await scenario.readBalanceFen()).toBe(100_00);
  });

  test('are sent again after a confirmation', async () => {
    const scenario = await createScenario();
    await scenario.grantAmounts([100_00]);
    await scenario.grantAmounts([100_00], { isDuplicateConfirmed: true });
    expect(await scenario.readBalanceFen()).toBe(200_00);
  });

  test('need no confirmation after 24 hours', async () => {
    const { admin, grantAmounts, readBalanceFen } = await createScenario();
    await grantAmounts([100_00], { caller: overrideClock(admin, '2026-03-01T08:00:00.000Z') });
    await grantAmounts([100_00], { caller: overrideClock(admin, '2026-03-02T08:00:00.000Z') });
    expect(await readBalanceFen()).toBe(200_00);
  });
});

describe('when the partner rejects some recipients', () => {
  async function sendPartlyRejectedBatch() {
    const scenario = await createScenario({ employeeCount: 2 });
    const behavior = { grants: 'reject', rejectionReason: 'account_frozen' };
    await partner.setBehavior(scenario.walletId, behavior);
    const { batchId } = await scenario.grantAmounts([100_00, 200_00]);
    await partner.setBehavior(scenario.walletId, { grants: 'confirm' });
    const resendBatch = (requestId = randomUUID()) =>
      scenario.admin.call('resendGrants', { batchId, requestId });
    return { ...scenario, batchId, resendBatch };
  }

  test('their grants fail with the reason and their funds are released', async () => {
    const { batchId, listGrants, readFunds } = await sendPartlyRejectedBatch();
    expect(await listGrants(batchId)).toMatchObject([
      { status: 'failed', failureReason: 'account_frozen' },
      { status: 'sent' },
    ]);
    expect(await readFunds()).toMatchObject({ reservedFen: 0, grantedFen: 200_00 });
  });

  test('a resend grants only the failed amounts and closes the failures', async () => {
    const { batchId, resendBatch, readFunds } = await sendPartlyRejectedBatch();
    expect(await readRecord(`GrantBatch/${batchId}`)).toMatchObject({ hasOpenFailures: true });
    await resendBatch();
    expect(await readFunds()).toMatchObject({ grantedFen: 300_00 });
    expect(await readRecord(`GrantBatch/${batchId}`)).toMatchObject({ hasOpenFailures: false });
  });

  test('a dismissal closes the failures without a resend', async () => {
    const { admin, batchId } = await sendPartlyRejectedBatch();
    await admin.call('dismissGrantFailures', { batchId });
    expect(await readRecord(`GrantBatch/${batchId}`)).toMatchObject({ hasOpenFailures: false });
  });

  test('a repeated resend returns its result, and a second one is refused', async () => {
    const { resendBatch } = await sendPartlyRejectedBatch();
    const result = await resendBatch();
    expect(await resendBatch(result.batchId)).toEqual(result);
    await expectError(resendBatch(), 'wallet_nothing_to_resend');
  });

  test('an employee who has left since gets no resend', async () => {
    const { admin, walletId, resendBatch } = await sendPartlyRejectedBatch();
    await recordLifeEvent(admin, walletId, 'leave');
    await expectError(resendBatch(), 'wallet_nothing_to_resend');
  });
});

describe('a grant without an answer', () => {
  async function sendGrantThatTimesOut() {
    const scenario = await createScenario();
    await scenario.setBehavior({ grants: 'hang' });
    const caller = overridePartner(scenario.admin, createPartnerClient({ timeoutMs: 300 }));
    return { ...scenario, result: await scenario.grantAmounts([400_00], { caller }) };
  }

  test('stays pending with its funds reserved while the partner hangs', async () => {
    const { result, readFunds } = await sendGrantThatTimesOut();
    expect(result).toMatchObject({ pendingCount: 1, sentCount: 0 });
    expect(await readFunds()).toMatchObject({ reservedFen: 400_00, grantedFen: 0 });
  });

  test('is sent once by recovery when the partner confirms late', async () => {
    const { setBehavior, readBalanceFen } = await sendGrantThatTimesOut();
    await setBehavior({ grants: 'confirm' });
    await runRecovery();
    expect(await readBalanceFen()).toBe(400_00);
  });

  test('is resumed by syncWithPartner', async () => {
    const { admin, result, setBehavior, readBalanceFen } = await sendGrantThatTimesOut();
    await setBehavior({ grants: 'confirm' });
    await admin.call('syncWithPartner', { batchId: result.batchId });
    expect(await readBalanceFen()).toBe(400_00);
  });

  test('stays pending when the answer omits it', async () => {
    const scenario = await createScenario({ employeeCount: 2 });
    await partner.setBehavior(scenario.walletId, { grants: 'defer' });
    expect(await scenario.grantAmounts([1, 2])).toMatchObject({ pendingCount: 1, sentCount: 1 });
  });

  test('is sent by recovery after a crash that follows the reservation', async () => {
    const scenario = await createScenario();
    const caller = overridePartner(scenario.admin, {
      issueGrants: () => Promise.reject(new Error('Simulated crash')),
    });
    await expectError(scenario.grantAmounts([400_00], { caller }), 'internal');
    await runRecovery();
    expect(await scenario.readBalanceFen()).toBe(400_00);
  });

  test("keeps the partner's first decision after a crash that follows its answer", async () => {
    const scenario = await createScenario();
    const caller = overridePartner(scenario.admin, {
      async issueGrants(input) {
        await server.paymentPartner.issueGrants(input);
        throw new Error('Simulated crash');
      },
    });
    await expectError(scenario.grantAmounts([400_00], { caller }), 'internal');
    await scenario.setBehavior({ grants: 'reject' });
    await runRecovery();
    expect(await scenario.readBalanceFen()).toBe(400_00);
  });
});

test('a batch of several chunks keeps the chunks before a hang, and resumes on a repeat', async () => {
  const { admin, companyId, walletId } = await createScenario();
  const employee = await readRecord(`Employee/${walletId}`);
  const recipients = Array.from({ length: 101 }, () => ({
    employeeId: randomUUID(),
    amountFen: 1_00,
  }));
  const writeBatch = db.batch();
  for (const { employeeId } of recipients)
    writeBatch.set(db.doc(`Employee/${employeeId}`), employee);
  await writeBatch.commit();

  const lastWalletId = recipients.at(-1).employeeId;
  await partner.setBehavior(lastWalletId, { grants: 'hang' });
  const caller = overridePartner(admin, createPartnerClient({ timeoutMs: 2000 }));
  const result = await grantBenefit(caller, companyId, recipients);
  expect(result).toMatchObject({ sentCount: 100, pendingCount: 1 });

  await partner.setBehavior(lastWalletId, { grants: 'confirm' });
  const repeat = await grantBenefit(admin, companyId, recipients, { requestId: result.batchId });
  expect(repeat).toMatchObject({ sentCount: 101, pendingCount: 0 });
});

test('listGrantRecipients expands a department into its current employees', async () => {
  const { admin, companyId } = await createScenario({ fundedFen: 0 });
  await addEmployee(admin, { name: '周航', department: '研发部' });
  await addEmployee(admin, { name: '彭磊', department: '研发部', status: 'left' });
  expect(
    await admin.call('listGrantRecipients', { companyId, department: '研发部' }),
  ).toMatchObject({
    recipients: [{ name: '周航', isJoined: false }],
    recipientCount: 1,
    departments: [
      { name: '', recipientCount: 1 },
      { name: '研发部', recipientCount: 1 },
    ],
  });
});
