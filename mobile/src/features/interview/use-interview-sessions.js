import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';

export function useInterviewSessions() {
  const { userId } = useSession();
  return useRecords({
    collection: 'InterviewSession',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    isMirrored: true,
  });
}
