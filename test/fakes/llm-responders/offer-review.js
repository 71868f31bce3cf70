const UNFAIR_CLAUSE_PATTERN =
  /[^。；\n]*(?:最终解释权|无条件服从|单方调整|sole discretion)[^。；\n]*/g;

const EXPLANATIONS = {
  zh: '这一条让公司可以单方面改变约定。可以要求改为“经双方协商一致”。',
  en: 'This lets the employer change the terms alone. Ask for “by mutual agreement” instead.',
};

/** Reports each clause that gives the employer a one-sided power. */
export function createReply({ input, language, marker }) {
  const quotes = input.offer.match(UNFAIR_CLAUSE_PATTERN) ?? [];
  const explanation = marker + EXPLANATIONS[language];
  return { findings: quotes.map((quote) => ({ code: 'other', quote, explanation })) };
}
