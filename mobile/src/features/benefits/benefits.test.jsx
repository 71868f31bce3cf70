import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@xincheng/domain';

import {
  createUser,
  launchApp,
  openRoute,
  press,
  typeText,
  waitForSheetToClose,
} from '../../../../test/support/app';
import { recordLifeEvent } from '../../../../test/support/company';
import { readDocuments } from '../../../../test/support/emulator-data';
import { partner, payFromWallet } from '../../../../test/support/wallet';
import { createBenefitsCompany } from '../../../../test/support/wallet-scenarios';
import {
  chooseRecipients,
  expectText,
  INVITE_CODE_PATTERN,
  listCallInputs,
  payOnPartnerPage,
  reviewGrant,
} from '../../../../test/support/wallet-steps';

const PEOPLE = [
  { name: '陈明', department: '研发部' },
  { name: '周航', department: '研发部' },
  { name: '何静', department: '财务部' },
];

/** Starts the app as the admin of a new company with ¥1,000 and three employees. */
async function launchAsAdmin() {
  const company = await createBenefitsCompany(createUser, { people: PEOPLE });
  const services = await launchApp({ user: company.admin });

  async function readAmountsByName() {
    const grants = await readDocuments('BenefitGrant', ['companyId', '==', company.companyId]);
    return grants.map(({ employeeName, amountFen }) => [employeeName, amountFen]).sort();
  }
  return { ...company, services, readAmountsByName };
}

async function confirmGrant() {
  await press('确认发放');
  await expectText('已完成');
}

async function readSharedText(services) {
  await waitFor(() => expect(services.files.shareFile).toHaveBeenCalled());
  return Buffer.from(services.files.shareFile.mock.calls[0][0].base64, 'base64').toString();
}

describe('a grant', () => {
  test('goes to a whole department', async () => {
    const { readAmountsByName } = await launchAsAdmin();
    await openRoute('Grant');
    await press(/选择员工/);
    await press('研发部 2');
    await press('全选');
    await press('确定（2 人）');
    await press('¥200');
    await press('下一步');
    await confirmGrant();
    expect(await readAmountsByName()).toEqual([
      ['周航', 200_00],
      ['陈明', 200_00],
    ]);
  });

  test('takes an amount for each person, and insists on every one', async () => {
    const { readAmountsByName } = await launchAsAdmin();
    await chooseRecipients(['陈明', '何静']);
    await press('逐人填写', 'radio');
    await typeText('陈明的金额', '88.8');
    await press('下一步');
    await expectText('还有 1 人的金额没填或不正确');
    await typeText('何静的金额', '120');
    await press('下一步');
    await confirmGrant();
    expect(await readAmountsByName()).toEqual([
      ['何静', 120_00],
      ['陈明', 88_80],
    ]);
  });

  test('that repeats a recent one needs a second confirmation', async () => {
    const { grant, readAmountsByName } = await launchAsAdmin();
    await grant(100_00);
    await reviewGrant(['陈明', '周航', '何静'], '100');
    await press('确认发放');
    await expectText(/已给同样的人发过同样的金额/);
    expect(await readAmountsByName()).toHaveLength(3);
    await press('再发一次');
    await expectText('已完成');
    expect(await readAmountsByName()).toHaveLength(6);
  });

  test('can drop a recipient who left during the review', async () => {
    const { admin, employees } = await launchAsAdmin();
    await reviewGrant(['陈明', '周航'], '100');
    await recordLifeEvent(admin, employees[1].id, 'leave');
    await press('确认发放');
    await press('移除这些员工');
    await expectText('1 人合计');
  });

  test('keeps its request id across a restart while its outcome is unknown', async () => {
    const { services } = await launchAsAdmin();
    await reviewGrant(['陈明'], '100');
    services.firebase.callFunction.mockRejectedValueOnce(new AppError('unreachable', 'No answer'));
    await press('确认发放');
    await expectText(/没有收到这笔发放的结果/);

    const restartedServices = await launchApp();
    await openRoute('Grant');
    await press('处理');
    await press('重试');
    await expectText('已完成');

    expect(listCallInputs(restartedServices, 'grantBenefit')).toEqual(
      listCallInputs(services, 'grantBenefit'),
    );
  });

  test('whose answer was lost goes on to its batch', async () => {
    const { services, admin } = await launchAsAdmin();
    await reviewGrant(['陈明'], '100');
    services.firebase.callFunction.mockImplementationOnce(async (name, input) => {
      await admin.call(name, input);
      throw new AppError('unreachable', 'No answer');
    });
    await press('确认发放');
    await expectText('已完成');
  });

  test('over the balance resumes after a top-up of the shortfall', async () => {
    const { services, readAmountsByName } = await launchAsAdmin();
    await reviewGrant(['陈明'], '1500');
    await press('去充值');
    payOnPartnerPage(services);
    await press('去支付');
    await expectText('充值已到账');
    await press('完成');
    await press('下一步');
    await confirmGrant();
    expect(await readAmountsByName()).toEqual([['陈明', 1500_00]]);
  });
});

describe('a batch', () => {
  test('gives the reason of a failed grant and resends it', async () => {
    const { employees, grant } = await launchAsAdmin();
    const behavior = { grants: 'reject', rejectionReason: 'account_frozen' };
    await partner.setBehavior(employees[1].id, behavior);
    await grant(100_00);
    await openRoute('GrantHistory');
    await press('待处理', 'radio');
    await press(/1 笔未成功/);
    await press('未成功', 'radio');
    await expectText('研发部 · 支付账户已冻结');

    await partner.setBehavior(employees[1].id, { grants: 'confirm' });
    await press('重发');
    await press('确认重发');

    await expectText(/· 1 人$/);
    await expectText('已到账');
  });

  test('keeps one resend request id for each grant', async () => {
    const { services, employees, grant } = await launchAsAdmin();
    for (const { id } of employees) await partner.setBehavior(id, { grants: 'reject' });
    await openRoute('GrantBatch', { batchId: (await grant(100_00)).batchId });
    for (const name of [/陈明/, /周航/, /陈明/]) {
      await press(name);
      await press('重发这笔福利');
      services.firebase.callFunction.mockRejectedValueOnce(
        new AppError('unreachable', 'No answer'),
      );
      await press('确认重发');
      await press('取消');
      await waitForSheetToClose();
    }
    const [first, other, retry] = listCallInputs(services, 'resendGrants');
    expect(other.requestId).not.toBe(first.requestId);
    expect(retry).toEqual(first);
  });

  test('stops asking for attention once its failures are dismissed', async () => {
    const { employees, grant } = await launchAsAdmin();
    await partner.setBehavior(employees[1].id, { grants: 'reject' });
    await grant(100_00);
    await openRoute('Workspace');
    await expectText('「节日福利」有 1 笔未成功');
    await press('处理');
    await press('重发');
    await press('不重发，也不再提醒');
    await expectText('已完成');
  });

  test('is refunded except for what was spent', async () => {
    const { employees, grant, join } = await launchAsAdmin();
    const { batchId } = await grant(100_00);
    await payFromWallet(await join(), employees[0].id, { amountFen: 1, merchant: '巷口面馆' });
    await openRoute('GrantBatch', { batchId });
    await press('撤回');
    await press('确认撤回');
    await expectText('¥200.00');
    await expectText('已使用，不能撤回');
  });

  test('refunds a single grant', async () => {
    const { companyId, grant } = await launchAsAdmin();
    await openRoute('GrantBatch', { batchId: (await grant(100_00)).batchId });
    await press(/何静/);
    await press('撤回这笔福利');
    await press('确认撤回');
    await expectText('撤回结果');
    const filters = [
      ['companyId', '==', companyId],
      ['status', '==', 'refunded'],
    ];
    expect(await readDocuments('BenefitGrant', ...filters)).toMatchObject([
      { employeeName: '何静' },
    ]);
  });
});

describe('the page of an employee', () => {
  test('grants to that person and lists the grant', async () => {
    const { employees } = await launchAsAdmin();
    await openRoute('Employee', { employeeId: employees[2].id });
    await press('发福利');
    await typeText('名称（选填）', '结婚礼金');
    await typeText('每人金额', '666');
    await press('下一步');
    await confirmGrant();
    await press('返回');
    await expectText('福利钱包');
    await expectText('结婚礼金');
  });

  test('replaces their invite code', async () => {
    const { employees } = await launchAsAdmin();
    await openRoute('Employee', { employeeId: employees[0].id });
    await press('邀请码');
    const oldCode = (await screen.findByText(INVITE_CODE_PATTERN)).props.children;
    await press('作废并换一个');
    await waitFor(() =>
      expect(screen.getByText(INVITE_CODE_PATTERN)).not.toHaveTextContent(oldCode),
    );
  });

  test('unlinks a wrong account', async () => {
    const { employees, join } = await launchAsAdmin();
    await join();
    await openRoute('Employee', { employeeId: employees[0].id });
    await press('解绑');
    await press('确认解绑');
    await expectText('未开通');
  });
});

test('a top-up that was left unpaid can be continued', async () => {
  const { services } = await launchAsAdmin();
  await openRoute('TopUp');
  await press('¥5,000');
  await press('去支付');
  await expectText('还没有完成支付');
  payOnPartnerPage(services);
  await press('继续支付');
  await expectText('¥6,000.00');
});

test('going back from a top-up finds the form empty', async () => {
  const { services } = await launchAsAdmin();
  await openRoute('TopUp');
  await press('¥5,000');
  payOnPartnerPage(services);
  await press('去支付');
  await expectText('充值已到账');
  await press('返回');
  expect(await screen.findByLabelText('充值金额')).toHaveDisplayValue('');
});

test('the exported invite codes are those on the screen', async () => {
  const { services } = await launchAsAdmin();
  await openRoute('Invites');
  await press('生成邀请码');
  const [firstCode] = await screen.findAllByText(INVITE_CODE_PATTERN);
  await press('导出 CSV');
  expect(await readSharedText(services)).toContain(firstCode.props.children);
});

test('the statement shows the month and exports it', async () => {
  const { services, grant } = await launchAsAdmin();
  await grant(100_00);
  await openRoute('Statement');
  await expectText('−¥300.00');
  await press('导出 CSV');
  expect(await readSharedText(services)).toContain('700.00');
});
