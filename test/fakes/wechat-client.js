import { AppError } from '@xincheng/domain';

/** Accepts any code as the open id of an account, except `refused` and `unreachable`. */
export function createFakeWechatClient() {
  async function exchangeCode(code) {
    if (code === 'refused') throw new AppError('sign_in_refused', 'Fake WeChat refused the code');
    if (code === 'unreachable') throw new AppError('sign_in_unreachable', 'Fake WeChat is down');
    return { openId: code };
  }

  return { exchangeCode };
}
