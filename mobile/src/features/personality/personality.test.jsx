import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createUser, launchApp, openRoute, press, setOnline } from '../../../../test/support/app';
import { readDocuments } from '../../../../test/support/emulator-data';

const GLUE_ANSWERS = [
  '请还没发言的人说两句',
  '看看谁忙不过来，找人搭把手',
  '分别聊聊，帮他们听懂对方',
  '“能陪我聊聊吗？”',
  '让每个人都玩得进去',
  '团队里有人被冷落',
  '给大家点奶茶、打打气',
  '大家还想再合作',
];

let user;

const readResults = () => readDocuments('TestResult', ['ownerId', '==', user.id]);

async function answerQuestions() {
  for (const answer of GLUE_ANSWERS) await press(answer, 'radio');
  await press('查看结果');
}

beforeEach(async () => {
  user = await createUser();
  await launchApp({ user });
  await openRoute('Personality');
  await press(/团队角色速测/);
});

test('a finished test shows its result, marked as for fun', async () => {
  await answerQuestions();
  expect(await screen.findByRole('heading', { name: '黏合剂' })).toBeOnTheScreen();
  expect(screen.getByText(/^仅供娱乐/)).toBeOnTheScreen();
});

test('a result reached offline is saved after reconnecting', async () => {
  await setOnline(false);
  await answerQuestions();
  await screen.findByRole('heading', { name: '黏合剂' });
  await setOnline(true);
  await waitFor(async () => expect(await readResults()).toMatchObject([{ type: 'glue' }]));
});

test('a deleted result leaves the list', async () => {
  await answerQuestions();
  await press('删除');
  await screen.findByText('删除这次结果？');
  await press('删除');
  expect(await screen.findByText('还没有测试结果')).toBeOnTheScreen();
});

test('a screen reader hears the next question', async () => {
  await press(GLUE_ANSWERS[0], 'radio');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^第 2/),
    ),
  );
});
