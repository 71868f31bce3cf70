import { RETIREMENT_SAVING_YEARS } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { useFormatAmount, useFormatPrice } from '../../../components/AmountText';
import { DetailPanel, DetailRow } from '../../../components/ListRow';
import { useFormat } from '../../../i18n/use-format';
import { AmountRow } from '../AmountRow';
import { CollapsibleCard } from '../CollapsibleCard';

export function PensionExplanation({ input, result }) {
  const { t } = useTranslation();
  const { formatAge, formatDuration, formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const formatPrice = useFormatPrice();
  const { estimate, transitional, pensionBase, monthlySavingFen } = result;
  const { benefit } = estimate;
  const values = {
    base: formatAmount(result.baseFen, { decimals: 'auto' }),
    averageWage: formatPrice(result.averageWageFen),
    pensionBase: formatPrice(pensionBase.monthlyFen),
    basePeriod: pensionBase.period,
    index: Number(benefit.wageIndex.toFixed(4)),
    duration: formatDuration(estimate.contributionMonths),
    balance: formatAmount(input.accountBalanceFen, { decimals: 'auto' }),
    deposit: formatAmount(result.monthlyDepositFen, { decimals: 'auto' }),
    addedMonths: estimate.addedMonths,
    divisor: benefit.divisorMonths,
    age: formatAge(estimate.ageMonths),
    savingYears: RETIREMENT_SAVING_YEARS,
    remainingMonths: result.retirement.remainingMonths,
  };
  const describeLine = (name, extraValues) => ({
    label: t(`calculators.pension.lines.${name}.label`),
    note: t(`calculators.pension.lines.${name}.note`, { ...values, ...extraValues }),
  });
  return (
    <CollapsibleCard title={t('calculators.explanation')}>
      <DetailPanel>
        <DetailRow {...describeLine('index')} value={String(values.index)} />
        <AmountRow {...describeLine('basic')} amountFen={benefit.basicPensionFen} />
        <AmountRow {...describeLine('balance')} amountFen={estimate.balanceFen} />
        <AmountRow {...describeLine('account')} amountFen={benefit.accountPensionFen} />
        {transitional && (
          <AmountRow
            {...describeLine('transitional', {
              earlyDuration: formatDuration(transitional.months),
              coefficient: formatPercent(transitional.coefficient),
            })}
            amountFen={transitional.amountFen}
          />
        )}
        <AmountRow {...describeLine('lumpSum')} amountFen={result.lumpSumFen} />
        {monthlySavingFen !== null && (
          <AmountRow {...describeLine('saving')} amountFen={monthlySavingFen} />
        )}
      </DetailPanel>
    </CollapsibleCard>
  );
}
