import { findAddedFacts } from './added-facts.js';

const CHINESE_SOURCE = '我在公司做订单系统，用了Redis缓存，接口耗时降低45%';
const ENGLISH_SOURCE = 'I was building Tableau dashboards, they have 40 users';

test.each([
  ['负责订单系统，通过Redis缓存使接口耗时降低45%', CHINESE_SOURCE],
  ['Delivered Tableau dashboards for 40 users', ENGLISH_SOURCE],
])('accepts the rewording %s', (text, source) => {
  expect(findAddedFacts(text, source)).toEqual([]);
});

test.each([
  ['another figure', '接口耗时降低60%', CHINESE_SOURCE, '60%'],
  ['another unit', '接口耗时降低45倍', CHINESE_SOURCE, '45倍'],
  ['a skill', '用了Redis和Kafka', CHINESE_SOURCE, 'Kafka'],
  ['an employer', '在腾讯做订单系统', CHINESE_SOURCE, '腾讯'],
  ['a larger role', '主导订单系统', CHINESE_SOURCE, '主导'],
  ['a degree', '硕士', CHINESE_SOURCE, 'master'],
  ['an English claim', 'Award winning Tableau dashboards', ENGLISH_SOURCE, 'award'],
  ['a dropped qualifier', '负责年度审计', '协助年度审计', '协助'],
  ['a dropped negation', 'Experience with Go', 'No experience with Go', 'no'],
])('finds %s', (name, text, source, expectedFact) => {
  expect(findAddedFacts(text, source)).toContain(expectedFact);
});
