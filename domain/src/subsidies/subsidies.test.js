import * as v from 'valibot';

import {
  evaluateSubsidy,
  findFeaturedSubsidy,
  getCompanySubsidyFacts,
  getPersonSubsidyFacts,
  getSubsidyState,
  matchOrderPolicies,
  matchSubsidies,
  subsidySchema,
} from './index.js';
import { SUBSIDIES } from '../../../content/subsidies/index.js';

const today = '2027-01-11';
const subsidies = SUBSIDIES.map((subsidy) => v.parse(subsidySchema, subsidy));
const getSubsidy = (id) => subsidies.find((subsidy) => subsidy.id === id);
const listIds = (matches) => matches.map(({ subsidy }) => subsidy.id);

test.each([
  ['job-retention-refund', '2026-12-31', 'current'],
  ['job-retention-refund', '2027-01-01', 'renewal_unknown'],
  ['job-retention-refund-chongqing', today, 'expired'],
  ['graduate-rent-subsidy-hangzhou', today, 'unconfirmed'],
])('gives %s on %s the state %s', (id, day, expectedState) => {
  expect(getSubsidyState(getSubsidy(id), day)).toBe(expectedState);
});

test('refuses an amount on an unconfirmed programme', () => {
  const { amount } = getSubsidy('startup-grant-shanghai');
  expect(v.is(subsidySchema, { ...getSubsidy('talent-housing'), amount })).toBe(false);
});

describe('the job stabilisation check', () => {
  const evaluateRefund = (figures, statements) =>
    evaluateSubsidy(
      getSubsidy('job-retention-refund'),
      { headcount: 30 },
      { figures, statements: { 'company-unemployment-insured': true, ...statements } },
    );

  test.each([
    [30, 6, 'may_qualify'],
    [30, 7, 'unlikely'],
    [31, 2, 'unlikely'],
    [200, 11, 'may_qualify'],
    [200, 12, 'unlikely'],
    [200, undefined, 'open'],
  ])('judges %i insured staff with %s layoffs as %s', (insuredHeadcount, layoffCount, verdict) => {
    expect(evaluateRefund({ insuredHeadcount, layoffCount }).verdict).toBe(verdict);
  });

  test.each([
    [false, 12_000_00],
    [true, 6000_00],
  ])('caps the refund of ¥20,000, for large employer %s, at %i fen', (isLarge, expectedFen) => {
    const evaluation = evaluateRefund({ premiumFen: 20_000_00 }, { 'large-employer': isLarge });
    expect(evaluation.ceilingFen).toBe(expectedFen);
  });
});

test.each([
  ['440300', true],
  ['440600', true],
  ['110000', false],
  [null, false],
])('lists the Guangdong grant in city %s: %s', (cityCode, isListed) => {
  const matches = matchSubsidies(subsidies, { cityCode, audience: 'individual', today });
  expect(listIds(matches).includes('startup-grant-guangdong')).toBe(isListed);
});

test('rules out the freelancers’ subsidies for an employee', () => {
  const facts = getPersonSubsidyFacts({ category: 'employee' }, today);
  const matches = matchSubsidies(subsidies, {
    cityCode: '110000',
    audience: 'individual',
    facts,
    today,
  });
  expect(listIds(matches.filter(({ isRuledOut }) => isRuledOut))).toEqual([
    'flexible-insurance-subsidy-hardship',
    'flexible-insurance-subsidy-graduate',
  ]);
});

test.each([
  ['2024-01-12', 'open'],
  ['2024-01-11', 'unlikely'],
])('judges a company founded on %s as %s for a three-year limit', (foundedOn, verdict) => {
  const facts = getCompanySubsidyFacts({ headcount: 3, foundedOn }, today);
  expect(evaluateSubsidy(getSubsidy('startup-insurance-subsidy-shanghai'), facts).verdict).toBe(
    verdict,
  );
});

test.each([
  ['330100', 'graduate-rent-subsidy-hangzhou'],
  ['110000', 'talent-housing'],
])('opens the housing check of city %s with %s', (cityCode, expectedId) => {
  expect(findFeaturedSubsidy(subsidies, { category: 'housing', cityCode }).id).toBe(expectedId);
});

test('matches an order to the policies of its service and city', () => {
  const order = { service: 'business-registration', cityCode: '310000', companyId: null };
  expect(listIds(matchOrderPolicies(order, subsidies, today).matches)).toEqual([
    'startup-grant-shanghai',
    'startup-loan-individual',
  ]);
});
