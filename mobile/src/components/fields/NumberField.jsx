import { formatYuan, parseYuan } from '@xincheng/domain';
import { useState } from 'react';

import { TextField } from './TextField';

function parseDecimal(text) {
  const normalizedText = text.normalize('NFKC').replace('。', '.').trim();
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/**
 * A numeric field. Its value is a number, null while empty, or the raw text while that is not a
 * number, which the schema then refuses. It shows the text as typed until it loses focus.
 */
export function NumberField({
  value,
  onChange,
  onFocus,
  onBlur,
  parseText = parseDecimal,
  formatValue = String,
  ...props
}) {
  const [draft, setDraft] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const formattedText = typeof value === 'number' ? formatValue(value, isFocused) : (value ?? '');

  function handleChange(text) {
    const nextValue = text.trim() === '' ? null : (parseText(text) ?? text);
    setDraft({ text, value: nextValue });
    onChange(nextValue);
  }

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    setDraft(null);
    (hasFocus ? onFocus : onBlur)?.();
  }

  return (
    <TextField
      inputMode="decimal"
      maxLength={20}
      value={draft && draft.value === value ? draft.text : formattedText}
      onChange={handleChange}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      {...props}
    />
  );
}

function formatFieldAmount(amountFen, isFocused) {
  return formatYuan(amountFen, { decimals: 'auto', isGrouped: !isFocused });
}

/** A NumberField in yuan whose value is integer fen. */
export function MoneyField(props) {
  return (
    <NumberField prefix="¥" parseText={parseYuan} formatValue={formatFieldAmount} {...props} />
  );
}
