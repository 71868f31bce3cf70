import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_SHOWN_COUNT = 99;

export function StatusBadge({ label, hue = 'accent', icon }) {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[hue] }]}>
      {icon && <Icon icon={icon} tone={hue} size={13} />}
      <AppText variant="badge" tone={hue} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** An unread count. It renders nothing for 0. */
export function CountBadge({ count, style }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }, style]}>
      <AppText variant="badge" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.full,
  },
});
