import * as v from 'valibot';

import { amountFenSchema, createIntegerSchema, daySchema, idSchema } from '../core/schemas.js';
import { SERVICE_AUDIENCES } from '../orders/order-schemas.js';

export const SUBSIDY_SERVICE_ID = 'subsidy-application';
export const SUBSIDY_CATEGORIES = [
  'retention',
  'hiring',
  'startup',
  'insurance',
  'skills',
  'housing',
];

const MAX_HEADCOUNT = 1_000_000;

const textSchema = v.strictObject({ zh: v.string(), en: v.string() });
const rateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const countSchema = createIntegerSchema(0, MAX_HEADCOUNT);

const ruleSchema = v.variant('type', [
  v.strictObject({ type: v.literal('employer') }),
  v.strictObject({ type: v.literal('flexible_worker') }),
  v.strictObject({ type: v.literal('company_age'), maxMonths: countSchema }),
  v.strictObject({ type: v.literal('age'), maxYears: v.record(v.string(), countSchema) }),
  v.strictObject({ type: v.literal('eligible_hires') }),
  v.strictObject({
    type: v.picklist(['layoff_rate', 'priority_hire_rate']),
    thresholdHeadcount: countSchema,
    smallEmployerRate: rateSchema,
    largeEmployerRate: rateSchema,
  }),
]);

const ceilingSchema = v.variant('type', [
  v.strictObject({ type: v.picklist(['fixed', 'per_hire']), amountFen: amountFenSchema }),
  v.strictObject({
    type: v.literal('premium_share'),
    smallRate: rateSchema,
    largeRate: rateSchema,
  }),
]);

/**
 * A published programme. It applies to the cities whose code starts with `regionPrefix`. A condition
 * without a `rule` is a statement that the applicant confirms. `amount` is null while the programme
 * is unconfirmed.
 */
export const subsidySchema = v.pipe(
  v.strictObject({
    id: idSchema,
    name: textSchema,
    summary: textSchema,
    category: v.picklist(SUBSIDY_CATEGORIES),
    audiences: v.array(v.picklist(SERVICE_AUDIENCES)),
    regionPrefix: v.pipe(v.string(), v.regex(/^\d{0,4}$/)),
    regionName: textSchema,
    isFeatured: v.optional(v.boolean(), false),
    conditions: v.array(
      v.strictObject({ id: idSchema, label: textSchema, rule: v.optional(ruleSchema) }),
    ),
    amount: v.nullable(v.strictObject({ label: textSchema, ceiling: v.optional(ceilingSchema) })),
    validTo: v.optional(v.nullable(daySchema), null),
    isRenewable: v.optional(v.boolean(), false),
    source: v.strictObject({
      kind: v.picklist(['government', 'secondary', 'unconfirmed']),
      date: v.nullable(daySchema),
      url: v.optional(v.pipe(v.string(), v.url())),
    }),
  }),
  v.check(
    ({ amount, source }) => (amount === null) === (source.kind === 'unconfirmed'),
    'amount must be null exactly when source.kind is unconfirmed',
  ),
);

/** The figures that an applicant may enter, by name. */
export const SUBSIDY_FIGURE_SCHEMAS = {
  insuredHeadcount: createIntegerSchema(1, MAX_HEADCOUNT),
  layoffCount: countSchema,
  eligibleHireCount: countSchema,
  priorityHireCount: countSchema,
  premiumFen: amountFenSchema,
};

/** `statements` holds true or false by condition id, and `figures` numbers by name. */
export const subsidyAnswersSchema = v.object({
  statements: v.optional(v.record(idSchema, v.nullable(v.boolean())), {}),
  figures: v.optional(v.partial(v.object(SUBSIDY_FIGURE_SCHEMAS)), {}),
});
