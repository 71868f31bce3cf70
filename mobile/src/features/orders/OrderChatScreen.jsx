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
import { ServiceTile, ThreadChat, useParticipantRole, useThread } from '../advisers';

function OrderCard({ order }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const formatPrice = usePriceText();
  const openOrderRoute = useOpenOrderRoute(order.id);
  const mainAction = findMainAction(order, useParticipantRole(order));
  const stageText = t(`orders.stages.${getOrderStage(order)}.title`);
  return (
    <RowGroup>
      <ListRow
        leading={<ServiceTile iconName={order.icon} />}
        title={localizeText(order.serviceName)}
        subtitle={
          order.priceFen === null ? stageText : `${stageText} · ${formatPrice(order.priceFen)}`
        }
        trailing={mainAction && <StatusBadge label={t(`orders.chat.prompts.${mainAction}`)} />}
        onPress={() => openOrderRoute('Order')}
      />
    </RowGroup>
  );
}

export function OrderChatScreen({ route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const threadId = getOrderThreadId(orderId);
  const { record: thread } = useThread(threadId);
  const { record: order } = useRecord('ServiceOrder', orderId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const name = thread?.advisorName;
  const titlesByRole = {
    client: name && t('advisers.namedAdviser', { name }),
    adviser: thread?.clientName,
  };
  const title = titlesByRole[useParticipantRole(thread)] || undefined;
  return (
    <ThreadChat key={threadId} threadId={threadId} thread={thread} title={title}>
      {order && !isKeyboardVisible && <OrderCard order={order} />}
    </ThreadChat>
  );
}
