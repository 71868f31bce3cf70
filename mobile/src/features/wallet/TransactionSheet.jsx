import { useTranslation } from 'react-i18next';

import { describeTransaction } from './appearance';
import { ReferenceRow } from './ReferenceRow';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';

/** The facts of a payment or a merchant refund. */
export function TransactionDetails({ transaction }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const formatAmount = useFormatAmount();
  const { record: payment } = useRecord('WalletTxn', transaction.paymentId);
  const { category, at, refundedFen, transactionId } = transaction;
  return (
    <DetailPanel>
      <DetailRow label={t('wallet.details.category')} value={t(`wallet.categories.${category}`)} />
      <DetailRow label={t('wallet.details.time')} value={formatTimestamp(at)} />
      {refundedFen > 0 && (
        <DetailRow label={t('wallet.details.refunded')} value={formatAmount(refundedFen)} />
      )}
      {payment && (
        <DetailRow
          label={t('wallet.details.originalPayment')}
          note={formatTimestamp(payment.at)}
          value={formatAmount(-payment.amountFen)}
        />
      )}
      <ReferenceRow reference={transactionId} />
    </DetailPanel>
  );
}

function BenefitDetails({ transaction, companyName }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const formatAmount = useFormatAmount();
  const { record: grant } = useRecord('BenefitGrant', transaction.grantId);
  const { occasion, at } = transaction;
  return (
    <DetailPanel>
      <DetailRow label={t('wallet.details.company')} value={companyName} />
      <DetailRow label={t('wallet.details.occasion')} value={t(`wallet.occasions.${occasion}`)} />
      <DetailRow label={t('wallet.details.time')} value={formatTimestamp(at)} />
      {grant?.status === 'sent' && (
        <DetailRow
          label={t('wallet.details.unspent')}
          value={formatAmount(grant.amountFen - grant.spentFen)}
        />
      )}
      {grant?.status === 'refunded' && (
        <DetailRow label={t('wallet.details.status')} value={t('wallet.details.takenBack')} />
      )}
    </DetailPanel>
  );
}

/** The details of a WalletTxn. It is closed while `transaction` is undefined. */
export function TransactionSheet({ transaction, companyName, onClose }) {
  const { t } = useTranslation();
  const { icon, hue, title } = transaction ? describeTransaction(t, transaction) : {};
  return (
    <Sheet isOpen={Boolean(transaction)} title={title} onClose={onClose}>
      {transaction && (
        <>
          <Column gap="sm" align="center">
            <IconTile icon={icon} hue={hue} size={56} isRound />
            <AmountText amountFen={transaction.amountFen} variant="display" hasPlusSign />
          </Column>
          {transaction.group === 'benefit' ? (
            <BenefitDetails transaction={transaction} companyName={companyName} />
          ) : (
            <TransactionDetails transaction={transaction} />
          )}
          <Footnote>{t(`wallet.details.notes.${transaction.kind}`)}</Footnote>
        </>
      )}
    </Sheet>
  );
}
