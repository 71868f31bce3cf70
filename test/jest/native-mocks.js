import 'react-native-gesture-handler/jestSetup';

Object.assign(globalThis, globalThis.nodeGlobals, { self: globalThis });

// The drawer package triggers this deprecation warning when it loads.
const { warn } = console;
console.warn = (message, ...values) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    warn(message, ...values);
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  return function DateTimePicker(props) {
    return createElement(View, { testID: 'date-picker', ...props });
  };
});
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.0.0' } },
}));
jest.mock('expo-crypto', () => require('../fakes/expo-crypto'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: async () => {},
  impactAsync: async () => {},
  notificationAsync: async () => {},
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `xincheng://${path.replace(/^\//, '')}`,
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'zh' }] }));
