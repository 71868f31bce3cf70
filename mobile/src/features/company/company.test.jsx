import { screen, waitFor } from '@testing-library/react-native';

import {
  createUser,
  launchApp,
  openRoute,
  pickDate,
  pickOption,
  press,
  typeText,
} from '../../../../test/support/app';
import { addCompanyAdmin, createCompany } from '../../../../test/support/company';

async function submitCompanyForm(creditCode) {
  await launchApp({ user: await createUser({ profile: { cityCode: '110000' } }) });
  await openRoute('Enterprise');
  await press(/创建或加入企业/);
  await press(/^创建企业/);
  await typeText('企业名称', '云杉科技');
  await typeText('统一社会信用代码', creditCode);
  await pickDate('成立日期', '2019-04-08');
  await pickOption('所属行业', '制造业');
  await press('创建企业');
}

async function createAdmin() {
  const admin = await createUser({ profile: { displayName: '王芳' } });
  await createCompany(admin);
  return admin;
}

describe('creating a company', () => {
  test('refuses a credit code of the wrong length', async () => {
    await submitCompanyForm('91440300192317458');
    expect(await screen.findByText('统一社会信用代码应为 18 位')).toBeOnTheScreen();
  });

  test('takes an individual to the workspace once a checksum mismatch is confirmed', async () => {
    await submitCompanyForm('91350100M0001TGQXM');
    await press('确认无误');
    expect(await screen.findByRole('heading', { name: '云杉科技' })).toBeOnTheScreen();
  });
});

test('an invite code takes a colleague to the workspace', async () => {
  const admin = await createAdmin();
  const { code } = await admin.call('createAdminInvite', { companyId: admin.companyId });
  await launchApp({ user: await createUser({ role: 'admin' }) });
  await openRoute('Workspace');
  await press(/^加入企业/);
  await typeText('管理员邀请码', code);
  await press('加入');
  expect(await screen.findByRole('heading', { name: '在职员工 0 人' })).toBeOnTheScreen();
});

test('removing the co-admin leaves an admin who cannot leave', async () => {
  const admin = await createAdmin();
  await addCompanyAdmin(admin, await createUser({ profile: { displayName: '何静' } }));
  await launchApp({ user: admin });
  await openRoute('Company');
  await press('移除');
  await screen.findByText('移除何静？');
  await press('移除');
  await waitFor(() => expect(screen.queryByText('何静')).toBeNull());
  expect(screen.queryByRole('button', { name: '退出企业' })).toBeNull();
});
