import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { AdviserCard, QueueCard } from './AdviserRow';
import { ThreadRow } from './ThreadRow';
import { useClientFilter, useUserThread } from './use-threads';
import { TextButton } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { SectionHeading } from '../../components/SurfaceCard';
import { useProfile } from '../../data/use-profile';
import { useRecords } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';

export function MessagesScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { role } = useProfile();
  const userThread = useUserThread();
  const threads = useRecords({
    collection: 'Thread',
    filters: [useClientFilter()],
    orderBy: ['lastMessageAt', 'desc'],
  });
  return (
    <ListPage
      list={{ ...threads, records: threads.records.filter((thread) => thread.order) }}
      renderRow={(thread) => <ThreadRow thread={thread} timestamp={thread.lastMessageAt} />}
      empty={{
        icon: MessagesSquare,
        title: t('advisers.messages.emptyTitle'),
        message: t('advisers.messages.emptyMessage'),
        action: { label: t('orders.browse'), onPress: () => openRoute('Services') },
      }}
    >
      {role === 'adviser' ? (
        <QueueCard />
      ) : (
        <AdviserCard
          thread={userThread}
          unreadCount={userThread?.clientUnreadCount}
          onPress={() => openRoute('AdviserChat')}
        />
      )}
      <SectionHeading
        title={t('advisers.messages.orderThreads')}
        accessory={
          <TextButton label={t('orders.list.title')} onPress={() => openRoute('Orders')} />
        }
      />
    </ListPage>
  );
}
