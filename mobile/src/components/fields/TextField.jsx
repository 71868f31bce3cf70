import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { BareInput, FieldFrame } from './FieldFrame';

/** A text field. `countLimit` shows a character counter. Other props go to the TextInput. */
export function TextField({
  label,
  value,
  onChange,
  onFocus,
  onBlur,
  error,
  hint,
  prefix,
  suffix,
  countLimit,
  isMultiline = false,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? '';

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    (hasFocus ? onFocus : onBlur)?.();
  }

  const counter = countLimit && (
    <AppText variant="caption" tone={text.length > countLimit ? 'danger' : 'tertiary'}>
      {`${text.length}/${countLimit}`}
    </AppText>
  );
  return (
    <FieldFrame
      {...{ label, error, hint, counter, isFocused }}
      onPress={() => inputRef.current.focus()}
    >
      {Boolean(prefix) && <AppText variant="strong">{prefix}</AppText>}
      <BareInput
        ref={inputRef}
        aria-label={label}
        multiline={isMultiline}
        value={text}
        onChangeText={onChange}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={isMultiline ? styles.multiline : text !== '' && styles.filled}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText variant="small" tone="tertiary">
          {suffix}
        </AppText>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  filled: { fontWeight: '700' },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    marginVertical: SPACING.xs,
    textAlignVertical: 'top',
  },
});
