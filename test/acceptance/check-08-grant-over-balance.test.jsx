import { screen } from '@testing-library/react-native';

import { createUser, launchApp, press } from '../support/app';
import { readDocuments } from '../support/emulator-data';
import { createBenefitsCompany } from '../support/wallet-scenarios';
import { expectText, reviewGrant } from '../support/wallet-steps';

test('a grant of 1,500 against funds of 1,000 is blocked with an error', async () => {
  const { admin, companyId } = await createBenefitsCompany(createUser, { fundsFen: 1000_00 });
  await launchApp({ user: admin });

  await reviewGrant(['陈明'], '1500');

  await expectText('余额不足，还差 ¥500.00');
  expect(screen.queryByRole('button', { name: '确认发放' })).toBeNull();
  expect(await readDocuments('BenefitGrant', ['companyId', '==', companyId])).toEqual([]);
});

test('the server blocks it when the funds went while the review was open', async () => {
  const { admin, companyId, grant } = await createBenefitsCompany(createUser, {
    fundsFen: 2000_00,
  });
  await launchApp({ user: admin });
  await reviewGrant(['陈明'], '1500');
  await grant(1000_00);

  await press('确认发放');

  await expectText('余额不足，还差 ¥500.00');
  expect(await readDocuments('BenefitGrant', ['companyId', '==', companyId])).toMatchObject([
    { amountFen: 1000_00 },
  ]);
});
