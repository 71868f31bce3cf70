import { View } from 'react-native';

import { RADII, useTheme } from '../theme';
import { AppText } from './AppText';

/** A Lucide icon in a theme color. */
export function Icon({ icon: Glyph, tone = 'tertiary', size = 20, strokeWidth }) {
  const { colors } = useTheme();
  return <Glyph color={colors[tone]} size={size} strokeWidth={strokeWidth} aria-hidden />;
}

function TintedShape({ hue, size, isRound, children }) {
  const { tints } = useTheme();
  const style = {
    width: size,
    height: size,
    borderRadius: isRound ? RADII.full : size * 0.36,
    backgroundColor: tints[hue],
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View aria-hidden style={style}>
      {children}
    </View>
  );
}

export function IconTile({ icon, hue = 'accent', size = 44, isRound = false }) {
  return (
    <TintedShape hue={hue} size={size} isRound={isRound}>
      <Icon icon={icon} tone={hue} size={size / 2} />
    </TintedShape>
  );
}

/** The first character of `name` in a disc. */
export function InitialAvatar({ name, hue = 'accent', size = 44 }) {
  const [initial = ''] = name.trim();
  return (
    <TintedShape hue={hue} size={size} isRound>
      <AppText variant={size > 56 ? 'largeTitle' : 'strong'} tone={hue} maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </AppText>
    </TintedShape>
  );
}
