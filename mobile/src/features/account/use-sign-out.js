import { signOut } from 'firebase/auth';

import { useSession } from '../../data/SessionProvider';
import { useServices } from '../../services/context';

/** Returns a function that drops the user's queued edits and signs out. */
export function useSignOut() {
  const { firebase } = useServices();
  const { writeQueue } = useSession();
  return async function signOutUser() {
    await writeQueue.discardAllEdits();
    await signOut(firebase.auth);
  };
}
