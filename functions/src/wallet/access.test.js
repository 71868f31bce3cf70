import { assignAdviser } from '../../../test/support/advisers.js';
import { addCompanyAdmin } from '../../../test/support/company.js';
import { expectError, setUpWalletServer } from '../../../test/support/wallet-server.js';
import { openTopUp } from '../../../test/support/wallet.js';
import { db } from '../platform/firebase.js';

const { server, createScenario } = await setUpWalletServer();

const scenario = await createScenario({ isJoined: true });
const otherScenario = await createScenario({ fundedFen: 0 });
const { admin, companyId, walletId } = scenario;
const { batchId } = await scenario.grantAmounts([100_00]);
const [{ id: grantId }] = await scenario.listGrants(batchId);
const { topUpId } = await openTopUp(admin, companyId, 100_00);

const [removedAdmin, adviser, otherAdviser] = await Promise.all(
  Array.from({ length: 3 }, () => server.createUser()),
);
await addCompanyAdmin(admin, removedAdmin);
await admin.call('removeCompanyAdmin', { companyId, adminId: removedAdmin.id });
await assignAdviser(adviser, { companyId });
await assignAdviser(otherAdviser, { companyId: otherScenario.companyId });
await db.doc('ServiceOrder/order').set({ companyId, service: 'fund-withdrawal' });
await db.doc('ReconciliationRecord/record').set({ companyId, status: 'open' });

const CALLERS = {
  admin,
  adviser,
  employee: scenario.user,
  'removed admin': removedAdmin,
  "other company's admin": otherScenario.admin,
  "other company's adviser": otherAdviser,
};

const requestId = 'request';
const returnUrl = 'xincheng://wallet';
const recipients = [{ employeeId: walletId, amountFen: 1 }];

const CALLS_BY_ALLOWED_CALLER = {
  admin: [
    ['createTopUp', { companyId, requestId, amountFen: 1, returnUrl }],
    ['listGrantRecipients', { companyId }],
    ['grantBenefit', { companyId, requestId, occasion: 'meal', recipients }],
    ['resendGrants', { batchId, requestId }],
    ['dismissGrantFailures', { batchId }],
    ['refundGrant', { grantId }],
    ['refundGrant', { batchId }],
    ['syncWithPartner', { batchId }],
    ['syncWithPartner', { topUpId }],
    ['issueWalletInvites', { companyId }],
    ['unlinkWallet', { employeeId: walletId }],
    ['getBenefitStatement', { companyId, month: '2026-03' }],
  ],
  employee: [
    ['payHandoff', { walletId, category: 'rides', returnUrl }],
    ['syncWithPartner', { walletId }],
  ],
  adviser: [
    ['getCompanyWalletSummary', { companyId }],
    ['recordWithdrawal', { orderId: 'order', amountFen: 1, reference: 'TX1' }],
    ['relinkWallet', { employeeId: walletId, reason: '换号' }],
    ['resolveReconciliationRecord', { recordId: 'record', action: 'dismiss', note: '作废' }],
  ],
};

describe.each(Object.entries(CALLS_BY_ALLOWED_CALLER))(
  'a call for the %s',
  (allowedName, calls) => {
    const refusedNames = Object.keys(CALLERS).filter((name) => name !== allowedName);

    describe.each(refusedNames)('is refused to the %s', (callerName) => {
      test.each(calls)('%s (%#)', async (functionName, input) => {
        await expectError(CALLERS[callerName].call(functionName, input), 'forbidden');
      });
    });
  },
);
