import {
  formatArticleNumeral,
  getCitationId,
  GUIDING_CASE_SLUG,
  STATUTE_TITLES,
} from '@xincheng/domain';

const MAX_ARTICLE_NUMBER = 999;
const NUMBERS_BY_NUMERAL = new Map(
  Array.from({ length: MAX_ARTICLE_NUMBER }, (_, index) => [
    formatArticleNumeral(index + 1),
    index + 1,
  ]),
);
const SLUGS_BY_TITLE = new Map(
  Object.entries(STATUTE_TITLES).flatMap(([slug, { zh, en }]) => [
    [zh, slug],
    [en, slug],
  ]),
);

const TITLE = [...SLUGS_BY_TITLE.keys()].map((title) => title.replace(/[()]/g, '\\$&')).join('|');
const NUMBER = '[\\d０-９〇零一二两三四五六七八九十百千]+';
const SUBDIVISION = `第[（(]?${NUMBER}[）)]?[款项]`;
const CHINESE_ARTICLE = `第?\\s*${NUMBER}(?:、第?${NUMBER})*\\s*条(?:${SUBDIVISION})*`;
const CHINESE_ARTICLES = `${CHINESE_ARTICLE}(?:[、和及与或]${CHINESE_ARTICLE})*`;
const ENGLISH_ARTICLES = 'Articles? \\d+(?:(?:, \\d+)*,? (?:and|or) \\d+)?';

// Citations of a statute that the library knows, or of a guiding case, which has no `title` group.
const CITATION_PATTERNS = [
  `(?:《(?:中华人民共和国)?|(?<!《[^》]*))(?<title>${TITLE})》?的?(?<numbers>${CHINESE_ARTICLES})`,
  `(?<title>${TITLE}),? (?<numbers>${ENGLISH_ARTICLES})`,
  `(?<numbers>${ENGLISH_ARTICLES}) of the (?<title>${TITLE})(?! [A-Z])`,
  '(?:指导性?案例第?|Guiding Case (?:No\\. ?)?)(?<numbers>\\d+)号?',
].map((pattern) => new RegExp(pattern, 'g'));

// Whatever else looks like a citation: an article, a case, a docket number or an unknown statute.
const OTHER_CITATION_PATTERN = new RegExp(
  [
    `(?:第|[法典例定释》）])\\s*${NUMBER}(?:[、，,和及与至到~-]第?${NUMBER})*\\s*条`,
    '(?:\\b(?:Art(?:icles?|s?\\.)|Sections?|Case(?: No\\.)?)|§)\\s*\\d',
    `案例第?\\s*${NUMBER}\\s*号|${NUMBER}\\s*号(?:指导性?)?案`,
    '[（(〔[]\\d{4}[）)〕\\]][^，。]{0,16}\\d+号',
    `《(?!(?:中华人民共和国)?(?:${TITLE})》)[^》]*(?:法|法典|条例|规定|细则|解释|关于)[^》]*》`,
  ].join('|'),
  'i',
);

// A period ends a sentence only before a capital, so "Art. 5" and "1.5" stay whole.
const SENTENCE_BOUNDARY_PATTERN = /(?<=[。！？\n])|(?<=[.!?] )(?=[A-Z])/;

function toCitations({ title, numbers }) {
  const statuteSlug = title ? SLUGS_BY_TITLE.get(title) : GUIDING_CASE_SLUG;
  return numbers
    .replace(new RegExp(SUBDIVISION, 'g'), '')
    .match(new RegExp(NUMBER, 'g'))
    .map((number) => ({
      statuteSlug,
      articleNumber: NUMBERS_BY_NUMERAL.get(number) ?? Number(number.normalize('NFKC')),
    }));
}

/** Returns the citations that `text` makes of known statutes and of guiding cases. */
export function findTextCitations(text) {
  return CITATION_PATTERNS.flatMap((pattern) =>
    [...text.matchAll(pattern)].flatMap((match) => toCitations(match.groups)),
  );
}

/**
 * Returns `text` without the sentences that cite anything but `allowedCitations`. The whole
 * sentence goes, because its claim rests on that citation.
 */
export function removeUnknownCitations(text, allowedCitations) {
  const allowedIds = new Set(allowedCitations.map(getCitationId));
  function isSupported(sentence) {
    const remainder = CITATION_PATTERNS.reduce(
      (rest, pattern) => rest.replace(pattern, ' '),
      sentence,
    );
    return (
      findTextCitations(sentence).every((citation) => allowedIds.has(getCitationId(citation))) &&
      !OTHER_CITATION_PATTERN.test(remainder)
    );
  }
  return text.split(SENTENCE_BOUNDARY_PATTERN).filter(isSupported).join('').trim();
}
