import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconHeading } from './IconHeading';
import { TransactionDetails } from './TransactionSheet';
import { usePartnerRefresh } from './use-partner-page';
import { useLastHandoff } from './use-payment';
import { useWallets } from './use-wallets';
import { useFormatAmount } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useRecords } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';
import { playHaptic } from '../../theme/haptics';

const UNCONFIRMED_OUTCOMES = {
  paid: { key: 'waiting', icon: Hourglass, hue: 'warning' },
  cancelled: { key: 'cancelled', icon: X, hue: 'neutral' },
};
const UNKNOWN_OUTCOME = { key: 'unknown', icon: ScanLine, hue: 'neutral' };

function ConfirmedPayment({ payment }) {
  const { t } = useTranslation();
  useEffect(() => playHaptic('success'), []);
  return (
    <>
      <IconHeading
        icon={Check}
        hue="success"
        title={t('wallet.payment.paid')}
        amountFen={-payment.amountFen}
        message={payment.merchant}
      />
      <TransactionDetails transaction={payment} />
    </>
  );
}

function UnconfirmedPayment({ result }) {
  const { t } = useTranslation();
  const { key, icon, hue } = UNCONFIRMED_OUTCOMES[result] ?? UNKNOWN_OUTCOME;
  return (
    <IconHeading
      icon={icon}
      hue={hue}
      title={t(`wallet.payment.${key}.title`)}
      message={t(`wallet.payment.${key}.message`)}
    />
  );
}

/** Shows the payment of the last hand-off. The `result` parameter is the partner page's hint. */
export function PaymentResultScreen({ route }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const openRoute = useOpenRoute();
  const result = route.params?.result;
  const { value: handoff, isLoading: isHandoffLoading } = useLastHandoff();
  const wallet = useWallets().records.find(({ id }) => id === handoff?.walletId);
  const payments = useRecords(
    handoff && {
      collection: 'WalletTxn',
      filters: [
        ['employeeId', '==', handoff.walletId],
        ['handoffId', '==', handoff.handoffId],
      ],
    },
  );
  const [payment] = payments.records;
  const isLoading = isHandoffLoading || payments.isLoading;
  const isWaiting = Boolean(handoff) && !isLoading && !payment && result !== 'cancelled';
  usePartnerRefresh({ walletId: handoff?.walletId }, isWaiting);

  return (
    <Page footer={<Button label={t('common.done')} onPress={() => openRoute('Wallet')} />}>
      <QueryView query={{ ...payments, isLoading }}>
        {() =>
          payment ? <ConfirmedPayment payment={payment} /> : <UnconfirmedPayment result={result} />
        }
      </QueryView>
      {wallet && (
        <DetailPanel>
          <DetailRow
            label={t('wallet.payment.balance')}
            note={wallet.companyName}
            value={formatAmount(wallet.balanceFen)}
          />
        </DetailPanel>
      )}
    </Page>
  );
}
