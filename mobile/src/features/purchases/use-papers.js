import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';

const CATALOGUE_OPTIONS = { pageSize: 200, isMirrored: true };

/** Returns every exam paper's listing, which has its price and none of its questions. */
export function usePapers() {
  return useRecords({ collection: 'ExamPaper', orderBy: ['order', 'asc'], ...CATALOGUE_OPTIONS });
}

/** Returns the list state of the user's entitlements with `canOpenPaper(paper)`. */
export function useEntitlements() {
  const { userId } = useSession();
  const filters = [['ownerId', '==', userId]];
  const list = useRecords({ collection: 'Entitlement', filters, ...CATALOGUE_OPTIONS });
  const canOpenPaper = (paper) =>
    !paper.paid || list.records.some((entitlement) => entitlement.paperId === paper.id);
  return { ...list, canOpenPaper };
}
