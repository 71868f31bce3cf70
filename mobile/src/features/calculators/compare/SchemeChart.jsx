import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useFormatAmount } from '../../../components/AmountText';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { useFormat } from '../../../i18n/use-format';
import { SPACING, useTheme } from '../../../theme';

const HUES_BY_SCHEME = { employee: 'accent', resident: 'info', rural: 'teal' };
const BAR_HEIGHT = 12;
const MIN_BAR_PERCENT = 3;

/** One measure of the three schemes, on its own scale. */
function BarGroup({ title, schemes, getValue, formatValue }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const highestValue = Math.max(...schemes.map(getValue));
  const bars = schemes.map((scheme) => ({
    kind: scheme.kind,
    name: t(`calculators.compare.names.${scheme.kind}`),
    text: formatValue(getValue(scheme)),
    percent: Math.max(MIN_BAR_PERCENT, (100 * getValue(scheme)) / highestValue),
  }));
  const description = `${title}: ${bars.map(({ name, text }) => `${name} ${text}`).join(', ')}`;
  return (
    <Column gap="xxs" accessible role="img" aria-label={description}>
      <AppText variant="label" tone="secondary">
        {title}
      </AppText>
      {bars.map(({ kind, name, text, percent }) => (
        <Row key={kind} gap="sm">
          <AppText variant="caption" tone="tertiary" style={styles.side}>
            {name}
          </AppText>
          <View style={styles.bar}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width={`${percent}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={colors[HUES_BY_SCHEME[kind]]}
              />
            </Svg>
          </View>
          <AppText variant="label" align="right" style={styles.side}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

export function SchemeChart({ schemes }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const formatRounded = (amountFen) => formatAmount(amountFen, { decimals: 'never' });
  const measures = [
    { name: 'cost', getValue: (scheme) => scheme.monthlyCostFen, formatValue: formatRounded },
    { name: 'pension', getValue: (scheme) => scheme.pensionFen, formatValue: formatRounded },
    {
      name: 'reimbursement',
      getValue: (scheme) => scheme.reimbursementRate,
      formatValue: formatPercent,
    },
  ];
  return measures.map(({ name, ...measure }) => (
    <BarGroup
      key={name}
      title={t(`calculators.compare.measures.${name}`)}
      schemes={schemes}
      {...measure}
    />
  ));
}

const styles = StyleSheet.create({
  side: { minWidth: 58 },
  bar: { flex: 1, paddingVertical: SPACING.xs },
});
