import { useTranslation } from 'react-i18next';

import { ReconciliationSection } from './ReconciliationSection';
import { RelinkSection } from './RelinkSection';
import { useWalletSummary } from './use-wallet-action';
import { WithdrawalSection } from './WithdrawalSection';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { HeroCard } from '../../components/HeroCard';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';

function FundsHero({ summary }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const stats = ['funded', 'reserved', 'granted'].map((name) => ({
    label: t(`staff.wallet.${name}`),
    value: formatAmount(summary[`${name}Fen`], { decimals: 'auto' }),
  }));
  return (
    <HeroCard label={t('staff.wallet.available')} stats={stats}>
      <AmountText amountFen={summary.availableFen} variant="display" tone="onHero" />
    </HeroCard>
  );
}

/** The benefit funds of a company that is assigned to the adviser. */
export function ClientWalletScreen({ route }) {
  const { companyId } = route.params;
  const query = useWalletSummary({ companyId });
  const { data: summary } = query;
  return (
    <Page title={summary?.companyName}>
      <QueryView query={query}>
        {() => (
          <>
            <FundsHero summary={summary} />
            <ReconciliationSection records={summary.records} />
            <WithdrawalSection companyId={companyId} summary={summary} />
            <RelinkSection companyId={companyId} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
