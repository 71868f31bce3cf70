import { StyleSheet, View } from 'react-native';

import { SPACING, useTheme } from '../theme';

/** Children side by side. `gap` is a key of SPACING or `none`. */
export function Row({
  gap = 'md',
  align = 'center',
  justify,
  isWrapping,
  isFlexible,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

/** Children one below the other. `isFlexible` takes the free width of a Row. */
export function Column({ gap = 'md', align, isFlexible, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
});
