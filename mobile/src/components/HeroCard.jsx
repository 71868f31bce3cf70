import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { createStyleHook, RADII, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

/** The violet gradient with its corner disc. */
export function BrandGradient({ style, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, style]}
    >
      <View style={styles.disc} />
      {children}
    </LinearGradient>
  );
}

/**
 * A screen's main figure. `children` use the tone `onHero`. `stats` are `[{ label, value }]` with
 * text values, and `footer` comes last.
 */
export function HeroCard({ label, caption, stats, footer, children }) {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <BrandGradient style={styles.card}>
        <AppText variant="small" tone="onHeroMuted">
          {label}
        </AppText>
        {children}
        {caption && (
          <AppText variant="small" tone="onHeroMuted">
            {caption}
          </AppText>
        )}
        {stats && (
          <Row gap="sm" align="stretch" isWrapping style={styles.section}>
            {stats.map((stat) => (
              <View key={stat.label} accessible style={styles.stat}>
                <AppText variant="caption" tone="onHero">
                  {stat.label}
                </AppText>
                <AppText variant="strong" tone="onHero">
                  {stat.value}
                </AppText>
              </View>
            ))}
          </Row>
        )}
        {footer && <View style={styles.section}>{footer}</View>}
      </BrandGradient>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  gradient: { overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: -130,
    right: -110,
    width: 220,
    height: 220,
    borderRadius: RADII.full,
    backgroundColor: colors.heroInset,
  },
  shadow: { borderRadius: RADII.card, boxShadow: shadows.hero },
  card: { borderRadius: RADII.card, padding: 20, gap: SPACING.xs },
  section: { marginTop: SPACING.sm },
  stat: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.heroInset,
  },
}));
