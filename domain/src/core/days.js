import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

// A day is `YYYY-MM-DD`, a month is `YYYY-MM`, and a timestamp is an ISO 8601 string in UTC.

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const HOUR_MS = 60 * 60 * 1000;
const CHINA_OFFSET_MS = 8 * HOUR_MS;
const NOON_HOUR = 12;

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** Splits a day or a month into numbers. `dayOfMonth` is 1 for a month. */
export function splitDay(day) {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)) || 1,
  };
}

export function joinMonth(year, month) {
  return `${year}-${padTwoDigits(month)}`;
}

/** Returns local noon of `day`, which no daylight-saving change moves to another day. */
export function toLocalDate(day) {
  const { year, month, dayOfMonth } = splitDay(day);
  return new Date(year, month - 1, dayOfMonth, NOON_HOUR);
}

/** Returns the calendar day of `date` in the process's time zone. */
export function toLocalDay(date) {
  return `${joinMonth(date.getFullYear(), date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the calendar day of `timestamp` in China Standard Time. */
export function toChinaDay(timestamp) {
  return new Date(Date.parse(timestamp) + CHINA_OFFSET_MS).toISOString().slice(0, 10);
}

export function isValidDay(value) {
  return (
    typeof value === 'string' && DAY_PATTERN.test(value) && toLocalDay(toLocalDate(value)) === value
  );
}

/** Adds months, moving to the month's last day when the target month is shorter. */
export function addMonthsToDay(day, monthCount) {
  return toLocalDay(addMonths(toLocalDate(day), monthCount));
}

export function addDaysToDay(day, dayCount) {
  return toLocalDay(addDays(toLocalDate(day), dayCount));
}

export function addHoursToTimestamp(timestamp, hourCount) {
  return new Date(Date.parse(timestamp) + hourCount * HOUR_MS).toISOString();
}

/** Returns the calendar months from `start` to `end`, each a day or a month. */
export function countCalendarMonths(start, end) {
  const startParts = splitDay(start);
  const endParts = splitDay(end);
  return (endParts.year - startParts.year) * 12 + endParts.month - startParts.month;
}

export function toChinaMonth(timestamp) {
  return toChinaDay(timestamp).slice(0, 7);
}
