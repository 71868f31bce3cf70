import { assertAmount, assertDay, assertInteger } from './assertions.js';
import { calculateBonusTax, calculateBracketTax, getTaxRules } from './income-tax.js';
import { calculateSalaryYear } from './salary-year.js';
import { calculateSpecialDeductions } from './special-deductions.js';
import { joinMonth, splitDay } from '../core/days.js';
import { describePolicyPeriod } from '../policy/index.js';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

/** Returns the earlier job's figures, all zero when the year has no earlier job. */
function getPriorJob({ startMonth = 1, isFirstIncomeOfYear, ...input }) {
  if (startMonth === 1 || isFirstIncomeOfYear)
    return { monthCount: 0, taxableFen: 0, withheldFen: 0 };
  const priorJob = {
    monthCount: input.priorMonthCount ?? startMonth - 1,
    taxableFen: input.priorTaxableIncomeFen ?? 0,
    withheldFen: input.priorTaxWithheldFen ?? 0,
  };
  assertInteger('priorMonthCount', priorJob.monthCount, 0, startMonth - 1);
  assertAmount('priorTaxableIncomeFen', priorJob.taxableFen);
  assertAmount('priorTaxWithheldFen', priorJob.withheldFen);
  return priorJob;
}

/** The annual settlement (汇算清缴) of the wages. A negative `balanceFen` is a refund. */
function calculateSettlement(salaryYear, priorJob, taxRules) {
  // The earlier job's taxable income already excludes the basic deduction of its months.
  const basicDeductionFen = taxRules.monthlyBasicDeductionFen * (12 - priorJob.monthCount);
  const { incomeFen } = salaryYear.months.at(-1).withholding;
  const taxableIncomeFen = priorJob.taxableFen + incomeFen - basicDeductionFen;
  const taxFen = calculateBracketTax(taxRules.annualBrackets, taxableIncomeFen);
  const withheldFen = priorJob.withheldFen + salaryYear.totals.taxFen;
  return { taxableIncomeFen, taxFen, withheldFen, balanceFen: taxFen - withheldFen };
}

/**
 * Calculates this year's pay from the salary form: `monthlyWageFen` with per-month
 * `monthlyOverridesFen`, `deductions` by kind, a bonus, and an earlier job in the year.
 */
export function calculateSalaryPlan(input, policy) {
  const { monthlyWageFen, monthlyOverridesFen = [], bonusFen, today } = input;
  assertDay('today', today);
  assertAmount('monthlyWageFen', monthlyWageFen);
  const { year } = splitDay(today);
  const deductions = calculateSpecialDeductions(input, policy);
  const salaryYear = calculateSalaryYear(
    {
      year,
      cityCode: input.cityCode,
      monthlyGrossFen: MONTH_INDEXES.map((index) => monthlyOverridesFen[index] ?? monthlyWageFen),
      contributionBaseFen: input.contributionBaseFen ?? monthlyWageFen,
      providentFundRate: input.providentFundRate,
      monthlyDeductionFen: deductions.totalFen,
      startMonth: input.startMonth,
      isFirstIncomeOfYear: input.isFirstIncomeOfYear,
    },
    policy,
  );
  const settlement = calculateSettlement(salaryYear, getPriorJob(input), getTaxRules(policy, year));
  const bonus = bonusFen
    ? calculateBonusTax(
        { bonusFen, otherTaxableIncomeFen: settlement.taxableIncomeFen, year },
        policy,
      )
    : null;
  const annualNetFen = salaryYear.totals.netFen + (bonus?.netFen ?? 0);
  return {
    year,
    months: salaryYear.months,
    deductions,
    settlement,
    bonus,
    annualNetFen,
    annualTaxFen: salaryYear.totals.taxFen + (bonus?.taxFen ?? 0),
    // The employer pays the same share into the provident fund.
    annualPackageFen: annualNetFen + 2 * salaryYear.totals.providentFundFen,
  };
}

/** Returns the data period of one payslip of `year`, with the codes of its notices. */
export function describePayslipPeriod({ month, contributions, netFen }, year) {
  const { cityPolicy, insurance, fund } = contributions;
  const period = describePolicyPeriod(cityPolicy, joinMonth(year, month));
  const paidLines = [...insurance.lines, fund].filter((line) => line.employeeFen > 0);
  if (paidLines.some((line) => line.bound)) period.notices.push('base_clamped');
  if (netFen < 0) period.notices.push('negative_net');
  return period;
}
