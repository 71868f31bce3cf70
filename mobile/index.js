import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { StoreBilling } from './modules/store-billing';
import { App } from './src/App';
import { readConfig } from './src/config';
import { monitorConnection } from './src/data/connection';
import { createEncryptedStorage } from './src/data/encrypted-storage';
import { createFirebaseClient } from './src/data/firebase-client';
import { createBilling } from './src/services/billing';
import { deviceServices } from './src/services/device-services';
import { secureStore } from './src/services/secure-store';
import { createAppleProvider } from './src/services/sign-in/apple-provider';
import { createWechatProvider } from './src/services/sign-in/wechat-provider';
import { createWechatSdk } from './src/services/sign-in/wechat-sdk';

const config = readConfig();
const storage = createEncryptedStorage(secureStore);
const firebase = createFirebaseClient({
  ...config.firebase,
  persistence: getReactNativePersistence(storage),
});

const services = {
  ...deviceServices,
  storage,
  firebase,
  billing: createBilling(StoreBilling),
  signInProviders: [
    createAppleProvider(firebase),
    createWechatProvider(firebase, createWechatSdk(config.wechat)),
  ],
};

monitorConnection(config.reachabilityUrl);
registerRootComponent(() => <App services={services} />);
