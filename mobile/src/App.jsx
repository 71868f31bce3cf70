import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { SnackbarProvider } from './components/Snackbar';
import { PreferencesProvider, usePreferences } from './data/PreferencesProvider';
import { FEATURES } from './feature-list';
import { createI18n, resolveLanguage } from './i18n/create-i18n';
import { ServicesContext } from './services/context';
import { SessionGate } from './SessionGate';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

function AppearanceProvider({ children }) {
  const preferences = usePreferences();
  const systemScheme = useColorScheme();
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const language = resolveLanguage(preferences.language);
  const [i18n] = useState(() => createI18n({ features: FEATURES, language }));

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </I18nextProvider>
    </ThemeContext>
  );
}

/** The app. `services` are the entry point's adapters; `children` render above every screen. */
export function App({ services, children }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <AppearanceProvider>
                <ErrorBoundary>
                  <SnackbarProvider>
                    <SessionGate />
                  </SnackbarProvider>
                </ErrorBoundary>
                {children}
              </AppearanceProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
