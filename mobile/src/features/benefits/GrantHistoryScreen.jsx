import { toChinaMonth } from '@xincheng/domain';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchRow } from './rows';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { ListPage } from '../../components/ListPage';
import { MaskButton } from '../../components/MaskButton';
import { SectionHeading } from '../../components/SurfaceCard';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { CompanyGate } from '../company';

const VIEWS = ['all', 'failed'];

function BatchList({ companyId, navigation }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const [view, setView] = useState('all');
  const viewFilters = view === 'failed' ? [['hasOpenFailures', '==', true]] : [];
  const batches = useRecords({
    collection: 'GrantBatch',
    filters: [['companyId', '==', companyId], ...viewFilters],
    orderBy: ['createdAt', 'desc'],
    isMirrored: true,
  });
  const grantAction = {
    label: t('benefits.grant.title'),
    onPress: () => navigation.popTo('Grant', undefined, { merge: true }),
  };
  return (
    <ListPage
      action={<MaskButton />}
      list={batches}
      getGroupKey={(batch) => toChinaMonth(batch.createdAt)}
      renderGroupHeader={(month) => <SectionHeading title={formatMonth(month)} variant="strong" />}
      renderRow={(batch) => <BatchRow batch={batch} />}
      empty={{
        icon: Send,
        title: t(`benefits.history.${view}.emptyTitle`),
        message: t(`benefits.history.${view}.emptyMessage`),
        action: view === 'all' && grantAction,
      }}
    >
      <SegmentedField
        label={t('benefits.statusFilter')}
        options={VIEWS.map((value) => ({ value, label: t(`benefits.history.${value}.label`) }))}
        value={view}
        onChange={setView}
      />
    </ListPage>
  );
}

export function GrantHistoryScreen({ navigation }) {
  return (
    <CompanyGate>
      {(company) => <BatchList companyId={company.id} navigation={navigation} />}
    </CompanyGate>
  );
}
