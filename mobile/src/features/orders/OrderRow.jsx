import { getOrderStage, toLocalDay } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { usePriceText } from './use-services';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { OrderStatusBadge, ServiceTile } from '../advisers';

export function OrderRow({ order }) {
  const { t } = useTranslation();
  const { formatShortDay, localizeText } = useFormat();
  const formatPrice = usePriceText();
  const openRoute = useOpenRoute();
  const stage = getOrderStage(order);
  const subtitleParts = [
    stage !== order.status && t(`orders.stages.${stage}.title`),
    order.companyId && t('orders.audiences.company'),
    formatShortDay(toLocalDay(new Date(order.createdAt))),
  ];
  return (
    <ListRow
      leading={<ServiceTile iconName={order.icon} />}
      title={localizeText(order.serviceName)}
      subtitle={joinCaption(...subtitleParts)}
      trailing={
        <Column gap="xs" align="flex-end">
          {order.priceFen !== null && (
            <AppText variant="strong">{formatPrice(order.priceFen)}</AppText>
          )}
          <OrderStatusBadge status={order.status} />
        </Column>
      }
      onPress={() => openRoute('Order', { orderId: order.id })}
    />
  );
}
