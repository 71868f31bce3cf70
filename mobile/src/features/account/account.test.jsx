import { screen, waitFor } from '@testing-library/react-native';

import {
  createUser,
  launchApp,
  openRoute,
  pickDate,
  press,
  setOnline,
  typeText,
} from '../../../../test/support/app';
import { readDocuments } from '../../../../test/support/emulator-data';

async function signInWithCode(code) {
  const services = await launchApp();
  services.wechatSdk.requestCode.mockResolvedValue(code);
  await press(/我已阅读并同意/, 'checkbox');
  await press('微信登录');
}

describe('sign-in', () => {
  test('asks for consent before it contacts the provider', async () => {
    const services = await launchApp();
    await press('微信登录');
    expect(await screen.findByText('请先勾选同意用户协议和隐私政策。')).toBeOnTheScreen();
    expect(services.wechatSdk.requestCode).not.toHaveBeenCalled();
  });

  test.each([
    ['refused', '登录未获授权，请重试。'],
    ['unreachable', '连不上登录服务，请检查网络后重试。'],
  ])('stays on the screen with a retry message when %s', async (code, message) => {
    await signInWithCode(code);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('leads a new user through the role and the profile to Home', async () => {
    await signInWithCode(`new-user-${Math.random()}`);
    await press('继续');
    await typeText('称呼', '李雷');
    await press('保存');
    expect(await screen.findByRole('heading', { name: '李雷' })).toBeOnTheScreen();
  });
});

describe('the profile form', () => {
  test('stores what the user enters', async () => {
    const user = await createUser();
    await launchApp({ user });
    await openRoute('Profile');
    await pickDate('出生日期', '1965-01-01');
    await typeText('税前月薪', '1.2万');
    await press('保存');
    await waitFor(async () => {
      const profiles = await user.call('readRecords', { collection: 'Profile', ids: [user.id] });
      expect(profiles).toMatchObject([{ birthDate: '1965-01-01', monthlyWageFen: 1200000 }]);
    });
  });

  test('removes a cleared birth date', async () => {
    const user = await createUser({ profile: { birthDate: '1965-01-01' } });
    await launchApp({ user });
    await openRoute('Profile');
    await press('清除出生日期');
    await press('保存');
    await waitFor(async () => {
      const profiles = await user.call('readRecords', { collection: 'Profile', ids: [user.id] });
      expect(profiles).toMatchObject([{ birthDate: null }]);
    });
  });

  test('asks before it drops typed text', async () => {
    await launchApp({ user: await createUser() });
    await openRoute('Profile');
    await typeText('称呼', '李雷');
    await press('返回');
    expect(await screen.findByText('放弃已填写的内容？')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('keep the chosen language across a restart', async () => {
    await launchApp({ user: await createUser() });
    await openRoute('Settings');
    await press('English', 'radio');
    await launchApp();
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('warn before a sign-out that would lose a queued edit', async () => {
    await launchApp({ user: await createUser() });
    await setOnline(false);
    await openRoute('Profile');
    await typeText('称呼', '李雷');
    await press('保存');
    await screen.findByText('资料已保存');
    await openRoute('Settings');
    await press('退出登录');
    expect(await screen.findByText('还有 1 项修改没有同步，现在退出会丢失。')).toBeOnTheScreen();
  });

  test('show the linked sign-in provider', async () => {
    await launchApp({ user: await createUser() });
    await openRoute('Settings');
    expect(await screen.findByText('已绑定')).toBeOnTheScreen();
  });
});

test('deleting the account removes the Profile and returns to sign-in', async () => {
  const user = await createUser();
  await launchApp({ user });
  await openRoute('DeleteAccount');
  await press('注销账号');
  await press('永久注销');
  expect(await screen.findByRole('button', { name: '微信登录' })).toBeOnTheScreen();
  expect(await readDocuments('Profile', ['ownerId', '==', user.id])).toEqual([]);
});
