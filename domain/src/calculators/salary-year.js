import { assertAmount, assertInteger } from './assertions.js';
import { calculateContributionLine, calculateSocialInsurance } from './contributions.js';
import { calculateCumulativeTax } from './income-tax.js';
import { joinMonth } from '../core/days.js';
import { assertParameter } from '../core/errors.js';
import { sumBy } from '../core/money.js';
import { getCityPolicy } from '../policy/index.js';

function calculateContributions(cityPolicy, baseFen, fundRate) {
  const { minRate, maxRate } = cityPolicy.providentFund;
  const isValidRate =
    fundRate === 0 || (Number.isFinite(fundRate) && fundRate >= minRate && fundRate <= maxRate);
  assertParameter(isValidRate, 'providentFundRate', fundRate, `0 or from ${minRate} to ${maxRate}`);
  const fundScheme = {
    ...cityPolicy.providentFund,
    employeeRate: fundRate,
    employerRate: fundRate,
  };
  const insurance = calculateSocialInsurance(cityPolicy, baseFen);
  const fund = calculateContributionLine('providentFund', fundScheme, baseFen);
  return {
    cityPolicy,
    baseFen,
    insurance,
    fund,
    employeeFen: insurance.employeeFen + fund.employeeFen,
  };
}

/** Returns each month's contributions, null before `startMonth`. Equal months share one object. */
function listContributions(input, policy) {
  const {
    cityCode,
    year,
    monthlyGrossFen,
    contributionBaseFen,
    providentFundRate,
    startMonth = 1,
  } = input;
  let previous = null;
  return monthlyGrossFen.map((grossFen, monthIndex) => {
    assertAmount('monthlyGrossFen', grossFen);
    if (monthIndex + 1 < startMonth) return null;
    const cityPolicy = getCityPolicy(policy, cityCode, joinMonth(year, monthIndex + 1));
    const baseFen = contributionBaseFen ?? grossFen;
    if (previous?.cityPolicy !== cityPolicy || previous.baseFen !== baseFen) {
      previous = calculateContributions(cityPolicy, baseFen, providentFundRate);
    }
    return previous;
  });
}

/**
 * Calculates the 12 payslips of a year with one employer. The contribution base defaults to each
 * month's gross. A month's `contributions` and `withholding` explain its figures.
 */
export function calculateSalaryYear(input, policy) {
  const { year, monthlyGrossFen, monthlyDeductionFen, startMonth = 1, isFirstIncomeOfYear } = input;
  const hasTwelveMonths = Array.isArray(monthlyGrossFen) && monthlyGrossFen.length === 12;
  assertParameter(hasTwelveMonths, 'monthlyGrossFen', monthlyGrossFen, 'a list of 12 amounts');
  assertInteger('year', year, 2019, 2200);
  assertInteger('startMonth', startMonth, 1, 12);
  assertAmount('contributionBaseFen', input.contributionBaseFen ?? 0);

  const monthlyContributions = listContributions(input, policy);
  const monthlyContributionFen = monthlyContributions.map(
    (contributions) => contributions?.employeeFen ?? 0,
  );
  const tax = calculateCumulativeTax(
    {
      year,
      monthlyGrossFen,
      monthlyContributionFen,
      monthlyDeductionFen,
      startMonth,
      isFirstIncomeOfYear,
    },
    policy,
  );

  const months = tax.months.map((withholding, monthIndex) => {
    const contributions = monthlyContributions[monthIndex];
    const grossFen = contributions ? monthlyGrossFen[monthIndex] : 0;
    return {
      month: withholding.month,
      grossFen,
      socialInsuranceFen: contributions?.insurance.employeeFen ?? 0,
      providentFundFen: contributions?.fund.employeeFen ?? 0,
      taxFen: withholding.taxFen,
      netFen: grossFen - monthlyContributionFen[monthIndex] - withholding.taxFen,
      contributions,
      withholding,
    };
  });
  const totals = {
    netFen: sumBy(months, (month) => month.netFen),
    taxFen: sumBy(months, (month) => month.taxFen),
    providentFundFen: sumBy(months, (month) => month.providentFundFen),
  };
  return { months, totals };
}
