import { formatCitation, getCitationId } from '@xincheng/domain';
import * as v from 'valibot';

import { findLibraryEntry } from './library.js';
import { findTextCitations, removeUnknownCitations } from './text-citations.js';
import { runAiTask } from '../ai/index.js';

const ARTICLE_COUNT = 6;
const FOLLOW_UP_ARTICLE_COUNT = 3;
const LEADING_ARTICLE_COUNT = 3;
const FALLBACK_CITATION_COUNT = 4;
const MAX_ANSWER_LENGTH = 4000;

const LEGAL_TASK = {
  name: 'legal',
  instructions: `You explain mainland Chinese labor law to a worker or a small employer.
Answer input.question; input.history is the conversation so far.
Use only context.sources, which are summaries: never present one as a quotation of the law.
Cite a source by copying its "label". Name no other statute, article or ruling.
If the sources do not settle the question, say so and suggest asking the adviser.
Give the conclusion first, then the reason, then what to do next, in at most three short
paragraphs of plain text without Markdown. Promise no outcome.
Reply as {"answer": string, "sourceIds": [the "id" of each source that the answer relies on]}.`,
  schema: v.object({
    answer: v.pipe(v.string(), v.maxLength(MAX_ANSWER_LENGTH)),
    sourceIds: v.array(v.string()),
  }),
};

/** A follow-up such as "how much?" names no subject, so it is also searched with its predecessor. */
async function retrieveEntries(question, history) {
  const { searchGuidingCases, searchStatutes } = await import('./search-statutes.js');
  const previousQuestion = history.findLast((message) => message.role === 'user')?.text;
  const articles = searchStatutes(question, ARTICLE_COUNT);
  const followUpArticles = previousQuestion
    ? searchStatutes(`${previousQuestion}\n${question}`, FOLLOW_UP_ARTICLE_COUNT)
    : [];
  const citations = [
    ...articles.slice(0, LEADING_ARTICLE_COUNT),
    ...searchGuidingCases(question),
    ...articles.slice(LEADING_ARTICLE_COUNT),
    ...followUpArticles,
  ];
  return [...new Set(citations.map(findLibraryEntry))];
}

function toCitation({ statuteSlug, articleNumber, topic }) {
  return { statuteSlug, articleNumber, topic };
}

/**
 * Answers `question` from the library. Resolves to `{ status, text, citations }`. Unless `status`
 * is `ok`, `text` is empty and `citations` are the best matches of the search.
 */
export async function composeReply({ llmClient, userId, question, history, language }) {
  const entries = await retrieveEntries(question, history);
  const sources = entries.map((entry) => ({
    id: getCitationId(entry),
    label: formatCitation(entry, language),
    // The Chinese summary is the fuller one.
    summary: entry.summary.zh,
    englishSummary: language === 'en' ? entry.summary.en : undefined,
  }));
  const { status, result } = await runAiTask({
    llmClient,
    userId,
    language,
    task: LEGAL_TASK,
    context: { sources },
    input: { question, history },
  });

  const text = result ? removeUnknownCitations(result.answer, entries) : '';
  if (text === '') {
    const citations = entries.slice(0, FALLBACK_CITATION_COUNT).map(toCitation);
    return { status: status === 'ok' ? 'failed' : status, text, citations };
  }
  const citedIds = [...result.sourceIds, ...findTextCitations(text).map(getCitationId)];
  const citedEntries = entries.filter((entry) => citedIds.includes(getCitationId(entry)));
  return { status, text, citations: citedEntries.map(toCitation) };
}
