import { countCalendarMonths, joinMonth } from '../../core/days.js';

export const DAYS_PER_MONTH = 30.5;

const DATE = '(20\\d\\d)[-年./](\\d{1,2})(?:[-月./](\\d{1,2})[日号]?|月)';
const END_DATE = '(?:(20\\d\\d)[-年./])?(\\d{1,2})(?:[-月./](\\d{1,2})[日号]?|月)';
const YEARLESS_DATE = '()(\\d{1,2})月(\\d{1,2})[日号]';
const RANGE_SEPARATOR =
  '\\)?(?:起|开始)?(?:生效|执行|计算|算)?,?(?:有效期)?(?:截?[至到]|于|[-~]{1,2})\\(?';
const RANGE_PATTERNS = [DATE, YEARLESS_DATE].map(
  (start) => new RegExp(`${start}${RANGE_SEPARATOR}${END_DATE}`, 'g'),
);
const START_DATE_PATTERN = new RegExp(
  `(?:入职|报到|到岗|上岗|起始|合同|期限)[^\\d]{0,8}${DATE}|${DATE}[^\\d]{0,8}(?:入职|报到|到岗|上岗)`,
);
const OPEN_RANGE_PATTERN = new RegExp(
  `(试用期|合同期?|期限)([^\\d]{0,10}?)(?:截止?)?[至到]${DATE}`,
  'g',
);
const DATE_PATTERN = new RegExp(`${DATE}|${YEARLESS_DATE}|20\\d\\d年`, 'g');
const PLACEHOLDER_YEAR = '2001';

/** Counts both end days. A range that ends on its start's day of the month is whole months too. */
function measureMonths([startYear, startMonth, startDay], [endYear, endMonth, endDay]) {
  const year = startYear || PLACEHOLDER_YEAR;
  const months = countCalendarMonths(
    joinMonth(year, startMonth),
    joinMonth(endYear || year, endMonth),
  );
  const wrappedMonths = months < 0 && !endYear ? months + 12 : months;
  if (!startDay || !endDay) return months % 12 === 0 ? wrappedMonths : wrappedMonths + 1;

  const lastDay = new Date(Number(endYear || year), Number(endMonth), 0).getDate();
  const extraDays = Number(endDay) + 1 - Number(startDay);
  if (Number(endDay) >= lastDay && Number(startDay) === 1) return wrappedMonths + 1;
  if (extraDays === 1 || (extraDays < 0 && Number(endDay) >= lastDay)) return wrappedMonths;
  return wrappedMonths + extraDays / DAYS_PER_MONTH;
}

function formatRange(start, end) {
  const months = measureMonths(start, end);
  return months > 0 ? `(${Number(months.toFixed(2))}个月)` : '某日';
}

/** Returns the first working day that `text` states, as `[year, month, day]`, or null. */
export function findStartDate(text) {
  const match = START_DATE_PATTERN.exec(text);
  if (!match) return null;
  return match[1] ? match.slice(1, 4) : match.slice(4, 7);
}

/**
 * Rewrites each date range of `text` as its length in months, and each other date as 某日, so that
 * 3月 in a date is never read as a duration. A range with no start begins on `startDate`.
 */
export function normalizeDates(text, startDate) {
  return RANGE_PATTERNS.reduce(
    (rewrittenText, pattern) =>
      rewrittenText.replace(pattern, (_, ...parts) => formatRange(parts, parts.slice(3))),
    text,
  )
    .replace(OPEN_RANGE_PATTERN, (range, subject, _, ...end) =>
      startDate ? `${subject}${formatRange(startDate, end)}` : range,
    )
    .replace(DATE_PATTERN, '某日');
}
