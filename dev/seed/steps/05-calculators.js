import { bundledPolicy, calculateRetirement } from '@xincheng/domain';

import { getToday } from '../../../functions/src/platform/documents.js';
import { DEMO_ACCOUNTS } from '../../demo-accounts.js';

export async function seed({ accounts }) {
  const { birthDate, gender, category, contribYears } = DEMO_ACCOUNTS.employee.profile;
  const inputs = {
    birthDate,
    gender,
    category,
    usesWorkerTrack: false,
    contributionYears: contribYears,
  };
  const result = calculateRetirement({ ...inputs, today: getToday() }, bundledPolicy);
  const { retirementDate, retirementAgeMonths, delayMonths, minContributionMonths } = result;
  const outputs = { retirementDate, retirementAgeMonths, delayMonths, minContributionMonths };
  await accounts.employee.edit({
    collection: 'Calculation',
    action: 'create',
    patch: { kind: 'retirement', inputs, outputs, policyVersion: bundledPolicy.version },
  });
}
