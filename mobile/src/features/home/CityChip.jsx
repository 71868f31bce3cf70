import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { CitySheet, useLocateCity } from '../../components/fields/CityField';
import { useProfile, useUpdateProfile } from '../../data/use-profile';
import { useFormat } from '../../i18n/use-format';

/** The user's city. Without one it asks for the location, and opens the picker if that fails. */
export function CityChip() {
  const { t } = useTranslation();
  const { formatCity } = useFormat();
  const { cityCode } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveCity = (nextCityCode) => updateProfile({ cityCode: nextCityCode });
  const locate = useLocateCity({ onSuccess: saveCity, onError: () => setIsPickerOpen(true) });
  const prompt = locate.isPending ? t('home.locating') : t('home.chooseCity');
  return (
    <>
      <Chip
        icon={MapPin}
        label={cityCode ? formatCity(cityCode) : prompt}
        isDisabled={locate.isPending}
        onPress={() => (cityCode ? setIsPickerOpen(true) : locate.mutate())}
      />
      <CitySheet
        isOpen={isPickerOpen}
        value={cityCode}
        locationError={cityCode ? null : locate.error}
        onChange={saveCity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
