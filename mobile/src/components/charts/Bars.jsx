import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Layout';

/** Parts of a whole: `segments` are `[{ hue, value }]`. LegendRows are its text equivalent. */
export function StackedBar({ segments }) {
  const { colors } = useTheme();
  const shownSegments = segments.filter((segment) => segment.value > 0);
  const total = shownSegments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <View aria-hidden style={[styles.stack, total === 0 && { backgroundColor: colors.inset }]}>
      {shownSegments.map(({ hue, value }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flexGrow: (100 * value) / total, backgroundColor: colors[hue] },
          ]}
        />
      ))}
    </View>
  );
}

/** A colored dot, a label with an optional `note`, and `children` as the value. */
export function LegendRow({ hue, label, note, children }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" accessible>
      <View style={[styles.dot, { backgroundColor: colors[hue] }]} />
      <AppText variant="small" style={styles.label}>
        {label}
        {Boolean(note) && <AppText variant="caption" tone="tertiary">{`  ${note}`}</AppText>}
      </AppText>
      {children}
    </Row>
  );
}

/** A bar filled to `fraction`, from 0 to 1. `hue` is a key of the theme's colors. */
export function MeterBar({ fraction, hue = 'accent', style }) {
  const { colors } = useTheme();
  const width = `${Math.min(1, Math.max(0, fraction)) * 100}%`;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.inset }, style]}>
      <View style={[styles.fill, { width, backgroundColor: colors[hue] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { height: 12, flexDirection: 'row', gap: 3, borderRadius: RADII.full },
  segment: { minWidth: SPACING.xs, borderRadius: RADII.full },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  label: { flex: 1 },
  track: { height: 10, borderRadius: RADII.full },
  fill: { height: '100%', borderRadius: RADII.full },
});
