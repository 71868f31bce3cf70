import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';

import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { RISK_STYLES, RiskBadge } from '../partners';
import { getOfferLevel } from './offer-level';

function HistoryRow({ check }) {
  const { t } = useTranslation();
  const { formatCity, formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  const level = getOfferLevel(check);
  const problems = t('offers.history.problemCount', { count: check.problemCount });
  return (
    <ListRow
      {...RISK_STYLES[level]}
      title={
        check.employerName || t('offers.history.untitled', { city: formatCity(check.cityCode) })
      }
      subtitle={`${formatTimestamp(check.createdAt)} · ${problems}`}
      trailing={<RiskBadge level={level} />}
      onPress={() => openRoute('OfferResult', { checkId: check.id })}
    />
  );
}

export function OfferHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const list = useRecords({
    collection: 'OfferCheck',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
  });
  const empty = {
    icon: FileSearch,
    title: t('offers.history.emptyTitle'),
    message: t('offers.history.emptyMessage'),
    action: { label: t('offers.history.emptyAction'), onPress: navigation.goBack },
  };
  return <ListPage list={list} renderRow={(check) => <HistoryRow check={check} />} empty={empty} />;
}
