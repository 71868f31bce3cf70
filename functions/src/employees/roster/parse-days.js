import { addDaysToDay, isValidDay, joinMonth, toChinaDay } from '@xincheng/domain';

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
const EXCEL_EPOCH_DAY = '1899-12-30';
const CHINESE_DIGITS = '〇一二三四五六七八九';
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PATTERN = /\(?(星期|周)[一二三四五六日天]\)?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /[t\s]*(上午|下午)?\s*\d{1,2}:\d{2}.*$/;
// The indexes of the year, the month and the day among a date's three numbers.
const PART_INDEXES_BY_ORDER = { ymd: [0, 1, 2], dmy: [2, 1, 0], mdy: [2, 0, 1] };
const ORDERS = Object.keys(PART_INDEXES_BY_ORDER);

function joinDay(yearText, monthText, dayText) {
  if (![2, 4].includes(yearText.length) || monthText.length > 2 || dayText.length > 2) return null;
  const century = Number(yearText) < MIN_YEAR % 100 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const day = `${joinMonth(year, Number(monthText))}-${dayText.padStart(2, '0')}`;
  return year >= MIN_YEAR && year <= MAX_YEAR && isValidDay(day) ? day : null;
}

/** Rewrites 二〇二三年十二月二十一日 as 2023年12月21日. */
function replaceChineseNumerals(text) {
  return text
    .replace(/[零○]/g, '〇')
    .replace(/[〇一二三四五六七八九]/g, (digit) => CHINESE_DIGITS.indexOf(digit))
    .replace(/(\d?)十(\d?)/g, (_, tens, ones) => `${tens || 1}${ones || 0}`);
}

function parseNamedMonth(text) {
  const monthIndex = MONTH_NAMES.findIndex((name) => text.includes(name));
  const numbers = text.match(/\d+/g) ?? [];
  if (monthIndex === -1 || numbers.length !== 2) return null;
  const [dayText, yearText] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return joinDay(yearText, String(monthIndex + 1), dayText);
}

/** Returns the day that `cellText` means in each part order, or `{ day }` when order is no issue. */
function listReadings(cellText) {
  const lowerText = cellText.normalize('NFKC').toLowerCase();
  if (/^\d{4}-\d\d-\d\dt[\d:.]+z$/.test(lowerText) && !Number.isNaN(Date.parse(cellText))) {
    return { day: toChinaDay(cellText) };
  }
  const dateText = lowerText.replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');
  const text = replaceChineseNumerals(dateText).trim();

  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return { day: joinDay(...addDaysToDay(EXCEL_EPOCH_DAY, Math.floor(Number(text))).split('-')) };
  }
  const yearFirstMatch =
    /^(\d{4})(\d\d)(\d\d)(?:\.0+)?$/.exec(text) ??
    /^(\d+)\s*年\s*(\d+)\s*月\s*(\d+)\s*[日号]?$/.exec(text) ??
    /^(\d{4})[-–—/\\._。、\s]+(\d+)[-–—/\\._。、\s]+(\d+)[日号.]?$/.exec(text);
  if (yearFirstMatch) return { day: joinDay(...yearFirstMatch.slice(1)) };

  const parts = /^(\d+)[-/.\s]+(\d+)[-/.\s]+(\d+)$/.exec(text)?.slice(1);
  if (!parts) return { day: parseNamedMonth(text) };
  const readInOrder = (order) =>
    joinDay(...PART_INDEXES_BY_ORDER[order].map((index) => parts[index]));
  return Object.fromEntries(ORDERS.map((order) => [order, readInOrder(order)]));
}

/**
 * Returns `parseDay(cellText)`, which gives `{ value }` or `{ errorCode }`. `cellTexts` are all the
 * dates of a table: a 25/03/2023 among them shows that 01/02/2023 has its day first. Without such
 * evidence, 01/02/2023 is refused as ambiguous.
 */
export function createDayParser(cellTexts) {
  const orderedReadings = cellTexts
    .map(listReadings)
    .filter((readings) => ORDERS.some((order) => readings[order]));
  const consistentOrders = ORDERS.filter((order) =>
    orderedReadings.every((readings) => readings[order]),
  );
  const orders = consistentOrders.length > 0 ? consistentOrders : ORDERS;

  return function parseDay(cellText) {
    const readings = listReadings(cellText);
    const days = new Set([readings.day, ...orders.map((order) => readings[order])].filter(Boolean));
    if (days.size === 1) return { value: [...days][0] };
    return { errorCode: days.size === 0 ? 'date_invalid' : 'date_ambiguous' };
  };
}
