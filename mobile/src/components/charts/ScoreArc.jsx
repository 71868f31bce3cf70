import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';
import { AppText } from '../AppText';

const SIZES = {
  large: { diameter: 148, strokeWidth: 10, variant: 'display' },
  small: { diameter: 52, strokeWidth: 5, variant: 'strong' },
};

/** Returns the hue of a score from 0 to 100, with bands at 40 and 70. */
export function getScoreHue(score) {
  if (score >= 70) return 'success';
  return score >= 40 ? 'accent' : 'warning';
}

/** A score from 0 to 100 as an arc. `caption` names its band, in the `large` size only. */
export function ScoreArc({ score, caption, size = 'large', hue = getScoreHue(score) }) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { diameter, strokeWidth, variant } = SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={[t('common.score', { score }), caption].filter(Boolean).join(', ')}
      style={[styles.container, { width: diameter, height: diameter }]}
    >
      <View style={styles.arc}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={tints[hue]} />
          {score > 0 && (
            <Circle
              {...circle}
              stroke={colors[hue]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <AppText variant={variant} maxFontSizeMultiplier={1.1}>
        {score}
      </AppText>
      {size === 'large' && Boolean(caption) && (
        <AppText variant="label" tone={hue} maxFontSizeMultiplier={1.1}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
