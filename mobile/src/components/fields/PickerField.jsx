import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getToday } from '../../data/clock';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/context';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { ChoiceList } from './ChoiceList';
import { FieldFrame } from './FieldFrame';

/**
 * A field that shows `text` and opens a picker: `children({ isOpen, close })`. With `onClear`, a
 * filled field has a clear button, which needs the full width of a card.
 */
export function PickerField({ label, text, placeholder, error, hint, onBlur, onClear, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shownText = text || placeholder || t('common.choose');

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closePicker() {
    setIsOpen(false);
    onBlur?.();
  }

  return (
    <View>
      <FieldFrame
        {...{ label, error, hint }}
        buttonLabel={`${label}, ${shownText}`}
        isFocused={isOpen}
        onPress={openPicker}
      >
        <AppText
          variant={text ? 'strong' : 'body'}
          tone={text ? 'text' : 'tertiary'}
          style={{ flex: 1 }}
        >
          {shownText}
        </AppText>
        {!text && <Icon icon={ChevronDown} size={16} />}
      </FieldFrame>
      {Boolean(text && onClear) && (
        <IconButton
          icon={X}
          label={t('common.clearField', { label })}
          tone="tertiary"
          isPlain
          style={styles.clearButton}
          onPress={onClear}
        />
      )}
      {children({ isOpen, close: closePicker })}
    </View>
  );
}

/** One choice among `options`, each `{ value, label, description }`, from a sheet. */
export function SelectField({ options, value, onChange, ...props }) {
  const text = options.find((option) => option.value === value)?.label;
  return (
    <PickerField text={text} {...props}>
      {({ isOpen, close }) => (
        <Sheet isOpen={isOpen} title={props.label} onClose={close}>
          <ChoiceList
            options={options}
            value={value}
            onChange={(nextValue) => {
              onChange(nextValue);
              close();
            }}
          />
        </Sheet>
      )}
    </PickerField>
  );
}

/**
 * A day as `YYYY-MM-DD`. An empty field's picker opens on `initialDay`, by default today.
 * `isClearable` lets the user set the value to null.
 */
export function DateField({ value, onChange, initialDay = getToday(), isClearable, ...props }) {
  const { DatePicker } = useServices();
  const { formatDay } = useFormat();
  return (
    <PickerField
      text={value && formatDay(value)}
      onClear={isClearable && (() => onChange(null))}
      {...props}
    >
      {({ isOpen, close }) => (
        <DatePicker
          isOpen={isOpen}
          title={props.label}
          initialDay={value || initialDay}
          onSelect={(day) => {
            onChange(day);
            close();
          }}
          onClose={close}
        />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  clearButton: { position: 'absolute', top: SPACING.sm, right: SPACING.xs },
});
