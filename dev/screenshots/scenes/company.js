import { addCompanyAdmin, createCompany } from '../../../test/support/company.js';

const ROSTER = `2026 年员工花名册

序号,姓名,部门,工号,身份证号,入职日期,员工状态
1,方晨,门店一部,M01,11010519491231002X,2024/3/1,在职
2,江一诺,门店一部,M02,0014,2025年7月15日,试用期
3,石磊,仓储部,M03,4.40524E+17,2023/9/4,在职
4,白露,仓储部,M04,2746,2025/2/30,在职
5,陆远,财务部,M05,8153,2022.11.8,已离职
6,夏小满,财务部,M06,3391,2026/5/6,在职`;

const createCsvFile = (text) => ({
  name: '2026 年员工花名册.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

export async function captureCompanySetup(driver, { server }) {
  const founder = await server.createUser({ profile: { displayName: '顾青', cityCode: '330100' } });
  await driver.signIn(founder);
  await driver.open('CompanySetup');
  await driver.capture('company-setup');
  await driver.press('加入企业');
  await driver.type('管理员邀请码', 'ABCD-EFGH-JKMN');
  await driver.press('加入');
  await driver.waitForText('邀请码不正确');
  await driver.capture('company-join-refused');
  await driver.press('返回');
  await driver.press('放弃');
  await driver.press('创建企业');
  await driver.type('企业名称', '杭州青柠商贸有限公司');
  await driver.type('统一社会信用代码', '91330106MA00');
  await driver.press('创建企业');
  await driver.capture('company-create-invalid');

  await createCompany(founder, { name: '杭州青柠商贸有限公司', cityCode: '330100' });
  await driver.waitForText('在职员工 0 人');
  await driver.capture('company-workspace-empty');
  await addCompanyAdmin(founder, await server.createUser({ profile: { displayName: '陆远' } }));
  await driver.press('企业与管理员');
  await driver.waitForText('陆远');
  await driver.capture('company-admins');
  await driver.press('邀请管理员');
  await driver.waitForText('有效期至');
  await driver.capture('company-admin-invite');
  await driver.press('关闭');
  await driver.press('编辑');
  await driver.type('统一社会信用代码', '91350100M0001TGQXM');
  await driver.press('保存');
  await driver.waitForText('请核对信用代码');
  await driver.capture('company-checksum');
}

export async function captureRosterImport(driver, { server }) {
  const admin = await server.createUser();
  await createCompany(admin);
  await driver.signIn(admin);
  await driver.open('Employees');
  await driver.waitForText('还没有在职员工');
  await driver.capture('employees-empty');
  await driver.press('导入花名册');
  await driver.pickFiles('选择花名册文件', [createCsvFile('姓名,身份证号\n方晨,002X')]);
  await driver.waitForText('没有找到');
  await driver.capture('employees-import-refused');
  await driver.pickFiles('选择花名册文件', [createCsvFile(ROSTER)]);
  await driver.waitForText('导入 4 名员工');
  await driver.capture('employees-import-errors');
  await driver.press('可导入');
  await driver.capture('employees-import-preview');
  await driver.press('导入 4 名员工');
  await driver.waitForText('已导入 4 名员工');
  await driver.capture('employees-import-done');

  await driver.press('查看员工');
  await driver.waitForText('方晨');
  await driver.setOffline(true);
  await driver.press('添加员工');
  await driver.type('姓名', '温以宁');
  await driver.type('身份证后四位', '061X');
  await driver.press('有试用期');
  await driver.capture('employees-add-offline');
  await driver.press('保存');
  await driver.waitForText('待同步');
  await driver.capture('employees-list-offline');
}

export async function captureEmployees(driver, { accounts }) {
  await driver.signIn(accounts.admin);
  await driver.open('Workspace');
  await driver.waitForText('冯悦');
  await driver.capture('company-workspace');
  await driver.press('全部员工');
  await driver.waitForText('YS1001');
  await driver.capture('employees-list');
  await driver.press('陈明');
  await driver.waitForText('转任支付平台');
  await driver.capture('employees-detail');
  await driver.press('办理调岗');
  await driver.capture('employees-transfer');
  await driver.press('返回');
  await driver.press(/^(归档|删除)$/);
  await driver.capture('employees-archive');
  await driver.press('取消');
  await driver.press('返回');
  await driver.type('搜索姓名、拼音首字母或工号', '欧阳');
  await driver.waitForText('没有符合条件的员工');
  await driver.capture('employees-no-match');
}
