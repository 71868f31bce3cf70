import { createFakeLlmClient } from './llm-client.js';
import { FAKE_PARTNER_CREDENTIALS, getFakePartnerUrl } from './payment-partner/credentials.js';
import { createFakeStoreClient } from './store-client.js';
import { FAKE_TRANSFER_ACCOUNT } from './transfer-account.js';
import { createFakeWechatClient } from './wechat-client.js';
import { createPaymentPartnerClient } from '../../functions/src/clients/payment-partner-client.js';
import { createCipher } from '../../functions/src/platform/cipher.js';

const TEST_ENCRYPTION_KEYS = `1:${Buffer.alloc(32, 'xincheng-test-key').toString('base64')}`;
const PARTNER_TIMEOUT_MS = 5000;

/** The argument of `createFunctions` on the emulators. */
export function createFakeDependencies() {
  return {
    cipher: createCipher(TEST_ENCRYPTION_KEYS),
    llmClient: createFakeLlmClient(),
    storeClients: { apple: createFakeStoreClient(), google: createFakeStoreClient() },
    transferAccount: FAKE_TRANSFER_ACCOUNT,
    paymentPartner: createPaymentPartnerClient({
      ...FAKE_PARTNER_CREDENTIALS,
      baseUrl: getFakePartnerUrl(),
      timeoutMs: PARTNER_TIMEOUT_MS,
    }),
    wechatClient: createFakeWechatClient(),
  };
}
