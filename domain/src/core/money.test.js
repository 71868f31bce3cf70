import fc from 'fast-check';

import { applyRate, formatYuan, parseYuan } from './money.js';

test.each([
  ['12,000', 1200000],
  ['12，000.5', 1200050],
  ['１２０００', 1200000],
  ['¥8000', 800000],
  ['￥8000', 800000],
  ['8000 元', 800000],
  ['1.2万', 1200000],
  ['12k', 1200000],
  ['0.07', 7],
  ['1,000.00', 100000],
  ['12.', 1200],
])('parseYuan reads %s as %i fen', (text, expectedFen) => {
  expect(parseYuan(text)).toBe(expectedFen);
});

test.each(['', '-1', '0.001', '12,5', '1,23,456', '0,123', 'abc', '1e5', '.', '9'.repeat(20)])(
  'parseYuan refuses "%s"',
  (text) => {
    expect(parseYuan(text)).toBeNull();
  },
);

test('parseYuan reads back whatever formatYuan writes', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (amountFen) => parseYuan(formatYuan(amountFen)) === amountFen),
  );
});

test.each([
  [128650, 'always', '1,286.50'],
  [2000000, 'auto', '20,000'],
  [292450, 'never', '2,925'],
  [-5, 'always', '-0.05'],
])('formatYuan writes %i fen with decimals %s as %s', (amountFen, decimals, expectedText) => {
  expect(formatYuan(amountFen, { decimals })).toBe(expectedText);
});

test('applyRate rounds an exact half up where floating point rounds down', () => {
  expect(applyRate(100, 0.145)).toBe(15);
});
