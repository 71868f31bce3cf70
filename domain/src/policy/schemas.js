import * as v from 'valibot';

import { cityCodeSchema } from '../cities/index.js';
import {
  amountFenSchema,
  createAmountSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  daySchema,
  monthSchema,
} from '../core/schemas.js';

const positiveFenSchema = createAmountSchema({ minFen: 1 });
const rateSchema = createNumberSchema(0, 0.99);
const yearSchema = createIntegerSchema(2000, 2200);
const sourceSchema = createTextSchema(500);
const periodSchema = createTextSchema(20);
const amountListSchema = v.pipe(v.array(amountFenSchema), v.nonEmpty());

function createBoundedSchema(boundSchema, entries) {
  return v.pipe(
    v.object({ floorFen: boundSchema, capFen: boundSchema, ...entries }),
    v.check(({ floorFen, capFen }) => floorFen <= (capFen ?? Infinity), 'floorFen exceeds capFen'),
  );
}

const rateEntries = { employeeRate: rateSchema, employerRate: v.nullable(rateSchema) };
const insuranceSchema = createBoundedSchema(v.nullable(positiveFenSchema), rateEntries);

const reimbursementSchema = v.object({
  employeeRate: rateSchema,
  residentRate: rateSchema,
  period: periodSchema,
});

const hasSubsidyPerTier = v.check(
  ({ tiersFen, subsidiesFen }) => tiersFen?.length === subsidiesFen?.length,
  'tiersFen and subsidiesFen differ in length',
);

const bracketsSchema = v.pipe(
  v.array(
    v.object({
      upToFen: v.nullable(positiveFenSchema),
      rate: rateSchema,
      quickDeductionFen: amountFenSchema,
    }),
  ),
  v.check((brackets) => brackets.at(-1)?.upToFen === null, 'The last upToFen must be null'),
  v.checkItems(
    ({ upToFen }, index, brackets) =>
      index === 0 || (brackets[index - 1].upToFen ?? Infinity) < (upToFen ?? Infinity),
    'upToFen must increase',
  ),
);

export const cityPolicySchema = v.object({
  cityCode: cityCodeSchema,
  validFrom: monthSchema,
  validTo: v.nullable(monthSchema),
  isStartAssumed: v.boolean(),
  revisedOn: daySchema,
  source: sourceSchema,
  averageWageFen: v.nullable(positiveFenSchema),
  medicalAddOnFen: amountFenSchema,
  rentDeductionFen: amountFenSchema,
  reimbursement: v.nullable(reimbursementSchema),
  insurances: v.object({
    pension: createBoundedSchema(positiveFenSchema, rateEntries),
    medical: insuranceSchema,
    unemployment: insuranceSchema,
    workInjury: insuranceSchema,
    maternity: v.optional(insuranceSchema),
    longTermCare: v.optional(insuranceSchema),
  }),
  providentFund: v.pipe(
    createBoundedSchema(v.nullable(positiveFenSchema), {
      minRate: rateSchema,
      maxRate: rateSchema,
    }),
    v.check(({ minRate, maxRate }) => minRate <= maxRate, 'minRate exceeds maxRate'),
  ),
  pensionBase: v.object({ monthlyFen: positiveFenSchema, period: periodSchema }),
  transitionalPension: v.object({ accountStartMonth: monthSchema, coefficient: rateSchema }),
  minimumWage: v.object({
    monthlyFen: positiveFenSchema,
    hourlyFen: positiveFenSchema,
    period: monthSchema,
  }),
  flexible: v.object({
    pensionRate: rateSchema,
    medicalRate: v.nullable(rateSchema),
    medicalFixedFen: v.nullable(amountFenSchema),
  }),
  resident: v.pipe(
    v.object({
      basicPensionFen: v.nullable(amountFenSchema),
      isProvinceMinimum: v.boolean(),
      hasLocalFormula: v.boolean(),
      tiersFen: v.nullable(amountListSchema),
      subsidiesFen: v.nullable(amountListSchema),
      medicalPremiumFen: v.nullable(amountFenSchema),
    }),
    hasSubsidyPerTier,
  ),
});

export const retirementRuleSchema = v.pipe(
  v.object({
    category: v.picklist(['male', 'female_cadre', 'female_worker']),
    originalAge: createIntegerSchema(45, 67),
    targetAge: createIntegerSchema(45, 67),
    startBirth: monthSchema,
    monthsPerStep: createIntegerSchema(1, 120),
    maxDelayMonths: createIntegerSchema(0, 240),
    revisedOn: daySchema,
  }),
  v.check(
    (rule) => rule.maxDelayMonths <= (rule.targetAge - rule.originalAge) * 12,
    'maxDelayMonths passes targetAge',
  ),
);

export const nationalPolicySchema = v.object({
  validFrom: monthSchema,
  revisedOn: daySchema,
  source: sourceSchema,
  monthlyBasicDeductionFen: amountFenSchema,
  annualBrackets: bracketsSchema,
  bonus: v.object({ lastSeparateYear: yearSchema, brackets: bracketsSchema }),
  laborFee: v.object({
    fixedExpenseFen: amountFenSchema,
    fixedExpenseLimitFen: amountFenSchema,
    expenseRate: rateSchema,
    brackets: bracketsSchema,
  }),
  monthlyDeductions: v.object(
    v.entriesFromList(
      [
        'childFen',
        'infantFen',
        'onlyChildElderFen',
        'sharedElderCapFen',
        'educationFen',
        'mortgageFen',
        'personalPensionCapFen',
      ],
      amountFenSchema,
    ),
  ),
  pension: v.object({
    accountRate: rateSchema,
    firstDivisorAge: v.literal(40),
    divisorMonths: v.pipe(v.array(createIntegerSchema(1, 600)), v.minLength(31)),
    minContribution: v.object({
      baseMonths: createIntegerSchema(1, 600),
      lastBaseYear: yearSchema,
      monthsPerYear: createIntegerSchema(0, 60),
      maxMonths: createIntegerSchema(1, 600),
    }),
    flexibleRetirement: v.object({ from: monthSchema, months: createIntegerSchema(0, 36) }),
  }),
  resident: v.pipe(
    v.object({
      claimAge: createIntegerSchema(40, 70),
      basicPensionFen: amountFenSchema,
      tiersFen: amountListSchema,
      subsidiesFen: amountListSchema,
      medicalPremiumFen: amountFenSchema,
    }),
    hasSubsidyPerTier,
  ),
  reimbursement: reimbursementSchema,
});
