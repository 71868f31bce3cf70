import { getOrderStage, getOrderThreadId } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { findMainAction } from './order-actions';
import { useOpenOrderRoute } from './use-open-order-route';
import { usePriceText } from './use-services';
import { StatusBadge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { ServiceTile, ThreadChat, useParticipantRole, usePartyName, useThread } from '../advisers';

function OrderCard({ order, thread }) {
  const { t } = useTranslation();
  const formatPrice = usePriceText();
  const formatPartyName = usePartyName();
  const openOrderRoute = useOpenOrderRoute(order.id);
  const mainAction = findMainAction(order, useParticipantRole(order));
  return (
    <RowGroup>
      <ListRow
        leading={<ServiceTile iconName={order.icon} />}
        title={t(`orders.stages.${getOrderStage(order)}.title`)}
        subtitle={`${formatPrice(order.priceFen)} · ${formatPartyName(thread)}`}
        subtitleLineCount={1}
        trailing={mainAction && <StatusBadge label={t(`orders.chat.prompts.${mainAction}`)} />}
        onPress={() => openOrderRoute('Order')}
      />
    </RowGroup>
  );
}

export function OrderChatScreen({ route }) {
  const { localizeText } = useFormat();
  const { orderId } = route.params;
  const threadId = getOrderThreadId(orderId);
  const { record: thread } = useThread(threadId);
  const { record: order } = useRecord('ServiceOrder', orderId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const title = order && localizeText(order.serviceName);
  return (
    <ThreadChat key={threadId} threadId={threadId} thread={thread} title={title}>
      {order && !isKeyboardVisible && <OrderCard order={order} thread={thread} />}
    </ThreadChat>
  );
}
