import * as v from 'valibot';

import { creditCodeSchema } from './credit-code.js';
import { normalizeTypedCode } from './typed-code.js';
import { cityCodeSchema } from '../cities/index.js';
import { LIMITS } from '../core/limits.js';
import { createChoiceSchema, createTextSchema, daySchema } from '../core/schemas.js';

export * from './credit-code.js';
export * from './typed-code.js';

export const COMPANY_INDUSTRIES = [
  'technology',
  'manufacturing',
  'retail',
  'hospitality',
  'construction',
  'logistics',
  'finance',
  'education',
  'healthcare',
  'services',
  'other',
];

export const ADMIN_INVITE_CODE_LENGTH = 12;
export const ADMIN_INVITE_VALID_DAY_COUNT = 7;

/** The Company fields that an admin enters. `isChecksumConfirmed` accepts a checksum mismatch. */
export function createCompanySchema(today) {
  return v.strictObject({
    name: createTextSchema(LIMITS.nameLength),
    creditCode: creditCodeSchema,
    cityCode: cityCodeSchema,
    industry: createChoiceSchema(COMPANY_INDUSTRIES),
    foundedOn: v.pipe(daySchema, v.maxValue(today, 'validation.companyFoundedInFuture')),
    isChecksumConfirmed: v.optional(v.boolean()),
  });
}

export const joinCompanySchema = v.object({
  code: v.pipe(
    v.string('validation.required'),
    v.transform(normalizeTypedCode),
    v.length(
      ADMIN_INVITE_CODE_LENGTH,
      `validation.adminInviteLength?length=${ADMIN_INVITE_CODE_LENGTH}`,
    ),
  ),
});
