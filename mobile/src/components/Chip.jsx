import { ScrollView, View } from 'react-native';

import { createStyleHook, SPACING, TOUCH_TARGET, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A small action. With `isSelected` true or false it is a filter, tinted only when selected. */
export function Chip({ label, icon, hue = 'accent', isSelected, ...props }) {
  const { colors, tints } = useTheme();
  const styles = useStyles();
  const isTinted = isSelected !== false;
  const tone = isTinted ? hue : 'secondary';
  return (
    <Touchable haptic="selection" aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, { backgroundColor: isTinted ? tints[hue] : colors.inset }]}>
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One choice among `options` (`[{ value, label }]`) as a line of chips that scrolls sideways. */
export function ChipFilter({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(() => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: 17,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
