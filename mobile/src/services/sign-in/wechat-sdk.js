import { AppError } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import { isWechatInstalled, registerApp, sendAuthRequest } from 'expo-native-wechat';
import { Platform } from 'react-native';

// The SDK reports WeChat's error code only inside the message.
const USER_CANCELLED_MARKER = '(-2)';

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
    const { data } = await sendAuthRequest({ scope: 'snsapi_userinfo', state }).catch((error) => {
      const isCancelled = error.message.includes(USER_CANCELLED_MARKER);
      throw new AppError(isCancelled ? 'cancelled' : 'sign_in_refused', error.message);
    });
    // The SDK's Android module does not send `state`, so none comes back there.
    if (Platform.OS === 'ios' && data.state !== state)
      throw new AppError('sign_in_refused', 'WeChat returned another state');
    return data.code;
  }

  return { isAvailable, requestCode };
}
