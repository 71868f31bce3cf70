import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppError, toLocalDate } from '@xincheng/domain';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { Platform } from 'react-native';

import { getEmulatorPorts } from '../../dev/backend/users';
import { createEmulatorClient, waitForListenerRemoval } from '../../dev/mobile/connect-emulators';
import { App } from '../../mobile/src/App';
import { createEncryptedStorage } from '../../mobile/src/data/encrypted-storage';
import { getStorageName } from '../../mobile/src/data/user-storage';
import { FEATURES } from '../../mobile/src/feature-list';
import { navigationRef } from '../../mobile/src/navigation/AppNavigator';
import { navigateToRoute } from '../../mobile/src/navigation/routes';
import { createWechatProvider } from '../../mobile/src/services/sign-in/wechat-provider';
import { SystemDatePicker } from '../../mobile/src/services/SystemDatePicker';
import { createTestBilling } from '../fakes/billing';

export { createUser } from '../../dev/backend/users';

const secureItems = new Map();
export const secureStore = {
  getItem: async (name) => secureItems.get(name),
  setItem: async (name, value) => secureItems.set(name, value),
};

const SystemDate = Date;

let runningApp = null;

function createServices({ projectId, overrides }) {
  const storage = createEncryptedStorage(secureStore);
  const firebase = createEmulatorClient({
    host: '127.0.0.1',
    ports: getEmulatorPorts(),
    persistence: getReactNativePersistence(storage),
    projectId,
  });
  jest.spyOn(firebase, 'callFunction');
  const wechatSdk = { isAvailable: async () => true, requestCode: jest.fn() };
  const locationError = new AppError('location_denied', 'The test device denies location access');
  return {
    storage,
    firebase,
    wechatSdk,
    signInProviders: [createWechatProvider(firebase, wechatSdk)],
    billing: createTestBilling(),
    DatePicker: SystemDatePicker,
    location: { getCoordinates: jest.fn().mockRejectedValue(locationError) },
    files: { pickFiles: jest.fn(), shareFile: jest.fn(), removeTemporaryFiles: jest.fn() },
    browser: {
      createReturnUrl: (path) => `xincheng://${path}`,
      openSession: jest.fn(),
      openPage: jest.fn(),
    },
    ...overrides?.({ firebase, storage }),
  };
}

/** Ends the app as a killed process would: the device's storage stays. */
export async function closeApp() {
  if (!runningApp) return;
  const { view, firebase } = runningApp;
  runningApp = null;
  view.unmount();
  await waitForListenerRemoval(firebase);
  await terminate(firebase.db);
  await deleteApp(firebase.app);
}

export async function resetDevice() {
  await closeApp();
  globalThis.Date = SystemDate;
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
}

/**
 * Starts the app in Chinese on the emulators, signed in as `user` when given, and waits for its
 * first screen. A second call is a restart. `overrides({ firebase, storage })` returns services to
 * add or replace. Returns the services, whose device methods are jest mocks.
 */
export async function launchApp({ user, projectId, overrides, wrapper } = {}) {
  await closeApp();
  const services = createServices({ projectId, overrides });
  if (user) {
    services.wechatSdk.requestCode.mockResolvedValueOnce(user.wechatCode);
    await services.signInProviders[0].signIn();
  }
  runningApp = {
    view: render(<App services={services} />, { wrapper }),
    firebase: services.firebase,
  };
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

export async function openRoute(name, params) {
  const route = FEATURES.flatMap((feature) => feature.routes).find((entry) => entry.name === name);
  await act(async () => navigateToRoute(navigationRef, route, params));
}

export async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Presses the last enabled control with this role and name, which is an open sheet's if any. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

/** Replaces the text of the field labelled `label` and leaves the field. */
export async function typeText(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  fireEvent(input, 'focus');
  await act(async () => fireEvent.changeText(input, text));
  await act(async () => fireEvent(input, 'blur'));
}

/** Opens the picker field labelled `label`. */
export function openField(label) {
  return press(new RegExp(`^${label},`));
}

export async function pickDate(label, day) {
  await openField(label);
  const picker = await screen.findByTestId('date-picker');
  await act(async () => fireEvent(picker, 'valueChange', {}, toLocalDate(day)));
  if (Platform.OS === 'ios') await press('完成');
  await waitFor(() => expect(screen.queryByTestId('date-picker')).toBeNull());
}

export async function pickOption(label, optionName) {
  await openField(label);
  await press(optionName, 'radio');
  await waitForSheetToClose();
}

export function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryAllByRole('button', { name: '关闭' })).toHaveLength(0));
}

/** Returns a picked file for `services.files.pickFiles.mockResolvedValue([file])`. */
export function createPickedFile(name, buffer) {
  return { name, sizeBytes: buffer.length, readBase64: async () => buffer.toString('base64') };
}

/** Waits until the offline mirror, which is written at most once a second, contains `text`. */
export function waitForMirror({ storage, firebase }, text) {
  const name = getStorageName(firebase.auth.currentUser?.uid ?? 'guest', 'mirror');
  return waitFor(async () => expect(await storage.getItem(name)).toContain(text));
}

/** Moves the device's clock to `date`, from where it runs on. Jest's fake timers would stall the SDKs. */
export function setDeviceDate(date) {
  const offsetMs = date.getTime() - SystemDate.now();
  globalThis.Date = class extends SystemDate {
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [SystemDate.now() + offsetMs]));
    }

    static now() {
      return SystemDate.now() + offsetMs;
    }
  };
}
