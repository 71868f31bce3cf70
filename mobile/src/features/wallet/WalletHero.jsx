import { sumBy, toChinaDay } from '@xincheng/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { getGrantTitle } from './appearance';
import { usePayment } from './use-payment';
import { useTransactions, useWallets } from './use-wallets';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Layout';
import { LoadingRows } from '../../components/QueryView';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

function BalanceCard({ label, balanceFen, caption, payButtonProps }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const openWallet = () => openRoute('Wallet');
  // Screen readers skip the outer control, which would hide the button; they have the Wallet tab.
  return (
    <Touchable role="none" accessible={false} onPress={openWallet}>
      <HeroCard label={label} caption={caption}>
        <Row gap="sm" justify="space-between" isWrapping>
          <AmountText amountFen={balanceFen} variant="display" tone="onHero" />
          <Button
            label={t('wallet.hero.pay')}
            icon={ScanLine}
            variant="onHero"
            onPress={openWallet}
            {...payButtonProps}
          />
        </Row>
      </HeroCard>
    </Touchable>
  );
}

function SingleWalletCard({ wallet }) {
  const { t } = useTranslation();
  const { formatShortDay } = useFormat();
  const formatAmount = useFormatAmount();
  const { startPayment, canPay, isOpening } = usePayment(wallet);
  const [lastBenefit] = useTransactions(wallet.id, 'benefit', 1).records;
  const caption =
    lastBenefit?.kind === 'grant'
      ? t('wallet.hero.lastGrant', {
          day: formatShortDay(toChinaDay(lastBenefit.at)),
          amount: formatAmount(lastBenefit.amountFen),
          name: getGrantTitle(t, lastBenefit),
        })
      : t('wallet.terms');
  return (
    <BalanceCard
      label={t('wallet.hero.balanceAt', { company: wallet.companyName })}
      balanceFen={wallet.balanceFen}
      caption={caption}
      payButtonProps={{
        isLoading: isOpening,
        isDisabled: !canPay,
        onPress: () => startPayment('in_store'),
      }}
    />
  );
}

/** The balance card of Home, or `fallback` for a user without a wallet. */
export function WalletHero({ fallback = null }) {
  const { t } = useTranslation();
  const { records: wallets, isLoading } = useWallets();
  if (isLoading) return <LoadingRows rowCount={2} />;
  if (wallets.length === 0) return fallback;
  if (wallets.length === 1) return <SingleWalletCard wallet={wallets[0]} />;
  return (
    <BalanceCard
      label={t('wallet.hero.totalBalance', { count: wallets.length })}
      balanceFen={sumBy(wallets, (wallet) => wallet.balanceFen)}
      caption={wallets.map((wallet) => wallet.companyName).join(' · ')}
    />
  );
}
