import { screen } from '@testing-library/react-native';

import { JAVA_JOB } from '../../../../test/fixtures/career-texts';
import { grantAiConsent } from '../../../../test/support/ai';
import {
  createUser,
  launchApp,
  openRoute,
  press,
  setOnline,
  typeText,
} from '../../../../test/support/app';

/** Opens, from the history, a session in which `answerCount` questions are answered. */
async function resumeSession(answerCount) {
  const user = await grantAiConsent(await createUser());
  const { result } = await user.call('aiInterview', {
    action: 'start',
    sessionId: `session-${user.id}`,
    role: '后端',
    jd: JAVA_JOB,
  });
  for (let questionIndex = 0; questionIndex < answerCount; questionIndex += 1) {
    const request = { action: 'answer', sessionId: result.id, questionIndex, answer: '五个字回答' };
    await user.call('aiInterview', request);
  }
  await launchApp({ user });
  await openRoute('Interviews');
  await press(new RegExp(`已答 ${answerCount}/5 题`));
  await screen.findByText(new RegExp(`第 ${answerCount + 1} 题`));
}

async function sendAnswer(text) {
  await typeText('输入你的回答', text);
  await press('发送');
}

test('asks for consent before the first call', async () => {
  const { firebase } = await launchApp({ user: await createUser() });
  await openRoute('InterviewSetup');
  await typeText('岗位名称', '后端');
  await typeText('职位描述', JAVA_JOB);
  await press('开始面试');
  await screen.findByText('使用 AI 功能前');
  expect(firebase.callFunction.mock.calls.map(([name]) => name)).not.toContain('aiInterview');
  await press('同意并继续');
  expect(await screen.findByText('第 1 题 · 求职动机')).toBeOnTheScreen();
});

test('a resumed session ends in a report', async () => {
  await resumeSession(4);
  await sendAnswer('五个字回答');
  expect(await screen.findByRole('img', { name: '25 分, 差距较大' })).toBeOnTheScreen();
  expect(screen.getByText('答题策略')).toBeOnTheScreen();
});

test('a refused answer can be reworded', async () => {
  await resumeSession(0);
  await sendAnswer('#fake-refuse');
  await screen.findByText('AI 无法处理这段内容');
  await sendAnswer('换一种说法');
  expect(await screen.findByText('第 2 题 · 专业能力')).toBeOnTheScreen();
});

test('an answer that could not be sent stays in the field', async () => {
  await resumeSession(0);
  await setOnline(false);
  await sendAnswer('我的回答');
  await screen.findByText('需要联网，请连接网络后重试。');
  expect(screen.getByLabelText('输入你的回答')).toHaveDisplayValue('我的回答');
});

test('a deleted session leaves the history', async () => {
  await resumeSession(0);
  await press('删除');
  await screen.findByText('删除这次面试？');
  await press('删除');
  expect(await screen.findByText('还没有面试记录')).toBeOnTheScreen();
});
