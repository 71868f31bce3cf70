import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { usePreferences } from '../data/PreferencesProvider';

/** Hides and shows amounts throughout the app. */
export function MaskButton() {
  const { t } = useTranslation();
  const { isAmountMasked, updatePreferences } = usePreferences();
  return (
    <IconButton
      icon={isAmountMasked ? EyeOff : Eye}
      label={isAmountMasked ? t('common.showAmounts') : t('common.hideAmounts')}
      onPress={() => updatePreferences({ isAmountMasked: !isAmountMasked })}
    />
  );
}
