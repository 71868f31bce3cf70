import { writeDocuments } from './emulator-data.js';

/** Records the user's AI consent, as the app's sheet does. Returns `user`. */
export async function grantAiConsent(user) {
  await user.call('setAiConsent', { isGranted: true });
  return user;
}

/** The fake model's `setBehavior` for screen tests, which cannot load the Admin SDK. */
export function setLlmBehavior(userId, behavior) {
  return writeDocuments({ [`FakeLlm/${userId}`]: { behavior } });
}
