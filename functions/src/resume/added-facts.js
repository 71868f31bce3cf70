import { findDegrees } from './matching/qualifications.js';
import { findSkills } from './matching/skills.js';
import { normalizeLine } from './matching/text-lines.js';

// A rewrite may reorder the source's words and join them with these. Any other word is new.
const NEUTRAL_CHINESE_PATTERN =
  /负责|完成|通过|使用|运用|采用|基于|实现|开展|进行|承担|包括|涵盖|以及|同时|期间|累计|相关|工作|[的了并和与及在于将使为对从由至到把等共其中]/g;
const NEUTRAL_ENGLISH_WORDS = new Set(
  'a an the and or of to for in on at by with from as that which while through across using used including responsible completed delivered worked performed resulting'.split(
    ' ',
  ),
);
const QUANTITY_PATTERN = /\d+(?:[.,]\d+)* ?(?:%|[万亿千倍年]|[kmx]\b)?/g;
const NEGATION_PATTERN = /[不没未无]|\b(?:no|not|never)\b/;
const SUPPORTING_ROLE_PATTERN =
  /参与|协助|配合|了解|\b(?:assist|help|support|participat|contribut)/;

const toStem = (word) => word.replace(/(?:ing|ed|es|e|s)$/, '');
const findWords = (text) => text.match(/[a-z][a-z+#]*/g) ?? [];
const findQuantities = (text) =>
  (text.match(QUANTITY_PATTERN) ?? []).map((quantity) => quantity.replace(/[ ,]/g, ''));
const subtractItems = (items, knownItems) => items.filter((item) => !knownItems.includes(item));

/** Returns the runs of ideographs in `text` that are not made of two-character pieces of `source`. */
function findNewIdeographs(text, source) {
  const isSourcePair = (index) =>
    index >= 0 && source.includes(text.slice(index, index + 2).padEnd(2));
  const unmatchedText = text
    .replace(NEUTRAL_CHINESE_PATTERN, (word) => ' '.repeat(word.length))
    .replace(/./g, (character, index) =>
      isSourcePair(index - 1) || isSourcePair(index) ? ' ' : character,
    );
  return (unmatchedText.match(/\p{Script=Han}+/gu) ?? []).filter((run) => !source.includes(run));
}

/**
 * Returns what `rewrittenText` claims and `sourceText` does not: quantities, skills, degrees, other
 * content words, and a dropped qualifier such as "assisted" or "not".
 */
export function findAddedFacts(rewrittenText, sourceText) {
  const [text, source] = [rewrittenText, sourceText].map((line) =>
    normalizeLine(line).toLowerCase(),
  );
  const findSkillIds = (line) => findSkills(normalizeLine(line)).map((skill) => skill.id);
  const sourceStems = findWords(source).map(toStem);
  return [
    ...subtractItems(findQuantities(text), findQuantities(source)),
    ...subtractItems(findSkillIds(rewrittenText), findSkillIds(sourceText)),
    ...subtractItems(findDegrees(rewrittenText), findDegrees(sourceText)),
    ...findWords(text).filter(
      (word) => !NEUTRAL_ENGLISH_WORDS.has(word) && !sourceStems.includes(toStem(word)),
    ),
    ...findNewIdeographs(text, source),
    ...[NEGATION_PATTERN, SUPPORTING_ROLE_PATTERN]
      .filter((pattern) => pattern.test(source) && !pattern.test(text))
      .map((pattern) => pattern.exec(source)[0]),
  ];
}
