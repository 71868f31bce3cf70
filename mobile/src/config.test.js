import { readConfig } from './config';

test('missing configuration fails with the names of the variables', () => {
  expect(readConfig).toThrow(/^Missing configuration: EXPO_PUBLIC_FIREBASE_API_KEY, /);
});
