const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

function getConditions(request, presetConditions) {
  // Only the React Native build of Auth has getReactNativePersistence.
  if (request.startsWith('@firebase/auth')) return presetConditions;
  // The browser build speaks WebChannel, as a phone does. Over the Node build's gRPC, the emulator
  // now and then corrupts a stream that carries several listeners.
  if (request === '@firebase/firestore') return ['browser', 'require', 'default'];
  if (/^(@?firebase\/|lucide-react-native)/.test(request)) return ['node', 'require', 'default'];
  return presetConditions;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
