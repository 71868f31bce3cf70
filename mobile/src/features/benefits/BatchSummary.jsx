import { useTranslation } from 'react-i18next';

import { getBatchBadge, GRANT_STATUS_HUES } from './grant-status';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { LegendRow, StackedBar } from '../../components/charts/Bars';
import { Column, Row } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

/** Returns `[{ status, hue, count, value }]` of the statuses that `batch` has; `value` is fen. */
export function listBatchParts(batch) {
  return Object.entries(GRANT_STATUS_HUES)
    .map(([status, hue]) => ({
      status,
      hue,
      count: batch[`${status}Count`],
      value: batch[`${status}Fen`],
    }))
    .filter(({ count }) => count > 0);
}

/** A batch's total and its live progress. */
export function BatchSummary({ batch }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const parts = listBatchParts(batch);
  return (
    <SurfaceCard>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="small" tone="tertiary">
            {joinCaption(
              formatTimestamp(batch.createdAt),
              t('benefits.people', { count: batch.recipientCount }),
            )}
          </AppText>
          <StatusBadge {...getBatchBadge(t, batch)} />
        </Row>
        <AmountText amountFen={batch.totalFen} variant="display" />
      </Column>
      <StackedBar segments={parts} />
      <Column gap="sm" aria-live="polite">
        {parts.map(({ status, hue, count, value }) => (
          <LegendRow
            key={status}
            hue={hue}
            label={t(`benefits.statuses.${status}`)}
            note={t('benefits.people', { count })}
          >
            <AmountText amountFen={value} variant="label" hasSymbol={false} />
          </LegendRow>
        ))}
      </Column>
    </SurfaceCard>
  );
}
