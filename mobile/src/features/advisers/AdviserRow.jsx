import { sumBy } from '@xincheng/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { ParticipantAvatar } from './ParticipantAvatar';
import {
  useOpenThread,
  usePartyName,
  useThreadPreview,
  useUnreadThreads,
  useUserThread,
} from './use-threads';
import { CountBadge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';

/** The card of the user's adviser, with a line of `thread` and `unreadCount`. */
export function AdviserCard({ thread, unreadCount, onPress }) {
  const { t } = useTranslation();
  const formatPreview = useThreadPreview();
  const title = usePartyName()(thread);
  const hasUnread = unreadCount > 0;
  return (
    <RowGroup>
      <ListRow
        aria-label={
          hasUnread ? t('navigation.unread', { label: title, count: unreadCount }) : undefined
        }
        leading={<ParticipantAvatar participantRole="adviser" name={thread?.advisorName} />}
        title={title}
        subtitle={formatPreview(thread)}
        subtitleLineCount={1}
        trailing={hasUnread ? <CountBadge count={unreadCount} /> : undefined}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** Leads an adviser to their clients' messages, which are not among their own. */
export function QueueCard() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <RowGroup>
      <ListRow
        icon={Inbox}
        title={t('advisers.queueLink.title')}
        subtitle={t('advisers.queueLink.subtitle')}
        onPress={() => openRoute('Queue')}
      />
    </RowGroup>
  );
}

/** Home's card: the adviser, the latest unread message and the unread count of all threads. */
export function AdviserRow() {
  const openRoute = useOpenRoute();
  const openThread = useOpenThread();
  const userThread = useUserThread();
  const unreadThreads = useUnreadThreads();
  const thread = unreadThreads[0] ?? userThread;
  return (
    <AdviserCard
      thread={thread}
      unreadCount={sumBy(unreadThreads, ({ clientUnreadCount }) => clientUnreadCount)}
      onPress={() => (unreadThreads.length > 1 ? openRoute('Messages') : openThread(thread))}
    />
  );
}
