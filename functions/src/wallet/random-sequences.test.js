import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { auditCompany } from '../../../scripts/lib/audit-ledger.js';
import { assignAdviser } from '../../../test/support/advisers.js';
import { queryRecords, setUpWalletServer } from '../../../test/support/wallet-server.js';
import {
  fundCompany,
  joinWallet,
  partner,
  payFromWallet,
  refundPayment,
} from '../../../test/support/wallet.js';
import { db } from '../platform/firebase.js';

const { server, createScenario, overridePartner, runRecovery } = await setUpWalletServer();
const adviser = await server.createUser();

const SEEDS = [1, 2, 3, 4, 5, 6];
const STEP_COUNT = 50;
const REFUSAL_CODES = [
  'wallet_empty',
  'wallet_grant_not_sent',
  'wallet_grant_spent',
  'wallet_insufficient_funds',
  'wallet_nothing_to_resend',
  'wallet_partner_unavailable',
];

/** Returns `user` on a server that loses the partner's answer to a grant or a revocation. */
function dropPartnerResponses(user) {
  const dropResponse = (methodName) => async (input) => {
    await server.paymentPartner[methodName](input);
    throw Object.assign(new Error('Answer dropped'), { code: 'wallet_partner_unavailable' });
  };
  return overridePartner(user, {
    issueGrants: dropResponse('issueGrants'),
    revokeGrant: dropResponse('revokeGrant'),
  });
}

/** Each operation takes a step's `amountFen`, `index` (to pick a record) and `caller`. */
function createOperations(scenario) {
  const { admin, companyId, employees, user } = scenario;
  const batchIds = [];
  const paymentIds = [];
  const transactionIds = [];
  const pickItem = (items, index) => items[index % items.length];

  return {
    async fundCompany({ amountFen }) {
      transactionIds.push((await fundCompany(admin, companyId, amountFen)).transactionId);
    },
    async sendGrants({ amountFen, index, caller }) {
      const amountsFen = [amountFen, 50_00].slice(0, 1 + (index % 2));
      const input = { caller, isDuplicateConfirmed: true };
      batchIds.push((await scenario.grantAmounts(amountsFen, input)).batchId);
    },
    async resendGrants({ index, caller }) {
      const input = { batchId: pickItem(batchIds, index), requestId: randomUUID() };
      batchIds.push((await caller.call('resendGrants', input)).batchId);
    },
    async refundGrant({ index, caller }) {
      const [{ id: grantId }] = await scenario.listGrants(pickItem(batchIds, index));
      await caller.call('refundGrant', { grantId });
    },
    refundBatch: ({ index, caller }) =>
      caller.call('refundGrant', { batchId: pickItem(batchIds, index) }),
    async payAmount({ amountFen, index }) {
      paymentIds.push(await payFromWallet(user, pickItem(employees, index).id, { amountFen }));
      transactionIds.push(paymentIds.at(-1));
    },
    async refundPayment({ amountFen, index }) {
      if (paymentIds.length === 0) return;
      transactionIds.push(await refundPayment(pickItem(paymentIds, index), amountFen));
    },
    async deliverNotification({ index }) {
      if (transactionIds.length === 0) return;
      await partner.deliverNotification(pickItem(transactionIds, index));
    },
    async recordWithdrawal({ amountFen }) {
      const order = await db
        .collection('ServiceOrder')
        .add({ companyId, service: 'fund-withdrawal' });
      await adviser.call('recordWithdrawal', { orderId: order.id, amountFen, reference: 'TX1' });
    },
    runRecovery,
  };
}

const OPERATION_WEIGHTS = {
  fundCompany: 1,
  sendGrants: 4,
  resendGrants: 1,
  refundGrant: 2,
  refundBatch: 1,
  payAmount: 5,
  refundPayment: 3,
  deliverNotification: 3,
  recordWithdrawal: 1,
  runRecovery: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  amountFen: fc.constantFrom(1, 25_00, 50_00, 99_99, 100_00),
  index: fc.nat(1000),
  isAnswerDropped: fc.constantFrom(false, false, true),
  grants: fc.constantFrom('confirm', 'confirm', 'confirm', 'reject', 'defer'),
  notifications: fc.constantFrom('deliver', 'hold', 'hold'),
});

function ignoreRefusal(error) {
  const isRefusal = REFUSAL_CODES.includes(error.code) || /余额不足|可退金额/.test(error.message);
  if (!isRefusal) throw error;
}

// After the last step, setUpWalletServer runs recovery and compares every balance with the partner's.
test.each(SEEDS)('the invariants hold after each random operation (seed %i)', async (seed) => {
  const scenario = await createScenario({ fundedFen: 500_00, employeeCount: 2, isJoined: true });
  const { admin, companyId, employees, user } = scenario;
  await joinWallet(admin, user, { companyId, employeeId: employees[1].id, idLast4: '1234' });
  await assignAdviser(adviser, { companyId });
  const unansweredAdmin = dropPartnerResponses(admin);
  const operations = createOperations(scenario);
  await operations.sendGrants({ amountFen: 100_00, index: 1, caller: admin });

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await scenario.setBehavior({ grants: step.grants, notifications: step.notifications });
    const caller = step.isAnswerDropped ? unansweredAdmin : admin;
    await operations[step.name]({ ...step, caller }).catch(ignoreRefusal);
    expect(await auditCompany(companyId)).toEqual([]);
  }
  expect(await queryRecords('ReconciliationRecord', 'companyId', companyId)).toEqual([]);
});
