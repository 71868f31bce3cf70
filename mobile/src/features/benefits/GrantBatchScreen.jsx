import BellOff from 'lucide-react-native/icons/bell-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchSummary, listBatchParts } from './BatchSummary';
import { getGrantBadge } from './grant-status';
import { RefundSheet, ResendSheet } from './GrantActionSheets';
import { GrantSheet } from './GrantSheet';
import { AmountWithBadge, PersonRow } from './rows';
import { useFormatAmount } from '../../components/AmountText';
import { TextButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { Column } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { ErrorNotice, Notice } from '../../components/Notice';
import { QueryPage } from '../../components/QueryPage';
import { useCallableMutation } from '../../data/use-callable';
import { useRecord, useRecords } from '../../data/use-records';
import { getGrantTitle, usePartnerRefresh } from '../wallet';

function GrantRow({ grant, onPress }) {
  const { t } = useTranslation();
  const { employeeName: name, department, employeeNumber, failureReason } = grant;
  return (
    <PersonRow
      person={{ name, department, employeeNumber: failureReason ? '' : employeeNumber }}
      note={failureReason && t(`benefits.failureReasons.${failureReason}.title`)}
      trailing={<AmountWithBadge amountFen={grant.amountFen} badge={getGrantBadge(t, grant)} />}
      onPress={onPress}
    />
  );
}

function DismissFailuresButton({ batchId, onDismissed }) {
  const { t } = useTranslation();
  const dismissal = useCallableMutation('dismissGrantFailures', { onSuccess: onDismissed });
  return (
    <>
      <Column align="center">
        <Chip
          label={t('benefits.resend.dismiss')}
          icon={BellOff}
          hue="neutral"
          isDisabled={dismissal.isPending}
          onPress={() => dismissal.mutate({ batchId })}
        />
      </Column>
      <ErrorNotice error={dismissal.error} />
    </>
  );
}

function BatchNotices({ batch }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const [isResending, setIsResending] = useState(false);
  const count = batch.failedCount - batch.resentCount;
  const amountFen = batch.failedFen - batch.resentFen;
  return (
    <>
      {batch.pendingCount > 0 && (
        <Notice hue="warning" icon={Hourglass} message={t('benefits.batch.waiting')} />
      )}
      {batch.hasOpenFailures && (
        <Notice
          hue="danger"
          message={t('benefits.batch.failures', { count, amount: formatAmount(amountFen) })}
          action={{ label: t('benefits.resend.action'), onPress: () => setIsResending(true) }}
        />
      )}
      <ResendSheet
        isOpen={isResending}
        target={{ batchId: batch.id }}
        count={count}
        amountFen={amountFen}
        onClose={() => setIsResending(false)}
      >
        <DismissFailuresButton batchId={batch.id} onDismissed={() => setIsResending(false)} />
      </ResendSheet>
    </>
  );
}

function BatchDetails({ batch }) {
  const { t } = useTranslation();
  const [chosenStatus, setChosenStatus] = useState(null);
  const [openGrantId, setOpenGrantId] = useState(null);
  const [isRefunding, setIsRefunding] = useState(false);
  const statuses = listBatchParts(batch).map((part) => part.status);
  const status = statuses.length > 1 && statuses.includes(chosenStatus) ? chosenStatus : null;
  const grants = useRecords({
    collection: 'BenefitGrant',
    filters: [
      ['companyId', '==', batch.companyId],
      ['batchId', '==', batch.id],
      ...(status ? [['status', '==', status]] : []),
    ],
  });
  const statusOptions = [
    { value: null, label: t('common.all') },
    ...statuses.map((value) => ({ value, label: t(`benefits.statuses.${value}`) })),
  ];

  return (
    <ListPage
      title={getGrantTitle(t, batch)}
      action={
        batch.sentCount > 0 && (
          <TextButton label={t('benefits.refund.action')} onPress={() => setIsRefunding(true)} />
        )
      }
      list={grants}
      renderRow={(grant) => <GrantRow grant={grant} onPress={() => setOpenGrantId(grant.id)} />}
    >
      <BatchSummary batch={batch} />
      <BatchNotices batch={batch} />
      {statuses.length > 1 && (
        <SegmentedField
          label={t('benefits.statusFilter')}
          options={statusOptions}
          value={status}
          onChange={setChosenStatus}
        />
      )}
      <GrantSheet grantId={openGrantId} onClose={() => setOpenGrantId(null)} />
      <RefundSheet
        isOpen={isRefunding}
        target={{ batchId: batch.id }}
        message={t('benefits.refund.batchMessage')}
        onClose={() => setIsRefunding(false)}
      />
    </ListPage>
  );
}

export function GrantBatchScreen({ route }) {
  const { batchId } = route.params;
  const query = useRecord('GrantBatch', batchId);
  const batch = query.record;
  // The call that created the batch may still be settling it.
  usePartnerRefresh({ batchId }, batch?.pendingCount > 0, { isDelayed: true });
  if (batch) return <BatchDetails key={batchId} batch={batch} />;
  return <QueryPage query={query} />;
}
