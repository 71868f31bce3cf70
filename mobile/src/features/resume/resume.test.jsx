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
  setOnline,
  typeText,
  waitForMirror,
} from '../../../../test/support/app';
import { createPdf } from '../../../../test/support/document-files';

const RESUME_TEXT = '李雷\n工作经历\n我做Java开发，负责订单系统和支付系统';
const RESUME = { sourceText: RESUME_TEXT, jd: '熟悉Java和Redis' };

let user;
let services;

async function openResume() {
  const resumeId = await user.edit({ collection: 'Resume', action: 'create', patch: RESUME });
  await openRoute('Resume', { resumeId });
  return resumeId;
}

async function openRewrite() {
  await openResume();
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

test('offers no save for a job description that has not been scored', async () => {
  await openResume();
  await press('修改原文');
  await typeText('职位描述', '待遇优厚');
  expect(screen.queryByRole('button', { name: '保存' })).toBeNull();
});

test('going back from an edit returns to the result with the edit', async () => {
  await openRewrite();
  await press('编辑');
  await typeText('改写后的简历', '我的修改');
  await press('返回');
  expect(await screen.findByText('我的修改')).toBeOnTheScreen();
});

test('keeps a rewrite and marks it outdated after its source changes', async () => {
  await openRewrite();
  await screen.findByText('改写后的简历');
  await press('修改原文');
  await typeText('简历内容', `${RESUME_TEXT}\n负责Redis缓存`);
  await press('重新评分');
  await press('AI 改写', 'radio');
  expect(await screen.findByText(/这份改写还是按旧内容生成的/)).toBeOnTheScreen();
});

describe('a resume that was opened before', () => {
  let resumeId;

  beforeEach(async () => {
    resumeId = await openResume();
    await waitForMirror(services, '负责订单系统');
  });

  test('opens offline after a restart', async () => {
    await setOnline(false);
    await launchApp();
    await openRoute('Resume', { resumeId });
    expect(await screen.findByText('职位关键词')).toBeOnTheScreen();
  });

  test('shows an edit from another device', async () => {
    await press('返回');
    const patch = { ...RESUME, title: '新的职位' };
    await user.edit({ collection: 'Resume', action: 'update', recordId: resumeId, patch });
    await openRoute('Resume', { resumeId });
    expect(await screen.findByText('新的职位')).toBeOnTheScreen();
  });
});
