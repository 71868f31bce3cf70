import { useTranslation } from 'react-i18next';

import { AmountText, useFormatAmount } from '../../components/AmountText';
import { HeroCard } from '../../components/HeroCard';
import { DetailRow } from '../../components/ListRow';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';

/** Top-ups or withdrawals with their references. It renders nothing without any. */
function TransferList({ title, transfers }) {
  const { formatTimestamp } = useFormat();
  const formatAmount = useFormatAmount();
  if (transfers.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} variant="strong" />
      <RowGroup>
        {transfers.map(({ at, amountFen, reference }) => (
          <DetailRow
            key={`${at} ${reference}`}
            label={formatTimestamp(at)}
            note={reference}
            value={formatAmount(amountFen)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The way from a month's opening balance to its closing balance. */
export function StatementSummary({ statement }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const movementsFen = {
    topUps: statement.topUpFen,
    grants: -statement.sentFen,
    refunds: statement.refundedFen,
    withdrawals: -statement.withdrawnFen,
  };
  return (
    <>
      <HeroCard
        label={statement.isClosed ? t('benefits.statement.closing') : t('benefits.statement.open')}
        stats={[
          { label: t('benefits.funds.reserved'), value: formatAmount(statement.pendingFen) },
          { label: t('benefits.review.balance'), value: formatAmount(statement.availableFen) },
        ]}
      >
        <AmountText amountFen={statement.closingFen} variant="display" tone="onHero" />
      </HeroCard>
      <RowGroup>
        <DetailRow
          label={t('benefits.statement.opening')}
          value={formatAmount(statement.openingFen)}
        />
        {Object.entries(movementsFen).map(([key, amountFen]) => (
          <DetailRow
            key={key}
            label={t(`benefits.statement.movements.${key}`)}
            value={formatAmount(amountFen, { hasPlusSign: true })}
          />
        ))}
        <DetailRow
          label={t('benefits.statement.closing')}
          value={<AmountText amountFen={statement.closingFen} tone="accent" />}
        />
      </RowGroup>
      <TransferList title={t('benefits.topUp.history')} transfers={statement.topUps} />
      <TransferList title={t('benefits.statement.withdrawals')} transfers={statement.withdrawals} />
    </>
  );
}
