import { splitDay, sumBy, toChinaDay, toChinaMonth } from '@xincheng/domain';

import { benefitMonths, ledgerEntries } from './collections.js';
import { createCsvFile, formatCsvIdentifier } from './csv-file.js';
import { EXPORT_LABELS } from './export-labels.js';
import { compareByDepartmentAndName } from './roster.js';
import { requireCompanyAdmin } from '../platform/access.js';
import { listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const ITEMIZED_KINDS = ['top_up', 'withdrawal', 'grant', 'grant_refund'];

/** Reads the company's monthly totals and one month's entries at the same instant. */
function readMonth(companyId, month) {
  const monthsQuery = benefitMonths.where('companyId', '==', companyId);
  const entriesQuery = ledgerEntries
    .where('companyId', '==', companyId)
    .where('month', '==', month)
    .where('kind', 'in', ITEMIZED_KINDS);
  return db.runTransaction(
    async (transaction) => ({
      months: await listRecords(monthsQuery, transaction),
      entries: await listRecords(entriesQuery, transaction),
    }),
    { readOnly: true },
  );
}

function summarizeMonth(months, month) {
  const earlierMonths = months.filter((totals) => totals.month < month);
  const monthsToClose = months.filter((totals) => totals.month <= month);
  const getBalanceChange = (totals) =>
    totals.topUpFen - totals.withdrawnFen - totals.sentFen + totals.refundedFen;
  const {
    topUpFen = 0,
    withdrawnFen = 0,
    sentFen = 0,
    refundedFen = 0,
  } = months.find((totals) => totals.month === month) ?? {};

  const closingFen = sumBy(monthsToClose, getBalanceChange);
  const pendingFen = sumBy(monthsToClose, (totals) => totals.reservedChangeFen);
  return {
    openingFen: sumBy(earlierMonths, getBalanceChange),
    topUpFen,
    withdrawnFen,
    sentFen,
    refundedFen,
    closingFen,
    pendingFen,
    availableFen: closingFen - pendingFen,
  };
}

function listTransfers(entries, kind) {
  return entries
    .filter((entry) => entry.kind === kind)
    .map(({ createdAt, amountFen, reference }) => ({ at: createdAt, amountFen, reference }));
}

/** `entries` are in posting order, so an employee appears under their latest name and department. */
function sumByEmployee(entries) {
  const totalsById = new Map();
  for (const entry of entries.filter(({ employeeId }) => employeeId)) {
    const { employeeId, employeeName: name, department, employeeNumber } = entry;
    const totals = totalsById.get(employeeId) ?? { sentFen: 0, refundedFen: 0 };
    totals[entry.kind === 'grant' ? 'sentFen' : 'refundedFen'] += entry.amountFen;
    totalsById.set(employeeId, { ...totals, employeeId, name, department, employeeNumber });
  }
  return [...totalsById.values()]
    .map((totals) => ({ ...totals, netFen: totals.sentFen - totals.refundedFen }))
    .sort(compareByDepartmentAndName);
}

function createStatementFile(companyName, statement, labels) {
  const { year, month } = splitDay(statement.month);
  const toCell = (amountFen) => ({ amountFen });
  const toTransferRow = ({ at, amountFen, reference }) => [
    toChinaDay(at),
    toCell(amountFen),
    formatCsvIdentifier(reference),
  ];
  const toTotalCells = ({ sentFen, refundedFen }) =>
    [sentFen, refundedFen, sentFen - refundedFen].map(toCell);

  return createCsvFile(`${companyName} ${labels.statementTitle} ${statement.month}`, [
    [labels.statementTitle, statement.isClosed ? '' : labels.openMonthNotice],
    [labels.company, companyName],
    [labels.month, labels.formatMonth(year, month)],
    [],
    labels.summaryColumns,
    ...Object.entries(labels.summaryRows).map(([field, text]) => [text, toCell(statement[field])]),
    [],
    labels.topUpColumns,
    ...statement.topUps.map(toTransferRow),
    [],
    labels.withdrawalColumns,
    ...statement.withdrawals.map(toTransferRow),
    [],
    [...labels.employeeColumns, ...labels.employeeTotalColumns],
    ...statement.employees.map((totals) => [
      totals.name,
      totals.department,
      formatCsvIdentifier(totals.employeeNumber),
      ...toTotalCells(totals),
    ]),
    [labels.total, '', '', ...toTotalCells(statement)],
  ]);
}

/** An entry belongs to the month in which it was posted, so a past month never changes. */
export async function getBenefitStatement({ getNow }, { userId, input }) {
  const { companyId, month, withFile, language } = input;
  const company = await requireCompanyAdmin(userId, companyId);
  const isClosed = month < toChinaMonth(getNow());
  const { months, entries } = await readMonth(companyId, month);
  entries.sort((first, second) => first.createdAt.localeCompare(second.createdAt));

  const statement = {
    month,
    isClosed,
    ...summarizeMonth(months, month),
    topUps: listTransfers(entries, 'top_up'),
    withdrawals: listTransfers(entries, 'withdrawal'),
    employees: sumByEmployee(entries),
  };
  const labels = EXPORT_LABELS[language];
  const file = withFile ? await createStatementFile(company.name, statement, labels) : null;
  return { ...statement, file };
}
