import { assertChoice, assertDay, assertNumber } from './assertions.js';
import { addMonthsToDay, countCalendarMonths, splitDay } from '../core/days.js';
import { assertParameter } from '../core/errors.js';
import { getNationalPolicy } from '../policy/index.js';
import {
  GENDERS,
  getEarliestBirthDate,
  MAX_CONTRIBUTION_YEARS,
  WORKER_CATEGORIES,
} from '../profile/index.js';

function assertInput({ birthDate, gender, category, contributionYears, today }) {
  assertDay('today', today);
  assertDay('birthDate', birthDate);
  const earliestDay = getEarliestBirthDate(today);
  const isInRange = birthDate >= earliestDay && birthDate <= today;
  assertParameter(isInRange, 'birthDate', birthDate, `from ${earliestDay} to ${today}`);
  assertChoice('gender', gender, GENDERS);
  // A woman's rule depends on her post, so `employee` is not enough.
  assertChoice(
    'category',
    category,
    gender === 'male' ? ['employee', 'flexible'] : WORKER_CATEGORIES.slice(1),
  );
  assertNumber('contributionYears', contributionYears ?? 0, 0, MAX_CONTRIBUTION_YEARS);
}

function getRuleCategory({ gender, category, usesWorkerTrack }) {
  if (gender === 'male') return 'male';
  if (category === 'flexible') return usesWorkerTrack ? 'female_worker' : 'female_cadre';
  return category;
}

function calculateDelayMonths(rule, birthDate) {
  const cohortMonths = countCalendarMonths(rule.startBirth, birthDate) + 1;
  return Math.min(rule.maxDelayMonths, Math.max(0, Math.ceil(cohortMonths / rule.monthsPerStep)));
}

function getMinContributionMonths({ baseMonths, lastBaseYear, monthsPerYear, maxMonths }, day) {
  const riseYears = Math.max(0, splitDay(day).year - lastBaseYear);
  return Math.min(maxMonths, baseMonths + riseYears * monthsPerYear);
}

/** Returns the retirement ages open to the person, in months, by `earliest`, `statutory`, `latest`. */
function listOptionAges({ birthDate, category }, originalAgeMonths, ageMonths, flexibleRetirement) {
  if (addMonthsToDay(birthDate, originalAgeMonths) < flexibleRetirement.from) {
    return { statutory: ageMonths };
  }
  const earliest = Math.max(originalAgeMonths, ageMonths - flexibleRetirement.months);
  return {
    ...(earliest < ageMonths && { earliest }),
    statutory: ageMonths,
    // Retiring later needs an employer's consent, and a flexible worker has no employer.
    ...(category !== 'flexible' && { latest: ageMonths + flexibleRetirement.months }),
  };
}

/**
 * Calculates the statutory retirement date and the flexible `options` around it. With
 * `contributionYears`, each option has the `missingMonths` left after paying until its date.
 * `usesWorkerTrack` puts a woman in category `flexible` on the 50 track.
 */
export function calculateRetirement(input, policy) {
  assertInput(input);
  const { birthDate, contributionYears = null, today } = input;
  const rule = policy.retirementRules[getRuleCategory(input)];
  const { minContribution, flexibleRetirement } = getNationalPolicy(policy, today).pension;

  const originalAgeMonths = rule.originalAge * 12;
  const delayMonths = calculateDelayMonths(rule, birthDate);
  const retirementAgeMonths = originalAgeMonths + delayMonths;
  const retirementDate = addMonthsToDay(birthDate, retirementAgeMonths);

  function createOption([kind, ageMonths]) {
    const date = addMonthsToDay(birthDate, ageMonths);
    const remainingMonths = Math.max(0, countCalendarMonths(today, date));
    const minContributionMonths = getMinContributionMonths(
      minContribution,
      kind === 'latest' ? retirementDate : date,
    );
    const paidMonths = Math.round(contributionYears * 12) + remainingMonths;
    const missingMonths =
      contributionYears === null ? null : Math.max(0, minContributionMonths - paidMonths);
    return {
      kind,
      ageMonths,
      date,
      isPast: date <= today,
      remainingMonths,
      minContributionMonths,
      missingMonths,
    };
  }

  const optionAges = listOptionAges(
    input,
    originalAgeMonths,
    retirementAgeMonths,
    flexibleRetirement,
  );
  const options = Object.entries(optionAges).map(createOption);
  const statutory = options.find((option) => option.kind === 'statutory');
  return {
    rule,
    originalAgeMonths,
    delayMonths,
    retirementAgeMonths,
    retirementDate,
    hasReachedAge: statutory.isPast,
    remainingMonths: statutory.remainingMonths,
    minContributionMonths: statutory.minContributionMonths,
    missingMonths: statutory.missingMonths,
    options,
  };
}
