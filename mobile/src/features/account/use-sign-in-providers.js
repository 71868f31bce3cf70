import { useQuery } from '@tanstack/react-query';
import { AppError } from '@xincheng/domain';

import { useSession } from '../../data/SessionProvider';
import { useServices } from '../../services/context';

const CODES_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'sign_in_unreachable',
  'auth/credential-already-in-use': 'provider_in_use',
  unreachable: 'sign_in_unreachable',
};

/** Runs a provider's `signIn` or `link`, turning Firebase Auth's errors into AppErrors. */
export async function runProviderAction(action) {
  try {
    await action();
  } catch (error) {
    const knownCode = error instanceof AppError ? error.code : 'sign_in_refused';
    throw new AppError(CODES_BY_FIREBASE_CODE[error.code] ?? knownCode, error.message);
  }
}

/** Returns the sign-in providers that this device supports, or undefined while checking. */
export function useSignInProviders() {
  const { signInProviders } = useServices();
  const { userId } = useSession();
  const { data: availability } = useQuery({
    queryKey: [userId, 'signInProviders'],
    queryFn: () =>
      Promise.all(signInProviders.map((provider) => provider.isAvailable().catch(() => false))),
    networkMode: 'always',
  });
  return availability && signInProviders.filter((provider, index) => availability[index]);
}
