export * from './ai-input.js';
export * from './contact-details.js';
export * from './radicals.js';

/** A model's quotation is compared with its source without whitespace, which the model may change. */
export function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}
