import { AppError } from '@xincheng/domain';

const TIMEOUT_MS = 10_000;
const SYSTEM_BUSY_CODE = -1;

/** Client of WeChat's OAuth endpoint. The request URL holds `appSecret`: never log it. */
export function createWechatClient({ appId, appSecret, baseUrl = 'https://api.weixin.qq.com' }) {
  async function requestAccessToken(code) {
    const query = new URLSearchParams({
      appid: appId,
      secret: appSecret,
      code,
      grant_type: 'authorization_code',
    });
    try {
      const response = await fetch(`${baseUrl}/sns/oauth2/access_token?${query}`, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return await response.json();
    } catch (error) {
      throw new AppError('sign_in_unreachable', `WeChat request failed with ${error.name}`);
    }
  }

  async function exchangeCode(code) {
    const { openid, errcode } = await requestAccessToken(code);
    if (errcode === SYSTEM_BUSY_CODE) {
      throw new AppError('sign_in_unreachable', `WeChat answered errcode ${errcode}`);
    }
    if (!openid) throw new AppError('sign_in_refused', `WeChat answered errcode ${errcode}`);
    return { openId: openid };
  }

  return { exchangeCode };
}
