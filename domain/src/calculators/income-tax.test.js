import {
  bundledPolicy,
  calculateBonusTax,
  calculateCumulativeTax,
  calculateLaborFeeTax,
  calculateSpecialDeductions,
} from '../index.js';

const repeatYuan = (yuan, count) => Array(count).fill(yuan * 100);

function listTaxesYuan(input) {
  return calculateCumulativeTax(input, bundledPolicy).months.map((month) => month.taxFen / 100);
}

describe('cumulative withholding', () => {
  const DEDUCTIONS = { monthlyContributionFen: 4_500_00, monthlyDeductionFen: 2_000_00 };

  test('follows the published year at 30,000 a month', () => {
    expect(listTaxesYuan({ ...DEDUCTIONS, monthlyGrossFen: repeatYuan(30_000, 12) })).toEqual([
      555, 625, 1850, 1850, 1850, 1850, 1850, 2250, 3700, 3700, 3700, 3700,
    ]);
  });

  test('refunds nothing in a month of low pay', () => {
    expect(listTaxesYuan({ ...DEDUCTIONS, monthlyGrossFen: [30_000_00, 3_000_00] })).toEqual([
      555, 0,
    ]);
  });

  test('does not over-withhold after a month with no pay', () => {
    // Year to date in March: 40,000 − 15,000 = 25,000 at 3%, less the 450 withheld.
    expect(listTaxesYuan({ monthlyGrossFen: [20_000_00, 0, 20_000_00] })).toEqual([450, 0, 300]);
  });

  test('withholds 1,400 in August at 20,000 a month', () => {
    expect(
      listTaxesYuan({
        monthlyGrossFen: repeatYuan(20_000, 8),
        monthlyContributionFen: 1_000_00,
      })[7],
    ).toBe(1400);
  });

  test.each([
    ['counts months with this employer after a job change', false, 5_000_00],
    ['counts calendar months for the first income of the year', true, 35_000_00],
  ])('%s', (title, isFirstIncomeOfYear, expectedFen) => {
    const input = { monthlyGrossFen: repeatYuan(10_000, 12), startMonth: 7, isFirstIncomeOfYear };
    expect(calculateCumulativeTax(input, bundledPolicy).months[6].basicDeductionFen).toBe(
      expectedFen,
    );
  });
});

describe('a year-end bonus', () => {
  const calculateBonus = (input) => calculateBonusTax({ year: 2027, ...input }, bundledPolicy);

  test.each([
    [36_000, 1_080_00],
    [36_001, 3_390_10],
    [60_000, 5_790_00],
    [144_000, 14_190_00],
    [150_000, 28_590_00],
    [1_200_000, 524_840_00],
  ])('of %i is taxed %i fen separately', (bonusYuan, expectedFen) => {
    expect(calculateBonus({ bonusFen: bonusYuan * 100 }).separateTaxFen).toBe(expectedFen);
  });

  test.each([
    [38_000, 38_566_67],
    [144_001, 160_500_00],
    [300_001, 318_333_33],
    [420_001, 447_500_00],
    [660_001, 706_538_46],
    [960_001, 1_120_000_00],
  ])('of %i is in a loss zone that ends at %i fen', (bonusYuan, expectedFen) => {
    expect(calculateBonus({ bonusFen: bonusYuan * 100 }).lossZone.breakEvenFen).toBe(expectedFen);
  });

  test.each([36_000, 38_567])('of %i is in no loss zone', (bonusYuan) => {
    expect(calculateBonus({ bonusFen: bonusYuan * 100 }).lossZone).toBeNull();
  });

  test('is cheaper combined when deductions are left over', () => {
    expect(
      calculateBonus({ bonusFen: 30_000_00, otherTaxableIncomeFen: -20_000_00 }),
    ).toMatchObject({
      cheaperMethod: 'combined',
      taxFen: 300_00,
    });
  });

  test('cannot be taxed separately after 2027', () => {
    expect(calculateBonus({ bonusFen: 36_000_00, year: 2028 }).separateTaxFen).toBeNull();
  });
});

test.each([
  [500, 0],
  [4_000, 640],
  [12_000, 1_920],
  [30_000, 5_200],
  [49_000, 9_760],
])('a labor fee of %i has %i withheld', (paymentYuan, expectedYuan) => {
  expect(calculateLaborFeeTax({ paymentFen: paymentYuan * 100 }, bundledPolicy).taxFen).toBe(
    expectedYuan * 100,
  );
});

test.each([
  [{ childCount: 2, infantCount: 1 }, 6_000],
  [{ childCount: 1, isSharedWithSpouse: true }, 1_000],
  [{ elderSupport: 'only_child' }, 3_000],
  [{ elderSupport: 'shared', elderShareFen: 2_000_00 }, 1_500],
  [{ housing: 'rent' }, 1_500],
  [{ housing: 'mortgage', hasEducation: true }, 1_400],
  [{ personalPensionFen: 3_000_00 }, 1_000],
])('the special deductions %j come to %i a month in Beijing', (deductions, expectedYuan) => {
  const input = { deductions, cityCode: '110000', today: '2027-01-10' };
  expect(calculateSpecialDeductions(input, bundledPolicy).totalFen).toBe(expectedYuan * 100);
});
