import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { usePreferences } from '../../data/PreferencesProvider';

/** Offers to unmask amounts while they are masked. A guest has no other control for that. */
export function MaskedAmountsNotice() {
  const { t } = useTranslation();
  const { isAmountMasked, updatePreferences } = usePreferences();
  if (!isAmountMasked) return null;
  const showAmounts = () => updatePreferences({ isAmountMasked: false });
  return (
    <Notice
      hue="accent"
      icon={EyeOff}
      message={t('calculators.masked')}
      action={{ label: t('common.showAmounts'), onPress: showAmounts }}
    />
  );
}
