import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';

/** The user's saved calculations, newest first, of one `kind` or of all. A guest has none. */
export function useSavedCalculations(kind) {
  const { userId, isSignedIn } = useSession();
  const recordQuery = {
    collection: 'Calculation',
    filters: [['ownerId', '==', userId], ...(kind ? [['kind', '==', kind]] : [])],
    orderBy: ['createdAt', 'desc'],
    withEncryptedFields: true,
    isMirrored: true,
  };
  return useRecords(isSignedIn ? recordQuery : null);
}
