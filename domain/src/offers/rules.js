const STATUTE_SLUGS = {
  contract: 'labor-contract-law',
  contractRegulations: 'labor-contract-law-regulations',
  labor: 'labor-law',
  insurance: 'social-insurance-law',
  housingFund: 'housing-provident-fund-regulations',
  interpretation1: 'labor-dispute-interpretation-1',
  interpretation2: 'labor-dispute-interpretation-2',
  minimumWage: 'minimum-wage-provisions',
  wagePayment: 'wage-payment-provisions',
  hours: 'working-hours-provisions',
  leave: 'paid-annual-leave-regulations',
  promotion: 'employment-promotion-law',
  women: 'female-employee-protection-provisions',
};

function defineRule(severity, articleNumbersByStatute) {
  const citations = Object.entries(articleNumbersByStatute).flatMap(([statute, articleNumbers]) =>
    articleNumbers.map((articleNumber) => ({ statuteSlug: STATUTE_SLUGS[statute], articleNumber })),
  );
  return { severity, citations };
}

/** The code of a model's finding that no rule describes. It cites nothing and raises no risk. */
export const OTHER_OFFER_CODE = 'other';

const MISSING_TERM_RULE = defineRule('low', { contract: [17] });

/** Severity and citations by flag code. The severities are this product's, not the law's. */
export const OFFER_RULES = {
  probation_too_long: defineRule('high', { contract: [19] }),
  probation_repeated: defineRule('medium', { contract: [19] }),
  probation_outside_term: defineRule('medium', { contract: [19] }),
  probation_pay_low: defineRule('medium', { contract: [20], contractRegulations: [15] }),
  probation_dismissal_at_will: defineRule('medium', { contract: [21] }),
  below_minimum_wage: defineRule('high', {
    labor: [48],
    contract: [20, 72, 85],
    contractRegulations: [14],
    minimumWage: [5, 12],
  }),
  no_written_contract: defineRule('high', { contract: [10, 82] }),
  deposit_required: defineRule('high', { contract: [9, 84] }),
  documents_withheld: defineRule('high', { contract: [9, 84] }),
  unlawful_penalty: defineRule('high', { contract: [25] }),
  training_penalty_excessive: defineRule('medium', { contract: [22], contractRegulations: [16] }),
  non_compete_too_long: defineRule('high', { contract: [24] }),
  non_compete_uncompensated: defineRule('medium', { contract: [23], interpretation1: [36] }),
  non_compete_overbroad: defineRule('medium', { contract: [24], interpretation2: [13] }),
  social_insurance_waived: defineRule('high', {
    labor: [72],
    insurance: [60],
    interpretation2: [19],
  }),
  social_insurance_delayed: defineRule('high', { insurance: [58] }),
  housing_fund_missing: defineRule('medium', { housingFund: [15, 18, 20] }),
  hours_excessive: defineRule('medium', { hours: [3], labor: [36, 39] }),
  overtime_excessive: defineRule('high', { labor: [41] }),
  no_rest_day: defineRule('high', { labor: [38] }),
  overtime_unpaid: defineRule('high', { labor: [44], contract: [31] }),
  pay_irregular: defineRule('medium', { labor: [50], wagePayment: [5, 7], contract: [72] }),
  annual_leave_short: defineRule('low', { leave: [2, 3] }),
  marriage_or_pregnancy_restriction: defineRule('high', { promotion: [27], women: [5] }),
  resignation_restricted: defineRule('medium', { contract: [37] }),
  extra_termination_ground: defineRule('medium', { contractRegulations: [13] }),
  liability_waiver: defineRule('high', { contract: [26] }),
  dispatch_term_short: defineRule('medium', { contract: [58] }),
  [OTHER_OFFER_CODE]: defineRule('low', {}),
  missing_employer: MISSING_TERM_RULE,
  missing_employee: MISSING_TERM_RULE,
  missing_term: MISSING_TERM_RULE,
  missing_duties: MISSING_TERM_RULE,
  missing_location: MISSING_TERM_RULE,
  missing_hours: MISSING_TERM_RULE,
  missing_pay: MISSING_TERM_RULE,
  missing_social_insurance: MISSING_TERM_RULE,
  missing_protection: MISSING_TERM_RULE,
};

/** In ascending order. A flag's severity is one of these too. */
export const RISK_LEVELS = ['low', 'medium', 'high'];

export function getHighestRiskLevel(levels) {
  return RISK_LEVELS[Math.max(0, ...levels.map((level) => RISK_LEVELS.indexOf(level)))];
}

export function isMissingTermCode(code) {
  return code.startsWith('missing_');
}

/** `quote` is the offending text, or null. `details` holds the figures that a rule compared. */
export function createOfferFlag(code, { quote = null, details = {} } = {}) {
  return { code, ...OFFER_RULES[code], quote, details };
}

/** Keeps the first flag of each rule, puts the most severe first, and rates the whole. */
export function rateOfferFlags(flags) {
  const getRank = (flag) => RISK_LEVELS.indexOf(flag.severity);
  const getKey = ({ code, quote }) => (code === OTHER_OFFER_CODE ? quote : code);
  const keys = flags.map(getKey);
  const distinctFlags = flags
    .filter((flag, index) => keys.indexOf(getKey(flag)) === index)
    .sort((first, second) => getRank(second) - getRank(first));
  return {
    flags: distinctFlags,
    risk: getHighestRiskLevel(distinctFlags.map((flag) => flag.severity)),
  };
}
