import { scoreExamAttempt } from './index.js';

const QUESTIONS = [
  { topicId: 'pay', answerIndex: 0 },
  { topicId: 'tax', answerIndex: 3 },
  { topicId: 'pay', answerIndex: 1 },
];

test('rounds the score down', () => {
  expect(scoreExamAttempt(QUESTIONS, [0, 3, 2])).toMatchObject({ score: 66, correctCount: 2 });
});

test('gives nothing for an unanswered question', () => {
  expect(scoreExamAttempt(QUESTIONS, [null, null, null]).score).toBe(0);
});

test('counts the correct answers of each topic', () => {
  expect(scoreExamAttempt(QUESTIONS, [0, 2, 1]).topics).toEqual([
    { topicId: 'pay', correctCount: 2, questionCount: 2 },
    { topicId: 'tax', correctCount: 0, questionCount: 1 },
  ]);
});

test('refuses a list of answers of another length', () => {
  expect(() => scoreExamAttempt(QUESTIONS, [0])).toThrow('answers.length must be 3, received 1');
});
