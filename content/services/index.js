import { BUSINESS_SERVICES } from './business.js';
import { INSURANCE_SERVICES } from './insurance.js';
import { LEGAL_SERVICES } from './legal.js';
import { PEOPLE_SERVICES } from './people.js';
import { POLICY_SERVICES } from './policy.js';

const SERVICES_BY_CATEGORY = {
  insurance: INSURANCE_SERVICES,
  policy: POLICY_SERVICES,
  people: PEOPLE_SERVICES,
  business: BUSINESS_SERVICES,
  legal: LEGAL_SERVICES,
};

/** The catalogue, in the order in which the app lists it. */
export const SERVICES = Object.entries(SERVICES_BY_CATEGORY).flatMap(([category, services]) =>
  services.map((service) => ({ ...service, category })),
);
