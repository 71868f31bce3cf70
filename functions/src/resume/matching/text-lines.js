const LIST_MARKER_PATTERN =
  /^(?:[\s#>*•·●■◆▪\uF0B7,，|｜-]+|[(（]?\d{1,2}(?:[、)）]|[.．](?!\d))|[一二三四五六]、)+/;

/** Splits `text` at line breaks and sentence ends, without list markers and Markdown prefixes. */
export function splitSentences(text) {
  return text
    .split(/[\r\n]|(?<=[。；;])|(?<=[a-z%)]{2}\.) (?=[A-Z])/)
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').trim())
    .filter((line) => /[\p{L}\d]/u.test(line));
}

/** Folds full-width forms and removes the spaces that PDF extraction leaves between ideographs. */
export function normalizeLine(line) {
  return line
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, '');
}
