import { screen } from '@testing-library/react-native';

import { createUser, openRoute, press, waitForMirror } from '../support/app';
import { enterMaleBirthDate } from '../support/calculators';

test("user B, signing in after user A on one device, sees none of A's records", async () => {
  const [userA, userB] = await Promise.all([createUser(), createUser()]);
  const services = await enterMaleBirthDate('1970-01-10', { user: userA });
  await press('保存测算');
  await waitForMirror(services, '2031-05-10');
  await openRoute('Settings');
  await press('退出登录');
  await press('确认退出');

  services.wechatSdk.requestCode.mockResolvedValue(userB.wechatCode);
  await press(/我已阅读并同意/, 'checkbox');
  await press('微信登录');
  await press('全部记录');

  expect(await screen.findByText('还没有保存的测算')).toBeOnTheScreen();
  expect(screen.queryByText(/2031/, { includeHiddenElements: true })).toBeNull();
  expect((await services.storage.listNames()).join()).not.toContain(userA.id);
});
