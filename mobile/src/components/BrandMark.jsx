import { Image, View } from 'react-native';

import mark from '../../assets/mark.png';
import { useTheme } from '../theme';

/** The app's logo on its violet tile, or on a translucent one when `isOnHero`. */
export function BrandMark({ size, isOnHero = false }) {
  const { colors } = useTheme();
  const backgroundColor = isOnHero ? colors.heroInset : colors.heroStart;
  return (
    <View aria-hidden style={{ borderRadius: size * 0.28, backgroundColor }}>
      <Image source={mark} style={{ width: size, height: size }} />
    </View>
  );
}
