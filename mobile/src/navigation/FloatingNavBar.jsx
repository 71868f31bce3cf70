import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { CountBadge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStyleHook, RADII, SPACING, useTheme } from '../theme';
import { NAV_BAR_HEIGHT, useOpenRoute } from './routes';

const useNoBadge = () => 0;

function NavItem({ route, isActive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const { labelKey = route.titleKey, useBadgeCount = useNoBadge } = route.tab;
  const count = useBadgeCount();
  const label = t(labelKey);
  const tone = isActive ? 'accent' : 'tertiary';
  return (
    <Touchable
      role="tab"
      aria-label={count ? t('navigation.unread', { label, count }) : label}
      aria-selected={isActive}
      haptic="selection"
      style={[styles.item, isActive && styles.activeItem]}
      onPress={() => openRoute(route.name)}
    >
      <View>
        <Icon icon={route.icon} tone={tone} size={22} strokeWidth={isActive ? 2.4 : 2} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <AppText
        variant={isActive ? 'badge' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function FloatingNavBar({ routes, activeName }) {
  const { isDark, colors } = useTheme();
  const styles = useStyles();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <>
      <LinearGradient
        colors={[colors.clearPage, colors.page, colors.page]}
        style={[styles.fade, { height: bottom + NAV_BAR_HEIGHT / 2 }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {Platform.OS === 'ios' ? (
          <BlurView
            intensity={70}
            tint={isDark ? 'dark' : 'extraLight'}
            style={styles.background}
          />
        ) : (
          <View style={[styles.background, styles.opaque]} />
        )}
        {routes.map((route) => (
          <NavItem key={route.name} route={route} isActive={route.name === activeName} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, tints, shadows }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: NAV_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.full,
    boxShadow: shadows.floating,
  },
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: NAV_BAR_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  opaque: { backgroundColor: colors.navBar },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  activeItem: { backgroundColor: tints.accent },
  badge: { position: 'absolute', top: -4, left: 14 },
}));
