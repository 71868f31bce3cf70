import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

import { resetDevice } from '../support/app';

// A first call of a function starts its process, which is slow on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

// Answers from the emulators arrive at any time, so their renders cannot be wrapped in act().
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;

let consoleErrors = [];

console.error = (...values) => {
  const message = format(...values);
  if (!ACT_WARNING_PATTERN.test(message)) consoleErrors.push(message);
};

afterEach(async () => {
  await resetDevice();
  const messages = consoleErrors;
  consoleErrors = [];
  if (messages.length > 0) throw new Error(`The test logged errors:\n${messages.join('\n')}`);
});
