import * as v from 'valibot';

import { isValidDay } from './days.js';
import { LIMITS } from './limits.js';
import { formatYuan } from './money.js';

// A schema's message is a translation key. Placeholder values follow it as a query string:
// `validation.tooLong?limit=60`.

export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/));

export const daySchema = v.pipe(
  v.string('validation.required'),
  v.check(isValidDay, 'validation.day'),
);

export const monthSchema = v.pipe(
  v.string('validation.required'),
  v.regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'validation.day'),
);

/** The language of generated text: a model's prose or an exported file. */
export const languageSchema = v.optional(v.picklist(['zh', 'en']), 'zh');

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createOptionalTextSchema(maxLength) {
  return v.pipe(
    v.string('validation.required'),
    v.trim(),
    v.maxLength(maxLength, `validation.tooLong?limit=${maxLength}`),
  );
}

/** Trimmed text of 1 to `maxLength` characters. */
export function createTextSchema(maxLength) {
  return v.pipe(createOptionalTextSchema(maxLength), v.nonEmpty('validation.required'));
}

/** A numeric field holds its raw text when that is not a number, and null when it is empty. */
function createTypeMessage(messageKey) {
  return (issue) => (typeof issue.input === 'string' ? messageKey : 'validation.required');
}

/** Integer fen from `minFen` to `maxFen`. */
export function createAmountSchema({ minFen = 0, maxFen = LIMITS.amountFen } = {}) {
  const formatLimit = (limitFen) => formatYuan(limitFen, { decimals: 'auto' });
  return v.pipe(
    v.number(createTypeMessage('validation.amount')),
    v.integer('validation.amount'),
    v.minValue(minFen, `validation.amountTooSmall?limit=${formatLimit(minFen)}`),
    v.maxValue(maxFen, `validation.amountTooLarge?limit=${formatLimit(maxFen)}`),
  );
}

export const amountFenSchema = createAmountSchema();

/** A number from `min` to `max`. */
export function createNumberSchema(min, max) {
  const rangeMessage = `validation.range?min=${min}&max=${max}`;
  return v.pipe(
    v.number(createTypeMessage(rangeMessage)),
    v.minValue(min, rangeMessage),
    v.maxValue(max, rangeMessage),
  );
}

/** An integer from `min` to `max`. */
export function createIntegerSchema(min, max) {
  return v.pipe(createNumberSchema(min, max), v.integer('validation.integer'));
}

export function createChoiceSchema(values) {
  return v.picklist(values, 'validation.choose');
}

/** A file as the app uploads it. The server checks its size with `decodeUpload`. */
export const uploadSchema = v.object({
  name: createTextSchema(255),
  base64: v.string(),
});

/** One entry of the offline write queue. */
export const editSchema = v.object({
  operationId: idSchema,
  authorId: idSchema,
  collection: idSchema,
  recordId: idSchema,
  action: v.picklist(['create', 'update', 'delete']),
  patch: v.optional(v.record(v.string(), v.unknown()), {}),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});
