import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { POLICY_TABLES } from '@xincheng/domain';
import { Profiler } from 'react';

import {
  createUser,
  launchApp,
  openField,
  openRoute,
  pickDate,
  press,
  setDeviceDate,
  typeText,
  waitForSheetToClose,
} from '../../../../test/support/app';
import { BEIJING_PROFILE, enterMaleBirthDate } from '../../../../test/support/calculators';
import { readDocuments, writeDocuments } from '../../../../test/support/emulator-data';

async function openSalary(launchOptions) {
  const services = await launchApp(launchOptions);
  await openRoute('Salary');
  await openField('城市');
  await press('北京');
  await typeText('税前月薪', '30000');
  return services;
}

describe('retirement', () => {
  test('follows a RetirementRule that changes in Firestore', async () => {
    // A project of its own, so that the rule reaches no other test.
    const projectId = `demo-${Date.now()}`;
    await enterMaleBirthDate('1970-01-10', { projectId });
    await screen.findByText('2031年5月10日');

    const [maleRule] = POLICY_TABLES.RetirementRule.bundledRows;
    await writeDocuments({ 'RetirementRule/male': { ...maleRule, monthsPerStep: 2 } }, projectId);
    expect(await screen.findByText('2032年8月10日')).toBeOnTheScreen();
  });

  test('asks a female employee for her post', async () => {
    await launchApp();
    await openRoute('Retirement');
    await pickDate('出生日期', '1990-01-01');
    await press('女', 'radio');
    await screen.findByText('请选择岗位，女职工的退休年龄由岗位决定');
    await press('工人岗', 'radio');
    expect(await screen.findByText('2045年1月1日')).toBeOnTheScreen();
  });

  test('keeps the entered details in the Profile', async () => {
    const user = await createUser();
    await enterMaleBirthDate('1970-01-10', { user });
    await press('存入个人资料，下次自动带入');
    await waitFor(async () => {
      const profiles = await user.call('readRecords', { collection: 'Profile', ids: [user.id] });
      expect(profiles).toMatchObject([{ birthDate: '1970-01-10', gender: 'male' }]);
    });
  });
});

describe('salary', () => {
  test.each([
    ['-100', '请输入不小于 0 的金额，最多两位小数'],
    ['abc', '请输入不小于 0 的金额，最多两位小数'],
    ['100000001', '不能超过 ¥100,000,000'],
  ])('shows an inline error and no result for a wage of %s', async (text, message) => {
    await openSalary();
    await typeText('税前月薪', text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('工资去了哪里')).toBeNull();
  });

  test("lowers the fund rate to the city's maximum", async () => {
    await openSalary();
    await openField('城市');
    await press('上海');
    expect(await screen.findByRole('button', { name: '公积金比例, 7%' })).toBeOnTheScreen();
  });

  test("lists Beijing's fixed add-on in the payslip", async () => {
    await openSalary();
    await press('查看明细');
    expect(await screen.findByText('¥3.00')).toBeOnTheScreen();
  });

  test('warns about a bonus of 38,000', async () => {
    // Separate taxation ends with 2027.
    setDeviceDate(new Date(2027, 0, 10));
    await openSalary();
    await press(/^年终奖与缴费基数/);
    await typeText('年终奖', '38000');
    expect(screen.getByText('这笔年终奖多发反而少得')).toBeOnTheScreen();
  });

  test('takes one commit and no request for a keystroke', async () => {
    const onRender = jest.fn();
    const wrapper = ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    );
    const { firebase } = await openSalary({ wrapper });
    const input = screen.getByLabelText('税前月薪');
    onRender.mockClear();
    act(() => fireEvent.changeText(input, '30001'));
    expect(onRender).toHaveBeenCalledTimes(1);
    expect(firebase.callFunction).not.toHaveBeenCalled();
  });
});

test.each(['Salary', 'LaborFee'])('a guest can unmask amounts on %s', async (routeName) => {
  const { storage } = await launchApp();
  await storage.setItem('preferences', JSON.stringify({ isAmountMasked: true }));
  await launchApp();
  await openRoute(routeName);
  await press('显示金额');
  expect(screen.queryByText('金额已隐藏')).toBeNull();
});

test('the comparison asks for cleared contribution years', async () => {
  await launchApp({ user: await createUser({ profile: BEIJING_PROFILE }) });
  await openRoute('SchemeComparison');
  await typeText('缴费年限', '');
  expect(screen.getByText('填写缴费年限开始对比')).toBeOnTheScreen();
});

test('a late location does not replace a city picked by hand', async () => {
  const { location } = await launchApp();
  let sendCoordinates;
  location.getCoordinates.mockReturnValue(new Promise((resolve) => (sendCoordinates = resolve)));
  await openRoute('Salary');
  await openField('城市');
  await press('使用当前位置');
  await press('北京');
  await act(async () => sendCoordinates({ latitude: 30.25, longitude: 120.16 }));
  await waitForSheetToClose();
  expect(screen.getByRole('button', { name: '城市, 北京' })).toBeOnTheScreen();
});

describe('a saved calculation', () => {
  test('reopens with its inputs', async () => {
    await enterMaleBirthDate('1970-01-10', { user: await createUser() });
    await press('保存测算');
    await press('返回');
    await openRoute('SavedCalculations');
    await press(/^2031年5月10日退休/);
    expect(
      await screen.findByRole('button', { name: '出生日期, 1970年1月10日' }),
    ).toBeOnTheScreen();
  });

  test('is listed under its own kind only', async () => {
    await launchApp({ user: await createUser({ profile: BEIJING_PROFILE }) });
    await openRoute('SchemeComparison');
    await press('保存测算');
    await openRoute('SavedCalculations');
    await screen.findByText(/^职工 ¥/);
    await press('工资个税');
    expect(await screen.findByText('还没有保存的测算')).toBeOnTheScreen();
  });

  test('is deleted from the server', async () => {
    const user = await createUser();
    const countStored = async () =>
      (await readDocuments('Calculation', ['ownerId', '==', user.id])).length;
    await enterMaleBirthDate('1970-01-10', { user });
    await press('保存测算');
    await waitFor(async () => expect(await countStored()).toBe(1));
    await openRoute('SavedCalculations');
    await press('删除这条测算');
    await press('删除');
    await waitFor(async () => expect(await countStored()).toBe(0));
  });
});
