import { screen, waitFor } from '@testing-library/react-native';
import { addDaysToDay } from '@xincheng/domain';

import {
  createPickedFile,
  createUser,
  launchApp,
  openRoute,
  press,
  setOnline,
  typeText,
} from '../../../../test/support/app';
import { addEmployee, createCompany, recordLifeEvent } from '../../../../test/support/company';
import { readDocuments, writeDocuments } from '../../../../test/support/emulator-data';
import { getToday } from '../../data/clock';

/** Opens `routeName` as the admin of a new company that employs `people`. */
async function launchWithEmployees(routeName, ...people) {
  const admin = await createUser();
  const companyId = await createCompany(admin);
  const employees = [];
  for (const person of people) employees.push(await addEmployee(admin, person));
  const services = await launchApp({ user: admin });
  await openRoute(routeName);
  const readEmployees = () => readDocuments('Employee', ['companyId', '==', companyId]);
  const expectStored = (expected) =>
    waitFor(async () => expect(await readEmployees()).toMatchObject(expected));
  return { admin, employees, services, expectStored };
}

const waitForAbsence = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('the employee list', () => {
  const PEOPLE = [
    { name: '陈明', department: '研发部' },
    { name: '赵晓雯', department: '市场部' },
  ];

  async function expectOnlyZhao() {
    await waitForAbsence('陈明');
    expect(await screen.findByText('赵晓雯')).toBeOnTheScreen();
  }

  test('is searched by pinyin initials', async () => {
    await launchWithEmployees('Employees', ...PEOPLE);
    await screen.findByText('陈明');
    await typeText('搜索姓名、拼音首字母或工号', 'zx');
    await expectOnlyZhao();
  });

  test('is filtered by department and by wallet', async () => {
    await launchWithEmployees('Employees', ...PEOPLE);
    await press('全部部门');
    await press(/^市场部/, 'radio');
    await expectOnlyZhao();
    await press('未开通钱包');
    await expectOnlyZhao();
  });
});

describe('offline', () => {
  test('a new employee and their exit are stored on reconnecting', async () => {
    const { expectStored } = await launchWithEmployees('Employees');
    await screen.findByText('还没有在职员工');
    await setOnline(false);
    await press('添加员工');
    await typeText('姓名', '李雷');
    await typeText('身份证后四位', '038x');
    await press('保存');
    await press(/李雷/);
    await press('办理离职');
    await press('确认离职');
    await screen.findByText('已离职');
    await setOnline(true);
    await expectStored([{ name: '李雷', status: 'left' }]);
  });

  test('an exit moves the employee to the leavers', async () => {
    await launchWithEmployees('Employees', { name: '陈明' });
    await screen.findByText('陈明');
    await setOnline(false);
    await press(/陈明/);
    await press('办理离职');
    await press('确认离职');
    await screen.findByText('已离职');
    await press('返回');
    await waitForAbsence('陈明');
    await press('已离职');
    expect(await screen.findByText('陈明')).toBeOnTheScreen();
  });

  test('an edit of a listed employee leaves the identity digits alone', async () => {
    const { services } = await launchWithEmployees('Employees', { name: '陈明' });
    await screen.findByText('陈明');
    await setOnline(false);
    await press(/陈明/);
    await press('编辑');
    await typeText('部门', '产品部');
    await press('保存');
    await screen.findByText('产品部 · 待同步');
    await setOnline(true);
    await waitFor(() =>
      expect(services.firebase.callFunction).toHaveBeenCalledWith(
        'applyEdit',
        expect.objectContaining({ patch: { department: '产品部' } }),
      ),
    );
  });
});

test('a refused employee is stored once the employee number is corrected', async () => {
  const { expectStored } = await launchWithEmployees('Employees', { employeeNumber: 'A1' });
  await press('添加员工');
  await typeText('姓名', '李雷');
  await typeText('工号', 'A1');
  await typeText('身份证后四位', '038X');
  await press('保存');
  await screen.findByText('1 项修改未能同步');
  await press(/李雷/);
  await press('编辑');
  await typeText('工号', 'A2');
  await press('保存');
  await expectStored(expect.arrayContaining([expect.objectContaining({ employeeNumber: 'A2' })]));
});

test('the form of an active employee has no probation switch', async () => {
  await launchWithEmployees('Employees', { name: '陈明' });
  await press(/陈明/);
  await press('编辑');
  await screen.findByDisplayValue('陈明');
  expect(screen.queryByText('有试用期')).toBeNull();
});

test('the history of someone who left before starting has no start', async () => {
  const hireDate = addDaysToDay(getToday(), 10);
  const { admin, employees } = await launchWithEmployees('Employees', { hireDate });
  await recordLifeEvent(admin, employees[0].id, 'leave', { note: '未报到' });
  await openRoute('Employee', { employeeId: employees[0].id });
  await screen.findByText('未报到');
  expect(screen.queryByText('入职')).toBeNull();
});

test('reconnecting keeps what was typed into the edit form', async () => {
  await launchWithEmployees('Employees', { name: '陈明' });
  await screen.findByText('陈明');
  await setOnline(false);
  await press(/陈明/);
  await press('编辑');
  await typeText('部门', '产品部');
  await setOnline(true);
  await screen.findByText('1234', { includeHiddenElements: true });
  expect(screen.getByDisplayValue('产品部')).toBeOnTheScreen();
});

test('a probation that ends soon is confirmed from the workspace', async () => {
  const probationEndDate = addDaysToDay(getToday(), 5);
  const { expectStored } = await launchWithEmployees('Workspace', {
    name: '冯悦',
    probationEndDate,
  });
  await press(/冯悦/);
  await press('办理转正');
  await typeText('备注', '考核通过');
  await press('确认转正');
  await expectStored([{ status: 'active' }]);
  expect(await screen.findByText('考核通过')).toBeOnTheScreen();
});

test('an employee with grants is archived, as the confirmation says', async () => {
  const { employees, expectStored } = await launchWithEmployees('Employees', { name: '陈明' });
  await writeDocuments({ [`Employee/${employees[0].id}`]: { hasGrants: true } });
  await press(/陈明/);
  await press('归档');
  await screen.findByText('归档陈明的档案？');
  await press('归档');
  await expectStored([{ isArchived: true }]);
});

test('a just-archived employee opens before the server answers', async () => {
  const { employees, expectStored } = await launchWithEmployees('Employees', { name: '陈明' });
  await writeDocuments({ [`Employee/${employees[0].id}`]: { hasGrants: true } });
  await press(/陈明/);
  await screen.findByText('1234');
  await press('归档');
  await screen.findByText('归档陈明的档案？');
  await press('归档');
  await expectStored([{ isArchived: true }]);
  await press('已归档');
  await screen.findByText('陈明');
  await setOnline(false);
  await press(/陈明/);
  expect(await screen.findByText('任职记录')).toBeOnTheScreen();
});

describe('changing the roster file', () => {
  async function previewRoster() {
    const { services } = await launchWithEmployees('RosterImport');
    const roster = Buffer.from('姓名,身份证号,入职日期\n陈明,002X,2023/3/1');
    services.files.pickFiles.mockResolvedValue([createPickedFile('花名册.csv', roster)]);
    await press('选择花名册文件');
    await screen.findByText('花名册.csv');
    return services;
  }

  test('keeps the preview when the picker is cancelled', async () => {
    const { files } = await previewRoster();
    let closePicker;
    files.pickFiles.mockReturnValue(new Promise((resolve) => (closePicker = resolve)));
    await press('换文件');
    await waitForAbsence('花名册.csv');
    closePicker([]);
    expect(await screen.findByText('花名册.csv')).toBeOnTheScreen();
  });

  test('is disabled during an import', async () => {
    const { firebase } = await previewRoster();
    firebase.callFunction.mockReturnValueOnce(new Promise(() => {}));
    await press('导入 1 名员工');
    await waitFor(() => expect(screen.getByRole('button', { name: '换文件' })).toBeDisabled());
  });
});

test('a roster import shows the bad row and adds the good one', async () => {
  const { services, expectStored } = await launchWithEmployees('RosterImport');
  const roster = '姓名,身份证号,入职日期\n陈明,002X,2023/3/1\n周航,0012,';
  services.files.pickFiles.mockResolvedValue([createPickedFile('花名册.csv', Buffer.from(roster))]);
  await press('选择花名册文件');
  expect(await screen.findByText('第 3 行 · 周航')).toBeOnTheScreen();
  expect(screen.getByText('没有填写入职日期。')).toBeOnTheScreen();
  await press('导入 1 名员工');
  await expectStored([{ name: '陈明', hireDate: '2023-03-01' }]);
});
