import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { findMainAction } from './order-actions';
import { OrderActionButton } from './OrderActionButton';
import { useOpenOrderRoute } from './use-open-order-route';
import { usePriceText } from './use-services';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PurchaseNotice, usePurchase } from '../purchases';

/** The order's chat and its next step. A fixed price is paid in the store when the device has one. */
export function OrderFooter({ order, participantRole }) {
  const { t } = useTranslation();
  const formatPrice = usePriceText();
  const openOrderRoute = useOpenOrderRoute(order.id);
  const purchase = usePurchase();
  const action = findMainAction(order, participantRole);
  const isPaidInStore =
    action === 'report_transfer' && order.pricing === 'fixed' && purchase.hasStore !== false;
  return (
    <>
      {isPaidInStore && <PurchaseNotice purchase={purchase} />}
      <Row align="stretch">
        <Button
          label={action ? t('orders.order.chat') : t(`orders.order.contact.${participantRole}`)}
          icon={MessageCircle}
          variant="tonal"
          isFlexible={!action}
          onPress={() => openOrderRoute('OrderChat')}
        />
        {isPaidInStore && (
          <Button
            label={t('orders.order.pay', { price: formatPrice(order.priceFen) })}
            isFlexible
            isDisabled={!purchase.hasStore}
            isLoading={purchase.isBuying}
            onPress={() => purchase.buyItem({ orderId: order.id })}
          />
        )}
        {action && !isPaidInStore && (
          <OrderActionButton key={action} order={order} action={action} isMain />
        )}
      </Row>
    </>
  );
}
