import { assertAmount, assertInteger, assertNumber } from './assertions.js';
import { calculateFlexibleCost, clampBase } from './contributions.js';
import { applyPensionFormula, describePensionPeriod, clampWageIndex } from './pension-benefit.js';
import { calculateRetirement } from './retirement.js';
import { countCalendarMonths, joinMonth, splitDay } from '../core/days.js';
import { applyRate, scaleFen } from '../core/money.js';
import { getCityPolicy, getNationalPolicy } from '../policy/index.js';
import { MAX_CONTRIBUTION_YEARS } from '../profile/index.js';

export const MIN_WORKING_AGE = 16;
export const RETIREMENT_SAVING_YEARS = 20;
const LUMP_SUM_LEAD_MONTHS = 24;

/** True when someone born on `birthDate` could have worked before the city had personal accounts. */
export function canHaveTransitionalPension(cityPolicy, birthDate) {
  const ageMonths = countCalendarMonths(
    birthDate,
    cityPolicy.transitionalPension.accountStartMonth,
  );
  return ageMonths > MIN_WORKING_AGE * 12;
}

function calculateTransitionalPension({ workStartYear, contributionYears }, cityPolicy, wageIndex) {
  if (!workStartYear) return null;
  const { accountStartMonth, coefficient } = cityPolicy.transitionalPension;
  const earlyMonths = countCalendarMonths(joinMonth(workStartYear, 1), accountStartMonth);
  const months = Math.min(earlyMonths, Math.round(contributionYears * 12));
  if (months <= 0) return null;
  const amountFen = Math.round(
    (cityPolicy.pensionBase.monthlyFen * wageIndex * months * coefficient) / 12,
  );
  return { months, coefficient, amountFen };
}

/** Returns which figure leads: `none`, `monthly`, `lump_sum_first` or `lump_sum_only`. */
function getSavingMode(gapFen, remainingMonths) {
  if (gapFen === 0) return 'none';
  if (remainingMonths === 0) return 'lump_sum_only';
  return remainingMonths <= LUMP_SUM_LEAD_MONTHS ? 'lump_sum_first' : 'monthly';
}

function getRequestedBase({ contributionBaseFen, monthlyWageFen, category }, cityPolicy) {
  const defaultBaseFen =
    category === 'flexible' ? cityPolicy.insurances.pension.floorFen : monthlyWageFen;
  const baseFen = contributionBaseFen ?? defaultBaseFen;
  assertAmount(baseFen === defaultBaseFen ? 'monthlyWageFen' : 'contributionBaseFen', baseFen);
  return baseFen;
}

/**
 * Estimates the monthly pension in today's money, its gap to `targetIncomeFen`, and the saving that
 * closes it. It takes `calculateRetirement`'s input too. Contributions continue until retirement
 * unless `stopsPayingNow`. `options` repeats the estimate for each retirement age still open.
 */
export function calculatePensionGap(input, policy) {
  const { cityCode, contributionYears, accountBalanceFen, targetIncomeFen, stopsPayingNow, today } =
    input;
  const retirement = calculateRetirement(input, policy);
  assertNumber('contributionYears', contributionYears, 0, MAX_CONTRIBUTION_YEARS);
  assertAmount('accountBalanceFen', accountBalanceFen);
  assertAmount('targetIncomeFen', targetIncomeFen);
  if (input.workStartYear) {
    assertInteger(
      'workStartYear',
      input.workStartYear,
      splitDay(input.birthDate).year,
      splitDay(today).year,
    );
  }

  const cityPolicy = getCityPolicy(policy, cityCode, today);
  const pensionPolicy = getNationalPolicy(policy, today).pension;
  const requestedBaseFen = getRequestedBase(input, cityPolicy);
  const baseFen = clampBase(requestedBaseFen, cityPolicy.insurances.pension);
  const wageIndex = clampWageIndex(baseFen / cityPolicy.averageWageFen);
  const monthlyDepositFen = applyRate(baseFen, pensionPolicy.accountRate);
  const transitional = calculateTransitionalPension(input, cityPolicy, wageIndex);

  function estimateOption({ kind, ageMonths, date, remainingMonths, minContributionMonths }) {
    const addedMonths = stopsPayingNow ? 0 : remainingMonths;
    const totalYears = contributionYears + addedMonths / 12;
    const balanceFen = accountBalanceFen + monthlyDepositFen * addedMonths;
    const benefit = applyPensionFormula(
      {
        calculationBaseFen: cityPolicy.pensionBase.monthlyFen,
        wageIndex,
        contributionYears: totalYears,
        accountBalanceFen: balanceFen,
        retirementAgeMonths: ageMonths,
      },
      pensionPolicy,
    );
    const contributionMonths = Math.round(totalYears * 12);
    const missingMonths = Math.max(0, minContributionMonths - contributionMonths);
    const benefitFen =
      benefit.basicPensionFen + benefit.accountPensionFen + (transitional?.amountFen ?? 0);
    const pensionFen = missingMonths > 0 ? 0 : benefitFen;
    return {
      kind,
      ageMonths,
      date,
      addedMonths,
      contributionMonths,
      missingMonths,
      balanceFen,
      benefit,
      pensionFen,
    };
  }

  const options = retirement.options
    .filter((option) => option.kind === 'statutory' || !option.isPast)
    .map(estimateOption);
  const estimate = options.find((option) => option.kind === 'statutory');
  const { remainingMonths } = retirement;
  const gapFen = Math.max(0, targetIncomeFen - estimate.pensionFen);
  const lumpSumFen = gapFen * 12 * RETIREMENT_SAVING_YEARS;
  const flexibleCost =
    input.category === 'flexible' ? calculateFlexibleCost(cityPolicy, baseFen) : null;

  const period = describePensionPeriod({ cityPolicy, today, requestedBaseFen, flexibleCost });

  return {
    retirement,
    estimate,
    options,
    transitional,
    gapFen,
    lumpSumFen,
    monthlySavingFen: remainingMonths > 0 ? scaleFen(lumpSumFen, 1, remainingMonths) : null,
    savingMode: getSavingMode(gapFen, remainingMonths),
    baseFen,
    monthlyDepositFen,
    averageWageFen: cityPolicy.averageWageFen,
    pensionBase: cityPolicy.pensionBase,
    flexibleCost,
    period,
  };
}
