import { screen } from '@testing-library/react-native';

import { JAVA_JOB } from '../fixtures/career-texts';
import { grantAiConsent, setLlmBehavior } from '../support/ai';
import { createUser, launchApp, openRoute, press, typeText } from '../support/app';
import { readDocuments } from '../support/emulator-data';

async function startInterviewWithTimeout() {
  const user = await grantAiConsent(await createUser());
  await setLlmBehavior(user.id, 'timeout');
  await launchApp({ user });
  await openRoute('InterviewSetup');
  await press('后端开发');
  await typeText('职位描述', JAVA_JOB);
  await press('开始面试');
  await screen.findByText('AI 响应超时');
  return user;
}

test('a timeout offers a retry and leaves the session in progress', async () => {
  const user = await startInterviewWithTimeout();
  expect(screen.getByRole('button', { name: '重试' })).toBeOnTheScreen();
  expect(await readDocuments('InterviewSession', ['ownerId', '==', user.id])).toMatchObject([
    { status: 'in_progress' },
  ]);
});

test('the retry continues the interview once the model answers', async () => {
  const user = await startInterviewWithTimeout();
  await setLlmBehavior(user.id, 'answer');
  await press('重试');
  expect(await screen.findByText(/为什么想做后端开发/)).toBeOnTheScreen();
});
