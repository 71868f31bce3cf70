import { Platform, Pressable, TextInput, View } from 'react-native';

import { useFormat } from '../../i18n/use-format';
import { createStyleHook, RADII, SPACING, useTheme } from '../../theme';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../use-announcement';

/** A TextInput in the theme's colors, without a frame. */
export function BareInput({ style, ...props }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.tertiary}
      selectionColor={Platform.OS === 'android' ? colors.muted : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

/**
 * The frame of every field: `label` above `children`, and `error` (a schema's message) or `hint`
 * below. With `buttonLabel` the frame is a button; without, `onPress` focuses the input inside.
 */
export function FieldFrame({
  label,
  error,
  hint,
  counter,
  isFocused,
  buttonLabel,
  onPress,
  children,
}) {
  const styles = useStyles();
  const { formatValidation } = useFormat();
  const Container = buttonLabel ? Touchable : Pressable;
  const accessibilityProps = buttonLabel
    ? { 'aria-label': buttonLabel }
    : { accessible: false, tabIndex: -1 };
  return (
    <Column gap="xs">
      <Container
        onPress={onPress}
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
        {...accessibilityProps}
      >
        <Row gap="sm" justify="space-between">
          <AppText variant="caption" tone="tertiary" style={styles.label}>
            {label}
          </AppText>
          {counter}
        </Row>
        <View style={styles.value}>{children}</View>
      </Container>
      <FieldMessage error={error && formatValidation(error)} hint={hint} />
    </Column>
  );
}

/** The line below a field. `error` is translated text. */
export function FieldMessage({ error, hint }) {
  const styles = useStyles();
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      tone={error ? 'danger' : 'tertiary'}
      style={styles.message}
    >
      {error || hint}
    </AppText>
  );
}

/** Lays fields out side by side at equal widths. */
export function FieldRow({ children }) {
  return (
    <Row gap="sm" align="flex-start">
      {children.filter(Boolean).map((child, index) => (
        <Column key={index} isFlexible>
          {child}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  label: { flexShrink: 1 },
  value: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  message: { paddingHorizontal: SPACING.xs },
}));
