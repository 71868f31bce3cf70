import { ONLINE_PAYMENT_CATEGORIES, sumAmounts } from '@xincheng/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from './appearance';
import { usePayment } from './use-payment';
import { useHasLeftCompany, usePendingGrants } from './use-wallets';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { TileRow } from '../../components/TileRow';

function WalletNotices({ wallet }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const pendingFen = sumAmounts(usePendingGrants(wallet.id));
  const hasLeft = useHasLeftCompany(wallet.id);
  return (
    <>
      {pendingFen > 0 && (
        <Notice
          hue="warning"
          icon={Hourglass}
          title={t('wallet.pending.title', { amount: formatAmount(pendingFen) })}
          message={t('wallet.pending.message')}
        />
      )}
      {hasLeft && (
        <Notice
          title={t('wallet.left.title', { company: wallet.companyName })}
          message={t('wallet.left.message')}
        />
      )}
    </>
  );
}

/** A wallet's balance, its notices and the ways to pay with it. */
export function WalletSummary({ wallet }) {
  const { t } = useTranslation();
  const { startPayment, canPay, isOpening } = usePayment(wallet);
  const tiles = ONLINE_PAYMENT_CATEGORIES.map((category) => ({
    ...CATEGORY_ICONS[category],
    label: t(`wallet.categories.${category}`),
    isDisabled: !canPay,
    onPress: () => startPayment(category),
  }));
  return (
    <>
      <HeroCard
        label={t('wallet.balanceAt', { company: wallet.companyName })}
        caption={wallet.balanceFen > 0 ? t('wallet.terms') : t('wallet.zeroBalance')}
        footer={
          <Button
            label={t('wallet.payInStore')}
            icon={ScanLine}
            variant="onHero"
            isLoading={isOpening}
            isDisabled={!canPay}
            onPress={() => startPayment('in_store')}
          />
        }
      >
        <AmountText amountFen={wallet.balanceFen} variant="display" tone="onHero" />
      </HeroCard>
      <WalletNotices wallet={wallet} />
      <TileRow tiles={tiles} />
    </>
  );
}
