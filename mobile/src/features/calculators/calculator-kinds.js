import {
  calculatePensionGap,
  calculateRetirement,
  calculateSalaryPlan,
  compareSchemes,
  COMPARISON_YEARS,
  getCityPolicy,
  joinMonth,
  NO_DEDUCTIONS,
  splitDay,
} from '@xincheng/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

/** The Profile field behind each input that the Profile keeps. */
export const PROFILE_FIELDS_BY_INPUT = {
  birthDate: 'birthDate',
  gender: 'gender',
  category: 'category',
  cityCode: 'cityCode',
  monthlyWageFen: 'monthlyWageFen',
  contributionYears: 'contribYears',
  accountBalanceFen: 'accountBalanceFen',
  targetIncomeFen: 'targetIncomeFen',
  providentFundRate: 'providentFundRate',
};

const DEFAULT_FUND_RATE = 0.12;

const PERSON_INPUT = {
  birthDate: null,
  gender: null,
  category: 'employee',
  usesWorkerTrack: false,
  contributionYears: null,
};

/** Returns the rate of the city's range that is nearest to the chosen one. 0 means no fund. */
export function getFundRate({ cityCode, providentFundRate }, policy, today) {
  if (!cityCode || providentFundRate === 0) return providentFundRate;
  const { minRate, maxRate } = getCityPolicy(policy, cityCode, today).providentFund;
  return Math.min(maxRate, Math.max(minRate, providentFundRate));
}

/** Returns the month whose payslip opens first: the current one, or the first with this employer. */
export function getOpeningMonth({ startMonth }, today) {
  return Math.max(startMonth, splitDay(today).month);
}

function summarizePeriod(cityCode, validFrom) {
  return { cityCode, policyMonth: validFrom };
}

/**
 * Each calculator by the `kind` of its saved Calculation. `summarize` returns the figures that a
 * saved Calculation keeps as its `outputs`.
 */
export const CALCULATOR_KINDS = {
  retirement: {
    routeName: 'Retirement',
    icon: CalendarClock,
    hue: 'accent',
    emptyInput: PERSON_INPUT,
    calculate: calculateRetirement,
    summarize: ({ retirementDate, retirementAgeMonths, delayMonths, minContributionMonths }) => ({
      retirementDate,
      retirementAgeMonths,
      delayMonths,
      minContributionMonths,
    }),
  },
  pension: {
    routeName: 'PensionGap',
    icon: PiggyBank,
    hue: 'pink',
    emptyInput: {
      ...PERSON_INPUT,
      cityCode: null,
      monthlyWageFen: null,
      contributionBaseFen: null,
      accountBalanceFen: null,
      targetIncomeFen: null,
      workStartYear: null,
      stopsPayingNow: false,
    },
    calculate: calculatePensionGap,
    summarize: ({ estimate, gapFen, monthlySavingFen, lumpSumFen, period }) => ({
      pensionFen: estimate.pensionFen,
      gapFen,
      monthlySavingFen,
      lumpSumFen,
      ...summarizePeriod(period.cityCode, period.validFrom),
    }),
  },
  salary: {
    routeName: 'Salary',
    icon: Banknote,
    hue: 'teal',
    emptyInput: {
      monthlyWageFen: null,
      cityCode: null,
      providentFundRate: DEFAULT_FUND_RATE,
      deductions: NO_DEDUCTIONS,
      contributionBaseFen: null,
      bonusFen: null,
      monthlyOverridesFen: Array(12).fill(null),
      startMonth: 1,
      isFirstIncomeOfYear: false,
      priorMonthCount: null,
      priorTaxableIncomeFen: null,
      priorTaxWithheldFen: null,
    },
    calculate: (input, policy) =>
      calculateSalaryPlan(
        { ...input, providentFundRate: getFundRate(input, policy, input.today) },
        policy,
      ),
    summarize({ year, months, annualNetFen, annualTaxFen }, input) {
      const { month, netFen, taxFen, contributions } =
        months[getOpeningMonth(input, input.today) - 1];
      return {
        month: joinMonth(year, month),
        netFen,
        taxFen,
        annualNetFen,
        annualTaxFen,
        ...summarizePeriod(input.cityCode, contributions.cityPolicy.validFrom),
      };
    },
  },
  compare: {
    routeName: 'SchemeComparison',
    icon: ChartColumn,
    hue: 'info',
    emptyInput: {
      cityCode: null,
      contributionBaseFen: null,
      years: COMPARISON_YEARS.initial,
      isFlexible: false,
      tierFen: null,
    },
    getPrefill: (profile) => ({
      contributionBaseFen: profile.monthlyWageFen ?? null,
      isFlexible: profile.category === 'flexible',
    }),
    calculate: compareSchemes,
    summarize: ({ schemes: [employee, resident, rural], period }) => ({
      employeePensionFen: employee.pensionFen,
      residentPensionFen: resident.pensionFen,
      ruralPensionFen: rural.pensionFen,
      ...summarizePeriod(period.cityCode, period.validFrom),
    }),
  },
};

/** Returns a calculator's input as the Profile prefills it. `savedInput` fills the other fields. */
export function createInitialInput(kind, profile, savedInput) {
  const { emptyInput, getPrefill } = CALCULATOR_KINDS[kind];
  const entries = Object.entries(emptyInput).map(([name, emptyValue]) => [
    name,
    profile[PROFILE_FIELDS_BY_INPUT[name]] ?? savedInput?.[name] ?? emptyValue,
  ]);
  return { ...Object.fromEntries(entries), ...getPrefill?.(profile) };
}
