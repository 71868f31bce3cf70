import { resolveReconciliationSchema } from '@xincheng/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useWalletAction } from './use-wallet-action';
import { useFormatAmount } from '../../components/AmountText';
import { StatusBadge } from '../../components/Badge';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ChoiceList } from '../../components/fields/ChoiceList';
import { BoundField } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { DetailPanel, DetailRow, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

function RecordRow({ record }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { showSuccess } = useSnackbar();
  const amountText = useFormatAmount()(record.amountFen ?? 0);
  const { form, openSheet, sheetProps } = useWalletAction({
    name: 'resolveReconciliationRecord',
    schema: resolveReconciliationSchema,
    defaultValues: { recordId: record.id, action: 'retry', note: '' },
    onSuccess: () => showSuccess(t('staff.reconciliation.resolved')),
  });
  const isOpen = record.status === 'open';
  const reason = t(`staff.reconciliation.reasons.${record.reason}`);
  const actionOptions = ['retry', 'dismiss'].map((value) => ({
    value,
    label: t(`staff.reconciliation.actions.${value}.label`),
    description: t(`staff.reconciliation.actions.${value}.description`),
  }));
  return (
    <>
      <ListRow
        icon={TriangleAlert}
        hue={isOpen ? 'warning' : 'neutral'}
        title={reason}
        subtitle={joinCaption(amountText, formatTimestamp(record.createdAt), record.note)}
        trailing={
          <StatusBadge
            label={t(`staff.reconciliation.statuses.${record.status}`)}
            hue={isOpen ? 'warning' : 'neutral'}
          />
        }
        onPress={isOpen ? openSheet : undefined}
      />
      <ConfirmSheet title={reason} confirmLabel={t('common.confirm')} {...sheetProps}>
        <DetailPanel>
          <DetailRow label={t('staff.reconciliation.amount')} value={amountText} />
          <DetailRow label={t('staff.reconciliation.transaction')} value={record.transactionId} />
        </DetailPanel>
        <BoundField form={form} name="action" as={ChoiceList} options={actionOptions} />
        <BoundField form={form} name="note" as={TextField} label={t('staff.reconciliation.note')} />
      </ConfirmSheet>
    </>
  );
}

/** The partner's events that the wallet could not apply, each with its resolution. */
export function ReconciliationSection({ records }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('staff.reconciliation.title')} />
      {records.length === 0 ? (
        <Notice hue="success" message={t('staff.reconciliation.empty')} />
      ) : (
        <RowGroup>
          {records.map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
