import { assertAmount, assertInteger, assertNumber } from './assertions.js';
import { clampBase } from './contributions.js';
import { scaleFen } from '../core/money.js';
import { describePolicyPeriod, getNationalPolicy } from '../policy/index.js';

const MIN_WAGE_INDEX = 0.6;
const MAX_WAGE_INDEX = 3;
// Fractional factors become integers at these scales, so that the product is rounded only once.
const INDEX_SCALE = 100_000_000;
const YEAR_SCALE = 120_000;

export function clampWageIndex(wageIndex) {
  return Math.min(MAX_WAGE_INDEX, Math.max(MIN_WAGE_INDEX, wageIndex));
}

/** Returns the account divisor for an age, interpolated by month and rounded to one decimal. */
export function getDivisorMonths({ firstDivisorAge, divisorMonths }, ageMonths) {
  const lastAge = firstDivisorAge + divisorMonths.length - 1;
  assertInteger('retirementAgeMonths', ageMonths, firstDivisorAge * 12, lastAge * 12);
  const index = Math.floor(ageMonths / 12) - firstDivisorAge;
  const extraMonths = ageMonths % 12;
  const twelfths =
    divisorMonths[index] * (12 - extraMonths) + (divisorMonths[index + 1] ?? 0) * extraMonths;
  return Math.round((twelfths * 10) / 12) / 10;
}

export function calculateAccountPension(balanceFen, divisorMonths) {
  return scaleFen(balanceFen, 10, Math.round(divisorMonths * 10));
}

/** Like `calculatePensionBenefit`, for a projected balance that may pass the input limit. */
export function applyPensionFormula(input, pensionPolicy) {
  const { calculationBaseFen, contributionYears, accountBalanceFen, retirementAgeMonths } = input;
  const wageIndex = clampWageIndex(input.wageIndex);
  const divisorMonths = getDivisorMonths(pensionPolicy, retirementAgeMonths);
  const basicPensionFen = scaleFen(
    calculationBaseFen,
    Math.round((1 + wageIndex) * INDEX_SCALE) * Math.round(contributionYears * YEAR_SCALE),
    2 * 100 * INDEX_SCALE * YEAR_SCALE,
  );
  const accountPensionFen = calculateAccountPension(accountBalanceFen, divisorMonths);
  return { basicPensionFen, accountPensionFen, divisorMonths, wageIndex };
}

/**
 * Calculates the monthly pension of an employee. The basic part is calculationBase × (1 + wageIndex)
 * ÷ 2 × years × 1%, and the account part is the balance ÷ the divisor for the age.
 */
export function calculatePensionBenefit(input, policy) {
  assertAmount('calculationBaseFen', input.calculationBaseFen);
  assertNumber('wageIndex', input.wageIndex, 0, 1000);
  assertNumber('contributionYears', input.contributionYears, 0, 100);
  assertAmount('accountBalanceFen', input.accountBalanceFen);
  return applyPensionFormula(input, getNationalPolicy(policy, input.today).pension);
}

/** Returns the data period of a pension estimate, with the codes of its notices. */
export function describePensionPeriod({ cityPolicy, today, requestedBaseFen, flexibleCost }) {
  const period = describePolicyPeriod(cityPolicy, today);
  const baseFen = clampBase(requestedBaseFen, cityPolicy.insurances.pension);
  if (baseFen !== requestedBaseFen) period.notices.push('base_clamped');
  if (cityPolicy.isAverageWageDerived) period.notices.push('average_wage_derived');
  if (flexibleCost?.medicalFen === null) period.notices.push('flexible_medical_unknown');
  return period;
}
