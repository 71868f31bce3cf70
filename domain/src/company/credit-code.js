import * as v from 'valibot';

import { normalizeTypedCode } from './typed-code.js';
import { findCity } from '../cities/index.js';

// The unified social credit code of GB 32100-2015: registering authority (1 character), entity
// type (1), region (6), organization code (9) and check character (1).

export const CREDIT_CODE_LENGTH = 18;

const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const WEIGHTS = [1, 3, 9, 27, 19, 26, 16, 17, 20, 29, 25, 13, 8, 24, 10, 30, 28];
const ENTITY_KINDS_BY_PREFIX = {
  11: 'government',
  12: 'public_institution',
  51: 'social_organization',
  52: 'social_organization',
  53: 'social_organization',
  91: 'enterprise',
  92: 'sole_trader',
  93: 'farmers_cooperative',
};

/** Normalizes a code and checks its length and characters, but not its check character. */
export const creditCodeSchema = v.pipe(
  v.string('validation.required'),
  v.transform(normalizeTypedCode),
  v.nonEmpty('validation.required'),
  v.length(CREDIT_CODE_LENGTH, 'validation.creditCodeLength'),
  v.regex(new RegExp(`^[${ALPHABET}]+$`), 'validation.creditCodeCharacters'),
);

/** `creditCode` is an output of `creditCodeSchema`. Some genuine early codes fail this check. */
export function hasValidCreditCodeChecksum(creditCode) {
  const weightedSum = WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * ALPHABET.indexOf(creditCode[index]),
    0,
  );
  const modulus = ALPHABET.length;
  return creditCode.at(-1) === ALPHABET[(modulus - (weightedSum % modulus)) % modulus];
}

/**
 * Returns what an output of `creditCodeSchema` encodes. `cityCode` is null unless the region is in
 * a bundled city, and `entityKind` is `other` for a prefix that is not listed here.
 */
export function decodeCreditCode(creditCode) {
  const regionCode = creditCode.slice(2, 8);
  const provinceCode = `${regionCode.slice(0, 2)}0000`;
  const city = findCity(`${regionCode.slice(0, 4)}00`) ?? findCity(provinceCode);
  return {
    entityKind: ENTITY_KINDS_BY_PREFIX[creditCode.slice(0, 2)] ?? 'other',
    regionCode,
    provinceCode,
    cityCode: city?.code ?? null,
    organizationCode: creditCode.slice(8, 17),
    hasValidChecksum: hasValidCreditCodeChecksum(creditCode),
  };
}
