import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useFormat } from '../../../i18n/use-format';
import { createStyleHook, RADII } from '../../../theme';

function WindowStop({ option, isFirst, isLast }) {
  const { t } = useTranslation();
  const { formatAge, formatMonth, formatDuration } = useFormat();
  const styles = useStyles();
  return (
    <Column gap="xs" align="center" isFlexible accessible>
      <AppText variant="caption" tone="tertiary">
        {t(`calculators.retirement.options.${option.kind}`)}
      </AppText>
      <Row gap="none" style={styles.rail}>
        <View style={[styles.line, isFirst && styles.hiddenLine]} />
        <View style={[styles.dot, option.kind === 'statutory' && styles.statutoryDot]} />
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </Row>
      <AppText variant="label" align="center">
        {formatAge(option.ageMonths)}
      </AppText>
      <AppText variant="caption" tone="tertiary" align="center">
        {formatMonth(option.date)}
      </AppText>
      {option.missingMonths > 0 && (
        <AppText variant="badge" tone="warning" align="center">
          {t('calculators.retirement.short', { missing: formatDuration(option.missingMonths) })}
        </AppText>
      )}
    </Column>
  );
}

/** The earliest, statutory and latest retirement dates on a rail. */
export function RetirementWindow({ options }) {
  const { t } = useTranslation();
  const hasLatest = options.at(-1).kind === 'latest';
  return (
    <SurfaceCard title={t('calculators.retirement.window')}>
      <Row gap="none" align="flex-start">
        {options.map((option, index) => (
          <WindowStop
            key={option.kind}
            option={option}
            isFirst={index === 0}
            isLast={index === options.length - 1}
          />
        ))}
      </Row>
      <AppText variant="caption" tone="tertiary">
        {hasLatest
          ? t('calculators.retirement.windowHint')
          : t('calculators.retirement.flexibleWindowHint')}
      </AppText>
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  rail: { alignSelf: 'stretch', height: 24 },
  line: { flex: 1, height: 6, backgroundColor: colors.muted },
  hiddenLine: { opacity: 0 },
  dot: {
    width: 16,
    height: 16,
    marginHorizontal: -2,
    zIndex: 1,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  statutoryDot: { width: 22, height: 22, backgroundColor: colors.accent },
}));
