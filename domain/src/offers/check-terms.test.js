import { checkEmploymentTerms, getMaxProbationMonths } from './check-terms.js';

const MINIMUM_WAGE = { monthlyFen: 2500_00, hourlyFen: 25_00 };

const listCodes = (terms) => checkEmploymentTerms(terms, MINIMUM_WAGE).map(({ code }) => code);

test.each([
  [{ termMonths: 2 }, 0],
  [{ termMonths: 3 }, 1],
  [{ termMonths: 11 }, 1],
  [{ termMonths: 12 }, 2],
  [{ termMonths: 35 }, 2],
  [{ termMonths: 36 }, 6],
  [{ termType: 'open_ended' }, 6],
  [{ termType: 'task_based' }, 0],
  [{ termType: 'part_time', termMonths: 36 }, 0],
  [{}, 6],
])('allows %j a probation of %i months', (terms, expectedMonths) => {
  expect(getMaxProbationMonths(terms)).toBe(expectedMonths);
});

test.each([
  [{ monthlyWageFen: 10_000_00, probationWageFen: 8000_00 }, []],
  [{ monthlyWageFen: 10_000_00, probationWageFen: 7999_99 }, ['probation_pay_low']],
  [{ monthlyWageFen: 2500_00 }, []],
  [{ monthlyWageFen: 2499_99 }, ['below_minimum_wage']],
  [{ termType: 'part_time', monthlyWageFen: 1200_00, hourlyWageFen: 25_00 }, []],
  [{ dailyHours: 8, weeklyWorkDays: 6 }, ['hours_excessive']],
  [{ dailyHours: 12, hasApprovedHoursSystem: true }, []],
  [{ nonCompeteMonths: 24, nonCompeteCompensationFen: 3000_00 }, []],
  [
    { nonCompeteMonths: 25, nonCompeteCompensationFen: 0 },
    ['non_compete_too_long', 'non_compete_uncompensated'],
  ],
  [{ termMonths: null, probationMonths: 6, probationWageFen: null }, []],
])('flags %j as %j', (terms, expectedCodes) => {
  expect(listCodes(terms)).toEqual(expectedCodes);
});

test('names the field at fault', () => {
  const [flag] = checkEmploymentTerms({ probationWageFen: 2000_00 }, MINIMUM_WAGE);
  expect(flag.field).toBe('probationWageFen');
});
