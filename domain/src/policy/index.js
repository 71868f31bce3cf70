import * as v from 'valibot';

import { CITY_POLICY_ROWS } from './city-policy-rows.js';
import { NATIONAL_POLICY_ROWS, RETIREMENT_RULE_ROWS } from './national-policy-rows.js';
import { cityPolicySchema, nationalPolicySchema, retirementRuleSchema } from './schemas.js';
import { countCalendarMonths } from '../core/days.js';
import { assertParameter } from '../core/errors.js';
import { scaleFen } from '../core/money.js';

const POLICY_YEAR_MONTHS = 12;

/** The policy tables by Firestore collection. A published row replaces the bundled one of its id. */
export const POLICY_TABLES = {
  CityPolicy: {
    schema: cityPolicySchema,
    bundledRows: CITY_POLICY_ROWS,
    getRowId: (row) => `${row.cityCode}_${row.validFrom}`,
  },
  RetirementRule: {
    schema: retirementRuleSchema,
    bundledRows: RETIREMENT_RULE_ROWS,
    getRowId: (row) => row.category,
  },
  NationalPolicy: {
    schema: nationalPolicySchema,
    bundledRows: NATIONAL_POLICY_ROWS,
    getRowId: (row) => row.validFrom,
  },
};

/** Returns a table's rows in the order of their ids, which is by date within a city. */
function mergeRows({ schema, bundledRows, getRowId }, publishedRows = []) {
  const validRows = publishedRows
    .map((row) => v.safeParse(schema, row))
    .filter((result) => result.success)
    .map((result) => result.output);
  const rowsById = new Map([...bundledRows, ...validRows].map((row) => [getRowId(row), row]));
  return [...rowsById.keys()].sort().map((id) => rowsById.get(id));
}

/** Fills in a missing average wage (the pension cap ÷ 3) and missing bounds (60% and 300% of it). */
function applyFallbacks(row) {
  const averageWageFen = row.averageWageFen ?? scaleFen(row.insurances.pension.capFen, 1, 3);
  const fillBounds = (scheme) => ({
    ...scheme,
    floorFen: scheme.floorFen ?? scaleFen(averageWageFen, 60, 100),
    capFen: scheme.capFen ?? averageWageFen * 3,
    hasDefaultBounds: scheme.floorFen === null || scheme.capFen === null,
  });
  const insurances = Object.entries(row.insurances).map(([kind, scheme]) => [
    kind,
    fillBounds(scheme),
  ]);
  return {
    ...row,
    averageWageFen,
    isAverageWageDerived: row.averageWageFen === null,
    insurances: Object.fromEntries(insurances),
    providentFund: fillBounds(row.providentFund),
  };
}

/**
 * Builds the `policy` argument of the calculators from the bundled rows and `publishedRows`, given
 * as `{ [collection]: rows }`. An invalid published row is ignored.
 */
export function createPolicy(publishedRows = {}) {
  const [cityRows, retirementRows, nationalRows] = Object.entries(POLICY_TABLES).map(
    ([collection, table]) => mergeRows(table, publishedRows[collection]),
  );
  const cityRowsByCode = new Map();
  for (const row of cityRows) {
    cityRowsByCode.set(row.cityCode, [
      ...(cityRowsByCode.get(row.cityCode) ?? []),
      applyFallbacks(row),
    ]);
  }
  const revisionDays = [...cityRows, ...retirementRows, ...nationalRows].map(
    (row) => row.revisedOn,
  );
  return {
    version: revisionDays.sort().at(-1),
    cityRowsByCode: Object.fromEntries(cityRowsByCode),
    retirementRules: Object.fromEntries(retirementRows.map((row) => [row.category, row])),
    nationalRows,
  };
}

export const bundledPolicy = createPolicy();

function selectRow(rows, month) {
  return rows.findLast((row) => row.validFrom <= month) ?? rows[0];
}

/** Returns the city's newest row in force in `month` (a month or a day), or else its nearest row. */
export function getCityPolicy(policy, cityCode, month) {
  const isKnown = typeof cityCode === 'string' && Object.hasOwn(policy.cityRowsByCode, cityCode);
  assertParameter(isKnown, 'cityCode', cityCode, 'the six-digit code of a covered city');
  return selectRow(policy.cityRowsByCode[cityCode], month);
}

/** Returns the national row in force in `month`, or the newest one when no month is given. */
export function getNationalPolicy(policy, month) {
  return month ? selectRow(policy.nationalRows, month) : policy.nationalRows.at(-1);
}

/**
 * Returns the period of a city's row for a result of `month`, with the codes of the notices that
 * the period calls for. A row without `validTo` covers one policy year.
 */
export function describePolicyPeriod(row, month) {
  const elapsedMonths = countCalendarMonths(row.validFrom, month);
  const lastMonthIndex = row.validTo
    ? countCalendarMonths(row.validFrom, row.validTo)
    : POLICY_YEAR_MONTHS - 1;
  const notices = [];
  if (elapsedMonths < 0 || elapsedMonths > lastMonthIndex) notices.push('outside_period');
  if (row.isStartAssumed) notices.push('start_assumed');
  return { cityCode: row.cityCode, validFrom: row.validFrom, notices };
}
