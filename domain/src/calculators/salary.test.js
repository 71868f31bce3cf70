import fc from 'fast-check';

import {
  bundledPolicy,
  calculatePensionGap,
  calculateSalaryPlan,
  calculateSalaryYear,
  CITIES,
  compareSchemes,
  LIMITS,
} from '../index.js';

const BEIJING = {
  cityCode: '110000',
  year: 2027,
  monthlyGrossFen: Array(12).fill(30_000_00),
  providentFundRate: 0.12,
};
const calculateMonths = (input) =>
  calculateSalaryYear({ ...BEIJING, ...input }, bundledPolicy).months;

test("gives Beijing's published January payslip, with its 3 yuan add-on", () => {
  expect(calculateMonths()[0]).toMatchObject({
    socialInsuranceFen: 3_153_00,
    providentFundFen: 3_600_00,
    taxFen: 547_41,
    netFen: 22_699_59,
  });
});

test('clamps each Shenzhen scheme to its own cap', () => {
  const [{ contributions }] = calculateMonths({
    cityCode: '440300',
    contributionBaseFen: 100_000_00,
  });
  const [pension, medical] = contributions.insurance.lines;
  expect([pension.baseFen, medical.baseFen, contributions.fund.baseFen]).toEqual([
    27_603_00, 33_633_00, 48_471_00,
  ]);
});

test('raises a low base to the floor', () => {
  // 7,270 × 10.5% + 3.
  expect(calculateMonths({ contributionBaseFen: 3_000_00 })[0].socialInsuranceFen).toBe(766_35);
});

test('takes no provident fund at a rate of 0', () => {
  expect(calculateMonths({ providentFundRate: 0 })[0].providentFundFen).toBe(0);
});

test('leaves the months before the start at zero', () => {
  expect(calculateMonths({ startMonth: 7 })[5]).toMatchObject({
    socialInsuranceFen: 0,
    providentFundFen: 0,
    taxFen: 0,
    netFen: 0,
  });
});

test.each([
  [{ cityCode: '999999' }, /cityCode.*"999999"/],
  [{ cityCode: '310000' }, /providentFundRate must be 0 or from 0.05 to 0.07, received 0.12/],
  [{ monthlyGrossFen: Array(12).fill(-1) }, /monthlyGrossFen.*-1/],
  [{ monthlyGrossFen: Array(12).fill(NaN) }, /monthlyGrossFen.*NaN/],
  [{ monthlyGrossFen: [1] }, /monthlyGrossFen must be a list of 12/],
  [{ startMonth: 13 }, /startMonth.*13/],
])('refuses %j, naming the parameter and value', (input, expectedMessage) => {
  expect(() => calculateMonths(input)).toThrow(expectedMessage);
});

describe('calculateSalaryPlan', () => {
  const PLAN = {
    today: '2027-01-10',
    cityCode: '110000',
    monthlyWageFen: 20_000_00,
    providentFundRate: 0.12,
    deductions: { housing: 'rent' },
  };
  const calculatePlan = (input) => calculateSalaryPlan({ ...PLAN, ...input }, bundledPolicy);

  test('adds both provident fund shares to the net pay of the year', () => {
    expect(calculatePlan()).toMatchObject({
      annualNetFen: 177_687_60,
      annualPackageFen: 235_287_60,
    });
  });

  test('owes tax at the annual settlement after a job change', () => {
    // Each half year has 53,982 taxable and 2,878.20 withheld; the year's 107,964 owes 8,276.40.
    const priorJob = { priorTaxableIncomeFen: 53_982_00, priorTaxWithheldFen: 2_878_20 };
    expect(calculatePlan({ startMonth: 7, ...priorJob }).settlement.balanceFen).toBe(2_520_00);
  });

  test('refunds the basic deduction of months without a job', () => {
    // 53,982 − 30,000 owes 719.46 of the 2,878.20 withheld.
    expect(calculatePlan({ startMonth: 7, priorMonthCount: 0 }).settlement.balanceFen).toBe(
      -2_158_74,
    );
  });
});

function listInvalidFields(value, name = '') {
  if (value === undefined || Number.isNaN(value)) return [name];
  if (typeof value === 'number')
    return name.endsWith('Fen') && !Number.isSafeInteger(value) ? [name] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([childName, child]) => listInvalidFields(child, childName));
}

test.each(CITIES)(
  'every result for $name.en is whole fen, for any amount and age',
  ({ code: cityCode }) => {
    const amounts = fc.oneof(fc.nat(50_000_00), fc.nat(LIMITS.amountFen));
    const property = fc.property(
      amounts,
      fc.integer({ min: 1930, max: 2026 }),
      (amountFen, birthYear) => {
        const input = {
          ...{
            cityCode,
            today: '2027-01-10',
            birthDate: `${birthYear}-03-31`,
            gender: 'male',
            category: 'employee',
          },
          ...{
            monthlyWageFen: amountFen,
            bonusFen: amountFen,
            accountBalanceFen: amountFen,
            targetIncomeFen: amountFen,
          },
          ...{ providentFundRate: 0.05, contributionYears: 15, years: 20 },
        };
        const results = [calculateSalaryPlan, calculatePensionGap, compareSchemes].map(
          (runCalculator) => runCalculator(input, bundledPolicy),
        );
        expect(listInvalidFields(results)).toEqual([]);
      },
    );
    fc.assert(property, { numRuns: 15 });
  },
);
