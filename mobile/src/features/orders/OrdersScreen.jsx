import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderRow } from './OrderRow';
import { IconButton } from '../../components/Button';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { ListPage } from '../../components/ListPage';
import { useRecords } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';
import { useClientFilter } from '../advisers';

const FILTERS_BY_VIEW = {
  all: [],
  open: [['status', 'in', ['submitted', 'quoted', 'paid', 'in_progress']]],
  closed: [['status', 'in', ['done', 'cancelled']]],
};

export function OrdersScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const [view, setView] = useState('all');
  const orders = useRecords({
    collection: 'ServiceOrder',
    filters: [useClientFilter(), ...FILTERS_BY_VIEW[view]],
    orderBy: ['createdAt', 'desc'],
  });
  const browse = { label: t('orders.browse'), onPress: () => openRoute('Services') };
  return (
    <ListPage
      action={<IconButton icon={Plus} {...browse} />}
      list={orders}
      renderRow={(order) => <OrderRow order={order} />}
      empty={{
        icon: ClipboardList,
        title: t(`orders.list.emptyTitles.${view}`),
        message: t('orders.list.emptyMessage'),
        action: browse,
      }}
    >
      <SegmentedField
        label={t('orders.list.filter')}
        options={Object.keys(FILTERS_BY_VIEW).map((value) => ({
          value,
          label: t(`orders.list.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
    </ListPage>
  );
}
