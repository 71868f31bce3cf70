import { splitDay } from '../core/days.js';
import { formatYuan } from '../core/money.js';
import { formatArticleNumeral, formatCitation } from '../legal/index.js';

// A document is a list of blocks, `{ style, text }`. A `paragraph` has a first-line indent, a
// `line` has none, and a `signature` is aligned right.
const createBlockFactory = (style) => (text) => ({ style, text });

export const toTitle = createBlockFactory('title');
export const toHeading = createBlockFactory('heading');
export const toParagraph = createBlockFactory('paragraph');
export const toLine = createBlockFactory('line');
export const toSignature = createBlockFactory('signature');

/** Space to fill in by hand. */
export const BLANK = '＿＿＿＿＿＿＿＿';

/** Returns the non-empty lines of a `paragraphs` field, which may be null. */
export function splitParagraphs(text) {
  return (text ?? '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Returns the truthy `items` as paragraphs numbered 一、二、三. */
export function toNumberedParagraphs(items) {
  return items
    .filter(Boolean)
    .map((text, index) => toParagraph(`${formatArticleNumeral(index + 1)}、${text}`));
}

/** Numbers a contract's clauses, `[heading, ...paragraphs]`. One without a paragraph is left out. */
function toClauses(clauses) {
  return clauses
    .map((clause) => clause.filter(Boolean))
    .filter((clause) => clause.length > 1)
    .flatMap(([heading, ...paragraphs], index) => [
      toHeading(`第${formatArticleNumeral(index + 1)}条\u3000${heading}`),
      ...paragraphs.map(toParagraph),
    ]);
}

export function formatChineseDay(day) {
  const { year, month, dayOfMonth } = splitDay(day);
  return `${year}年${month}月${dayOfMonth}日`;
}

/**
 * Returns the blocks of a two-party contract. The first party seals it, and `secondPartyMark` says
 * how the other executes it: 盖章 (seal) or 签名 (signature).
 */
export function draftContract({ title, partyLines, preamble, clauses, secondPartyMark, signDate }) {
  return [
    toTitle(title),
    ...partyLines.map(toLine),
    toParagraph(preamble),
    ...toClauses(clauses),
    toSignature(`甲方（盖章）：${BLANK}`),
    toSignature(`乙方（${secondPartyMark}）：${BLANK}`),
    toSignature(`签订日期：${formatChineseDay(signDate)}`),
  ];
}

export function citeArticle(statuteSlug, articleNumber) {
  return formatCitation({ statuteSlug, articleNumber }, 'zh');
}

/** Cites `[statuteSlug, articleNumber]` pairs, naming a statute once for a run of its articles. */
export function citeArticles(articles) {
  return articles
    .map(([statuteSlug, articleNumber], index) =>
      statuteSlug === articles[index - 1]?.[0]
        ? `第${formatArticleNumeral(articleNumber)}条`
        : citeArticle(statuteSlug, articleNumber),
    )
    .join('、');
}

const PLAIN_NUMERALS = '零一二三四五六七八九十百千';
const CAPITAL_NUMERALS = '零壹贰叁肆伍陆柒捌玖拾佰仟';
const GROUP_UNITS = [
  ['亿', 100_000_000],
  ['万', 10_000],
  ['', 1],
];

function formatCapitalInteger(number) {
  let text = '';
  let hasGap = false;
  for (const [unit, unitValue] of GROUP_UNITS) {
    const group = Math.floor(number / unitValue) % 10_000;
    if (group > 0) {
      const zero = text !== '' && (hasGap || group < 1000) ? '零' : '';
      text += zero + formatArticleNumeral(group).replace(/^十/, '一十') + unit;
    }
    hasGap = group === 0;
  }
  return text.replace(
    /[一二三四五六七八九十百千]/g,
    (numeral) => CAPITAL_NUMERALS[PLAIN_NUMERALS.indexOf(numeral)],
  );
}

/** Writes a positive amount in the capital numerals of cheques: 1005_50 gives 壹仟零伍元伍角. */
export function formatCapitalYuan(amountFen) {
  const yuan = Math.floor(amountFen / 100);
  const jiao = Math.floor(amountFen / 10) % 10;
  const fen = amountFen % 10;
  return [
    yuan > 0 && `${formatCapitalInteger(yuan)}元`,
    jiao > 0 && `${CAPITAL_NUMERALS[jiao]}角`,
    yuan > 0 && jiao === 0 && (fen > 0 ? '零' : '整'),
    fen > 0 && `${CAPITAL_NUMERALS[fen]}分`,
  ]
    .filter(Boolean)
    .join('');
}

export function formatAmountText(amountFen) {
  return `${formatYuan(amountFen, { decimals: 'auto' })}元`;
}

/** Writes an amount that matters most in both figures and capitals. */
export function formatFormalAmount(amountFen) {
  return `人民币${formatAmountText(amountFen)}（大写：${formatCapitalYuan(amountFen)}）`;
}

export const LABOR_CONTRACT_LAW = 'labor-contract-law';
