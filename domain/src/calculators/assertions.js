import { isValidDay } from '../core/days.js';
import { assertParameter } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';

const AMOUNT_EXPECTATION = `integer fen from 0 to ${LIMITS.amountFen}`;

export function assertAmount(name, value) {
  const isValid = Number.isInteger(value) && value >= 0 && value <= LIMITS.amountFen;
  assertParameter(isValid, name, value, AMOUNT_EXPECTATION);
}

export function assertNumber(name, value, min, max) {
  const isValid = typeof value === 'number' && value >= min && value <= max;
  assertParameter(isValid, name, value, `a number from ${min} to ${max}`);
}

export function assertInteger(name, value, min, max) {
  const isValid = Number.isInteger(value) && value >= min && value <= max;
  assertParameter(isValid, name, value, `an integer from ${min} to ${max}`);
}

export function assertDay(name, value) {
  assertParameter(isValidDay(value), name, value, 'a day as YYYY-MM-DD');
}

export function assertChoice(name, value, choices) {
  assertParameter(choices.includes(value), name, value, `one of ${choices}`);
}
