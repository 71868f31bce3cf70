const MAX_TERM_LENGTH = 12;

function splitWords(text) {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns the term under which the adviser's queue looks `query` up, or '' when it has no word. */
export function toQueueSearchTerm(query) {
  return [...splitWords(query).join('')].slice(0, MAX_TERM_LENGTH).join('');
}

/**
 * Returns the terms that find a thread described by `texts`. A match may start at any word, at any
 * Chinese character and at any digit, so that the end of an order's reference finds it too.
 */
export function listQueueSearchTerms(texts) {
  const terms = new Set();
  for (const text of texts) {
    const units = splitWords(text).flatMap((word) => word.match(/[a-z]+|./gu));
    for (const startIndex of units.keys()) {
      let term = '';
      for (const character of toQueueSearchTerm(units.slice(startIndex).join(''))) {
        term += character;
        terms.add(term);
      }
    }
  }
  return [...terms];
}
