import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useCallableMutation } from '../../data/use-callable';
import { useRequestIds } from '../../data/use-request-ids';

/** Resends the `count` failed grants of `target` (`{ batchId, grantId }`) and opens the new batch. */
export function ResendSheet({ isOpen, target, count, amountFen, onClose, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useFormatAmount();
  const { getRequestId, clearRequestId } = useRequestIds();
  const resend = useCallableMutation('resendGrants', {
    onSuccess({ batchId }, { requestId, ...sentTarget }) {
      clearRequestId(sentTarget);
      onClose();
      navigation.push('GrantBatch', { batchId });
    },
  });
  const amount = formatAmount(amountFen, { isMaskable: false });

  const resendGrants = () => resend.mutate({ ...target, requestId: getRequestId(target) });

  function closeSheet() {
    resend.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon={RotateCw}
      title={t('benefits.resend.title')}
      message={t('benefits.resend.message', { count, amount })}
      confirmLabel={t('benefits.resend.confirm')}
      isLoading={resend.isPending}
      error={resend.error}
      onConfirm={resendGrants}
      onClose={closeSheet}
    >
      {children}
    </ConfirmSheet>
  );
}

function RefundReport({ refundedCount, refundedFen, spentCount, pendingCount }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const formatCount = (count) => t('benefits.refund.grantCount', { count });
  return (
    <DetailPanel>
      <DetailRow label={t('benefits.statuses.refunded')} value={formatCount(refundedCount)} />
      <DetailRow label={t('benefits.refund.returned')} value={formatAmount(refundedFen)} />
      {spentCount > 0 && (
        <DetailRow label={t('benefits.refund.spent')} value={formatCount(spentCount)} />
      )}
      {pendingCount > 0 && (
        <DetailRow
          label={t('benefits.statuses.refunding')}
          note={t('benefits.refund.pendingNote')}
          value={formatCount(pendingCount)}
        />
      )}
    </DetailPanel>
  );
}

/** Confirms the refund of `target` (`{ grantId }` or `{ batchId }`), then reports its result. */
export function RefundSheet({ isOpen, target, message, onClose }) {
  const { t } = useTranslation();
  const refund = useCallableMutation('refundGrant');

  function closeSheet() {
    refund.reset();
    onClose();
  }

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen && !refund.data}
        icon={Undo2}
        hue="danger"
        title={t('benefits.refund.title')}
        message={message}
        confirmLabel={t('benefits.refund.confirm')}
        isLoading={refund.isPending}
        error={refund.error}
        onConfirm={() => refund.mutate(target)}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={Boolean(refund.data)}
        title={t('benefits.refund.reportTitle')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {refund.data && <RefundReport {...refund.data} />}
      </Sheet>
    </>
  );
}
