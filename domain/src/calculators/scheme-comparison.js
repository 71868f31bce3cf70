import { assertAmount, assertDay, assertInteger } from './assertions.js';
import { calculateFlexibleCost, calculateSocialInsurance, clampBase } from './contributions.js';
import {
  applyPensionFormula,
  describePensionPeriod,
  calculateAccountPension,
  getDivisorMonths,
} from './pension-benefit.js';
import { applyRate, scaleFen } from '../core/money.js';
import { getCityPolicy, getNationalPolicy } from '../policy/index.js';

export const COMPARISON_YEARS = Object.freeze({ min: 15, max: 44, initial: 20 });

/** Returns the city's resident figures with national ones for those missing, and the notices. */
function getResidentRules({ resident, reimbursement }, nationalPolicy) {
  const national = nationalPolicy.resident;
  const noticeFlags = {
    national_basic_pension: resident.basicPensionFen === null,
    province_basic_pension: resident.basicPensionFen !== null && resident.isProvinceMinimum,
    national_tiers: resident.tiersFen === null,
    national_formula: resident.hasLocalFormula,
    national_premium: resident.medicalPremiumFen === null,
    national_reimbursement: reimbursement === null,
  };
  return {
    basicPensionFen: resident.basicPensionFen ?? national.basicPensionFen,
    tiersFen: resident.tiersFen ?? national.tiersFen,
    subsidiesFen: resident.subsidiesFen ?? national.subsidiesFen,
    medicalPremiumFen: resident.medicalPremiumFen ?? national.medicalPremiumFen,
    reimbursement: reimbursement ?? nationalPolicy.reimbursement,
    notices: Object.keys(noticeFlags).filter((code) => noticeFlags[code]),
  };
}

/**
 * Compares the employee, resident and rural schemes after `years` of contributions, all claimed at
 * the resident scheme's age. `tierFen` is the resident tier, by default the city's middle one.
 */
export function compareSchemes(
  { cityCode, contributionBaseFen, years, isFlexible, tierFen, today },
  policy,
) {
  assertDay('today', today);
  assertInteger('years', years, COMPARISON_YEARS.min, COMPARISON_YEARS.max);
  const cityPolicy = getCityPolicy(policy, cityCode, today);
  const nationalPolicy = getNationalPolicy(policy, today);
  const requestedBaseFen = contributionBaseFen ?? cityPolicy.insurances.pension.floorFen;
  assertAmount('contributionBaseFen', requestedBaseFen);
  const baseFen = clampBase(requestedBaseFen, cityPolicy.insurances.pension);
  const rules = getResidentRules(cityPolicy, nationalPolicy);
  const claimAgeMonths = nationalPolicy.resident.claimAge * 12;
  const divisorMonths = getDivisorMonths(nationalPolicy.pension, claimAgeMonths);

  function calculateResidentScheme(kind, tierIndex) {
    const annualTierFen = rules.tiersFen[tierIndex];
    const subsidyFen = rules.subsidiesFen[tierIndex];
    const accountPensionFen = calculateAccountPension(
      (annualTierFen + subsidyFen) * years,
      divisorMonths,
    );
    return {
      kind,
      monthlyCostFen: scaleFen(annualTierFen + rules.medicalPremiumFen, 1, 12),
      pensionFen: rules.basicPensionFen + accountPensionFen,
      reimbursementRate: rules.reimbursement.residentRate,
      basicPensionFen: rules.basicPensionFen,
      accountPensionFen,
      tierFen: annualTierFen,
      subsidyFen,
    };
  }

  const flexibleCost = isFlexible ? calculateFlexibleCost(cityPolicy, requestedBaseFen) : null;
  const { basicPensionFen, accountPensionFen } = applyPensionFormula(
    {
      calculationBaseFen: cityPolicy.pensionBase.monthlyFen,
      wageIndex: baseFen / cityPolicy.averageWageFen,
      contributionYears: years,
      accountBalanceFen: applyRate(baseFen, nationalPolicy.pension.accountRate) * 12 * years,
      retirementAgeMonths: claimAgeMonths,
    },
    nationalPolicy.pension,
  );
  const employeeScheme = {
    kind: 'employee',
    monthlyCostFen:
      flexibleCost?.totalFen ?? calculateSocialInsurance(cityPolicy, requestedBaseFen).employeeFen,
    pensionFen: basicPensionFen + accountPensionFen,
    reimbursementRate: rules.reimbursement.employeeRate,
    basicPensionFen,
    accountPensionFen,
  };

  const period = describePensionPeriod({ cityPolicy, today, requestedBaseFen, flexibleCost });
  period.notices.push(...rules.notices);

  const { tiersFen, medicalPremiumFen } = rules;
  const tierIndex = tiersFen.includes(tierFen)
    ? tiersFen.indexOf(tierFen)
    : Math.floor((tiersFen.length - 1) / 2);
  return {
    schemes: [
      employeeScheme,
      calculateResidentScheme('resident', tierIndex),
      calculateResidentScheme('rural', 0),
    ],
    baseFen,
    tiersFen,
    medicalPremiumFen,
    claimAgeMonths,
    period,
  };
}
