import * as v from 'valibot';

import { findCity } from '../cities/index.js';
import { creditCodeSchema } from '../company/index.js';
import { LIMITS } from '../core/limits.js';
import {
  createAmountSchema,
  createChoiceSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  daySchema,
} from '../core/schemas.js';

// A field is `{ name, type, schema }` and these options:
// - `isOptional`: it may be empty, and is then null;
// - `defaultValue`, or `prefill`: the name of a known value, such as `today`, that it starts with;
// - `isShown(values)`: whether it applies. A field that does not apply is dropped;
// - `type`: another control than the usual one, such as `code` for an identity number.

const ADDRESS_LENGTH = 120;
export const DOCUMENT_PARAGRAPH_LENGTH = 3000;

// A DOCX file cannot hold control characters, which pasted text sometimes has.
function createCleanTextSchema(maxLength, separatorPattern, separator) {
  return v.pipe(
    v.string('validation.required'),
    v.transform((text) =>
      text.replace(separatorPattern, separator).replace(/(?!\n)[\p{Cc}\uFFFE\uFFFF]/gu, ''),
    ),
    createTextSchema(maxLength),
  );
}

function toOptionalSchema(schema) {
  const isBlank = (value) => typeof value === 'string' && value.trim() === '';
  return v.pipe(
    v.nullish(v.unknown(), null),
    v.transform((value) => (isBlank(value) ? null : value)),
    v.nullable(schema),
  );
}

function defineField(name, type, schema, options = {}) {
  return { name, type, schema: options.isOptional ? toOptionalSchema(schema) : schema, ...options };
}

export function defineTextField(name, options) {
  return defineField(name, 'text', createCleanTextSchema(LIMITS.nameLength, /\s+/g, ' '), options);
}

export function defineAddressField(name, options) {
  return defineField(name, 'text', createCleanTextSchema(ADDRESS_LENGTH, /\s+/g, ' '), options);
}

/** Several lines of text, each of which becomes a paragraph. */
export function defineParagraphsField(name, options) {
  const schema = createCleanTextSchema(DOCUMENT_PARAGRAPH_LENGTH, /[\r\v\f\u2028\u2029]+/g, '\n');
  return defineField(name, 'paragraphs', schema, options);
}

export function definePhoneField(name, options) {
  const schema = v.pipe(createTextSchema(24), v.regex(/^\+?[\d -]{7,}$/, 'validation.invalid'));
  return defineField(name, 'phone', schema, options);
}

export function defineCreditCodeField(name, options) {
  return defineField(name, 'code', creditCodeSchema, options);
}

export function defineDayField(name, options) {
  return defineField(name, 'day', daySchema, options);
}

export function defineAmountField(name, options) {
  return defineField(name, 'amount', createAmountSchema({ minFen: 1 }), options);
}

/** `unit` names the translated suffix. The value is an integer unless `hasDecimals`. */
export function defineNumberField(name, { min, max, ...options }) {
  const createSchema = options.hasDecimals ? createNumberSchema : createIntegerSchema;
  return defineField(name, 'number', createSchema(min, max), options);
}

export function defineChoiceField(name, choices, options) {
  return defineField(name, 'choice', createChoiceSchema(choices), { choices, ...options });
}

export function defineCityField(name, options) {
  const schema = v.custom((cityCode) => Boolean(findCity(cityCode)), 'validation.choose');
  return defineField(name, 'city', schema, options);
}

export const SIGN_DATE_FIELD = defineDayField('signDate', { prefill: 'today' });

/** A template constraint: the day `field`, when filled, is not before the day `earlierField`. */
export function requireDayOrder(earlierField, field, message) {
  return {
    field,
    message,
    isMet: (values) => !(values[field] && values[field] < values[earlierField]),
  };
}
