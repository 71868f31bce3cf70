const DIGIT_SETS = [
  '零〇',
  '一壹',
  '二两贰',
  '三叁',
  '四肆',
  '五伍',
  '六陆',
  '七柒',
  '八捌',
  '九玖',
];
const UNIT_VALUES = { 十: 10, 拾: 10, 百: 100, 佰: 100, 千: 1000, 仟: 1000 };
const TEN_THOUSAND = 10_000;
const DIGITS = DIGIT_SETS.join('');
const NUMERAL = `[${DIGITS}十拾][${DIGITS}十拾百佰千仟万]{0,11}`;
const DECIMAL = '\\d{1,9}(?:\\.\\d{1,3})?';

// A numeral is a quantity only before a unit or when it holds 千 or 万: 五险一金 and 周六 are words.
const QUANTITY_PATTERN = new RegExp(
  `(?<![\\d千万])${NUMERAL}(?=[个年月天日周元圆块折成倍点次薪号]|小时|分钟|星期|[-~至到]${NUMERAL}个)` +
    `|[${DIGITS}十拾]{1,3}[千仟万](?:${NUMERAL})?`,
  'g',
);
const WEEKDAY_PREFIX_PATTERN = /(周|星期|礼拜)$/;

function getDigit(character) {
  return DIGIT_SETS.findIndex((characters) => characters.includes(character));
}

/** Reads 三十六, 叁仟伍佰, 两千五 (2500) and, digit by digit, 二〇二七. */
function parseNumeral(numeral) {
  const characters = [...numeral];
  if (characters.every((character) => getDigit(character) >= 0)) {
    return Number(characters.map(getDigit).join(''));
  }
  let total = 0;
  let digit = 0;
  let trailingUnit = 1;
  for (const character of characters) {
    if (character === '万') {
      total = (total + digit) * TEN_THOUSAND;
      [digit, trailingUnit] = [0, TEN_THOUSAND / 10];
    } else if (character in UNIT_VALUES) {
      total += (digit || 1) * UNIT_VALUES[character];
      [digit, trailingUnit] = [0, UNIT_VALUES[character] / 10];
    } else {
      digit = getDigit(character);
      if (digit === 0) trailingUnit = 1;
    }
  }
  return total + digit * trailingUnit;
}

function replaceQuantity(numeral, index, text) {
  const isWeekday =
    WEEKDAY_PREFIX_PATTERN.test(text.slice(Math.max(0, index - 2), index)) &&
    !/[天个]/.test(text[index + numeral.length]);
  return isWeekday ? numeral : String(parseNumeral(numeral));
}

function toYuan(digits, unit) {
  return Math.round(Number(digits) * ('万w'.includes(unit) ? TEN_THOUSAND : 1000));
}

const REWRITES = [
  [/(\d),(?=\d{3}(?!\d))/g, '$1'],
  [new RegExp(`百分之(${NUMERAL})`, 'g'), (_, numeral) => `${parseNumeral(numeral)}%`],
  [/百分之百/g, '100%'],
  [/百分之(\d{1,3})/g, '$1%'],
  [/双倍/g, '2倍'],
  [/一点五倍/g, '1.5倍'],
  [QUANTITY_PATTERN, replaceQuantity],
  [/(\d{1,2})年半/g, (_, years) => `${years * 12 + 6}个月`],
  [/(\d{1,2})年[零又]?(\d{1,2})个月/g, (_, years, months) => `${years * 12 + Number(months)}个月`],
  [/(\d{1,2})个半(月|小时)/g, '$1.5个$2'],
  [/(?<![上下每])半年/g, '6个月'],
  [/半个?(月|小时)/g, '0.5个$1'],
  [/个?(小时|钟头)|(?<=\d)h(?![a-z])/g, '小时'],
  [/(\d)\.?(\d)?折/g, (_, tens, ones = '0') => `${tens}${ones}%`],
  [/(\d)成(?![立为员])/g, (_, tens) => `${tens}0%`],
  [/(\d{1,3})([万千wk])(\d)(?![\d薪个%])千?/g, '$1.$3$2'],
  [new RegExp(`(${DECIMAL})([-~至到]${DECIMAL})([万千wk])`, 'g'), '$1$3$2$3'],
  [
    new RegExp(`(${DECIMAL})([万千]|[wk](?![a-z]))元?`, 'g'),
    (_, digits, unit) => `${toYuan(digits, unit)}元`,
  ],
  [/(\d)(?:圆|块钱?|rmb|cny)/g, '$1元'],
  [new RegExp(`(?:¥|rmb|cny|人民币)(${DECIMAL})元?`, 'g'), '$1元'],
  [/(\d{1,2})[点时]半/g, '$1:30'],
  [/(\d{1,2})[点时](?:([0-5]\d)分?|整|钟)?/g, (_, hour, minute = '00') => `${hour}:${minute}`],
];

/** Rewrites the quantities of `text` as digits with one spelling per unit: 元, %, 个月, 小时, 9:30. */
export function normalizeNumbers(text) {
  return REWRITES.reduce(
    (rewrittenText, [pattern, replacement]) => rewrittenText.replace(pattern, replacement),
    text,
  );
}
