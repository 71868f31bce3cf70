import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from './tokens';

export * from './tokens';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives `getStyles(theme)` as a style sheet for the current theme. */
export function createStyleHook(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
