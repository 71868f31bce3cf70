import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';

export function useResumes() {
  const { userId } = useSession();
  return useRecords({
    collection: 'Resume',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    isMirrored: true,
  });
}
