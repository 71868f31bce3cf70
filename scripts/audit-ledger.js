import { runOperatorScript } from './lib/run-operator-script.js';

// Usage: GCLOUD_PROJECT=<project> npm run audit:ledger. It only reads, and exits with 1 on a finding.

await runOperatorScript(async () => {
  const { auditLedger } = await import('./lib/audit-ledger.js');
  const { companyCount, violations } = await auditLedger();
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log(`The ledger invariants hold. Companies audited: ${companyCount}`);
});
