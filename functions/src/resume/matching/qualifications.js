import { countCalendarMonths, joinMonth } from '@xincheng/domain';

// In ascending order.
const DEGREE_PATTERNS = {
  associate: /大专|专科|高职|\bassociate(?:'?s)? degree/i,
  bachelor: /本科|学士|\b[Bb]achelor|\bB\.?(?:Sc?|A|Eng)\b/,
  master: /硕士|研究生|\b[Mm]aster(?:['’]?s| of| degree)|\b(?:M\.S|M\.A|MSc|MEng|MBA|MS in)\b/,
  doctor: /博士|\bPh\.?D\b|\bdoctorate/i,
};
export const DEGREES = Object.keys(DEGREE_PATTERNS);

const NUMBER_WORDS = [
  ...['一', '二', '三', '四', '五', '六', '七', '八', '九', '十'],
  ...['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'],
];
const YEAR_COUNT_PATTERN = new RegExp(
  `(?<![\\d.a-z十])(\\d{1,2}(?:\\.\\d)?|两|${NUMBER_WORDS.join('|')})(?: ?(?:[-~–至到]|to) ?\\d{1,2})? ?\\+? ?(?:年|years?)`,
  'i',
);
const EXPERIENCE_PATTERN = /经[验历]|工作年限|从业|年及?以上|experience|\+ years/i;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DATE_SOURCE = `(?:(${MONTH_NAMES.join('|')})[a-z]*\\.? |(\\d\\d)/)?((?:19|20)\\d\\d)(?: ?[./年-] ?(1[0-2]|0?[1-9])(?!\\d))? ?[年月]?`;
const PERIOD_PATTERN = new RegExp(
  `${DATE_SOURCE} ?(?:[-~–—至到]+|to) ?(?:${DATE_SOURCE}|至?今|现在|present|now|current)`,
  'i',
);
const EDUCATION_PATTERN = /大学|学院|学校|中学|university|college|school/i;

/** Returns the degrees that `line` names, in ascending order. */
export function findDegrees(line) {
  return DEGREES.filter((degree) => DEGREE_PATTERNS[degree].test(line));
}

/** Returns the years of experience that `line` states (the lower end of a range), or 0. */
export function findStatedYears(line) {
  const countText = EXPERIENCE_PATTERN.test(line) && YEAR_COUNT_PATTERN.exec(line)?.[1];
  if (!countText) return 0;
  const wordIndex = NUMBER_WORDS.indexOf(countText.toLowerCase().replace('两', '二'));
  return wordIndex === -1 ? Number(countText) : (wordIndex % 10) + 1;
}

function toMonth([monthName, leadingMonth, year, trailingMonth]) {
  const namedMonth = MONTH_NAMES.indexOf(monthName?.toLowerCase()) + 1;
  return joinMonth(year, namedMonth || Number(leadingMonth ?? trailingMonth ?? 1));
}

/** Returns the `{ start, end }` months of a job's date range in `line`, or null. */
export function findWorkPeriod(line, today) {
  const match = PERIOD_PATTERN.exec(line);
  if (!match || EDUCATION_PATTERN.test(line) || findDegrees(line).length > 0) return null;
  const currentMonth = today.slice(0, 7);
  const end = match[7] ? toMonth(match.slice(5)) : currentMonth;
  return { start: toMonth(match.slice(1)), end: end < currentMonth ? end : currentMonth };
}

/** Returns the whole years that `periods` cover, counting an overlap once. */
export function countCoveredYears(periods) {
  let monthCount = 0;
  let coveredUntil = '';
  for (const { start, end } of periods.toSorted((first, second) =>
    first.start.localeCompare(second.start),
  )) {
    const uncoveredStart = start > coveredUntil ? start : coveredUntil;
    if (end <= uncoveredStart) continue;
    monthCount += countCalendarMonths(uncoveredStart, end);
    coveredUntil = end;
  }
  return Math.floor(monthCount / 12);
}
