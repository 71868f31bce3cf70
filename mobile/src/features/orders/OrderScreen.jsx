import { FUND_WITHDRAWAL_SERVICE_ID, getOrderThreadId } from '@xincheng/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { listOtherActions } from './order-actions';
import { OrderActionButton } from './OrderActionButton';
import { OrderFooter } from './OrderFooter';
import { OrderMaterials } from './OrderMaterials';
import { OrderHero, OrderTimeline, RefundNotices } from './OrderProgress';
import { DetailPanel, DetailRow, ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/SurfaceCard';
import { useRecord } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';
import { useParticipantRole, useThread } from '../advisers';
import { OrderInsights } from '../subsidies';

function WithdrawalLink({ companyId }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <RowGroup>
      <ListRow
        icon={Landmark}
        hue="pink"
        title={t('orders.order.withdrawal')}
        subtitle={t('orders.order.withdrawalHint')}
        onPress={() => openRoute('ClientWallet', { companyId })}
      />
    </RowGroup>
  );
}

function OrderDetails({ order, participantRole }) {
  const { t } = useTranslation();
  const { record: thread } = useThread(getOrderThreadId(order.id));
  const isOpen = !['done', 'cancelled'].includes(order.status);
  const isAdviser = participantRole === 'adviser';
  return (
    <>
      <OrderHero order={order} thread={thread} participantRole={participantRole} />
      <RefundNotices refunds={order.refunds} />
      {isAdviser &&
        order.status === 'in_progress' &&
        order.service === FUND_WITHDRAWAL_SERVICE_ID && (
          <WithdrawalLink companyId={order.companyId} />
        )}
      <OrderTimeline order={order} />
      <OrderMaterials order={order} canUpload={isOpen && !isAdviser} />
      <OrderInsights order={order} />
      <DetailPanel>
        <DetailRow label={t('orders.order.reference')} value={order.reference} />
        {order.companyId && thread && (
          <DetailRow label={t('orders.audiences.company')} value={thread.clientName} />
        )}
        {order.payment && (
          <DetailRow
            label={t('orders.order.paymentMethod')}
            value={t(`orders.order.paymentMethods.${order.payment.method}`)}
          />
        )}
      </DetailPanel>
      {listOtherActions(order, participantRole).map((action) => (
        <OrderActionButton key={action} order={order} action={action} />
      ))}
    </>
  );
}

export function OrderScreen({ route }) {
  const query = useRecord('ServiceOrder', route.params.orderId, { withEncryptedFields: true });
  const { record: order } = query;
  const participantRole = useParticipantRole(order);
  return (
    <Page footer={order && <OrderFooter order={order} participantRole={participantRole} />}>
      <QueryView query={query}>
        {() => order && <OrderDetails order={order} participantRole={participantRole} />}
      </QueryView>
    </Page>
  );
}
