const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Only the React Native build of Firebase Auth has getReactNativePersistence. The other Firebase
// packages need their Node builds to reach the emulators, and Lucide needs its CommonJS build.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth)|lucide-react-native)/;

module.exports = (request, options) => {
  const conditions = NODE_BUILD_PATTERN.test(request)
    ? ['node', 'require', 'default']
    : options.conditions;
  return resolveWorklets(request, {
    ...options,
    conditions,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};
