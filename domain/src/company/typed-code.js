/** Returns a typed or pasted code in upper case and half width, without spaces and dashes. */
export function normalizeTypedCode(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\-–—]/g, '')
    .toUpperCase();
}
