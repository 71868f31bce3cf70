import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { AttemptRow } from './AttemptRow';
import { useAttempts } from './use-exams';
import { ListPage } from '../../components/ListPage';

export function HistoryScreen() {
  const { t } = useTranslation();
  return (
    <ListPage
      list={useAttempts()}
      renderRow={(attempt) => <AttemptRow attempt={attempt} />}
      empty={{
        icon: ClipboardList,
        title: t('exams.history.emptyTitle'),
        message: t('exams.history.emptyMessage'),
      }}
    />
  );
}
