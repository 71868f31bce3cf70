export const RETIREMENT_RULE_ROWS = [
  {
    category: 'male',
    originalAge: 60,
    targetAge: 63,
    startBirth: '1965-01',
    monthsPerStep: 4,
    maxDelayMonths: 36,
    revisedOn: '2027-01-10',
  },
  {
    category: 'female_cadre',
    originalAge: 55,
    targetAge: 58,
    startBirth: '1970-01',
    monthsPerStep: 4,
    maxDelayMonths: 36,
    revisedOn: '2027-01-10',
  },
  {
    category: 'female_worker',
    originalAge: 50,
    targetAge: 55,
    startBirth: '1975-01',
    monthsPerStep: 2,
    maxDelayMonths: 60,
    revisedOn: '2027-01-10',
  },
];

export const NATIONAL_POLICY_ROWS = [
  {
    validFrom: '2025-01',
    revisedOn: '2027-01-10',
    source:
      'Individual Income Tax Law; 国发〔2005〕38号, 〔2014〕8号, 〔2023〕13号; 2024 retirement age measures',
    monthlyBasicDeductionFen: 5_000_00,
    annualBrackets: [
      { upToFen: 36_000_00, rate: 0.03, quickDeductionFen: 0 },
      { upToFen: 144_000_00, rate: 0.1, quickDeductionFen: 2_520_00 },
      { upToFen: 300_000_00, rate: 0.2, quickDeductionFen: 16_920_00 },
      { upToFen: 420_000_00, rate: 0.25, quickDeductionFen: 31_920_00 },
      { upToFen: 660_000_00, rate: 0.3, quickDeductionFen: 52_920_00 },
      { upToFen: 960_000_00, rate: 0.35, quickDeductionFen: 85_920_00 },
      { upToFen: null, rate: 0.45, quickDeductionFen: 181_920_00 },
    ],
    bonus: {
      lastSeparateYear: 2027,
      // The law bounds the bonus divided by 12; these bounds are for the whole bonus.
      brackets: [
        { upToFen: 36_000_00, rate: 0.03, quickDeductionFen: 0 },
        { upToFen: 144_000_00, rate: 0.1, quickDeductionFen: 210_00 },
        { upToFen: 300_000_00, rate: 0.2, quickDeductionFen: 1_410_00 },
        { upToFen: 420_000_00, rate: 0.25, quickDeductionFen: 2_660_00 },
        { upToFen: 660_000_00, rate: 0.3, quickDeductionFen: 4_410_00 },
        { upToFen: 960_000_00, rate: 0.35, quickDeductionFen: 7_160_00 },
        { upToFen: null, rate: 0.45, quickDeductionFen: 15_160_00 },
      ],
    },
    laborFee: {
      fixedExpenseFen: 800_00,
      fixedExpenseLimitFen: 4_000_00,
      expenseRate: 0.2,
      brackets: [
        { upToFen: 20_000_00, rate: 0.2, quickDeductionFen: 0 },
        { upToFen: 50_000_00, rate: 0.3, quickDeductionFen: 2_000_00 },
        { upToFen: null, rate: 0.4, quickDeductionFen: 7_000_00 },
      ],
    },
    monthlyDeductions: {
      childFen: 2_000_00,
      infantFen: 2_000_00,
      onlyChildElderFen: 3_000_00,
      sharedElderCapFen: 1_500_00,
      educationFen: 400_00,
      mortgageFen: 1_000_00,
      personalPensionCapFen: 1_000_00,
    },
    pension: {
      accountRate: 0.08,
      firstDivisorAge: 40,
      divisorMonths: [
        233, 230, 226, 223, 220, 216, 212, 208, 204, 199, 195, 190, 185, 180, 175, 170, 164, 158,
        152, 145, 139, 132, 125, 117, 109, 101, 93, 84, 75, 65, 56,
      ],
      minContribution: { baseMonths: 180, lastBaseYear: 2029, monthsPerYear: 6, maxMonths: 240 },
      flexibleRetirement: { from: '2025-01', months: 36 },
    },
    resident: {
      claimAge: 60,
      basicPensionFen: 163_00,
      tiersFen: [
        100_00, 200_00, 300_00, 400_00, 500_00, 600_00, 700_00, 800_00, 900_00, 1_000_00, 1_500_00,
        2_000_00,
      ],
      subsidiesFen: [
        30_00, 30_00, 30_00, 30_00, 60_00, 60_00, 60_00, 60_00, 60_00, 60_00, 60_00, 60_00,
      ],
      medicalPremiumFen: 400_00,
    },
    reimbursement: { employeeRate: 0.841, residentRate: 0.66, period: '2025' },
  },
];
