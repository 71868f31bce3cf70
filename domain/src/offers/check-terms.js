import { createOfferFlag } from './rules.js';

export const EMPLOYMENT_TERM_LIMITS = Object.freeze({
  probationMonths: 6,
  probationPayPercent: 80,
  dailyHours: 8,
  weeklyHours: 40,
  weeklyWorkDays: 6,
  dailyOvertimeHours: 3,
  monthlyOvertimeHours: 36,
  nonCompeteMonths: 24,
  dispatchTermMonths: 24,
});

const WEEKS_PER_MONTH = 52 / 12;

// A comparison with an undefined term is false, so a term that is not stated raises no flag.

/** Returns the longest lawful probation. An unknown term allows the overall maximum. */
export function getMaxProbationMonths({ termType, termMonths }) {
  if (termType === 'task_based' || termType === 'part_time') return 0;
  if (termType === 'open_ended') return EMPLOYMENT_TERM_LIMITS.probationMonths;
  if (termMonths < 3) return 0;
  if (termMonths < 12) return 1;
  if (termMonths < 36) return 2;
  return EMPLOYMENT_TERM_LIMITS.probationMonths;
}

function* checkProbation(terms) {
  const { probationMonths, termMonths, monthlyWageFen, probationWageFen } = terms;
  const maxMonths = getMaxProbationMonths(terms);
  if (probationMonths > maxMonths) {
    yield ['probation_too_long', 'probationMonths', { months: probationMonths, maxMonths }];
  }
  if (probationMonths > 0 && probationMonths >= termMonths) {
    yield ['probation_outside_term', 'probationMonths'];
  }
  const percent = terms.probationPayPercent ?? (probationWageFen * 100) / monthlyWageFen;
  if (percent < EMPLOYMENT_TERM_LIMITS.probationPayPercent) {
    yield ['probation_pay_low', 'probationWageFen', { percent: Math.floor(percent) }];
  }
}

function* checkMinimumWage(terms, minimumWage) {
  const minimumFenByField = {
    monthlyWageFen: minimumWage?.monthlyFen,
    probationWageFen: minimumWage?.monthlyFen,
    hourlyWageFen: minimumWage?.hourlyFen,
  };
  for (const [field, minimumFen] of Object.entries(minimumFenByField)) {
    const isApplicable = terms.termType !== 'part_time' || field === 'hourlyWageFen';
    if (isApplicable && terms[field] < minimumFen) {
      yield ['below_minimum_wage', field, { wageFen: terms[field], minimumFen }];
    }
  }
}

function* checkHours({ dailyHours, weeklyWorkDays, hasApprovedHoursSystem, ...terms }) {
  if (hasApprovedHoursSystem) return;
  const limits = EMPLOYMENT_TERM_LIMITS;
  const weeklyHours = terms.weeklyHours ?? dailyHours * weeklyWorkDays;
  const field = dailyHours === undefined ? 'weeklyHours' : 'dailyHours';
  if (dailyHours > limits.dailyHours || weeklyHours > limits.weeklyHours) {
    yield ['hours_excessive', field];
  }
  if (
    dailyHours - limits.dailyHours > limits.dailyOvertimeHours ||
    (weeklyHours - limits.weeklyHours) * WEEKS_PER_MONTH > limits.monthlyOvertimeHours
  ) {
    yield ['overtime_excessive', field];
  }
  if (weeklyWorkDays > limits.weeklyWorkDays) yield ['no_rest_day', 'weeklyWorkDays'];
}

function* checkNonCompete({ nonCompeteMonths, nonCompeteCompensationFen }) {
  if (nonCompeteMonths > EMPLOYMENT_TERM_LIMITS.nonCompeteMonths) {
    yield ['non_compete_too_long', 'nonCompeteMonths'];
  }
  if (nonCompeteMonths > 0 && nonCompeteCompensationFen === 0) {
    yield ['non_compete_uncompensated', 'nonCompeteCompensationFen'];
  }
}

function* checkDispatch({ isDispatch, termMonths }) {
  if (isDispatch && termMonths < EMPLOYMENT_TERM_LIMITS.dispatchTermMonths) {
    yield ['dispatch_term_short', 'termMonths'];
  }
}

/**
 * Checks the terms of an employment and returns its flags, each with the `field` at fault.
 * Every term is optional: `termType` (`fixed`, `open_ended`, `task_based`, `part_time`),
 * `termMonths`, `isDispatch`, `probationMonths`, `monthlyWageFen`, `probationWageFen`,
 * `probationPayPercent`, `hourlyWageFen`, `dailyHours`, `weeklyWorkDays`, `weeklyHours`,
 * `hasApprovedHoursSystem`, `nonCompeteMonths` and `nonCompeteCompensationFen` (0 for none).
 * `minimumWage` is the city's `{ monthlyFen, hourlyFen }`, or null when it is unknown.
 */
export function checkEmploymentTerms(terms, minimumWage) {
  const statedTerms = Object.fromEntries(
    Object.entries(terms).filter(([, value]) => value !== null),
  );
  return [checkProbation, checkMinimumWage, checkHours, checkNonCompete, checkDispatch]
    .flatMap((check) => [...check(statedTerms, minimumWage)])
    .map(([code, field, details]) => ({ ...createOfferFlag(code, { details }), field }));
}
