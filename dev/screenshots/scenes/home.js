const HUBS = {
  career: 'Career',
  aid: 'WorkplaceAid',
  enterprise: 'Enterprise',
  benefits: 'Benefits',
};

export async function captureEmployeeHome(driver, { accounts }) {
  await driver.signIn(accounts.employee);
  await driver.waitForText('付款');
  await driver.capture('home');
  await driver.press('隐藏金额');
  await driver.capture('home-masked');
  await driver.press('显示金额');
  await driver.press('打开菜单');
  await driver.capture('home-drawer');
  await driver.press('设置');
  await driver.press('注销账号');
  await driver.waitForText('请用完后再注销');
  await driver.capture('account-deletion-blocked');
  for (const [name, routeName] of Object.entries(HUBS)) {
    await driver.open(routeName);
    await driver.capture(`home-hub-${name}`);
  }
  await driver.open('Career');
  await driver.setOffline(true);
  await driver.waitForText('需要联网');
  await driver.capture('home-hub-offline');
}

export async function captureAdminHome(driver, { accounts }) {
  await driver.signIn(accounts.admin);
  await driver.waitForText('企业可用余额');
  await driver.capture('home-admin');
  await driver.open('Enterprise');
  await driver.capture('home-hub-enterprise-admin');
  await driver.open('Benefits');
  await driver.capture('home-hub-benefits-admin');
}

export async function captureFreelancerHome(driver, { accounts }) {
  await driver.signIn(accounts.freelancer);
  await driver.capture('home-freelancer');
}

export async function captureNewAdminHome(driver, { server }) {
  await driver.signIn(await server.createUser({ role: 'admin' }));
  await driver.waitForText('创建企业');
  await driver.capture('home-new-admin');
}
