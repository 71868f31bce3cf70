import { screen, waitFor } from '@testing-library/react-native';

import { JAVA_JOB, JAVA_RESUME } from '../fixtures/career-texts';
import { createUser, launchApp, openRoute, press, typeText } from '../support/app';
import { readDocuments } from '../support/emulator-data';

async function scoreResume() {
  const user = await createUser();
  await launchApp({ user });
  await openRoute('Resumes');
  await press('分析一份简历');
  await typeText('简历内容', JAVA_RESUME);
  await typeText('职位名称（选填）', '后端工程师');
  await typeText('职位描述', JAVA_JOB);
  await press('开始评分');
  return user;
}

test('scoring shows the keywords, the missing items and a score', async () => {
  await scoreResume();
  expect(await screen.findByRole('img', { name: '76 分, 高度匹配' })).toBeOnTheScreen();
  for (const text of ['已匹配 8 项', 'Spring Boot', '缺少 4 项', 'MyBatis']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a saved resume appears in the list', async () => {
  const user = await scoreResume();
  await press('保存');
  expect(await screen.findByRole('button', { name: '后端工程师' })).toHaveTextContent(/^76/);
  await waitFor(async () =>
    expect(await readDocuments('Resume', ['ownerId', '==', user.id])).toMatchObject([
      { score: 76 },
    ]),
  );
});
