export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { chip: 10, control: 16, card: 24, sheet: 32, full: 999 };
export const TOUCH_TARGET = 44;

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
};

export const MOTION = {
  pressMs: 100,
  sheetOpenMs: 250,
  sheetCloseMs: 180,
  pulseMs: 600,
  spring: { damping: 15, stiffness: 200, mass: 1 },
};

const HERO_COLORS = {
  heroStart: '#7C3AED',
  heroEnd: '#5B21B6',
  heroInset: '#FFFFFF1F',
  onHero: '#FFFFFF',
  onHeroMuted: '#F1EBFF',
};

const SHADOWS = {
  card: '0 2px 8px #8B5CF60D',
  floating: '0 4px 16px #8B5CF61F',
  hero: '0 8px 24px #8B5CF638',
};

/** `tints[hue]` is the background behind an icon or a label of `colors[hue]`. */
function createTheme({ isDark, neutrals, hues, tintAlpha }) {
  const tints = Object.entries(hues).map(([hue, color]) => [hue, color + tintAlpha]);
  return {
    isDark,
    colors: {
      ...neutrals,
      ...hues,
      ...HERO_COLORS,
      transparent: '#00000000',
      clearPage: `${neutrals.page}00`,
    },
    tints: Object.fromEntries(tints),
    shadows: SHADOWS,
  };
}

export const LIGHT_THEME = createTheme({
  isDark: false,
  tintAlpha: '1A',
  neutrals: {
    page: '#FDFBFD',
    surface: '#FFFFFF',
    inset: '#F5F3F8',
    navBar: '#FFFFFFFA',
    text: '#1E293B',
    secondary: '#475569',
    tertiary: '#5F6B80',
    border: '#00000014',
    outline: '#7F899D',
    muted: '#DDD0F8',
    skeleton: '#DDD8E6',
    scrim: '#0F071A80',
    onAccent: '#FFFFFF',
  },
  hues: {
    accent: '#7C3AED',
    success: '#047857',
    danger: '#B91C1C',
    warning: '#92400E',
    info: '#1D4ED8',
    teal: '#0F766E',
    pink: '#BE185D',
    neutral: '#5F6B80',
  },
});

export const DARK_THEME = createTheme({
  isDark: true,
  tintAlpha: '29',
  neutrals: {
    page: '#0F071A',
    surface: '#1A1A2E',
    inset: '#25253D',
    navBar: '#1A1A2EFA',
    text: '#F1F5F9',
    secondary: '#A1AFC4',
    tertiary: '#8F9DB2',
    border: '#FFFFFF24',
    outline: '#6B7690',
    muted: '#4A4275',
    skeleton: '#3A3A58',
    scrim: '#000000B3',
    onAccent: '#0F071A',
  },
  hues: {
    accent: '#A78BFA',
    success: '#34D399',
    danger: '#F87171',
    warning: '#FBBF24',
    info: '#60A5FA',
    teal: '#2DD4BF',
    pink: '#F472B6',
    neutral: '#8F9DB2',
  },
});
