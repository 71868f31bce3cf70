import { findStartDate, normalizeDates } from './normalize-dates.js';
import { normalizeNumbers } from './normalize-numbers.js';

const LIST_MARKER_PATTERN =
  /^\s*(?:第[\d一二三四五六七八九十]{1,4}[条章]|[(（][\d一二三四五六七八九十]{1,3}[)）]|[一二三四五六七八九十]{1,3}[、.．]|\d{1,2}(?:\.\d{1,2}){1,2}(?=\s)|\d{1,2}[、)）]|\d{1,2}[.．](?!\d)|[-*•·●■◆#>①-⑳]{1,4})\s*/;
const FIELD_LABEL_PATTERN = /^[^，,。]{1,10}[:：]/;
const CELL_SEPARATOR_PATTERN = /[|｜\t]| {2,40}|\u3000/;
const FORM_BLANK_PATTERN =
  /(?<=[\d一二两三四五六七八九十壹贰叁肆伍陆])[ \u3000]{1,20}(?=个?[年月日天元%](?![薪假工])|小时)|(?<=[自从至为]|\d {0,20}[年月])[ \u3000]{1,20}(?=\d)/g;
// The limit bounds each quote, and the work of a rule that rereads its sentence for every match.
const MAX_SENTENCE_LENGTH = 600;
const SENTENCE_PATTERN = new RegExp(`[^。；;！!]{1,${MAX_SENTENCE_LENGTH}}[。；;！!]?`, 'g');
const LEAD_IN_PATTERN = /^.{0,60}(下列|以下|如下|之一)[^:]{0,40}:/;
const SECTION_PATTERN = /^(第.{1,4}[条章]|[一二三四五六七八九十]{1,3}、)/;
const HEADING_PATTERN = /^[^\d,:]{2,10}:?$/;
const UNCHECKED_OPTION_PATTERN = /[□☐][^□☐☑☒√✓✔■]{0,60}/g;
const MIN_WRAPPED_LINE_LENGTH = 24;
const MIN_TABLE_COLUMN_COUNT = 3;

/** Splits a table row. Wrapped lines and the blanks of a filled-in form (试用期  3  个月) are no cells. */
function splitCells(text) {
  return text
    .split('\n')
    .map((line) => line.trim())
    .join('')
    .replace(FORM_BLANK_PATTERN, '')
    .split(CELL_SEPARATOR_PATTERN)
    .map((cell) => cell.trim())
    .filter(Boolean);
}

/** A PDF breaks a paragraph into lines of one width, in the middle of a sentence or a word. */
function continuesLine(previousLine, line) {
  const isUnfinished =
    previousLine.length >= MIN_WRAPPED_LINE_LENGTH ||
    /[，,、为是至起的]$/.test(previousLine) ||
    (/[，。]/.test(previousLine) && /[，。；]/.test(line));
  return (
    isUnfinished &&
    !/[。；;！!：:|]$/.test(previousLine) &&
    !(/个月$/.test(previousLine) && /^(工资|薪|月薪)/.test(line)) &&
    !LIST_MARKER_PATTERN.test(line) &&
    !FIELD_LABEL_PATTERN.test(line) &&
    splitCells(line).length === 1
  );
}

function splitParagraphs(text) {
  const lines = text.split('\n');
  const paragraphs = [];
  lines.forEach((line, index) => {
    if (/^[\s|:+=-]*$/.test(line)) return;
    if (index > 0 && continuesLine(lines[index - 1].trim(), line.trim())) {
      paragraphs.push(`${paragraphs.pop()}\n${line}`);
    } else {
      paragraphs.push(line);
    }
  });
  return paragraphs;
}

/** Returns `{ quote, source }` per sentence. A cell under a column header becomes `header:cell`. */
function splitSegments(paragraphs) {
  let headers = [];
  return paragraphs.flatMap((paragraph) => {
    const cells = splitCells(paragraph);
    if (cells.length === headers.length && paragraph.length <= MAX_SENTENCE_LENGTH) {
      const rowLabel = /\d/.test(cells[0]) ? '' : cells[0];
      return cells.map((cell, index) => ({
        quote: paragraph.trim(),
        source: `${index > 0 ? rowLabel : ''},${headers[index]}:${cell}`,
      }));
    }
    const isHeaderRow = cells.length >= MIN_TABLE_COLUMN_COUNT && !/[\d:：]/.test(paragraph);
    headers = isHeaderRow ? cells : [];
    return (paragraph.trim().match(SENTENCE_PATTERN) ?? []).map((sentence) => ({
      quote: sentence.trim(),
      source: splitCells(sentence.replace(LIST_MARKER_PATTERN, '')).join(':'),
    }));
  });
}

function normalizeCharacters(source) {
  const text = /[☑☒√✓✔]/.test(source) ? source.replace(UNCHECKED_OPTION_PATTERN, '') : source;
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d) (?=\d)/g, '$1、')
    .replace(/[\s_*"“”「」【】[\]\u200b\ufeff]|[。;!]$/g, '')
    .replace(/[—–－]/g, '-')
    .replace(/[〜∼]/g, '~')
    .replace(/试工期|试岗期|考察期|见习期/g, '试用期')
    .replace(/:{2,9}/g, ':')
    .replace(/([一二两三四五六七八九十壹贰叁肆伍陆柒捌玖拾]{1,3})\(\d{1,3}\)/g, '$1')
    .replace(/(\d)\([一二两三四五六七八九十壹贰叁肆伍陆柒捌玖拾]{1,3}\)/g, '$1');
}

/** Returns the text that opens the list of `segment`, given that of the `previous` segment. */
function findLeadIn(segment, previous, previousLeadIn) {
  const ownLeadIn = LEAD_IN_PATTERN.exec(segment.text)?.[0];
  if (ownLeadIn) return ownLeadIn;
  const isContinued = /[；;：:]$/.test(previous.quote);
  const isListItem = isContinued || LIST_MARKER_PATTERN.test(segment.quote);
  return isListItem && !SECTION_PATTERN.test(segment.quote) ? previousLeadIn : '';
}

/** Completes an item of a list of grounds for dismissal: 排名末位的 becomes 排名末位的,解除. */
function inheritOutcome(text, leadIn) {
  return text.endsWith('的') && /解除|辞退|解聘|终止/.test(leadIn) ? `${text},解除` : text;
}

/** Prefixes `text` with the heading above it, or names the probation to which 期间 refers. */
function inheritSubject(text, previous) {
  if (previous.text.includes('试用')) {
    const resolvedText = text.replace(/^在?[此该]?[期其]间/, '试用期间');
    if (resolvedText !== text) return resolvedText;
  }
  const hasHeading =
    HEADING_PATTERN.test(previous.text) &&
    !/[。；;！!]$/.test(previous.quote) &&
    !FIELD_LABEL_PATTERN.test(text);
  return hasHeading ? `${previous.text.replace(':', '')}:${text}` : text;
}

/**
 * Splits an offer into `{ quote, text, previousText, leadIn }`. `quote` is verbatim. `text` is
 * normalized for matching, and `previousText` is the two sentences before it. `leadIn` is the text
 * that opens the list to which the sentence belongs (有下列情形之一的，…：), or ''.
 */
export function splitSentences(offerText) {
  const segments = splitSegments(splitParagraphs(offerText)).map(({ quote, source }) => ({
    quote,
    text: normalizeNumbers(normalizeCharacters(source)),
  }));
  const startDate = segments.map(({ text }) => findStartDate(text)).find(Boolean);

  let leadIn = '';
  return segments.map((segment, index) => {
    const previous = segments[index - 1] ?? { text: '', quote: '' };
    const text = normalizeDates(segment.text, startDate);
    leadIn = findLeadIn(segment, previous, leadIn);
    const previousText = segments
      .slice(Math.max(0, index - 2), index)
      .map((item) => item.text)
      .join();
    return {
      quote: segment.quote,
      text: inheritOutcome(inheritSubject(text, previous), leadIn),
      previousText,
      leadIn,
    };
  });
}
