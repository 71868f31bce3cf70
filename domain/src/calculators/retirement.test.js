import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { bundledPolicy, calculateRetirement } from '../index.js';

const MAN = { gender: 'male', category: 'employee', today: '2027-01-10' };
const WOMAN = { ...MAN, gender: 'female' };
const calculateResult = (input) => calculateRetirement({ ...MAN, ...input }, bundledPolicy);
const listOptions = (input, field) => calculateResult(input).options.map((option) => option[field]);

test('matches all 408 rows of the official table', () => {
  const lines = readFileSync('test/fixtures/retirement-table.csv', 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  const calculatedLines = lines.map((line) => {
    const [category, birthMonth] = line.split(',');
    const person = category === 'male' ? MAN : { ...WOMAN, category };
    const result = calculateResult({ ...person, birthDate: `${birthMonth}-15` });
    const { retirementAgeMonths, retirementDate, delayMonths } = result;
    return [
      category,
      birthMonth,
      retirementAgeMonths,
      retirementDate.slice(0, 7),
      delayMonths,
    ].join();
  });
  expect(calculatedLines).toHaveLength(408);
  expect(calculatedLines).toEqual(lines);
});

test.each(['Asia/Shanghai', 'America/Los_Angeles'])('gives the same dates in %s', (timeZone) => {
  const script = `
    import { bundledPolicy, calculateRetirement } from '@xincheng/domain';
    for (const birthDate of ['1964-12-31', '1965-01-01', '1965-01-31', '1964-02-29', '1980-02-29', '1986-05-04'])
      console.log(calculateRetirement({ ...${JSON.stringify(MAN)}, birthDate }, bundledPolicy).retirementDate);`;
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  expect(output.trim().split('\n')).toEqual([
    '2024-12-31',
    '2025-02-01',
    '2025-02-28',
    '2024-02-29',
    '2043-02-28',
    '2049-05-04',
  ]);
});

test.each([
  ['1968-06-15', 180],
  ['1969-06-15', 186],
  ['1975-06-15', 234],
  ['1990-06-15', 240],
])('a man born on %s needs %i months of contributions', (birthDate, expectedMonths) => {
  expect(calculateResult({ birthDate }).minContributionMonths).toBe(expectedMonths);
});

describe('a woman', () => {
  const flexibleWoman = { ...WOMAN, category: 'flexible', birthDate: '1990-01-01' };

  test('in flexible work follows the 55 track', () => {
    expect(calculateResult(flexibleWoman).retirementDate).toBe('2048-01-01');
  });

  test('in flexible work can switch to the 50 track', () => {
    expect(calculateResult({ ...flexibleWoman, usesWorkerTrack: true }).retirementDate).toBe(
      '2045-01-01',
    );
  });

  test('who is an employee must name her post', () => {
    expect(() => calculateResult({ ...WOMAN, birthDate: '1990-01-01' })).toThrow(
      /category.*"employee"/,
    );
  });
});

describe('the flexible window', () => {
  test('runs three years either way', () => {
    expect(listOptions({ birthDate: '1985-06-15' }, 'date')).toEqual([
      '2045-06-15',
      '2048-06-15',
      '2051-06-15',
    ]);
  });

  test('does not open below the original age', () => {
    expect(listOptions({ birthDate: '1970-01-10' }, 'date')[0]).toBe('2030-01-10');
  });

  test('has no later date for a flexible worker', () => {
    expect(listOptions({ birthDate: '1985-06-15', category: 'flexible' }, 'kind')).toEqual([
      'earliest',
      'statutory',
    ]);
  });

  test('is closed to someone who reached the original age before 2025', () => {
    expect(listOptions({ birthDate: '1964-12-31' }, 'kind')).toEqual(['statutory']);
  });

  test("needs the chosen year's minimum when early and the statutory year's when late", () => {
    expect(listOptions({ birthDate: '1970-01-10' }, 'minContributionMonths')).toEqual([
      186, 192, 192,
    ]);
  });

  test('counts the months missing at each date', () => {
    expect(
      listOptions({ birthDate: '1970-01-10', contributionYears: 12 }, 'missingMonths'),
    ).toEqual([6, 0, 0]);
  });
});

test.each(['2027-01-11', '1927-01-09', '1990-02-30', '1990/01/01', undefined])(
  'refuses the birth date %s',
  (birthDate) => {
    expect(() => calculateResult({ birthDate })).toThrow(/^birthDate must be/);
  },
);
