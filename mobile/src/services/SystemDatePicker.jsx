import DateTimePicker from '@react-native-community/datetimepicker';
import { toLocalDate, toLocalDay } from '@xincheng/domain';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme';

/** The library resets an open dialog whenever its props change, so this renders only once. */
const AndroidDateDialog = memo(
  function DateDialog({ initialDay, onSelect, onClose }) {
    return (
      <DateTimePicker
        mode="date"
        display="spinner"
        value={toLocalDate(initialDay)}
        onValueChange={(event, date) => onSelect(toLocalDay(date))}
        onDismiss={onClose}
      />
    );
  },
  () => true,
);

function AndroidDatePicker({ isOpen, ...props }) {
  return isOpen && <AndroidDateDialog {...props} />;
}

function IosDateWheel({ initialDay, onSelect }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => toLocalDate(initialDay));
  return (
    <>
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        value={date}
        onValueChange={(event, nextDate) => setDate(nextDate)}
      />
      <Button label={t('common.done')} onPress={() => onSelect(toLocalDay(date))} />
    </>
  );
}

function IosDatePicker({ isOpen, title, initialDay, onSelect, onClose }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <IosDateWheel initialDay={initialDay} onSelect={onSelect} />
    </Sheet>
  );
}

/** The platform's date wheels. Props: `isOpen`, `title`, `initialDay`, `onSelect(day)`, `onClose`. */
export const SystemDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
