import { getCompanyRisk, PARTNER_CHECKLIST, scorePartnerAnswers } from './index.js';

const ALL_CLEAR = Object.fromEntries(PARTNER_CHECKLIST.map(({ id }) => [id, 'clear']));

test.each([
  ['nothing is found', {}, 100, 'low'],
  ['a minor item has a finding', { penalty: 'found' }, 90, 'medium'],
  ['a critical item has a finding', { defaulter: 'found' }, 80, 'high'],
  [
    'findings cost 30 points',
    { penalty: 'found', litigation: 'found', enforcement: 'found' },
    70,
    'high',
  ],
  ['an item is unchecked', { registration: 'unchecked' }, 80, 'incomplete'],
])('scores a checklist where %s', (_, answers, score, level) => {
  expect(scorePartnerAnswers({ ...ALL_CLEAR, ...answers })).toMatchObject({ score, level });
});

test.each([
  ['low', {}, 'low'],
  ['low', { defaulter: 'found' }, 'high'],
  ['high', ALL_CLEAR, 'high'],
])('combines offer risk %s and answers %j as %s', (risk, partnerAnswers, expectedRisk) => {
  expect(getCompanyRisk({ risk, partnerAnswers })).toBe(expectedRisk);
});
