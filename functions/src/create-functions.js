import { createAccountFeature } from './account/index.js';
import { createAdvisersFeature } from './advisers/index.js';
import { createAiFeature } from './ai/index.js';
import { createCalculatorsFeature } from './calculators/index.js';
import { createCompanyFeature } from './company/index.js';
import { createDocumentsFeature } from './documents/index.js';
import { createEmployeesFeature } from './employees/index.js';
import { createExamsFeature } from './exams/index.js';
import { createInterviewFeature } from './interview/index.js';
import { createLegalFeature } from './legal/index.js';
import { createOffersFeature } from './offers/index.js';
import { createOrdersFeature } from './orders/index.js';
import { createPartnersFeature } from './partners/index.js';
import { createPersonalityFeature } from './personality/index.js';
import { createPurchasesFeature } from './purchases/index.js';
import { createRecordFunctions } from './records/index.js';
import { createResumeFeature } from './resume/index.js';
import { createScreeningFeature } from './screening/index.js';
import { createSubsidiesFeature } from './subsidies/index.js';
import { createWalletFeature } from './wallet/index.js';

// An account's data is deleted in this order. The wallet is first because it calls the payment
// partner, whose outage must stop a deletion before any data is removed.
const FEATURE_FACTORIES = [
  createWalletFeature,
  createCalculatorsFeature,
  createCompanyFeature,
  createEmployeesFeature,
  createAdvisersFeature,
  createOrdersFeature,
  createPurchasesFeature,
  createExamsFeature,
  createPersonalityFeature,
  createAiFeature,
  createInterviewFeature,
  createResumeFeature,
  createScreeningFeature,
  createLegalFeature,
  createDocumentsFeature,
  createOffersFeature,
  createSubsidiesFeature,
  createPartnersFeature,
];

/**
 * Returns every Cloud Function by name. `dependencies` are the cipher and the clients of outside
 * services. A feature factory returns `{ functions, recordTypes, initializeUserData(userId),
 * listDeletionBlockers(userId), deleteUserData(userId) }`, of which only `functions` is required.
 */
export function createFunctions(dependencies) {
  const features = FEATURE_FACTORIES.map((createFeature) => createFeature(dependencies));
  const allFeatures = [createAccountFeature({ ...dependencies, features }), ...features];
  const recordTypes = allFeatures.flatMap((feature) => feature.recordTypes ?? []);
  return Object.assign(
    createRecordFunctions({ cipher: dependencies.cipher, recordTypes }),
    ...allFeatures.map((feature) => feature.functions),
  );
}
