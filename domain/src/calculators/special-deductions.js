import { assertAmount, assertChoice, assertInteger } from './assertions.js';
import { sumBy } from '../core/money.js';
import { getCityPolicy, getNationalPolicy } from '../policy/index.js';

export const ELDER_SUPPORT_KINDS = ['none', 'only_child', 'shared'];
// One choice, since rent and mortgage interest cannot both be deducted.
export const HOUSING_KINDS = ['none', 'rent', 'mortgage'];
export const MAX_CHILD_COUNT = 9;

export const NO_DEDUCTIONS = Object.freeze({
  childCount: 0,
  infantCount: 0,
  isSharedWithSpouse: false,
  elderSupport: 'none',
  elderShareFen: null,
  housing: 'none',
  hasEducation: false,
  personalPensionFen: null,
});

/** Returns the monthly special deductions (专项附加扣除) by kind, each held to its cap, and their total. */
export function calculateSpecialDeductions({ deductions, cityCode, today }, policy) {
  const choices = { ...NO_DEDUCTIONS, ...deductions };
  assertInteger('childCount', choices.childCount, 0, MAX_CHILD_COUNT);
  assertInteger('infantCount', choices.infantCount, 0, MAX_CHILD_COUNT);
  assertChoice('elderSupport', choices.elderSupport, ELDER_SUPPORT_KINDS);
  assertChoice('housing', choices.housing, HOUSING_KINDS);
  assertAmount('elderShareFen', choices.elderShareFen ?? 0);
  assertAmount('personalPensionFen', choices.personalPensionFen ?? 0);

  const rules = getNationalPolicy(policy, today).monthlyDeductions;
  const parentCount = choices.isSharedWithSpouse ? 2 : 1;
  const elderAmountsFen = {
    none: 0,
    only_child: rules.onlyChildElderFen,
    shared: Math.min(rules.sharedElderCapFen, choices.elderShareFen ?? Infinity),
  };
  const housingAmountsFen = {
    none: 0,
    rent: getCityPolicy(policy, cityCode, today).rentDeductionFen,
    mortgage: rules.mortgageFen,
  };
  const amountsFen = {
    children: Math.round((choices.childCount * rules.childFen) / parentCount),
    infants: Math.round((choices.infantCount * rules.infantFen) / parentCount),
    elders: elderAmountsFen[choices.elderSupport],
    housing: housingAmountsFen[choices.housing],
    education: choices.hasEducation ? rules.educationFen : 0,
    personalPension: Math.min(rules.personalPensionCapFen, choices.personalPensionFen ?? 0),
  };
  return { amountsFen, totalFen: sumBy(Object.values(amountsFen), (amountFen) => amountFen) };
}
