import { listPersonalityTypes, scorePersonalityTest } from './index.js';

const createDimension = (ids) => ({ traits: [...ids].map((id) => ({ id })) });
const createQuestion = (ids) => ({ options: [...ids].map((traitId) => ({ traitId })) });

const TEST = {
  dimensions: ['EI', 'JP'].map(createDimension),
  questions: ['EI', 'IE', 'EI', 'JP', 'JP'].map(createQuestion),
};

test('joins the most chosen trait of each dimension', () => {
  expect(scorePersonalityTest(TEST, [1, 0, 0, 0, 0])).toEqual({
    type: 'IJ',
    traitCounts: { E: 1, I: 2, J: 2, P: 0 },
  });
});

test.each([
  [[0, 1, 0, 0, 1], 'EP'],
  [[0, 1, 0, 1, 0], 'EJ'],
])('gives a tie in %j to the trait that was chosen last', (answers, type) => {
  expect(scorePersonalityTest(TEST, answers).type).toBe(type);
});

test('refuses an unfinished questionnaire', () => {
  expect(() => scorePersonalityTest(TEST, [0])).toThrow('answers.length must be 5, received 1');
});

test('refuses an option that the question lacks', () => {
  expect(() => scorePersonalityTest(TEST, [0, 2, 0, 0, 0])).toThrow(
    'answers.1 must be below 2, received 2',
  );
});

test('lists every combination of traits as a type', () => {
  expect(listPersonalityTypes(TEST.dimensions)).toEqual(['EJ', 'EP', 'IJ', 'IP']);
});
