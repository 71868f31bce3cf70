const MAX_PREFIX_LENGTH = 16;

/** Returns the search key that `searchText` matches. It ignores case, width, spaces and dots. */
export function toEmployeeSearchKey(searchText) {
  const normalizedText = searchText
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s·•・]/g, '');
  return [...normalizedText].slice(0, MAX_PREFIX_LENGTH).join('');
}

/**
 * Returns an Employee's `searchKeys`: every prefix, the empty one included, of the name, the
 * employee number and `initials`. One `array-contains` filter then searches all three.
 */
export function createEmployeeSearchKeys({ name, employeeNumber }, initials = '') {
  const prefixes = [name, employeeNumber, initials].flatMap((term) => {
    const characters = [...toEmployeeSearchKey(term)];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(['', ...prefixes])];
}
