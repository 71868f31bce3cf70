import { ORDER_STATUSES } from '@xincheng/domain';

import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';

export const QUEUE_VIEWS = ['awaiting', 'all', ...ORDER_STATUSES];

const HISTORY_VIEWS = ['all', 'done', 'cancelled'];

function listQueueFilters({ view, searchTerm }) {
  if (searchTerm) return [['searchTerms', 'array-contains', searchTerm]];
  if (view === 'awaiting') return [['isAwaitingReply', '==', true]];
  return view === 'all' ? [] : [['order.status', '==', view]];
}

/**
 * Reads the adviser's threads in `view`, or all that match `searchTerm`. Open work starts with the
 * longest waiting thread; a selection that holds finished threads starts with the newest.
 */
export function useQueue({ view, searchTerm }) {
  const { userId } = useSession();
  const isOldestFirst = !searchTerm && !HISTORY_VIEWS.includes(view);
  return useRecords({
    collection: 'Thread',
    filters: [['advisorId', '==', userId], ...listQueueFilters({ view, searchTerm })],
    orderBy: ['queuedAt', isOldestFirst ? 'asc' : 'desc'],
    // The badge shows counts up to 99.
    pageSize: 100,
  });
}

export function useAwaitingCount() {
  return useQueue({ view: 'awaiting' }).records.length;
}
