import { useTranslation } from 'react-i18next';

import { getBatchBadge } from './grant-status';
import { AmountText } from '../../components/AmountText';
import { StatusBadge } from '../../components/Badge';
import { InitialAvatar } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { getGrantTitle, OCCASION_ICONS } from '../wallet';

/** The end of a row: an amount above a status. `badge` holds the props of a StatusBadge. */
export function AmountWithBadge({ amountFen, badge }) {
  return (
    <Column gap="xxs" align="flex-end">
      <AmountText amountFen={amountFen} />
      <StatusBadge {...badge} />
    </Column>
  );
}

/** A ListRow of `person`, whose department and employee number tell namesakes apart. */
export function PersonRow({ person, note, ...props }) {
  const { name, department, employeeNumber } = person;
  return (
    <ListRow
      leading={<InitialAvatar name={name} />}
      title={name}
      subtitle={joinCaption(department, employeeNumber, note)}
      {...props}
    />
  );
}

/** Names up to one recipient: `陈明` or `陈明等 3 人`. */
export function describeRecipients(t, firstName, count) {
  return count === 1 ? firstName : t('benefits.recipientsWithOthers', { name: firstName, count });
}

export function BatchRow({ batch }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  return (
    <ListRow
      {...OCCASION_ICONS[batch.occasion]}
      title={getGrantTitle(t, batch)}
      subtitle={joinCaption(
        describeRecipients(t, batch.firstEmployeeName, batch.recipientCount),
        formatTimestamp(batch.createdAt),
      )}
      trailing={<AmountWithBadge amountFen={batch.totalFen} badge={getBatchBadge(t, batch)} />}
      onPress={() => openRoute('GrantBatch', { batchId: batch.id })}
    />
  );
}
