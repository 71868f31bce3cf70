import { waitFor } from '@testing-library/react-native';
import { sendAuthRequest } from 'expo-native-wechat';
import { AppState } from 'react-native';

import { createWechatSdk } from './wechat-sdk';

jest.mock('expo-native-wechat', () => ({ registerApp: jest.fn(), sendAuthRequest: jest.fn() }));

/** Requests a code and returns to the app. `sendAnswer(code)` answers as WeChat would. */
async function returnFromWechat() {
  let sendAnswer;
  sendAuthRequest.mockImplementation(
    ({ state }) =>
      new Promise((resolve) => {
        sendAnswer = (code) => resolve({ data: { code, state } });
      }),
  );
  const request = createWechatSdk({ appId: 'app' }).requestCode();
  await waitFor(() => expect(sendAnswer).toBeDefined());
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  changeAppState('background');
  changeAppState('active');
  return { request, sendAnswer };
}

test('returning from WeChat without an answer cancels the request', async () => {
  const { request } = await returnFromWechat();
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test('an answer that follows the return is accepted', async () => {
  const { request, sendAnswer } = await returnFromWechat();
  sendAnswer('code');
  expect(await request).toBe('code');
});
