import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@xincheng/domain';
import { AccessibilityInfo } from 'react-native';

import { grantAiConsent, setLlmBehavior } from '../../../../test/support/ai';
import {
  createUser,
  launchApp,
  openRoute,
  press,
  setOnline,
  typeText,
} from '../../../../test/support/app';
import { navigationRef } from '../../navigation/AppNavigator';

const COMPOSER_LABEL = '说说你的情况';
const QUESTION = '试用期最长多久';
const CITATION = '《劳动合同法》第十九条';

async function openAssistant(user) {
  const services = await launchApp({ user });
  await openRoute('LegalAssistant');
  await screen.findByText('工作上遇到了什么事？');
  return services;
}

async function sendQuestion() {
  await typeText(COMPOSER_LABEL, QUESTION);
  await press('发送');
}

async function createConsentingUser() {
  return grantAiConsent(await createUser());
}

test("a first question asks for consent, and the answer's citation opens a labelled summary", async () => {
  await openAssistant(await createUser());
  await sendQuestion();
  await press('同意并继续');
  await press(CITATION);
  expect(await screen.findByText('白话摘要，非原文')).toBeOnTheScreen();
  expect(screen.getByText(/^合同满三个月但不到一年/)).toBeOnTheScreen();
});

test('after a timeout the matching articles show, and a retry replaces them with the answer', async () => {
  const user = await createConsentingUser();
  await setLlmBehavior(user.id, 'timeout');
  await openAssistant(user);
  await sendQuestion();
  expect(await screen.findByText(CITATION)).toBeOnTheScreen();

  await setLlmBehavior(user.id, 'answer');
  await press('重试');
  expect(await screen.findByText('AI 生成')).toBeOnTheScreen();
  expect(screen.queryByText('先看看这些相关法条')).toBeNull();
});

test('a question that does not reach the server returns to the composer', async () => {
  const { firebase } = await openAssistant(await createConsentingUser());
  await typeText(COMPOSER_LABEL, QUESTION);
  firebase.callFunction.mockRejectedValueOnce(new AppError('unreachable', 'Test failure'));
  await press('发送');
  await screen.findByText(/连不上服务器/);
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(QUESTION);
});

test('offline, the banner shows and nothing can be sent', async () => {
  await openAssistant(await createUser());
  await typeText(COMPOSER_LABEL, QUESTION);
  await setOnline(false);
  expect(screen.getByText('需要联网')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '发送' })).toBeDisabled();
});

test("the notice's button opens the adviser chat", async () => {
  await openAssistant(await createUser());
  await press('咨询顾问');
  expect(navigationRef.getCurrentRoute().name).toBe('AdviserChat');
});

describe('history', () => {
  beforeEach(async () => {
    const user = await createConsentingUser();
    await user.call('aiLegal', { threadId: user.id, questionId: 'first', question: QUESTION });
    await openAssistant(user);
    await press('咨询记录');
  });

  test('reopens a conversation', async () => {
    await press(new RegExp(`^${QUESTION}`));
    expect(await screen.findByRole('button', { name: CITATION })).toBeOnTheScreen();
  });

  test('deletes a conversation', async () => {
    await press(`删除「${QUESTION}」`);
    await press('删除');
    expect(await screen.findByText('还没有咨询记录')).toBeOnTheScreen();
  });
});

test('a screen reader hears the answer', async () => {
  await openAssistant(await createConsentingUser());
  await sendQuestion();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/第十九条/),
    ),
  );
});
