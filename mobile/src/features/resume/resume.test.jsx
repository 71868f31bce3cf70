import { screen } from '@testing-library/react-native';
import { AppError } from '@xincheng/domain';
import * as Clipboard from 'expo-clipboard';

import { grantAiConsent } from '../../../../test/support/ai';
import {
  createPickedFile,
  createUser,
  launchApp,
  openRoute,
  press,
  typeText,
} from '../../../../test/support/app';
import { createPdf } from '../../../../test/support/document-files';

const RESUME_TEXT = '李雷\n工作经历\n我做Java开发，负责订单系统和支付系统';

let user;
let services;

async function openRewrite() {
  const patch = { sourceText: RESUME_TEXT, jd: '熟悉Java和Redis' };
  const resumeId = await user.edit({ collection: 'Resume', action: 'create', patch });
  await openRoute('Resume', { resumeId });
  await press('AI 改写', 'radio');
  await press('开始改写');
}

beforeEach(async () => {
  user = await grantAiConsent(await createUser());
  services = await launchApp({ user });
});

test('imports the text of a PDF', async () => {
  const file = createPickedFile('简历.pdf', await createPdf([RESUME_TEXT]));
  services.files.pickFiles.mockResolvedValue([file]);
  await openRoute('Resume');
  await press('从文件导入简历内容');
  expect(await screen.findByDisplayValue(RESUME_TEXT)).toBeOnTheScreen();
});

test('suggests pasting when file access is denied', async () => {
  services.files.pickFiles.mockRejectedValue(new AppError('file_access_denied', 'Denied'));
  await openRoute('Resume');
  await press('从文件导入简历内容');
  expect(await screen.findByText('也可以直接把文字粘贴到上面。')).toBeOnTheScreen();
});

test('says when the text is longer than the model reads', async () => {
  await openRoute('Resume');
  await typeText('简历内容', '字'.repeat(8001));
  expect(screen.getByText('超过 8000 字的部分 AI 不会阅读')).toBeOnTheScreen();
});

test('copies the rewrite as Markdown', async () => {
  const setStringAsync = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  await openRewrite();
  await press('复制');
  expect(setStringAsync).toHaveBeenCalledWith(
    '# 李雷\n\n## 工作经历\n\n- 做Java开发，负责订单系统和支付系统',
  );
});

test('scores an edited rewrite again', async () => {
  await openRewrite();
  await press('编辑');
  await typeText('改写后的简历', '- 负责Java和Redis开发');
  await press('重新评分');
  expect(await screen.findByRole('img', { name: '90 分' })).toBeOnTheScreen();
});
