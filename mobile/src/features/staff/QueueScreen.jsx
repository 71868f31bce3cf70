import { ORDER_STATUSES, toQueueSearchTerm } from '@xincheng/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QUEUE_VIEWS, useQueue } from './use-queue';
import { ChipFilter } from '../../components/Chip';
import { SearchField, useDebouncedValue } from '../../components/fields/SearchField';
import { ListPage } from '../../components/ListPage';
import { ThreadRow } from '../advisers';

const EMPTY_ICONS = { search: SearchX, awaiting: CheckCheck, other: Inbox };

function getEmptyKind(view, searchTerm) {
  if (searchTerm) return 'search';
  return view === 'awaiting' ? 'awaiting' : 'other';
}

export function QueueScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('awaiting');
  const [searchText, setSearchText] = useState('');
  const searchTerm = toQueueSearchTerm(useDebouncedValue(searchText));
  const queue = useQueue({ view, searchTerm });
  const emptyKind = getEmptyKind(view, searchTerm);
  const viewOptions = QUEUE_VIEWS.map((value) => ({
    value,
    label: ORDER_STATUSES.includes(value)
      ? t(`orders.statuses.${value}`)
      : t(`staff.queue.views.${value}`),
  }));
  return (
    <ListPage
      list={queue}
      renderRow={(thread) => <ThreadRow thread={thread} timestamp={thread.queuedAt} />}
      empty={{
        icon: EMPTY_ICONS[emptyKind],
        title: t(`staff.queue.empty.${emptyKind}.title`),
        message: t(`staff.queue.empty.${emptyKind}.message`),
      }}
    >
      <SearchField label={t('staff.queue.search')} value={searchText} onChange={setSearchText} />
      {!searchTerm && <ChipFilter options={viewOptions} value={view} onChange={setView} />}
    </ListPage>
  );
}
