import { addMonthsToDay, countCalendarMonths } from '../core/days.js';
import { applyRate } from '../core/money.js';

/** The statement whose answer selects the rate of a `premium_share` ceiling. */
export const LARGE_EMPLOYER_STATEMENT_ID = 'large-employer';

function countElapsedMonths(startDay, today) {
  const months = countCalendarMonths(startDay, today);
  return addMonthsToDay(startDay, months) > today ? months - 1 : months;
}

/** Returns what the rules can learn from a Profile. */
export function getPersonSubsidyFacts({ category, gender, birthDate }, today) {
  return {
    isFlexibleWorker: category ? category === 'flexible' : undefined,
    gender: gender ?? undefined,
    ageYears: birthDate ? Math.floor(countElapsedMonths(birthDate, today) / 12) : undefined,
  };
}

/** Returns what the rules can learn from a Company. An empty roster may only be unfilled. */
export function getCompanySubsidyFacts({ headcount, foundedOn }, today) {
  return { headcount: headcount || undefined, companyMonths: countElapsedMonths(foundedOn, today) };
}

function getRateLimit({ thresholdHeadcount, smallEmployerRate, largeEmployerRate }, headcount) {
  return headcount <= thresholdHeadcount ? smallEmployerRate : largeEmployerRate;
}

/** `figures` are entered by the applicant. `isMet` runs once every name in `facts` and `figures` has a value. */
const RULES = {
  employer: { facts: ['headcount'], isMet: () => true },
  flexible_worker: { facts: ['isFlexibleWorker'], isMet: (_, values) => values.isFlexibleWorker },
  company_age: {
    facts: ['companyMonths'],
    isMet: (rule, values) => values.companyMonths < rule.maxMonths,
  },
  age: {
    facts: ['ageYears', 'gender'],
    isMet: (rule, values) => values.ageYears <= rule.maxYears[values.gender],
  },
  eligible_hires: {
    figures: ['eligibleHireCount'],
    isMet: (_, values) => values.eligibleHireCount > 0,
  },
  layoff_rate: {
    figures: ['insuredHeadcount', 'layoffCount'],
    isMet: (rule, { layoffCount, insuredHeadcount }) =>
      layoffCount / insuredHeadcount <= getRateLimit(rule, insuredHeadcount),
  },
  priority_hire_rate: {
    figures: ['insuredHeadcount', 'priorityHireCount'],
    isMet: (rule, { priorityHireCount, insuredHeadcount }) =>
      priorityHireCount / insuredHeadcount >= getRateLimit(rule, insuredHeadcount),
  },
};

function evaluateCondition(condition, values, statements) {
  const { facts = [], figures = [], isMet } = RULES[condition.rule?.type] ?? {};
  const isDecidable = isMet && [...facts, ...figures].every((name) => values[name] !== undefined);
  if (figures.length > 0) {
    const result = isDecidable ? isMet(condition.rule, values) : null;
    return { ...condition, basis: 'figures', figureNames: figures, isMet: result };
  }
  if (isDecidable) return { ...condition, basis: 'facts', isMet: isMet(condition.rule, values) };
  return { ...condition, basis: 'statement', isMet: statements[condition.id] ?? null };
}

function estimateCeilingFen(ceiling, values, statements) {
  if (ceiling?.type === 'fixed') return ceiling.amountFen;
  if (ceiling?.type === 'per_hire') {
    const hireCount = values.eligibleHireCount ?? values.recentHireCount;
    return hireCount ? ceiling.amountFen * hireCount : null;
  }
  if (ceiling?.type === 'premium_share' && values.premiumFen !== undefined) {
    const isLarge = statements[LARGE_EMPLOYER_STATEMENT_ID];
    return applyRate(values.premiumFen, isLarge ? ceiling.largeRate : ceiling.smallRate);
  }
  return null;
}

function getVerdict(conditions) {
  if (conditions.some(({ isMet }) => isMet === false)) return 'unlikely';
  return conditions.every(({ isMet }) => isMet) ? 'may_qualify' : 'open';
}

/**
 * Checks a programme's conditions against known `facts` and the applicant's `answers`. Returns
 * `{ verdict, conditions, ceilingFen }`. The verdict is `may_qualify`, `open` or `unlikely`: only the
 * authority decides. A condition gains `isMet` (null when unknown) and its `basis`.
 */
export function evaluateSubsidy(subsidy, facts, { statements = {}, figures = {} } = {}) {
  const values = { ...facts, ...figures };
  const conditions = subsidy.conditions.map((item) => evaluateCondition(item, values, statements));
  const verdict = getVerdict(conditions);
  const ceilingFen =
    verdict === 'unlikely' ? null : estimateCeilingFen(subsidy.amount?.ceiling, values, statements);
  return { verdict, conditions, ceilingFen };
}
