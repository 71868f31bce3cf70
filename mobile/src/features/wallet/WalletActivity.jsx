import { splitDay } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { describeTransaction } from './appearance';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { getToday } from '../../data/clock';
import { useFormat } from '../../i18n/use-format';

export function TransactionRow({ transaction, onPress }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const formatAmount = useFormatAmount();
  const { amountFen, at, refundedFen } = transaction;
  const time = formatTimestamp(at);
  return (
    <ListRow
      {...describeTransaction(t, transaction)}
      subtitle={
        refundedFen > 0
          ? t('wallet.activity.refundedPayment', { time, amount: formatAmount(refundedFen) })
          : time
      }
      trailing={
        <AmountText
          amountFen={amountFen}
          tone={amountFen > 0 ? 'accent' : 'text'}
          hasSymbol={false}
          hasPlusSign
        />
      }
      onPress={onPress}
    />
  );
}

/** A month's name and its totals from `Wallet.monthlyTotals`, net of refunds. */
export function MonthHeading({ month, totals = {} }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const formatAmount = useFormatAmount();
  const { receivedFen = 0, returnedFen = 0, spentFen = 0, refundedFen = 0 } = totals;
  const { year, month: monthNumber } = splitDay(month);
  const isThisYear = year === splitDay(getToday()).year;
  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <AppText role="heading" variant="strong">
        {isThisYear ? t(`format.monthNames.${monthNumber}`) : formatMonth(month)}
      </AppText>
      <AppText variant="caption" tone="tertiary">
        {t('wallet.activity.monthTotals', {
          received: formatAmount(receivedFen - returnedFen),
          spent: formatAmount(spentFen - refundedFen),
        })}
      </AppText>
    </Row>
  );
}
