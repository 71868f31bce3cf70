import { replaceContactDetails } from '@xincheng/domain';

const PLACEHOLDER_PATTERN = /\[(?:EMAIL|ID|PHONE)_\d+\]/g;

/** Returns a copy of the JSON value `value` with `transform` applied to each string in it. */
export function mapStrings(value, transform) {
  return JSON.parse(JSON.stringify(value), (key, item) =>
    typeof item === 'string' ? transform(item) : item,
  );
}

/** Swaps contact details for placeholders such as `[PHONE_1]`, and back, within one model call. */
export function createMasker() {
  const placeholdersByValue = new Map();
  const valuesByPlaceholder = new Map();

  function getPlaceholder(kind, value) {
    if (!placeholdersByValue.has(value)) {
      const placeholder = `[${kind}_${placeholdersByValue.size + 1}]`;
      placeholdersByValue.set(value, placeholder);
      valuesByPlaceholder.set(placeholder, value);
    }
    return placeholdersByValue.get(value);
  }

  return {
    maskText: (text) => replaceContactDetails(text, getPlaceholder),
    restoreText: (text) =>
      text.replace(PLACEHOLDER_PATTERN, (match) => valuesByPlaceholder.get(match) ?? match),
  };
}
