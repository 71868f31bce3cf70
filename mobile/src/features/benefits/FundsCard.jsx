import { getAvailableFen } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../components/AmountText';
import { HeroCard } from '../../components/HeroCard';

/** What `company` can still grant. Other props go to the HeroCard. */
export function FundsCard({ company, ...props }) {
  const { t } = useTranslation();
  return (
    <HeroCard label={t('benefits.funds.available')} {...props}>
      <AmountText amountFen={getAvailableFen(company)} variant="display" tone="onHero" />
    </HeroCard>
  );
}
