import { AppError } from '@xincheng/domain';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { linkWithCredential, OAuthProvider, signInWithCredential } from 'firebase/auth';

const FIREBASE_PROVIDER_ID = 'apple.com';

async function requestCredential() {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken } = await AppleAuthentication.signInAsync({ nonce });
    return new OAuthProvider(FIREBASE_PROVIDER_ID).credential({ idToken: identityToken, rawNonce });
  } catch (error) {
    const code = error.code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : 'sign_in_refused';
    throw new AppError(code, `Sign in with Apple failed with ${error.code}`);
  }
}

export function createAppleProvider({ auth }) {
  return {
    id: 'apple',
    isAvailable: AppleAuthentication.isAvailableAsync,
    isLinked: async () =>
      auth.currentUser.providerData.some(({ providerId }) => providerId === FIREBASE_PROVIDER_ID),
    signIn: async () => signInWithCredential(auth, await requestCredential()),
    link: async () => linkWithCredential(auth.currentUser, await requestCredential()),
  };
}
