// In replacement order: an address may contain a phone number, and so may an identity number.
const PATTERNS_BY_KIND = {
  EMAIL: /[a-z\d][\w.%+-]{0,63}[@＠][a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})+/gi,
  ID: /(?<![\d０-９])[\d０-９]{6}[ -]?[12１２][\d０-９]{7}[ -]?[\d０-９]{3}[\d０-９xＸ](?![\d０-９])/gi,
  PHONE: new RegExp(
    [
      /(?:\+?86[ -]?)?[1１][3-9３-９][\d０-９](?:[ .-]?[\d０-９]{4}){2}/,
      /(?:\(0\d{2,3}\)|（0\d{2,3}）|0\d{2,3})[ -]?[2-9]\d{2,3} ?\d{4}/,
      /\+\d{1,3}[ -]?\(?\d{2,4}\)?[ .-]?\d{3,4}[ .-]?\d{3,4}/,
      /(?:\(\d{3}\) ?|\d{3}[.-])\d{3}[.-]\d{4}/,
    ]
      .map(({ source }) => `(?<![\\d０-９])${source}(?![\\d０-９])`)
      .join('|'),
    'g',
  ),
};

/**
 * Replaces each e-mail address, identity number and phone number in `text` with
 * `getReplacement(kind, value)`, where `kind` is `EMAIL`, `ID` or `PHONE`.
 */
export function replaceContactDetails(text, getReplacement) {
  return Object.entries(PATTERNS_BY_KIND).reduce(
    (result, [kind, pattern]) => result.replace(pattern, (value) => getReplacement(kind, value)),
    text,
  );
}
