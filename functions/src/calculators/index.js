import { createCalculationSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { getToday } from '../platform/documents.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

export { loadPolicy } from './policy.js';

export function createCalculatorsFeature({ cipher }) {
  const calculationType = defineOwnedRecordType({
    cipher,
    collection: 'Calculation',
    createSchema: v.lazy(() => createCalculationSchema(getToday())),
    plainFields: ['kind', 'policyVersion'],
  });
  return { functions: {}, recordTypes: [calculationType] };
}
