import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatAmount } from '../../../components/AmountText';
import { AppText } from '../../../components/AppText';
import { SelectField } from '../../../components/fields/PickerField';
import { Column, Row } from '../../../components/Layout';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useFormat } from '../../../i18n/use-format';
import { createStyleHook } from '../../../theme';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

/** The tax of each month as bars. The month picker below them is their text equivalent. */
export function MonthlyTaxChart({ months, selectedMonth, onSelect }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const styles = useStyles();
  const paidMonths = months.filter((month) => month.contributions);
  const highestTaxFen = Math.max(1, ...months.map((month) => month.taxFen));
  const firstRise = paidMonths.find(
    ({ withholding }) => withholding.bracket.rate > paidMonths[0].withholding.bracket.rate,
  );
  const riseText =
    firstRise &&
    t('calculators.salary.rateRises', {
      month: t(`format.monthNames.${firstRise.month}`),
      rate: formatPercent(firstRise.withholding.bracket.rate),
    });
  return (
    <SurfaceCard
      title={t('calculators.salary.monthlyTax')}
      accessory={
        <AppText variant="caption" tone="tertiary">
          {riseText}
        </AppText>
      }
    >
      <Row gap="none" align="flex-end" aria-hidden>
        {months.map(({ month, taxFen }) => (
          <Column key={month} gap="xs" align="center" isFlexible>
            <View style={styles.barArea}>
              <View
                style={[
                  styles.bar,
                  month === selectedMonth && styles.selectedBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * taxFen) / highestTaxFen) },
                ]}
              />
            </View>
            <AppText
              variant="caption"
              tone={month === selectedMonth ? 'accent' : 'tertiary'}
              maxFontSizeMultiplier={1.2}
            >
              {month}
            </AppText>
          </Column>
        ))}
      </Row>
      <SelectField
        label={t('calculators.salary.shownMonth')}
        options={paidMonths.map(({ month, netFen, taxFen }) => ({
          value: month,
          label: t(`format.monthNames.${month}`),
          description: t('calculators.salary.monthSummary', {
            net: formatAmount(netFen),
            tax: formatAmount(taxFen),
          }),
        }))}
        value={selectedMonth}
        onChange={onSelect}
      />
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  barArea: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: 15, borderRadius: 6, backgroundColor: colors.muted },
  selectedBar: { backgroundColor: colors.accent },
}));
