import { getOrderStage, listUpcomingOrderStatuses } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { usePriceText } from './use-services';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Timeline } from '../../components/Timeline';
import { useFormat } from '../../i18n/use-format';
import { useOrderEventText } from '../advisers';

const HUES_BY_ACTION = { complete: 'success', cancel: 'neutral', reject_transfer: 'warning' };

/** Where the order stands and what `participantRole` does next. `thread` gives the other party's name. */
export function OrderHero({ order, thread, participantRole }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const formatPrice = usePriceText();
  const stage = getOrderStage(order);
  const otherPartyNames = {
    client: order.advisorId
      ? thread?.advisorName || t('advisers.dedicatedAdviser')
      : t('orders.order.unassigned'),
    adviser: thread?.clientName || t('advisers.unnamedClient'),
  };
  return (
    <HeroCard
      label={localizeText(order.serviceName)}
      caption={t(`orders.stages.${stage}.${participantRole}`)}
      stats={[
        { label: t('orders.form.total'), value: formatPrice(order.priceFen) },
        {
          label: t(`orders.order.otherParty.${participantRole}`),
          value: otherPartyNames[participantRole],
        },
      ]}
    >
      <AppText role="heading" variant="largeTitle" tone="onHero">
        {t(`orders.stages.${stage}.title`)}
      </AppText>
    </HeroCard>
  );
}

export function RefundNotices({ refunds }) {
  const { t } = useTranslation();
  const formatPrice = usePriceText();
  return refunds.map(({ status, method, amountFen }, index) => (
    <Notice
      key={index}
      hue={status === 'completed' ? 'success' : 'warning'}
      title={t(`orders.refund.${status}`, { price: formatPrice(amountFen) })}
      message={status === 'pending' && t(`orders.refund.methods.${method}`)}
    />
  ));
}

export function OrderTimeline({ order }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const formatEvent = useOrderEventText();
  const pastEntries = order.events.map((event, index) => ({
    id: index,
    title: formatEvent(event),
    caption: formatTimestamp(event.at),
    note: event.action === 'submit' ? order.note : event.note,
    hue: HUES_BY_ACTION[event.action],
  }));
  const upcomingEntries = listUpcomingOrderStatuses(order).map((status) => ({
    id: status,
    title: t(`orders.order.upcoming.${status}`),
    isUpcoming: true,
  }));
  return (
    <SurfaceCard title={t('orders.order.progress')}>
      <Timeline entries={[...pastEntries, ...upcomingEntries]} />
    </SurfaceCard>
  );
}
