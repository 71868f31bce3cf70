import { FUNCTIONS_REGION } from '@xincheng/domain';
import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from '../../functions/src/create-functions.js';
import { createFakeDependencies } from '../../test/fakes/server-dependencies.js';
import { createModelOverrides } from '../backend/model.js';
import { retryClosedTransactions } from '../backend/transaction-retry.js';

setGlobalOptions({ region: FUNCTIONS_REGION });
retryClosedTransactions();

const functions = createFunctions({ ...createFakeDependencies(), ...createModelOverrides() });

// The emulator loads this file with require(), which returns the export of this name.
export { functions as 'module.exports' };
