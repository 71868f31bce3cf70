import { createContext, use, useEffect, useMemo, useState } from 'react';

import { useServices } from '../services/context';

// Preferences belong to the device, not to a user: the sign-in screen follows them too.
const STORAGE_NAME = 'preferences';
const DEFAULT_PREFERENCES = { language: 'system', theme: 'system', isAmountMasked: false };

const PreferencesContext = createContext(DEFAULT_PREFERENCES);

/** Returns `{ language, theme, isAmountMasked, updatePreferences(patch) }`. */
export function usePreferences() {
  return use(PreferencesContext);
}

export function PreferencesProvider({ children }) {
  const { storage } = useServices();
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    storage
      .getItem(STORAGE_NAME)
      .then((json) => setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json) }))
      .catch(() => setPreferences(DEFAULT_PREFERENCES));
  }, [storage]);

  const value = useMemo(() => {
    function updatePreferences(patch) {
      const nextPreferences = { ...preferences, ...patch };
      setPreferences(nextPreferences);
      storage.setItem(STORAGE_NAME, JSON.stringify(nextPreferences));
    }
    return { ...preferences, updatePreferences };
  }, [preferences, storage]);

  return preferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
}
