import { assertAmount, assertInteger } from './assertions.js';
import { joinMonth } from '../core/days.js';
import { assertParameter } from '../core/errors.js';
import { applyRate, scaleFen } from '../core/money.js';
import { getNationalPolicy } from '../policy/index.js';

function findBracket(brackets, incomeFen) {
  return brackets.find(({ upToFen }) => upToFen === null || incomeFen <= upToFen);
}

function applyBracket({ rate, quickDeductionFen }, incomeFen) {
  return applyRate(incomeFen, rate) - quickDeductionFen;
}

/** Returns the tax on `incomeFen` under `brackets`. A negative income owes nothing. */
export function calculateBracketTax(brackets, incomeFen) {
  return incomeFen > 0 ? applyBracket(findBracket(brackets, incomeFen), incomeFen) : 0;
}

/** Returns the tax rules of `year`, or the newest ones without it. */
export function getTaxRules(policy, year) {
  return getNationalPolicy(policy, year && joinMonth(year, 12));
}

/** Returns the value for a month from one amount for all months or a list that starts in January. */
function getMonthlyAmount(name, amounts, monthIndex) {
  const amountFen = Array.isArray(amounts) ? amounts[monthIndex] : amounts;
  assertAmount(name, amountFen);
  return amountFen;
}

/**
 * Calculates cumulative withholding. `monthlyGrossFen` lists up to 12 months from January;
 * `monthlyContributionFen` and `monthlyDeductionFen` are such a list or one amount. Each month has
 * its `taxFen` and the year-to-date `taxableIncomeFen` and other figures behind it.
 */
export function calculateCumulativeTax(input, policy) {
  const { monthlyGrossFen, monthlyContributionFen = 0, monthlyDeductionFen = 0 } = input;
  const { startMonth = 1, isFirstIncomeOfYear = false, year } = input;
  const isList = Array.isArray(monthlyGrossFen) && monthlyGrossFen.length <= 12;
  assertParameter(isList, 'monthlyGrossFen', monthlyGrossFen, 'a list of at most 12 amounts');
  assertInteger('startMonth', startMonth, 1, 12);
  const { annualBrackets, monthlyBasicDeductionFen } = getTaxRules(policy, year);

  let incomeFen = 0;
  let withheldFen = 0;
  const months = monthlyGrossFen.map((grossFen, monthIndex) => {
    assertAmount('monthlyGrossFen', grossFen);
    const month = monthIndex + 1;
    let deductionMonthCount = 0;
    if (month >= startMonth) {
      incomeFen += grossFen;
      incomeFen -= getMonthlyAmount('monthlyContributionFen', monthlyContributionFen, monthIndex);
      incomeFen -= getMonthlyAmount('monthlyDeductionFen', monthlyDeductionFen, monthIndex);
      deductionMonthCount = isFirstIncomeOfYear ? month : month - startMonth + 1;
    }
    const basicDeductionFen = monthlyBasicDeductionFen * deductionMonthCount;
    const taxableIncomeFen = Math.max(0, incomeFen - basicDeductionFen);
    const bracket = findBracket(annualBrackets, taxableIncomeFen);
    const previouslyWithheldFen = withheldFen;
    const taxFen = Math.max(0, applyBracket(bracket, taxableIncomeFen) - withheldFen);
    withheldFen += taxFen;
    return {
      month,
      incomeFen,
      basicDeductionFen,
      taxableIncomeFen,
      bracket,
      previouslyWithheldFen,
      taxFen,
    };
  });
  return { months };
}

/** Returns the range above a bracket's bound in which a larger bonus pays out less, if it is in one. */
function findLossZone(brackets, bonusFen) {
  const bracket = findBracket(brackets, bonusFen);
  const lowerFen = brackets[brackets.indexOf(bracket) - 1]?.upToFen;
  if (!lowerFen) return null;
  const netAtLowerFen = lowerFen - calculateBracketTax(brackets, lowerFen);
  const lossFen = netAtLowerFen - (bonusFen - applyBracket(bracket, bonusFen));
  if (lossFen <= 0) return null;
  const keptPerMille = Math.round((1 - bracket.rate) * 1000);
  const breakEvenFen = scaleFen(netAtLowerFen - bracket.quickDeductionFen, 1000, keptPerMille);
  return { lowerFen, breakEvenFen, lossFen };
}

/**
 * Compares the tax on a year-end bonus taxed separately with its tax when combined with the year's
 * other taxable income, which is negative when deductions are left over. `separateTaxFen` is null
 * once that method has ended.
 */
export function calculateBonusTax({ bonusFen, otherTaxableIncomeFen = 0, year }, policy) {
  assertAmount('bonusFen', bonusFen);
  assertInteger('year', year, 2019, 2200);
  const { bonus, annualBrackets } = getTaxRules(policy, year);
  const combinedTaxFen =
    calculateBracketTax(annualBrackets, otherTaxableIncomeFen + bonusFen) -
    calculateBracketTax(annualBrackets, otherTaxableIncomeFen);
  const canSeparate = year <= bonus.lastSeparateYear;
  const separateTaxFen = canSeparate ? calculateBracketTax(bonus.brackets, bonusFen) : null;
  const isSeparateCheaper = canSeparate && separateTaxFen <= combinedTaxFen;
  const taxFen = isSeparateCheaper ? separateTaxFen : combinedTaxFen;
  return {
    separateTaxFen,
    combinedTaxFen,
    cheaperMethod: isSeparateCheaper ? 'separate' : 'combined',
    taxFen,
    netFen: bonusFen - taxFen,
    lossZone: canSeparate ? findLossZone(bonus.brackets, bonusFen) : null,
    lastSeparateYear: bonus.lastSeparateYear,
  };
}

/** Calculates what a payer withholds from one labor fee (劳务报酬). */
export function calculateLaborFeeTax({ paymentFen, year }, policy) {
  assertAmount('paymentFen', paymentFen);
  const { fixedExpenseFen, fixedExpenseLimitFen, expenseRate, brackets } = getTaxRules(
    policy,
    year,
  ).laborFee;
  const expenseFen =
    paymentFen <= fixedExpenseLimitFen
      ? Math.min(paymentFen, fixedExpenseFen)
      : applyRate(paymentFen, expenseRate);
  const taxableIncomeFen = paymentFen - expenseFen;
  const bracket = findBracket(brackets, taxableIncomeFen);
  const taxFen = applyBracket(bracket, taxableIncomeFen);
  return { expenseFen, taxableIncomeFen, bracket, taxFen, netFen: paymentFen - taxFen };
}
