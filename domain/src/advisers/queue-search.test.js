import { listQueueSearchTerms, toQueueSearchTerm } from './queue-search.js';

const terms = listQueueSearchTerms([
  '北京云杉科技有限公司',
  'XC27011012345678',
  'Household registration',
]);

test.each([
  '云杉',
  '北京云杉科技有限公司',
  '5678',
  'XC27011012345678',
  'ｘｃ２７',
  'Regis',
  'household reg',
])('"%s" finds the thread', (query) => {
  expect(terms).toContain(toQueueSearchTerm(query));
});

test.each(['云科', '9999', 'payroll'])('"%s" does not find the thread', (query) => {
  expect(terms).not.toContain(toQueueSearchTerm(query));
});

test('punctuation alone is no search', () => {
  expect(toQueueSearchTerm(' ·- ')).toBe('');
});
