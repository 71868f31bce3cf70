import * as v from 'valibot';

import { MIN_WORKING_AGE } from './pension-gap.js';
import { COMPARISON_YEARS } from './scheme-comparison.js';
import { ELDER_SUPPORT_KINDS, HOUSING_KINDS, MAX_CHILD_COUNT } from './special-deductions.js';
import { cityCodeSchema } from '../cities/index.js';
import { splitDay } from '../core/days.js';
import {
  amountFenSchema,
  createChoiceSchema,
  createIntegerSchema,
  createNumberSchema,
  daySchema,
} from '../core/schemas.js';
import {
  contributionYearsSchema,
  createBirthDateSchema,
  GENDERS,
  WORKER_CATEGORIES,
} from '../profile/index.js';

const optionalAmountSchema = v.nullable(amountFenSchema);

function checkField(name, isValid, message) {
  return v.forward(v.check(isValid, message), [name]);
}

const checkFemalePost = checkField(
  'category',
  ({ gender, category }) => gender === 'male' || category !== 'employee',
  'validation.femalePost',
);

function createPersonEntries(today) {
  return {
    birthDate: createBirthDateSchema(today),
    gender: createChoiceSchema(GENDERS),
    category: createChoiceSchema(WORKER_CATEGORIES),
    usesWorkerTrack: v.boolean(),
  };
}

function createRetirementSchema(today) {
  const entries = {
    ...createPersonEntries(today),
    contributionYears: v.nullable(contributionYearsSchema),
  };
  return v.pipe(v.object(entries), checkFemalePost);
}

function createPensionSchema(today) {
  const { year } = splitDay(today);
  const getFirstWorkingYear = (birthDate) => splitDay(birthDate).year + MIN_WORKING_AGE;
  return v.pipe(
    v.object({
      ...createPersonEntries(today),
      cityCode: cityCodeSchema,
      monthlyWageFen: optionalAmountSchema,
      contributionBaseFen: optionalAmountSchema,
      contributionYears: contributionYearsSchema,
      accountBalanceFen: amountFenSchema,
      targetIncomeFen: amountFenSchema,
      workStartYear: v.nullable(createIntegerSchema(1940, year)),
      stopsPayingNow: v.boolean(),
    }),
    checkFemalePost,
    checkField(
      'monthlyWageFen',
      (input) => input.category === 'flexible' || input.monthlyWageFen !== null,
      'validation.required',
    ),
    checkField(
      'contributionYears',
      (input) =>
        input.contributionYears <= Math.max(0, year + 1 - getFirstWorkingYear(input.birthDate)),
      'validation.yearsExceedAge',
    ),
    checkField(
      'workStartYear',
      (input) =>
        input.workStartYear === null || input.workStartYear >= getFirstWorkingYear(input.birthDate),
      `validation.workStartTooEarly?age=${MIN_WORKING_AGE}`,
    ),
  );
}

const salarySchema = v.pipe(
  v.object({
    monthlyWageFen: amountFenSchema,
    cityCode: cityCodeSchema,
    providentFundRate: createNumberSchema(0, 1),
    deductions: v.object({
      childCount: createIntegerSchema(0, MAX_CHILD_COUNT),
      infantCount: createIntegerSchema(0, MAX_CHILD_COUNT),
      isSharedWithSpouse: v.boolean(),
      elderSupport: createChoiceSchema(ELDER_SUPPORT_KINDS),
      elderShareFen: optionalAmountSchema,
      housing: createChoiceSchema(HOUSING_KINDS),
      hasEducation: v.boolean(),
      personalPensionFen: optionalAmountSchema,
    }),
    contributionBaseFen: optionalAmountSchema,
    bonusFen: optionalAmountSchema,
    monthlyOverridesFen: v.pipe(v.array(optionalAmountSchema), v.length(12)),
    startMonth: createIntegerSchema(1, 12),
    isFirstIncomeOfYear: v.boolean(),
    priorMonthCount: v.nullable(createIntegerSchema(0, 11)),
    priorTaxableIncomeFen: optionalAmountSchema,
    priorTaxWithheldFen: optionalAmountSchema,
  }),
  checkField(
    'priorMonthCount',
    (input) => (input.priorMonthCount ?? 0) < input.startMonth,
    'validation.priorMonthsOverlap',
  ),
);

const comparisonSchema = v.object({
  cityCode: cityCodeSchema,
  contributionBaseFen: optionalAmountSchema,
  years: createIntegerSchema(COMPARISON_YEARS.min, COMPARISON_YEARS.max),
  isFlexible: v.boolean(),
  tierFen: optionalAmountSchema,
});

/** Returns the schema of each calculator's form, by the kind of its saved Calculation. */
export function createCalculatorSchemas(today) {
  return {
    retirement: createRetirementSchema(today),
    pension: createPensionSchema(today),
    salary: salarySchema,
    compare: comparisonSchema,
  };
}

/** A saved Calculation. `outputs` holds the result's main figures as they were when it was saved. */
export function createCalculationSchema(today) {
  const figureSchema = v.nullable(v.union([v.number(), v.pipe(v.string(), v.maxLength(40))]));
  const outputsSchema = v.pipe(
    v.record(v.pipe(v.string(), v.maxLength(40)), figureSchema),
    v.maxEntries(20),
  );
  return v.variant(
    'kind',
    Object.entries(createCalculatorSchemas(today)).map(([kind, inputs]) =>
      v.strictObject({
        kind: v.literal(kind),
        inputs,
        outputs: outputsSchema,
        policyVersion: daySchema,
      }),
    ),
  );
}
