import { AppError } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import { isWechatInstalled, registerApp, sendAuthRequest } from 'expo-native-wechat';
import { AppState, Platform } from 'react-native';

// The SDK reports WeChat's error code only inside the message.
const USER_CANCELLED_MARKER = '(-2)';
// WeChat's answer can arrive after the app has become active.
const ANSWER_TIMEOUT_MS = 3000;

/** Settles as `request` does. WeChat never answers a user who switches back, so that is `cancelled`. */
async function waitForAnswer(request) {
  let timer;
  let subscription;
  const cancellation = new Promise((resolve, reject) => {
    const cancelRequest = () => reject(new AppError('cancelled', 'WeChat sent no answer'));
    subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timer);
      if (appState === 'active') timer = setTimeout(cancelRequest, ANSWER_TIMEOUT_MS);
    });
  });
  try {
    return await Promise.race([request, cancellation]);
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
}

export function createWechatSdk({ appId, universalLink }) {
  let registration;
  const registerOnce = () => (registration ??= registerApp({ appid: appId, universalLink }));

  async function isAvailable() {
    await registerOnce();
    // The declared result is a boolean, but the native module answers with `{ success }`.
    const response = await isWechatInstalled();
    return response.success;
  }

  async function requestCode() {
    await registerOnce();
    const state = randomUUID();
    const request = sendAuthRequest({ scope: 'snsapi_userinfo', state }).catch((error) => {
      const isCancelled = error.message.includes(USER_CANCELLED_MARKER);
      throw new AppError(isCancelled ? 'cancelled' : 'sign_in_refused', error.message);
    });
    const { data } = await waitForAnswer(request);
    // The SDK's Android module does not send `state`, so none comes back there.
    if (Platform.OS === 'ios' && data.state !== state)
      throw new AppError('sign_in_refused', 'WeChat returned another state');
    return data.code;
  }

  return { isAvailable, requestCode };
}
