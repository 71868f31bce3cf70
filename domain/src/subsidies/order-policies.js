import { matchSubsidies } from './matching.js';
import { SUBSIDY_CATEGORIES } from './schemas.js';

const citeArticles = (statuteSlug, ...articleNumbers) =>
  articleNumbers.map((articleNumber) => ({ statuteSlug, articleNumber }));
const citeContractLaw = (...articleNumbers) =>
  citeArticles('labor-contract-law', ...articleNumbers);

/** By service id: subsidy categories, statute articles, and whether the city's wage figures apply. */
const POLICIES_BY_SERVICE = {
  'personal-insurance': {
    categories: ['insurance', 'skills'],
    citations: citeArticles('social-insurance-law', 60),
    hasCityFigures: true,
  },
  'company-insurance': {
    categories: ['retention', 'hiring', 'insurance'],
    citations: [
      ...citeArticles('social-insurance-law', 58, 60),
      ...citeArticles('housing-provident-fund-regulations', 15),
    ],
    hasCityFigures: true,
  },
  payroll: {
    categories: ['retention'],
    citations: [...citeArticles('labor-law', 44), ...citeArticles('wage-payment-provisions', 7)],
    hasCityFigures: true,
  },
  'subsidy-application': { categories: SUBSIDY_CATEGORIES },
  'household-registration': { categories: ['housing'] },
  'hr-agency': {
    categories: ['retention', 'hiring'],
    citations: citeContractLaw(10, 19, 50),
    hasCityFigures: true,
  },
  'flexible-staffing': { citations: citeContractLaw(66, 68, 72), hasCityFigures: true },
  outsourcing: { citations: citeContractLaw(66, 94) },
  'delegated-interview': {
    categories: ['hiring'],
    citations: [...citeContractLaw(8, 9), ...citeArticles('employment-promotion-law', 27)],
  },
  'business-registration': { categories: ['startup'] },
  'licence-application': { categories: ['startup'] },
  'legal-consultation': { citations: citeContractLaw(38, 46, 47), hasCityFigures: true },
  'legal-adviser': { citations: citeContractLaw(4, 17, 39), hasCityFigures: true },
};

/** Returns `{ matches, citations, hasCityFigures }` for the service and the city of a ServiceOrder. */
export function matchOrderPolicies(order, subsidies, today) {
  const {
    categories = [],
    citations = [],
    hasCityFigures,
  } = POLICIES_BY_SERVICE[order.service] ?? {};
  const matches = matchSubsidies(
    subsidies.filter(({ category }) => categories.includes(category)),
    { cityCode: order.cityCode, audience: order.companyId ? 'company' : 'individual', today },
  );
  return {
    matches: matches.filter(({ isRuledOut }) => !isRuledOut),
    citations,
    hasCityFigures: Boolean(hasCityFigures && order.cityCode),
  };
}
