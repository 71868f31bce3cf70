export async function captureFirstLaunch(driver) {
  await driver.capture('account-sign-in');
  await driver.press('隐私政策');
  await driver.capture('account-privacy');
  await driver.press('返回');
  await driver.press(/^我已阅读并同意/);
  await driver.press('微信登录');
  await driver.press('拒绝登录 · Refuse sign-in');
  await driver.waitForText('登录未获授权');
  await driver.capture('account-sign-in-refused');

  await driver.press('微信登录');
  await driver.press('新用户 · New user');
  await driver.waitForText('你想怎样使用薪程');
  await driver.capture('account-role');
  await driver.press('继续');
  await driver.waitForText('完善资料');
  await driver.capture('account-profile-setup');
  await driver.press('跳过');
  await driver.capture('home-new-user');
  await driver.press('选择城市');
  await driver.waitForText('请在下方选择城市');
  await driver.capture('home-location-denied');
}

export async function captureAccountScreens(driver, { accounts }) {
  await driver.signIn(accounts.employee);
  await driver.open('Me');
  await driver.capture('account-me');
  await driver.open('Profile');
  await driver.type('税前月薪', '12,5');
  await driver.press('保存');
  await driver.capture('account-profile-invalid');
  await driver.press('返回');
  await driver.capture('account-profile-discard');
  await driver.press('放弃');
  await driver.open('Settings');
  await driver.waitForText('已绑定');
  await driver.capture('account-settings');
}
