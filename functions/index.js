import { FUNCTIONS_REGION } from '@xincheng/domain';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';

import { createAppStoreClient } from './src/clients/app-store-client.js';
import { createLlmClient } from './src/clients/llm-client.js';
import { createPaymentPartnerClient } from './src/clients/payment-partner-client.js';
import { createPlayStoreClient } from './src/clients/play-store-client.js';
import { createWechatClient } from './src/clients/wechat-client.js';
import { createFunctions } from './src/create-functions.js';
import { createCipher } from './src/platform/cipher.js';

const SECRET_NAMES = ['ENCRYPTION_KEYS', 'LLM_API_KEY', 'PARTNER_SECRET', 'WECHAT_APP_SECRET'];
const SETTING_NAMES = [
  'APPLICATION_ID',
  'APPLE_APP_ID',
  'APPLE_ENVIRONMENTS',
  'APPLE_ROOT_CERTIFICATES',
  'LLM_BASE_URL',
  'LLM_MODEL',
  'PARTNER_BASE_URL',
  'PARTNER_CLIENT_ID',
  'TRANSFER_ACCOUNT_NAME',
  'TRANSFER_ACCOUNT_NUMBER',
  'TRANSFER_BANK_NAME',
  'WECHAT_APP_ID',
];
const { env } = process;

setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', secrets: SECRET_NAMES });

// A deployment loads this module without its configuration, so that is checked at instance start-up.
onInit(() => {
  const missingNames = [...SECRET_NAMES, ...SETTING_NAMES].filter((name) => !env[name]);
  if (missingNames.length > 0) throw new Error(`Missing configuration: ${missingNames.join(', ')}`);
});

const dependencies = {
  cipher: createCipher(env.ENCRYPTION_KEYS),
  llmClient: createLlmClient({
    baseUrl: env.LLM_BASE_URL,
    apiKey: env.LLM_API_KEY,
    model: env.LLM_MODEL,
  }),
  paymentPartner: createPaymentPartnerClient({
    baseUrl: env.PARTNER_BASE_URL,
    clientId: env.PARTNER_CLIENT_ID,
    secret: env.PARTNER_SECRET,
  }),
  storeClients: {
    apple: createAppStoreClient({
      rootCertificates: env.APPLE_ROOT_CERTIFICATES?.split(','),
      bundleId: env.APPLICATION_ID,
      appAppleId: Number(env.APPLE_APP_ID),
      environments: env.APPLE_ENVIRONMENTS?.split(','),
    }),
    google: createPlayStoreClient({ packageName: env.APPLICATION_ID }),
  },
  transferAccount: {
    accountName: env.TRANSFER_ACCOUNT_NAME,
    accountNumber: env.TRANSFER_ACCOUNT_NUMBER,
    bankName: env.TRANSFER_BANK_NAME,
  },
  wechatClient: createWechatClient({ appId: env.WECHAT_APP_ID, appSecret: env.WECHAT_APP_SECRET }),
};

export const {
  aiCaseSummary,
  aiInterview,
  aiLegal,
  aiOffer,
  aiResume,
  aiScreen,
  applyEdit,
  applyForSubsidy,
  checkOffer,
  createAdminInvite,
  createCompany,
  createOrder,
  createProfile,
  createPurchaseIntent,
  createTopUp,
  deleteAccount,
  dismissGrantFailures,
  exportDocument,
  extractText,
  getBenefitStatement,
  getCompanyWalletSummary,
  getRosterTemplate,
  getStatuteSummary,
  getTransferAccount,
  grantBenefit,
  importRoster,
  issueWalletInvites,
  joinCompany,
  joinWallet,
  linkWechat,
  listCompanyAdmins,
  listDeletionBlockers,
  listGrantRecipients,
  markThreadRead,
  payHandoff,
  readAttachment,
  readRecords,
  receiveAppStoreNotification,
  receivePartnerNotification,
  recordWithdrawal,
  recoverWallets,
  refreshSubsidyMatches,
  refundGrant,
  relinkWallet,
  removeCompanyAdmin,
  resendGrants,
  resolveReconciliationRecord,
  reviewAttempt,
  sendMessage,
  setAiConsent,
  signInWithWechat,
  submitAttempt,
  syncPlayRefunds,
  syncWithPartner,
  unlinkWallet,
  updateOrder,
  verifyPurchase,
} = createFunctions(dependencies);
