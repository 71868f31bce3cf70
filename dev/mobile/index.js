import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { AccountPicker, fakeWechatSdk } from './AccountPicker';
import { browserSecureStore, browserServices } from './browser-services';
import { createEmulatorClient } from './connect-emulators';
import { PreviewControls } from './PreviewControls';
import { fakeBilling, StoreSheet } from './StoreSheet';
import { App } from '../../mobile/src/App';
import { monitorConnection } from '../../mobile/src/data/connection';
import { createEncryptedStorage } from '../../mobile/src/data/encrypted-storage';
import { deviceServices } from '../../mobile/src/services/device-services';
import { secureStore } from '../../mobile/src/services/secure-store';
import { createWechatProvider } from '../../mobile/src/services/sign-in/wechat-provider';
import { DEV_PORTS } from '../backend/ports';

const isBrowser = Platform.OS === 'web';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

function getEmulatorHost() {
  if (isBrowser) return globalThis.location.hostname;
  const [host] = Constants.expoConfig.hostUri.split(':');
  // An Android emulator reaches its computer's loopback at 10.0.2.2.
  return Platform.OS === 'android' && LOOPBACK_HOSTS.includes(host) ? '10.0.2.2' : host;
}

const host = getEmulatorHost();
// `npm run screenshots` sets previewPorts, because its emulators take free ports.
const ports = globalThis.previewPorts ?? DEV_PORTS;
const storage = createEncryptedStorage(isBrowser ? browserSecureStore : secureStore);
const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(storage);
const firebase = createEmulatorClient({ host, ports, persistence });

const services = {
  ...deviceServices,
  ...(isBrowser && browserServices),
  storage,
  firebase,
  billing: fakeBilling,
  signInProviders: [createWechatProvider(firebase, fakeWechatSdk)],
};

monitorConnection(`http://${host}:${ports.auth}/`);
registerRootComponent(() => (
  <App services={services}>
    <AccountPicker />
    <StoreSheet />
    <PreviewControls />
  </App>
));
