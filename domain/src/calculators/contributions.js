import { applyRate, sumBy } from '../core/money.js';

export function clampBase(baseFen, { floorFen, capFen }) {
  return Math.min(capFen, Math.max(floorFen, baseFen));
}

function getBound(baseFen, clampedBaseFen) {
  if (clampedBaseFen === baseFen) return null;
  return clampedBaseFen > baseFen ? 'floor' : 'cap';
}

/** Returns one scheme's payslip line on its own base. `bound` names the limit that applied. */
export function calculateContributionLine(kind, scheme, baseFen) {
  const { employeeRate, employerRate, hasDefaultBounds } = scheme;
  const clampedBaseFen = clampBase(baseFen, scheme);
  return {
    kind,
    baseFen: clampedBaseFen,
    bound: getBound(baseFen, clampedBaseFen),
    hasDefaultBounds,
    employeeRate,
    employerRate,
    employeeFen: applyRate(clampedBaseFen, employeeRate),
    employerFen: applyRate(clampedBaseFen, employerRate ?? 0),
  };
}

/** Returns an employee's social insurance for a month: a line per insurance, and the totals. */
export function calculateSocialInsurance(cityPolicy, baseFen) {
  const lines = Object.entries(cityPolicy.insurances).map(([kind, scheme]) =>
    calculateContributionLine(kind, scheme, baseFen),
  );
  const addOnFen = cityPolicy.medicalAddOnFen;
  return {
    lines,
    addOnFen,
    employeeFen: sumBy(lines, (line) => line.employeeFen) + addOnFen,
    employerFen: sumBy(lines, (line) => line.employerFen),
  };
}

/** Returns a flexible worker's monthly cost. `medicalFen` is null where no figure is known. */
export function calculateFlexibleCost({ flexible, insurances }, baseFen) {
  const { pensionRate, medicalRate, medicalFixedFen } = flexible;
  const pensionFen = applyRate(clampBase(baseFen, insurances.pension), pensionRate);
  const medicalFen =
    medicalRate === null
      ? medicalFixedFen
      : applyRate(clampBase(baseFen, insurances.medical), medicalRate);
  return { pensionRate, pensionFen, medicalFen, totalFen: pensionFen + (medicalFen ?? 0) };
}
