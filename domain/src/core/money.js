const YUAN_PATTERN = /^¥?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?\s*([万wk千]?)\s*[元块]?$/;
const FEN_DIGITS_BY_UNIT = { '': 2, k: 5, 千: 5, w: 6, 万: 6 };
const RATE_SCALE = 1_000_000;

/**
 * Reads an amount as a user types it (`12,000`, `１２０００`, `¥8000`, `1.2万`, `12k`).
 * Returns integer fen, or null for a negative amount, a fraction of a fen or ambiguous grouping.
 */
export function parseYuan(text) {
  if (typeof text !== 'string') return null;
  const normalizedText = text.normalize('NFKC').replace('。', '.').trim().toLowerCase();
  const match = YUAN_PATTERN.exec(normalizedText);
  if (!match) return null;

  const [, wholeDigits, fractionDigits = '', unit] = match;
  if (wholeDigits === '' && fractionDigits === '') return null;
  if (/^0.*,/.test(wholeDigits)) return null;

  const digitCount = FEN_DIGITS_BY_UNIT[unit];
  if (/[1-9]/.test(fractionDigits.slice(digitCount))) return null;

  const fenDigits = fractionDigits.slice(0, digitCount).padEnd(digitCount, '0');
  const amountFen = Number(wholeDigits.replaceAll(',', '') + fenDigits);
  return Number.isSafeInteger(amountFen) ? amountFen : null;
}

/**
 * Formats fen as yuan without a currency symbol: 128650 gives `1,286.50`.
 * `decimals` is `always`, `auto` (omitted when .00) or `never` (rounded half up to the yuan).
 */
export function formatYuan(amountFen, { decimals = 'always', isGrouped = true } = {}) {
  const absoluteFen = Math.abs(amountFen);
  const shownFen = decimals === 'never' ? scaleFen(absoluteFen, 1, 100) * 100 : absoluteFen;
  const fen = shownFen % 100;
  const digits = String((shownFen - fen) / 100);
  const whole = isGrouped ? digits.replace(/\B(?=(\d{3})+$)/g, ',') : digits;
  const fraction = decimals === 'always' || fen !== 0 ? `.${String(fen).padStart(2, '0')}` : '';
  return `${amountFen < 0 && shownFen !== 0 ? '-' : ''}${whole}${fraction}`;
}

/** Returns amountFen × numerator ÷ denominator, rounded half up. All three are integers ≥ 0. */
export function scaleFen(amountFen, numerator, denominator) {
  const dividend = 2 * amountFen * numerator + denominator;
  const divisor = 2 * denominator;
  if (Number.isSafeInteger(dividend)) return (dividend - (dividend % divisor)) / divisor;
  return Number(
    (2n * BigInt(amountFen) * BigInt(numerator) + BigInt(denominator)) / BigInt(divisor),
  );
}

/** Returns amountFen × rate, rounded half up exactly. `rate` has at most six decimals. */
export function applyRate(amountFen, rate) {
  return scaleFen(amountFen, Math.round(rate * RATE_SCALE), RATE_SCALE);
}

/** Sums `getValue(item)` over `items`. */
export function sumBy(items, getValue) {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

export function sumAmounts(items) {
  return sumBy(items, (item) => item.amountFen);
}
