import { getAvailableFen, GRANT_STATUSES, sumBy } from '@xincheng/domain';

import { findRecord, listRecords } from '../../functions/src/platform/documents.js';
import { db } from '../../functions/src/platform/firebase.js';

const COMPANY_BALANCE_NAMES = ['fundedFen', 'reservedFen', 'grantedFen'];
const MONTH_TOTAL_BY_KIND = {
  top_up: 'topUpFen',
  withdrawal: 'withdrawnFen',
  grant: 'sentFen',
  grant_refund: 'refundedFen',
};

// A check is `{ name, actual, expected }`, or `{ name, actual }` for a value that must be ≥ 0.

const sumField = (records, field) => sumBy(records, (record) => record[field]);
const sumChanges = (entries, name) => sumBy(entries, (entry) => entry.changes[name] ?? 0);
const filterBy = (records, field, value) => records.filter((record) => record[field] === value);

/** Returns a function from a value of `field` to the records that have it. */
function indexBy(records, field) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[field])) groups.set(record[field], []);
    groups.get(record[field]).push(record);
  }
  return (value) => groups.get(value) ?? [];
}

/** Reads the company's records at one instant, so that concurrent use causes no false finding. */
function readCompanyRecords(companyId) {
  const readRecords = async (transaction) => {
    const listCollection = (name) =>
      listRecords(db.collection(name).where('companyId', '==', companyId), transaction);
    return {
      company: await findRecord(db.doc(`Company/${companyId}`), transaction),
      entries: await listCollection('LedgerEntry'),
      grants: await listCollection('BenefitGrant'),
      batches: await listCollection('GrantBatch'),
      wallets: await listCollection('Wallet'),
      walletTxns: await listCollection('WalletTxn'),
      topUps: await listCollection('TopUp'),
      months: await listCollection('BenefitMonth'),
    };
  };
  return db.runTransaction(readRecords, { readOnly: true });
}

function listCompanyChecks({ company, entries, grants, wallets, topUps }) {
  const sumKind = (kind) => sumField(filterBy(entries, 'kind', kind), 'amountFen');
  const sumStatus = (records, status) => sumField(filterBy(records, 'status', status), 'amountFen');
  const { fundedFen, reservedFen, grantedFen } = company;
  return [
    { name: 'available funds', actual: getAvailableFen(company) },
    ...COMPANY_BALANCE_NAMES.flatMap((name) => [
      { name, actual: company[name] },
      { name: `${name} by ledger`, actual: company[name], expected: sumChanges(entries, name) },
    ]),
    {
      name: 'fundedFen by paid top-ups less withdrawals',
      actual: fundedFen,
      expected: sumStatus(topUps, 'paid') - sumKind('withdrawal'),
    },
    {
      name: 'reservedFen by pending grants',
      actual: reservedFen,
      expected: sumStatus(grants, 'pending'),
    },
    { name: 'grantedFen by sent grants', actual: grantedFen, expected: sumStatus(grants, 'sent') },
    {
      name: 'grantedFen by wallet balances plus net spending',
      actual: grantedFen,
      expected: sumField(wallets, 'balanceFen') + sumKind('payment') - sumKind('merchant_refund'),
    },
  ];
}

function listWalletChecks({ wallets, entries, grants, walletTxns }) {
  const getEntries = indexBy(entries, 'employeeId');
  const getSentGrants = indexBy(filterBy(grants, 'status', 'sent'), 'employeeId');
  const getWalletTxns = indexBy(walletTxns, 'employeeId');
  return wallets.flatMap(({ id, balanceFen, monthlyTotals }) => {
    const expectedBySource = {
      ledger: sumChanges(getEntries(id), 'balanceFen'),
      'unspent grants': sumBy(getSentGrants(id), (grant) => grant.amountFen - grant.spentFen),
      feed: sumField(getWalletTxns(id), 'amountFen'),
      'monthly totals': sumBy(
        Object.values(monthlyTotals),
        (totals) => totals.receivedFen - totals.returnedFen - totals.spentFen + totals.refundedFen,
      ),
    };
    return [
      { name: `Wallet/${id} balanceFen`, actual: balanceFen },
      ...Object.entries(expectedBySource).map(([source, expected]) => ({
        name: `Wallet/${id} balanceFen by ${source}`,
        actual: balanceFen,
        expected,
      })),
    ];
  });
}

function listGrantChecks({ grants }) {
  return grants.flatMap(({ id, status, amountFen, spentFen }) => [
    { name: `BenefitGrant/${id} spentFen`, actual: spentFen },
    { name: `BenefitGrant/${id} unspent`, actual: (status === 'sent' ? amountFen : 0) - spentFen },
  ]);
}

function listBatchChecks({ batches, grants }) {
  const getGrants = indexBy(grants, 'batchId');
  return batches.flatMap((batch) =>
    GRANT_STATUSES.flatMap((status) => {
      const statusGrants = filterBy(getGrants(batch.id), 'status', status);
      return Object.entries({
        [`${status}Count`]: statusGrants.length,
        [`${status}Fen`]: sumField(statusGrants, 'amountFen'),
      }).map(([field, expected]) => ({
        name: `GrantBatch/${batch.id} ${field} by grants`,
        actual: batch[field],
        expected,
      }));
    }),
  );
}

function listMonthChecks({ months, entries }) {
  const getEntries = indexBy(entries, 'month');
  return months.flatMap((totals) => [
    ...Object.entries(MONTH_TOTAL_BY_KIND).map(([kind, field]) => ({
      name: `BenefitMonth/${totals.id} ${field} by ledger`,
      actual: totals[field],
      expected: sumField(filterBy(getEntries(totals.month), 'kind', kind), 'amountFen'),
    })),
    {
      name: `BenefitMonth/${totals.id} reservedChangeFen by ledger`,
      actual: totals.reservedChangeFen,
      expected: sumChanges(getEntries(totals.month), 'reservedFen'),
    },
  ]);
}

function isCheckMet({ actual, expected }) {
  return (
    Number.isSafeInteger(actual) && (expected === undefined ? actual >= 0 : actual === expected)
  );
}

/** Returns one line for each invariant that the company's records violate. */
export async function auditCompany(companyId) {
  const records = await readCompanyRecords(companyId);
  return [listCompanyChecks, listWalletChecks, listGrantChecks, listBatchChecks, listMonthChecks]
    .flatMap((listChecks) => listChecks(records))
    .filter((check) => !isCheckMet(check))
    .map(({ name, actual, expected = '≥ 0' }) => `${name} is ${actual}, expected ${expected}`);
}

/** Audits every company. Returns `{ companyCount, violations }`. */
export async function auditLedger() {
  const companies = await listRecords(db.collection('Company').select());
  const violations = [];
  for (const { id } of companies) {
    violations.push(...(await auditCompany(id)).map((line) => `Company/${id}: ${line}`));
  }
  return { companyCount: companies.length, violations };
}
