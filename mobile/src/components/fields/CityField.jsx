import { useMutation } from '@tanstack/react-query';
import { AppError, findNearestCity, searchCities } from '@xincheng/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/context';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { EmptyView } from '../QueryView';
import { Sheet } from '../Sheet';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';

/** Returns a mutation that resolves to the code of the city where the device is. */
export function useLocateCity(options) {
  const { location } = useServices();
  async function locateCity() {
    const city = findNearestCity(await location.getCoordinates());
    if (!city) throw new AppError('no_nearby_city', 'No bundled city is within 80 km');
    return city.code;
  }
  return useMutation({ mutationFn: locateCity, ...options });
}

function CityChoices({ value, locationError, onChange }) {
  const { t } = useTranslation();
  const { formatCity, formatError } = useFormat();
  const [searchText, setSearchText] = useState('');
  const locate = useLocateCity();
  const cities = searchCities(searchText);
  const error = locate.isIdle ? locationError : locate.error;

  // A callback passed to `mutate` does not run after a reset or after the sheet has unmounted.
  const locateCity = () =>
    locate.mutate(undefined, { onSuccess: (cityCode) => onChange(cityCode) });

  function pickCity(cityCode) {
    locate.reset();
    onChange(cityCode);
  }

  return (
    <>
      <SearchField label={t('city.search')} value={searchText} onChange={setSearchText} />
      {error ? (
        <Notice message={formatError(error)} />
      ) : (
        <Button
          label={t('city.locate')}
          icon={LocateFixed}
          variant="tonal"
          isLoading={locate.isPending}
          onPress={locateCity}
        />
      )}
      <Row gap="none" isWrapping style={{ columnGap: 8 }}>
        {cities.map(({ code }) => (
          <Chip
            key={code}
            label={formatCity(code)}
            isSelected={code === value}
            onPress={() => pickCity(code)}
          />
        ))}
      </Row>
      {cities.length === 0 && (
        <EmptyView icon={SearchX} title={t('city.noMatch')} message={t('city.noMatchHint')} />
      )}
    </>
  );
}

/** The city picker. `locationError` says why it opened instead of using the device's location. */
export function CitySheet({ isOpen, value, locationError, onChange, onClose }) {
  const { t } = useTranslation();
  function selectCity(cityCode) {
    onChange(cityCode);
    onClose();
  }
  return (
    <Sheet isOpen={isOpen} title={t('city.choose')} onClose={onClose}>
      <CityChoices value={value} locationError={locationError} onChange={selectCity} />
    </Sheet>
  );
}

export function CityField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const { formatCity } = useFormat();
  return (
    <PickerField label={t('city.label')} text={value && formatCity(value)} {...props}>
      {({ isOpen, close }) => (
        <CitySheet isOpen={isOpen} value={value} onChange={onChange} onClose={close} />
      )}
    </PickerField>
  );
}
