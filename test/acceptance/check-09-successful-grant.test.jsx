import { createUser, launchApp, openRoute, press } from '../support/app';
import { readDocuments } from '../support/emulator-data';
import { partner } from '../support/wallet';
import { createBenefitsCompany } from '../support/wallet-scenarios';
import { expectText, reviewGrant } from '../support/wallet-steps';

test('a grant is sent once the partner confirms, and the balance of the employee rises', async () => {
  const { admin, companyId, grant, join } = await createBenefitsCompany(createUser);
  const employeeUser = await join();
  await grant(100_00);
  await partner.setBehavior(companyId, { grants: 'hang' });
  await launchApp({ user: admin });

  await reviewGrant(['陈明'], '500');
  await press('确认发放');
  await expectText('等待确认');
  await partner.setBehavior(companyId, { grants: 'confirm' });

  await expectText('已到账');
  const filters = [
    ['companyId', '==', companyId],
    ['amountFen', '==', 500_00],
  ];
  expect(await readDocuments('BenefitGrant', ...filters)).toMatchObject([{ status: 'sent' }]);
  await launchApp({ user: employeeUser });
  await openRoute('Wallet');
  await expectText('¥600.00');
});
