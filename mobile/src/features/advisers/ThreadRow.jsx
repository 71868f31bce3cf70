import { StyleSheet } from 'react-native';

import { OrderStatusBadge } from './OrderStatusBadge';
import { ParticipantAvatar } from './ParticipantAvatar';
import { ServiceTile } from './ServiceTile';
import { useOpenThread, useParticipantRole, usePartyName, useThreadPreview } from './use-threads';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/use-format';
import { SPACING } from '../../theme';

/** An order's thread as its client sees it, or any thread as its adviser does. */
export function ThreadRow({ thread, timestamp }) {
  const { formatTimestamp, localizeText } = useFormat();
  const formatPreview = useThreadPreview();
  const formatPartyName = usePartyName();
  const openThread = useOpenThread();
  const role = useParticipantRole(thread);
  const { order, clientName } = thread;
  const serviceName = order && localizeText(order.serviceName);
  const isAdviser = role === 'adviser';
  return (
    <Touchable style={styles.row} onPress={() => openThread(thread)}>
      {order ? (
        <ServiceTile iconName={order.icon} />
      ) : (
        <ParticipantAvatar participantRole="client" name={clientName} />
      )}
      <Column gap="xs" isFlexible>
        <Row gap="sm">
          <AppText variant="strong" numberOfLines={1} style={styles.flexible}>
            {isAdviser ? formatPartyName(thread) : serviceName}
          </AppText>
          <AppText variant="caption" tone="tertiary">
            {formatTimestamp(timestamp)}
          </AppText>
        </Row>
        {isAdviser && order && (
          <Row gap="sm">
            <OrderStatusBadge status={order.status} />
            <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.flexible}>
              {serviceName}
            </AppText>
          </Row>
        )}
        <Row gap="sm">
          {!isAdviser && <OrderStatusBadge status={order.status} />}
          <AppText variant="small" tone="tertiary" numberOfLines={1} style={styles.flexible}>
            {formatPreview(thread)}
          </AppText>
          <CountBadge count={thread[`${role}UnreadCount`]} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  flexible: { flex: 1 },
});
