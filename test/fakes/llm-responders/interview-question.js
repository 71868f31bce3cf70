const QUESTIONS = {
  zh: {
    motivation: (role) => `请简单介绍自己，并说说为什么想做${role}。`,
    expertise: (role) => `讲一个最能体现你胜任${role}的项目，你具体做了什么？`,
    problem_solving: () => '说一次你遇到棘手问题的经历，你是怎么定位并解决的？',
    collaboration: () => '和同事意见不一致时你会怎么做？请举一个例子。',
    growth: () => '过去一年你学到的最重要的东西是什么？它怎样改变了你的工作？',
  },
  en: {
    motivation: (role) => `Introduce yourself. Why do you want to work as ${role}?`,
    expertise: (role) => `Which project best shows your fit as ${role}? What was your part?`,
    problem_solving: () => 'Describe a hard problem. How did you find its cause and solve it?',
    collaboration: () => 'Give an example of a disagreement with a colleague. What did you do?',
    growth: () => 'What did you learn last year, and how did it change your work?',
  },
};

export function createReply({ input, context, language, marker }) {
  return { question: marker + QUESTIONS[language][context.competency](input.role) };
}
