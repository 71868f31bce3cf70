import * as v from 'valibot';

import {
  bundledPolicy,
  createPolicy,
  describePolicyPeriod,
  getCityPolicy,
  POLICY_TABLES,
} from '../index.js';

const [BEIJING_ROW] = POLICY_TABLES.CityPolicy.bundledRows;

test.each(Object.entries(POLICY_TABLES))('every bundled %s row is valid', (name, table) => {
  expect(table.bundledRows.filter((row) => !v.is(table.schema, row))).toEqual([]);
});

test('covers 40 cities', () => {
  expect(Object.keys(bundledPolicy.cityRowsByCode)).toHaveLength(40);
});

test.each([
  ['2026-01', '2026-07'],
  ['2027-06', '2026-07'],
  ['2027-07', '2027-07'],
])('the month %s uses the row from %s', (month, expectedStart) => {
  const policy = createPolicy({
    CityPolicy: [{ ...BEIJING_ROW, validFrom: '2027-07', validTo: null }],
  });
  expect(getCityPolicy(policy, '110000', month).validFrom).toBe(expectedStart);
});

test('ignores an invalid published row', () => {
  const policy = createPolicy({ CityPolicy: [{ ...BEIJING_ROW, medicalAddOnFen: 'three' }] });
  expect(getCityPolicy(policy, '110000', '2027-01').medicalAddOnFen).toBe(300);
});

test('derives a missing average wage from the pension cap', () => {
  expect(getCityPolicy(bundledPolicy, '640100', '2027-01').averageWageFen).toBe(8_371_00);
});

test.each([
  ['110000', []],
  ['330100', ['outside_period']],
  ['510100', ['start_assumed']],
])('the period of %s in January 2027 has the notices %j', (cityCode, expectedNotices) => {
  const row = getCityPolicy(bundledPolicy, cityCode, '2027-01');
  expect(describePolicyPeriod(row, '2027-01').notices).toEqual(expectedNotices);
});
