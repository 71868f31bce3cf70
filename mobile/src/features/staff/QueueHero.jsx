import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { useQueue } from './use-queue';
import { IntroCard } from '../../components/IntroCard';
import { QueryView } from '../../components/QueryView';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

function QueueSummary({ queue: { records, hasMore } }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  const [oldestThread] = records;
  const total = hasMore ? `${records.length}+` : records.length;
  const texts = oldestThread
    ? {
        title: t('staff.hero.awaiting', { total }),
        caption: t('staff.hero.oldest', { time: formatTimestamp(oldestThread.queuedAt) }),
      }
    : {
        title: t('staff.queue.empty.awaiting.title'),
        caption: t('staff.queue.empty.awaiting.message'),
      };
  return (
    <IntroCard
      label={t('staff.hero.label')}
      {...texts}
      action={{ label: t('staff.hero.open'), icon: Inbox, onPress: () => openRoute('Queue') }}
    />
  );
}

/** The main card of an adviser's Home: how many threads await a reply, and since when. */
export function QueueHero() {
  const queue = useQueue({ view: 'awaiting' });
  return <QueryView query={queue}>{() => <QueueSummary queue={queue} />}</QueryView>;
}
