import { screen } from '@testing-library/react-native';

import { JAVA_JOB, JAVA_RESUME } from '../fixtures/career-texts';
import { createUser, launchApp, openRoute, press, setOnline, typeText } from '../support/app';

async function launchOffline() {
  await launchApp({ user: await createUser() });
  await setOnline(false);
}

test('offline, the Career hub shows the banner and marks its AI tools', async () => {
  await launchOffline();
  await openRoute('Career');
  expect(await screen.findByText('需要联网')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '模拟面试' })).toHaveTextContent(/需联网/);
  expect(screen.getByRole('button', { name: '简历工作室' })).toHaveTextContent(/需联网/);
});

test('offline, an AI tool shows the banner, refuses the call and keeps the text', async () => {
  await launchOffline();
  await openRoute('Resume');
  await typeText('简历内容', JAVA_RESUME);
  await typeText('职位描述', JAVA_JOB);
  await press('开始评分');
  expect(await screen.findByText('需要联网，请连接网络后重试。')).toBeOnTheScreen();
  expect(screen.getByText('需要联网')).toBeOnTheScreen();
  expect(screen.getByLabelText('简历内容')).toHaveDisplayValue(JAVA_RESUME);
});
