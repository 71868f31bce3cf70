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
import { saveDocument } from '../../../../test/support/documents';

async function openResignationForm() {
  const services = await launchApp({
    user: await createUser({ profile: { displayName: '陈明' } }),
  });
  await openRoute('Documents');
  await press(/^辞职信/);
  return services;
}

async function saveResignationLetter() {
  await typeText('单位全称', '远山商贸');
  await typeText('岗位', '销售');
  await pickDate('入职日期', '2023-03-01');
  await press('预览');
  await screen.findByText(/本人陈明，于2023年3月1日入职/);
  await press('保存');
}

async function openSavedContract() {
  const user = await createUser({ role: 'admin' });
  await saveDocument(user, 'employment_contract');
  await launchApp({ user });
  await openRoute('Contracts');
  await press(/^周航/);
}

test('a letter is filled in, previewed, saved and shared as a Word file', async () => {
  const { files } = await openResignationForm();
  await saveResignationLetter();
  await press('导出 Word');
  await waitFor(() =>
    expect(files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: '辞职通知书-远山商贸.docx' }),
    ),
  );
});

test('a letter saved offline is listed as waiting to sync', async () => {
  await openResignationForm();
  await setOnline(false);
  await saveResignationLetter();
  await screen.findByText('联网并同步后即可导出');
  await press('返回');
  expect(await screen.findByRole('button', { name: '远山商贸' })).toHaveTextContent(/待同步/);
});

test('an incomplete form counts its errors and shows no preview', async () => {
  await openResignationForm();
  await press('预览');
  expect(await screen.findByText('还有 3 项需要填写或修改')).toBeOnTheScreen();
});

test('an unlawful probation is refused with its article, and the field shows the limit', async () => {
  await openSavedContract();
  await press('编辑');
  await typeText('试用期', '7');
  await press('预览');
  expect(await screen.findByRole('button', { name: '《劳动合同法》第十九条' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '保存' })).toBeNull();
  await press('返回修改');
  expect(await screen.findByText('按这个合同期限，试用期最长 6 个月')).toBeOnTheScreen();
});

test('going back from the preview returns to the form with its text', async () => {
  await openSavedContract();
  await press('编辑');
  await typeText('岗位', '架构师');
  await press('预览');
  await screen.findByText(/工作岗位为架构师/);
  await press('返回');
  expect(await screen.findByLabelText('岗位')).toHaveDisplayValue('架构师');
});

test('an edit shows in the saved document', async () => {
  await openSavedContract();
  await press('编辑');
  await typeText('每月发薪日', '15');
  await press('预览');
  await press('保存');
  await screen.findByRole('button', { name: '导出 Word' });
  expect(screen.getByText(/甲方于每月15日/)).toBeOnTheScreen();
});

test('a deleted document leaves the list', async () => {
  await openSavedContract();
  await press('删除文书');
  await press('删除');
  expect(await screen.findByText('还没有保存的文书')).toBeOnTheScreen();
});
