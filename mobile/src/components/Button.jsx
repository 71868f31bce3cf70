import { ActivityIndicator, StyleSheet } from 'react-native';

import { createStyleHook, RADII, SPACING, TOUCH_TARGET, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getButtonColors({ colors, tints }, variant, hue) {
  return {
    filled: { backgroundColor: colors[hue], tone: 'onAccent' },
    tonal: { backgroundColor: tints[hue], tone: hue },
    neutral: { backgroundColor: colors.inset, tone: 'text' },
    onHero: { backgroundColor: colors.onHero, tone: 'heroEnd' },
  }[variant];
}

/** `variant` is `filled` (the main action), `tonal`, `neutral` or `onHero`. */
export function Button({
  label,
  icon,
  variant = 'filled',
  hue = 'accent',
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles();
  const { backgroundColor, tone } = getButtonColors(theme, variant, hue);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      haptic="tap"
      isDisabled={isDisabled || isLoading}
      style={[styles.button, { backgroundColor }, isFlexible && styles.flexible, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={theme.colors[tone]} />}
      {icon && !isLoading && <Icon icon={icon} tone={tone} size={18} />}
      <AppText variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A text link with a full touch target that takes only its line's height in the layout. */
export function TextButton({ label, hue = 'accent', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.textButton, style]} {...props}>
      <AppText variant="label" tone={hue}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** `label` is read by screen readers. `isPlain` leaves out the surface and border. */
export function IconButton({ icon, label, tone = 'text', isPlain = false, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, !isPlain && styles.framed, style]}
      {...props}
    >
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
  textButton: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    marginVertical: -SPACING.md,
  },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  framed: {
    backgroundColor: colors.surface,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
