import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { sumBy } from '@xincheng/domain';

import { addEmployee, createCompany } from './company.js';
import { fundCompany, grantBenefit, joinWallet, partner, payFromWallet } from './wallet.js';
import { createServer } from '../../dev/backend/server.js';
import { getEmulatorPorts } from '../../dev/backend/users.js';
import { createPaymentPartnerClient } from '../../functions/src/clients/payment-partner-client.js';
import { findRecord, listRecords } from '../../functions/src/platform/documents.js';
import { db } from '../../functions/src/platform/firebase.js';
import { auditCompany } from '../../scripts/lib/audit-ledger.js';
import {
  FAKE_PARTNER_CREDENTIALS,
  getFakePartnerUrl,
} from '../fakes/payment-partner/credentials.js';
import { startFakePartner } from '../fakes/payment-partner/server.js';

export const readRecord = (path) => findRecord(db.doc(path));

export function queryRecords(collection, field, value) {
  return listRecords(db.collection(collection).where(field, '==', value));
}

export async function expectError(promise, code, details = {}) {
  await expect(promise).rejects.toMatchObject({ code, details });
}

/** Returns `user` with calls that go to `server`. */
export function connectUser(user, server) {
  return { ...user, call: (name, input) => server.callAs(user.id, name, input) };
}

/** Serves the notification function as Cloud Functions does, with the request's `rawBody`. */
async function startNotificationEndpoint(getFunction) {
  const endpoint = createHttpServer(async (request, response) => {
    request.rawBody = await buffer(request);
    response.shouldKeepAlive = false;
    await getFunction()(request, response);
  });
  await once(endpoint.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => endpoint.close().closeAllConnections());
  return `http://127.0.0.1:${endpoint.address().port}/`;
}

/** Binds the usual steps to one company. A step without an employee takes the first. */
function createScenarioSteps({ admin, companyId, employees, user }) {
  const walletId = employees[0].id;
  const listGrants = (batchId) => queryRecords('BenefitGrant', 'batchId', batchId);

  /** Grants `amountsFen[index]` to the employee at each index. */
  function grantAmounts(amountsFen, { caller = admin, ...input } = {}) {
    const recipients = amountsFen.map((amountFen, index) => ({
      employeeId: employees[index].id,
      amountFen,
    }));
    return grantBenefit(caller, companyId, recipients, input);
  }

  return {
    walletId,
    grantAmounts,
    listGrants,
    /** Grants to the first employee. Returns the grant's id. */
    async sendGrant(amountFen) {
      const { batchId } = await grantAmounts([amountFen], { isDuplicateConfirmed: true });
      return (await listGrants(batchId))[0].id;
    },
    payAmount: (amountFen, payment) => payFromWallet(user, walletId, { amountFen, ...payment }),
    setBehavior: (behavior) => partner.setBehavior(companyId, behavior),
    readBalanceFen: async () => (await readRecord(`Wallet/${walletId}`))?.balanceFen ?? 0,
    async readFunds() {
      const { fundedFen, reservedFen, grantedFen } = await readRecord(`Company/${companyId}`);
      return { fundedFen, reservedFen, grantedFen };
    },
  };
}

async function readBalances(companyId) {
  const wallets = await queryRecords('Wallet', 'companyId', companyId);
  const topUps = await queryRecords('TopUp', 'companyId', companyId);
  const fundedWallets = wallets.filter((wallet) => wallet.balanceFen > 0);
  return {
    topUpFen: sumBy(topUps, (topUp) => (topUp.status === 'paid' ? topUp.amountFen : 0)),
    balanceFenByWalletId: Object.fromEntries(
      fundedWallets.map((wallet) => [wallet.id, wallet.balanceFen]),
    ),
  };
}

/**
 * Starts the functions and a fake partner for this test file. After each test it checks the ledger
 * invariants of every scenario, then lets recovery run against a healthy partner and checks that
 * nothing stays reserved and every balance equals the partner's.
 */
export async function setUpWalletServer() {
  const notificationUrl = await startNotificationEndpoint(
    () => server.functions.receivePartnerNotification,
  );
  const fakePartner = await startFakePartner({ notificationUrl });
  afterAll(fakePartner.stop);
  process.env.XINCHENG_PORTS = JSON.stringify({ ...getEmulatorPorts(), partner: fakePartner.port });

  const createPartnerClient = (options) =>
    createPaymentPartnerClient({
      ...FAKE_PARTNER_CREDENTIALS,
      baseUrl: getFakePartnerUrl(),
      ...options,
    });
  const paymentPartner = createPartnerClient();
  const server = createServer({ paymentPartner });
  const runRecovery = () => server.functions.recoverWallets.run();
  const scenarios = [];

  /** A funded company with employees, the first of whom has joined as `user` when `isJoined`. */
  async function createScenario({ fundedFen = 1000_00, employeeCount = 1, isJoined = false } = {}) {
    const admin = await server.createUser({ role: 'admin' });
    const companyId = await createCompany(admin);
    const employees = [];
    while (employees.length < employeeCount) employees.push(await addEmployee(admin));
    if (fundedFen > 0) await fundCompany(admin, companyId, fundedFen);
    const user = isJoined ? await server.createUser() : null;
    const [{ id: employeeId, idLast4 }] = employees;
    if (user) await joinWallet(admin, user, { companyId, employeeId, idLast4 });

    const scenario = { admin, companyId, employees, user };
    scenarios.push(scenario);
    return { ...scenario, ...createScenarioSteps(scenario) };
  }

  /** Returns `user` on a server whose partner client has these `methods` replaced. */
  function overridePartner(user, methods) {
    return connectUser(user, createServer({ paymentPartner: { ...paymentPartner, ...methods } }));
  }

  /** Returns `user` on a server whose clock stands at the timestamp `now`. */
  function overrideClock(user, now) {
    return connectUser(user, createServer({ paymentPartner, getNow: () => now }));
  }

  afterEach(async () => {
    const finishedScenarios = scenarios.splice(0);
    for (const { companyId, employees } of finishedScenarios) {
      expect(await auditCompany(companyId)).toEqual([]);
      const scopeIds = [companyId, ...employees.map((employee) => employee.id)];
      await Promise.all(scopeIds.map((id) => partner.resetBehavior(id)));
    }
    if (finishedScenarios.length > 0) await runRecovery();
    for (const { companyId } of finishedScenarios) {
      expect(await auditCompany(companyId)).toEqual([]);
      expect((await readRecord(`Company/${companyId}`)).reservedFen).toBe(0);
      expect(await readBalances(companyId)).toEqual(await partner.getBalances(companyId));
    }
  });

  return {
    server,
    createPartnerClient,
    createScenario,
    overrideClock,
    overridePartner,
    runRecovery,
  };
}
