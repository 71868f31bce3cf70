import { getClientPath, getUserThreadId, sumBy } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { useFormatPrice } from '../../components/AmountText';
import { useSession } from '../../data/SessionProvider';
import { useProfile } from '../../data/use-profile';
import { useRecord, useRecords } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';

/** Returns the filter that selects the threads or orders of the user and of their company. */
export function useClientFilter() {
  const { userId } = useSession();
  const { companyId } = useProfile();
  const companyPaths = companyId ? [getClientPath({ companyId })] : [];
  return ['clientPath', 'in', [getClientPath({ userId }), ...companyPaths]];
}

/** Returns `adviser` or `client`: the user's side of a Thread or a ServiceOrder. */
export function useParticipantRole(record) {
  const { userId } = useSession();
  return record?.advisorId === userId ? 'adviser' : 'client';
}

export function useThread(threadId) {
  return useRecord('Thread', threadId);
}

/** Returns the user's thread with their adviser, or null until it has loaded. */
export function useUserThread() {
  const { userId } = useSession();
  return useRecord('Thread', getUserThreadId(userId), { isMirrored: true }).record;
}

/** Returns the threads with unread messages, the most recent first. */
export function useUnreadThreads() {
  const { records } = useRecords({
    collection: 'Thread',
    filters: [useClientFilter(), ['clientUnreadCount', '>', 0]],
    orderBy: ['clientUnreadCount', 'desc'],
  });
  return [...records].sort((first, second) =>
    second.lastMessageAt.localeCompare(first.lastMessageAt),
  );
}

export function useUnreadCount() {
  return sumBy(useUnreadThreads(), (thread) => thread.clientUnreadCount);
}

/** Returns `openThread(thread)`. Without a thread it opens the user's own. */
export function useOpenThread() {
  const openRoute = useOpenRoute();
  return (thread) =>
    thread?.order
      ? openRoute('OrderChat', { orderId: thread.order.id })
      : openRoute('AdviserChat', { threadId: thread?.id });
}

/** Returns `formatEvent({ action, priceFen })`, the sentence for a step of an order. */
export function useOrderEventText() {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  return ({ action, priceFen }) =>
    t(`orders.events.${action}`, {
      price: formatPrice(priceFen ?? 0),
    });
}

/** Returns `formatPreview(thread)`: its last message, or else whether it has an adviser yet. */
export function useThreadPreview() {
  const { t } = useTranslation();
  const formatEvent = useOrderEventText();
  return (thread) => {
    if (!thread?.lastMessage) {
      return thread?.advisorId === null ? t('advisers.waiting.preview') : t('advisers.invitation');
    }
    const { event, text, attachment } = thread.lastMessage;
    if (event) return formatEvent(event);
    return text || t('advisers.attachment.preview', { name: attachment.name });
  };
}

/** Returns `formatPartyName(thread)`: the client to an adviser, and the adviser to a client. */
export function usePartyName() {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (thread) => {
    if (thread?.advisorId === userId) return thread.clientName || t('advisers.unnamedClient');
    const name = thread?.advisorName;
    return name ? t('advisers.namedAdviser', { name }) : t('advisers.dedicatedAdviser');
  };
}
