export { calculateBonusTax, calculateCumulativeTax, calculateLaborFeeTax } from './income-tax.js';
export { calculatePensionBenefit } from './pension-benefit.js';
export {
  calculatePensionGap,
  canHaveTransitionalPension,
  RETIREMENT_SAVING_YEARS,
} from './pension-gap.js';
export { calculateRetirement } from './retirement.js';
export { calculateSalaryPlan, describePayslipPeriod } from './salary-plan.js';
export { calculateSalaryYear } from './salary-year.js';
export { createCalculationSchema, createCalculatorSchemas } from './schemas.js';
export { compareSchemes, COMPARISON_YEARS } from './scheme-comparison.js';
export * from './special-deductions.js';
