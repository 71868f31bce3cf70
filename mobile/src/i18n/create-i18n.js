import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import en from './locales/en.json';
import zh from './locales/zh.json';

/** Returns `zh` or `en` for the preference `system`, `zh` or `en`. */
export function resolveLanguage(preference) {
  if (preference !== 'system') return preference;
  return getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
}

/** Creates the i18next instance from the shared texts and each feature's `translations`. */
export function createI18n({ features, language }) {
  const i18n = createInstance({
    lng: language,
    fallbackLng: false,
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: ([missingLanguage], namespace, key) =>
      console.error(`Missing ${missingLanguage} translation: ${key}`),
    missingInterpolationHandler: (text, [placeholder]) => {
      console.error(`Missing value for ${placeholder} in translation: ${text}`);
      return '';
    },
  });
  i18n.init();
  for (const translations of [{ zh, en }, ...features.map((feature) => feature.translations)]) {
    for (const [bundleLanguage, bundle] of Object.entries(translations ?? {})) {
      i18n.addResourceBundle(bundleLanguage, 'translation', bundle, true);
    }
  }
  return i18n;
}
