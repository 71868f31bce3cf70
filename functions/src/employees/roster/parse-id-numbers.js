const CHECK_WEIGHTS = [7, 9, 10, 5, 8, 4, 2, 1, 6, 3, 7, 9, 10, 5, 8, 4, 2];
const CHECK_CHARACTERS = '10X98765432';
// The last four alone, a whole number (18 or the older 15 digits), a masked one, or a passport's.
const ID_PATTERN = /^(\d{3}[\dX]|\d{17}[\dX]|\d{15}|\d*\*+\d{0,4}\d{3}[\dX]|[A-Z]{1,3}\d{6,12})$/;
export const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

function normalizeIdNumber(cellText) {
  return cellText
    .normalize('NFKC')
    .toUpperCase()
    .replace('×', 'X')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[\s,-]/g, '');
}

// Excel keeps 15 digits of a number, so an identity number that it took for one ends in 000.
function endsInZeros(idNumber) {
  return /^\d{15}000$/.test(idNumber);
}

function hasValidChecksum(idNumber) {
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * idNumber[index], 0);
  return CHECK_CHARACTERS[sum % CHECK_CHARACTERS.length] === idNumber.at(-1);
}

/**
 * Returns `parseIdLast4(cellText)`, which gives `{ value }` or `{ errorCode }`, for the column with
 * `header` and `cellTexts`.
 */
export function createIdParser(header, cellTexts) {
  const idNumbers = cellTexts.map(normalizeIdNumber);
  // One rounded number in 11 passes the checksum by chance, so the whole column decides.
  const isColumnRounded = idNumbers.some((id) => endsInZeros(id) && !hasValidChecksum(id));
  const isLast4Column = /[后末尾]|last/i.test(header) || idNumbers.every((id) => id.length <= 4);

  return function parseIdLast4(cellText) {
    const idNumber = normalizeIdNumber(cellText);
    if (SCIENTIFIC_NOTATION_PATTERN.test(cellText) || (isColumnRounded && endsInZeros(idNumber))) {
      return { errorCode: 'number_rounded' };
    }
    // Excel drops the leading zeros of 0012.
    if (isLast4Column && /^\d{1,3}$/.test(idNumber)) return { value: idNumber.padStart(4, '0') };
    return ID_PATTERN.test(idNumber) ? { value: idNumber.slice(-4) } : { errorCode: 'id_invalid' };
  };
}
