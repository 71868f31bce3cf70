const MAX_TYPED_CODE_LENGTH = 20;
const INVITE_CODE_PATTERN = /[A-Z\d]{4,5}(?:-[A-Z\d]{4,5}){1,2}/g;

/** Returns a typed or pasted code in upper case and half width, without spaces and dashes. */
export function normalizeTypedCode(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\-–—]/g, '')
    .toUpperCase();
}

/** Returns the code in a pasted invitation, and any other `text` unchanged. */
export function extractInviteCode(text) {
  if (text.length <= MAX_TYPED_CODE_LENGTH) return text;
  // The company's name comes before the code and may look like one.
  return text.match(INVITE_CODE_PATTERN)?.at(-1) ?? text;
}
