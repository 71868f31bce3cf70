const TEXTS = {
  zh: {
    summarize: (count) => `简历覆盖了岗位的 ${count} 项要求。`,
    describeStrength: (label) => `有${label}方面的经历`,
    askAbout: (label) => `简历没有提到${label}，你有相关经验吗？`,
  },
  en: {
    summarize: (count) => `The resume covers ${count} of the job's requirements.`,
    describeStrength: (label) => `Has experience of ${label}`,
    askAbout: (label) => `The resume does not mention ${label}. Have you worked with it?`,
  },
};

export function createReply({ input, language, marker }) {
  const texts = TEXTS[language];
  const lines = input.resumeText.split('\n');
  const highlights = input.matchedKeywords.flatMap((label) => {
    const quote = lines.find((line) => line.includes(label));
    return quote ? [{ quote, comment: texts.describeStrength(label) }] : [];
  });
  return {
    summary: marker + texts.summarize(input.matchedKeywords.length),
    highlights: highlights.slice(0, 2),
    questions: input.missingKeywords.slice(0, 3).map(texts.askAbout),
  };
}
