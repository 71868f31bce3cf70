import { Text } from 'react-native';

import { TYPOGRAPHY, useTheme } from '../theme';

export const MAX_FONT_SCALE = 1.6;

/** All text. `variant` is a key of TYPOGRAPHY, and `tone` is a key of the theme's colors. */
export function AppText({ variant = 'body', tone = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[tone], textAlign: align }, style]}
      {...props}
    />
  );
}
