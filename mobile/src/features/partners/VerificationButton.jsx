import { PARTNER_VERIFICATION_SERVICE_ID, scorePartnerAnswers } from '@xincheng/domain';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';

import { useFormatPrice } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useCallableMutation } from '../../data/use-callable';
import { useEditMutation } from '../../data/use-edits';
import { useRecord } from '../../data/use-records';
import { joinCaption } from '../../i18n/join-caption';
import { useOpenRoute } from '../../navigation/routes';

/** Orders the adviser's verification at the price on the button, or opens the order made before. */
export function VerificationButton({ check }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const formatPrice = useFormatPrice();
  const { record: service, error: serviceError } = useRecord(
    'Service',
    PARTNER_VERIFICATION_SERVICE_ID,
  );
  const { record: placedOrder } = useRecord('ServiceOrder', check.orderId);
  const edit = useEditMutation();
  const order = useCallableMutation('createOrder', {
    onSuccess(_, { orderId }) {
      edit.mutate({
        collection: 'PartnerCheck',
        action: 'update',
        recordId: check.id,
        patch: { orderId },
      });
      openRoute('Order', { orderId });
    },
  });

  if (check.orderId && placedOrder?.status !== 'cancelled') {
    const openOrder = () => openRoute('Order', { orderId: check.orderId });
    return <Button variant="tonal" label={t('partners.verify.view')} onPress={openOrder} />;
  }

  function orderVerification() {
    const findings = scorePartnerAnswers(check.answers)
      .lines.filter(({ answer }) => answer === 'found')
      .map(({ id }) => t(`partners.items.${id}.title`));
    order.mutate({
      // The id repeats for a repeated tap, and changes after a cancelled order.
      orderId: `partner-${check.id}${placedOrder ? `-${Date.parse(placedOrder.createdAt)}` : ''}`,
      serviceId: service.id,
      companyId: check.companyId,
      shownPriceFen: service.priceFen,
      answers: { partner: `${check.name} ${check.creditCode}` },
      note:
        findings.length > 0 ? t('partners.verify.note', { findings: findings.join(' / ') }) : '',
    });
  }

  const price = service && formatPrice(service.priceFen);
  // The page's banner already says that the device is offline.
  const readError = serviceError?.code === 'offline' ? null : serviceError;
  return (
    <>
      <ErrorNotice error={order.error ?? readError} />
      <Button
        icon={UserSearch}
        label={joinCaption(t('partners.verify.order'), price)}
        isDisabled={!service}
        isLoading={order.isPending}
        onPress={orderVerification}
      />
    </>
  );
}
