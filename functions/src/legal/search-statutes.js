import { assertParameter, GUIDING_CASE_SLUG } from '@xincheng/domain';
import MiniSearch from 'minisearch';

import { findLibraryEntry, listLibraryEntries } from './library.js';
import { findTextCitations } from './text-citations.js';
import { tokenizeText } from './tokenize.js';

const FIELD_BOOSTS = { terms: 2, topic: 1.5, summary: 1, english: 1 };
const CORE_ARTICLE_BOOST = 1.5;

// Importing this module builds the index, so that no query pays for it.
const entries = listLibraryEntries();
const index = new MiniSearch({
  fields: Object.keys(FIELD_BOOSTS),
  // Each line is a phrase, so a concept counts once for each phrase that has it.
  tokenize: (text) => text.split('\n').flatMap(tokenizeText),
  processTerm: (token) => token,
  searchOptions: {
    tokenize: (question) => [...new Set(tokenizeText(question))],
    boost: FIELD_BOOSTS,
    boostDocument: (id) => (entries[id].isCore ? CORE_ARTICLE_BOOST : 1),
    // A long list of terms marks an article that is often asked about, so length costs little.
    bm25: { k: 1.2, b: 0.3, d: 0.5 },
  },
});
index.addAll(
  entries.map(({ terms, topic, summary }, id) => ({
    id,
    terms: terms.replaceAll(' ', '\n'),
    topic: topic.zh,
    summary: summary.zh,
    english: `${topic.en}\n${summary.en}`,
  })),
);

/** Returns the matching citations, best first. Those that `question` names come before the rest. */
function rankCitations(question) {
  assertParameter(typeof question === 'string', 'question', question, 'a string');
  const namedEntries = findTextCitations(question).map(findLibraryEntry).filter(Boolean);
  const matchedEntries = index.search(question).map(({ id }) => entries[id]);
  return [...new Set([...namedEntries, ...matchedEntries])].map(
    ({ statuteSlug, articleNumber }) => ({ statuteSlug, articleNumber }),
  );
}

function isGuidingCase({ statuteSlug }) {
  return statuteSlug === GUIDING_CASE_SLUG;
}

/** Returns up to `limit` articles for `question` as `{ statuteSlug, articleNumber }`, best first. */
export function searchStatutes(question, limit = 5) {
  assertParameter(Number.isInteger(limit) && limit >= 0, 'limit', limit, 'an integer ≥ 0');
  return rankCitations(question)
    .filter((citation) => !isGuidingCase(citation))
    .slice(0, limit);
}

/** Returns the guiding cases that rank among the `rankLimit` best entries for `question`. */
export function searchGuidingCases(question, rankLimit = 5) {
  return rankCitations(question).slice(0, rankLimit).filter(isGuidingCase);
}
