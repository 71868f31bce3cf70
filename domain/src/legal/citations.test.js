import { formatArticleNumeral, formatCitation } from './citations.js';

test.each([
  [7, '七'],
  [10, '十'],
  [19, '十九'],
  [40, '四十'],
  [110, '一百一十'],
  [500, '五百'],
  [604, '六百零四'],
])('article %i is numbered %s', (number, expectedNumeral) => {
  expect(formatArticleNumeral(number)).toBe(expectedNumeral);
});

test.each([
  ['labor-contract-law', 19, 'zh', '《劳动合同法》第十九条'],
  ['labor-contract-law', 19, 'en', 'Labor Contract Law, Article 19'],
  ['guiding-cases', 18, 'zh', '最高法指导案例18号'],
  ['guiding-cases', 18, 'en', 'Guiding Case 18'],
])('%s %i in %s reads %s', (statuteSlug, articleNumber, language, expectedText) => {
  expect(formatCitation({ statuteSlug, articleNumber }, language)).toBe(expectedText);
});
