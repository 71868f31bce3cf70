import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText, useFormatAmount } from '../../../components/AmountText';
import { AppText } from '../../../components/AppText';
import { LegendRow, MeterBar, StackedBar } from '../../../components/charts/Bars';
import { Column, Row } from '../../../components/Layout';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useFormat } from '../../../i18n/use-format';

export function IncomeBreakdown({ result: { estimate, transitional, gapFen, flexibleCost } }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const formatAmount = useFormatAmount();
  const { basicPensionFen, accountPensionFen, divisorMonths } = estimate.benefit;
  const pensionParts = [
    {
      hue: 'accent',
      label: t('calculators.pension.basic'),
      note: t('calculators.pension.paidFor', {
        duration: formatDuration(estimate.contributionMonths),
      }),
      value: basicPensionFen,
    },
    {
      hue: 'info',
      label: t('calculators.pension.account'),
      note: t('calculators.pension.dividedBy', { divisor: divisorMonths }),
      value: accountPensionFen,
    },
    transitional && {
      hue: 'teal',
      label: t('calculators.pension.transitional'),
      note: t('calculators.pension.approximate'),
      value: transitional.amountFen,
    },
  ];
  const parts = [
    ...(estimate.missingMonths > 0 ? [] : pensionParts.filter(Boolean)),
    { hue: 'pink', label: t('calculators.pension.gap'), value: gapFen },
  ];
  return (
    <SurfaceCard title={t('calculators.pension.income')}>
      <StackedBar segments={parts} />
      {parts.map(({ value, ...part }) => (
        <LegendRow key={part.hue} {...part}>
          <AmountText amountFen={value} variant="label" decimals="never" hasSymbol={false} />
        </LegendRow>
      ))}
      {flexibleCost && (
        <AppText variant="caption" tone="tertiary">
          {t('calculators.pension.flexibleCost', { amount: formatAmount(flexibleCost.totalFen) })}
        </AppText>
      )}
    </SurfaceCard>
  );
}

export function RetirementAgeComparison({ options }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const highestFen = Math.max(1, ...options.map((option) => option.pensionFen));
  return (
    <SurfaceCard title={t('calculators.pension.comparison')}>
      {options.map(({ kind, ageMonths, pensionFen, missingMonths }) => (
        <Row key={kind} gap="sm" accessible>
          <AppText variant="caption" tone="tertiary" style={styles.side}>
            {formatAge(ageMonths)}
          </AppText>
          <MeterBar
            fraction={pensionFen / highestFen}
            hue={kind === 'statutory' ? 'accent' : 'muted'}
            style={styles.bar}
          />
          <Column align="flex-end" style={styles.side}>
            {missingMonths > 0 ? (
              <AppText variant="badge" tone="warning">
                {t('calculators.pension.tooFewYears')}
              </AppText>
            ) : (
              <AmountText amountFen={pensionFen} variant="label" decimals="never" />
            )}
          </Column>
        </Row>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: 68 },
  bar: { flex: 1 },
});
