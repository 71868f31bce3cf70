import { FUND_WITHDRAWAL_SERVICE_ID, recordWithdrawalSchema } from '@xincheng/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useWalletAction } from './use-wallet-action';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { StatusBadge } from '../../components/Badge';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BoundField } from '../../components/fields/form';
import { MoneyField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { DetailPanel, DetailRow, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { useSnackbar } from '../../components/Snackbar';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

function RequestRow({ order, availableFen }) {
  const { t } = useTranslation();
  const { formatTimestamp, localizeText } = useFormat();
  const { showSuccess } = useSnackbar();
  const formatAmount = useFormatAmount();
  const openRoute = useOpenRoute();
  // Until work starts the company can cancel, so no money moves before that.
  const isStarted = order.status === 'in_progress';
  const { form, openSheet, sheetProps } = useWalletAction({
    name: 'recordWithdrawal',
    schema: recordWithdrawalSchema,
    defaultValues: { orderId: order.id, amountFen: null, reference: '' },
    onSuccess: () => showSuccess(t('staff.withdrawal.recorded')),
  });
  return (
    <>
      <ListRow
        icon={Undo2}
        title={t('staff.withdrawal.request')}
        subtitle={`${order.reference} · ${formatTimestamp(order.createdAt)}`}
        trailing={
          <StatusBadge
            label={isStarted ? t('staff.withdrawal.record') : t('orders.chat.prompts.start')}
          />
        }
        onPress={isStarted ? openSheet : () => openRoute('Order', { orderId: order.id })}
      />
      <ConfirmSheet
        title={t('staff.withdrawal.request')}
        message={t('staff.withdrawal.message')}
        confirmLabel={t('staff.withdrawal.confirm')}
        {...sheetProps}
      >
        <DetailPanel>
          {order.materials.map(({ id, label }) => (
            <DetailRow key={id} label={localizeText(label)} value={order.answers[id]} />
          ))}
          <DetailRow label={t('staff.wallet.available')} value={formatAmount(availableFen)} />
        </DetailPanel>
        <BoundField
          form={form}
          name="amountFen"
          as={MoneyField}
          label={t('staff.withdrawal.amount')}
        />
        <BoundField
          form={form}
          name="reference"
          as={TextField}
          label={t('staff.withdrawal.reference')}
        />
      </ConfirmSheet>
    </>
  );
}

/** The company's open withdrawal orders, then the withdrawals in its ledger. */
export function WithdrawalSection({ companyId, summary: { withdrawals, availableFen } }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { userId } = useSession();
  const orders = useRecords({
    collection: 'ServiceOrder',
    filters: [
      ['advisorId', '==', userId],
      ['companyId', '==', companyId],
      ['service', '==', FUND_WITHDRAWAL_SERVICE_ID],
      ['status', 'in', ['submitted', 'in_progress']],
    ],
    withEncryptedFields: true,
  });
  const requests = orders.records.filter(
    ({ id }) => !withdrawals.some(({ orderId }) => orderId === id),
  );

  function renderRows() {
    if (requests.length + withdrawals.length === 0) {
      return <Notice hue="neutral" message={t('staff.withdrawal.empty')} />;
    }
    return (
      <RowGroup>
        {requests.map((order) => (
          <RequestRow key={order.id} order={order} availableFen={availableFen} />
        ))}
        {withdrawals.map(({ orderId, at, amountFen, reference }) => (
          <ListRow
            key={`recorded-${orderId}`}
            icon={Undo2}
            hue="neutral"
            title={t('staff.withdrawal.recorded')}
            subtitle={`${reference} · ${formatTimestamp(at)}`}
            trailing={<AmountText amountFen={-amountFen} />}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeading title={t('staff.withdrawal.title')} />
      <QueryView query={orders}>{renderRows}</QueryView>
    </>
  );
}
