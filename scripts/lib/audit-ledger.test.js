import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { auditCompany } from './audit-ledger.js';
import { db } from '../../functions/src/platform/firebase.js';
import { setUpWalletServer } from '../../test/support/wallet-server.js';

const { createScenario } = await setUpWalletServer();
const { companyId, walletId, sendGrant } = await createScenario();
const grantId = await sendGrant(100_00);

/** Runs `action` while the document at `path` has the wrong `fields`. */
async function runWithCorruptedFields(path, fields, action) {
  const reference = db.doc(path);
  const original = (await reference.get()).data();
  await reference.update(fields);
  try {
    return await action();
  } finally {
    await reference.set(original);
  }
}

const runCommand = () =>
  promisify(execFile)(process.execPath, ['scripts/audit-ledger.js'], { env: process.env });

test.each([
  [
    'fundedFen by ledger is 100001, expected 100000',
    `Company/${companyId}`,
    { fundedFen: 1000_01 },
  ],
  ['reservedFen by pending grants is 1, expected 0', `Company/${companyId}`, { reservedFen: 1 }],
  ['available funds is -1, expected ≥ 0', `Company/${companyId}`, { fundedFen: 99_99 }],
  ['balanceFen by ledger is 9999, expected 10000', `Wallet/${walletId}`, { balanceFen: 99_99 }],
  ['by unspent grants is 10000, expected 9999', `BenefitGrant/${grantId}`, { spentFen: 1 }],
  ['sentCount by grants is 1, expected 0', `BenefitGrant/${grantId}`, { status: 'failed' }],
])('reports "%s"', async (finding, path, fields) => {
  const violations = await runWithCorruptedFields(path, fields, () => auditCompany(companyId));
  expect(violations.join('\n')).toContain(finding);
});

test('the command succeeds on a sound database', async () => {
  expect((await runCommand()).stdout).toContain('Companies audited: 1');
});

test('the command names the company and exits with 1 on a violation', async () => {
  const run = runWithCorruptedFields(`Wallet/${walletId}`, { balanceFen: 0 }, runCommand);
  await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(companyId) });
});
