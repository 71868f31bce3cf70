import { readFileSync } from 'node:fs';

import {
  bundledPolicy,
  calculatePensionBenefit,
  calculatePensionGap,
  compareSchemes,
} from '../index.js';

const { cases: statements } = JSON.parse(
  readFileSync('test/fixtures/pension-statements.json', 'utf8'),
);

describe('calculatePensionBenefit', () => {
  test.each(statements)('reproduces the benefit statement $name', (statement) => {
    const result = calculatePensionBenefit(statement.input, bundledPolicy);
    for (const field of ['basicPensionFen', 'accountPensionFen']) {
      expect(Math.abs(result[field] - statement[field])).toBeLessThanOrEqual(
        statement.toleranceFen,
      );
    }
  });

  test.each([
    [721, 138.4],
    [601, 194.6],
    [756, 117],
    [480, 233],
    [840, 56],
  ])('the divisor at %i months of age is %d', (retirementAgeMonths, expectedDivisor) => {
    const input = { ...statements[0].input, retirementAgeMonths };
    expect(calculatePensionBenefit(input, bundledPolicy).divisorMonths).toBe(expectedDivisor);
  });

  test('refuses an age outside the divisor table', () => {
    const input = { ...statements[0].input, retirementAgeMonths: 841 };
    expect(() => calculatePensionBenefit(input, bundledPolicy)).toThrow(/retirementAgeMonths.*841/);
  });
});

describe('calculatePensionGap', () => {
  const BEIJING_EMPLOYEE = {
    today: '2027-01-10',
    birthDate: '1985-06-15',
    gender: 'male',
    category: 'employee',
    cityCode: '110000',
    monthlyWageFen: 12_116_00,
    contributionYears: 20,
    accountBalanceFen: 117_000_00,
    targetIncomeFen: 10_000_00,
  };
  const calculateGap = (input) =>
    calculatePensionGap({ ...BEIJING_EMPLOYEE, ...input }, bundledPolicy);

  test('uses the years and balance as entered when paying stops', () => {
    // 12,049 × (1 + 1) ÷ 2 × 20 × 1% and 117,000 ÷ 117.
    expect(calculateGap({ stopsPayingNow: true }).estimate.benefit).toMatchObject({
      basicPensionFen: 2_409_80,
      accountPensionFen: 1_000_00,
    });
  });

  test('adds the remaining 257 months to the years and the balance', () => {
    // 117,000 + 12,116 × 8% × 257.
    expect(calculateGap().estimate).toMatchObject({
      contributionMonths: 497,
      balanceFen: 366_104_96,
    });
  });

  test('spreads 20 years of the gap over the remaining months', () => {
    // (10,000 − 3,409.80) × 240 ÷ 257.
    expect(calculateGap({ stopsPayingNow: true })).toMatchObject({
      gapFen: 6_590_20,
      monthlySavingFen: 6_154_27,
    });
  });

  test('pays no monthly pension below the minimum period', () => {
    expect(calculateGap({ stopsPayingNow: true, contributionYears: 18 }).estimate).toMatchObject({
      pensionFen: 0,
      missingMonths: 24,
    });
  });

  test("bases a flexible worker on the city's floor", () => {
    expect(calculateGap({ category: 'flexible' })).toMatchObject({
      baseFen: 7_270_00,
      flexibleCost: { pensionFen: 1_454_00, medicalFen: 584_92 },
    });
  });

  test('adds a transitional pension for work before personal accounts', () => {
    // 12,049 × 1 × 8.5 years × 1%.
    expect(
      calculateGap({ birthDate: '1970-01-10', workStartYear: 1990 }).transitional.amountFen,
    ).toBe(1_024_17);
  });

  test.each([
    ['monthly', { birthDate: '1985-06-15' }],
    ['lump_sum_first', { birthDate: '1968-01-10' }],
    ['lump_sum_only', { birthDate: '1960-01-10' }],
    ['none', { targetIncomeFen: 1_000_00 }],
  ])('the saving mode is %s for %j', (expectedMode, input) => {
    expect(calculateGap(input).savingMode).toBe(expectedMode);
  });
});

describe('compareSchemes', () => {
  const compareCitySchemes = (input) =>
    compareSchemes(
      {
        cityCode: '110000',
        contributionBaseFen: 12_116_00,
        years: 20,
        today: '2027-01-10',
        ...input,
      },
      bundledPolicy,
    );

  test('gives the cost and pension of each Beijing scheme', () => {
    expect(compareCitySchemes().schemes).toMatchObject([
      // 10.5% + 3; 2,409.80 + 969.28 × 240 ÷ 139.
      { kind: 'employee', monthlyCostFen: 1_275_18, pensionFen: 4_083_38 },
      // (4,000 + 795) ÷ 12; 998 + 4,120 × 20 ÷ 139.
      { kind: 'resident', monthlyCostFen: 399_58, pensionFen: 1_590_81 },
      // (1,000 + 795) ÷ 12; 998 + 1,060 × 20 ÷ 139.
      { kind: 'rural', monthlyCostFen: 149_58, pensionFen: 1_150_52 },
    ]);
  });

  test('charges a flexible worker 20% and the medical premium', () => {
    expect(compareCitySchemes({ isFlexible: true }).schemes[0].monthlyCostFen).toBe(3_008_12);
  });

  test.each([
    ['510100', 'national_formula'],
    ['420100', 'national_basic_pension'],
    ['441900', 'national_premium'],
    ['640100', 'average_wage_derived'],
  ])('labels the fallback of %s as %s', (cityCode, notice) => {
    expect(compareCitySchemes({ cityCode }).period.notices).toContain(notice);
  });
});
