const CITED_SOURCE_COUNT = 2;

const NO_SOURCE_ANSWERS = {
  zh: '资料库里没有相关的规定，建议咨询顾问。',
  en: 'The library has nothing on this. Please ask your adviser.',
};

/** Restates the best sources. */
export function createReply({ context, language, marker }) {
  const sources = context.sources.slice(0, CITED_SOURCE_COUNT);
  const paragraphs = sources.map(({ label, summary, englishSummary }) =>
    language === 'zh' ? `根据${label}，${summary}` : `${label}: ${englishSummary}`,
  );
  return {
    answer: marker + (paragraphs.join('\n\n') || NO_SOURCE_ANSWERS[language]),
    sourceIds: sources.map(({ id }) => id),
  };
}
