import { screen } from '@testing-library/react-native';

import { createUser, launchApp, openRoute, press, setOnline } from '../../../../test/support/app';

const PAPER = { paperId: 'hr-basics' };

/** Answers the first question correctly and the second wrongly. */
async function answerTwoQuestions() {
  await launchApp({ user: await createUser() });
  await openRoute('ExamPaper', PAPER);
  await press('开始答题');
  await press(/3 月 1 日/, 'radio');
  await press('下一题');
  await press(/6 个月/, 'radio');
}

async function submitPaper() {
  await press('答题卡');
  await press('交卷');
}

test('an unfinished attempt survives a restart', async () => {
  await answerTwoQuestions();
  await launchApp();
  await openRoute('ExamPaper', PAPER);
  await press('继续答题 2/20');
  expect(await screen.findByRole('radio', { name: /6 个月/ })).toBeChecked();
});

test('a submitted attempt shows its score and explains a wrong answer', async () => {
  await answerTwoQuestions();
  await submitPaper();
  expect(await screen.findByText(/试用期以两个月为限/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '5 分, 未合格' })).toBeOnTheScreen();
});

test('a submitted attempt is in the history', async () => {
  await answerTwoQuestions();
  await submitPaper();
  await screen.findByText('考点掌握');
  await openRoute('ExamHistory');
  expect(await screen.findByRole('button', { name: /答对 1\/20 题/ })).toBeOnTheScreen();
});

test('handing in while offline is refused and keeps the answers', async () => {
  await answerTwoQuestions();
  await setOnline(false);
  await submitPaper();
  expect(await screen.findByText('需要联网，请连接网络后重试。')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '第 2 题，已作答' })).toBeOnTheScreen();
});
