import * as v from 'valibot';

import { cityCodeSchema } from '../cities/index.js';
import { addMonthsToDay } from '../core/days.js';
import { LIMITS } from '../core/limits.js';
import {
  amountFenSchema,
  createChoiceSchema,
  createNumberSchema,
  createOptionalTextSchema,
  daySchema,
} from '../core/schemas.js';

/** Roles that a user may choose. Only an operator grants `adviser`. */
export const SELECTABLE_ROLES = ['individual', 'admin'];
export const GENDERS = ['male', 'female'];
export const WORKER_CATEGORIES = ['employee', 'flexible', 'female_cadre', 'female_worker'];
export const MAX_CONTRIBUTION_YEARS = 55;

export const contributionYearsSchema = createNumberSchema(0, MAX_CONTRIBUTION_YEARS);

export function getEarliestBirthDate(today) {
  return addMonthsToDay(today, -LIMITS.ageYears * 12);
}

export function createBirthDateSchema(today) {
  return v.pipe(
    daySchema,
    v.maxValue(today, 'validation.birthDateInFuture'),
    v.minValue(getEarliestBirthDate(today), `validation.birthDateTooOld?limit=${LIMITS.ageYears}`),
  );
}

/** The Profile fields that a user edits. Each is optional, and null clears it. */
export function createProfileSchema(today) {
  return v.strictObject({
    displayName: v.nullish(createOptionalTextSchema(LIMITS.nameLength)),
    cityCode: v.nullish(cityCodeSchema),
    birthDate: v.nullish(createBirthDateSchema(today)),
    gender: v.nullish(createChoiceSchema(GENDERS)),
    category: v.nullish(createChoiceSchema(WORKER_CATEGORIES)),
    monthlyWageFen: v.nullish(amountFenSchema),
    contribYears: v.nullish(contributionYearsSchema),
    accountBalanceFen: v.nullish(amountFenSchema),
    targetIncomeFen: v.nullish(amountFenSchema),
    providentFundRate: v.nullish(createNumberSchema(0, 1)),
  });
}
