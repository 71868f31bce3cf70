import { FUNCTIONS_REGION } from '@xincheng/domain';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';

import { createWechatClient } from './src/clients/wechat-client.js';
import { createFunctions } from './src/create-functions.js';
import { createCipher } from './src/platform/cipher.js';

const SECRET_NAMES = ['ENCRYPTION_KEYS', 'WECHAT_APP_SECRET'];
const SETTING_NAMES = ['WECHAT_APP_ID'];
const { env } = process;

setGlobalOptions({ region: FUNCTIONS_REGION, secrets: SECRET_NAMES });

// A deployment loads this module without its secrets, so they are checked at instance start-up.
onInit(() => {
  const missingNames = [...SECRET_NAMES, ...SETTING_NAMES].filter((name) => !env[name]);
  if (missingNames.length > 0) throw new Error(`Missing configuration: ${missingNames.join(', ')}`);
});

export const {
  applyEdit,
  createProfile,
  deleteAccount,
  linkWechat,
  listDeletionBlockers,
  readRecords,
  signInWithWechat,
} = createFunctions({
  cipher: createCipher(env.ENCRYPTION_KEYS),
  wechatClient: createWechatClient({ appId: env.WECHAT_APP_ID, appSecret: env.WECHAT_APP_SECRET }),
});
