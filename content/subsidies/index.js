import { COMPANY_SUBSIDIES } from './company.js';
import { HOUSING_SUBSIDIES } from './housing.js';
import { INDIVIDUAL_SUBSIDIES } from './individual.js';

export const SUBSIDIES = [...COMPANY_SUBSIDIES, ...INDIVIDUAL_SUBSIDIES, ...HOUSING_SUBSIDIES];
