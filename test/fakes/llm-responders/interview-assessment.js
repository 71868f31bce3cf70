import { INTERVIEW_COMPETENCIES } from '@xincheng/domain';

const TEXTS = {
  zh: {
    withFigure: '有具体的例子，也给出了结果。',
    withoutFigure: '讲清了做法，但缺少可以衡量的结果。',
    suggestAnswer: (opening) => `从「${opening}」讲起，再补充你的行动和结果。`,
    describeStrategy: (role) =>
      `面试${role}时先说结论，再按背景、行动、结果展开，每题准备一个带数字的例子。`,
  },
  en: {
    withFigure: 'A concrete example with a result.',
    withoutFigure: 'The approach is clear, but there is no measurable result.',
    suggestAnswer: (opening) => `Open with "${opening}", then add your action and its result.`,
    describeStrategy: (role) =>
      `For ${role}, lead with the conclusion and give one figure per answer.`,
  },
};

/** Scores an answer 20, plus a point a character up to 45, plus 25 when it contains a digit. */
export function createReply({ input, language, marker }) {
  const texts = TEXTS[language];
  const assessments = input.qa.map(({ a: answer }, index) => {
    const hasFigure = /\d/.test(answer);
    const assessment = {
      score: 20 + Math.min(45, answer.length) + (hasFigure ? 25 : 0),
      comment: marker + (hasFigure ? texts.withFigure : texts.withoutFigure),
      suggestedAnswer: texts.suggestAnswer(answer.split(/[，。,.]/)[0]),
    };
    return [INTERVIEW_COMPETENCIES[index], assessment];
  });
  return {
    competencies: Object.fromEntries(assessments),
    strategy: marker + texts.describeStrategy(input.role),
  };
}
