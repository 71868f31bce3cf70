import { parseJob } from './parse-job.js';
import { ANALYST_JOB, HR_JOB, JAVA_JOB } from '../../../../test/fixtures/career-texts.js';

const listLabels = (jobDescription, priority) =>
  parseJob(jobDescription)
    .keywords.filter((keyword) => !priority || keyword.priority === priority)
    .map(({ label }) => label);

test.each([
  ['required', ['Java', '后端', 'Spring Boot', 'MyBatis', 'MySQL', 'Redis', 'Kafka / RocketMQ']],
  ['duty', ['交易系统', '微服务', '架构设计', '性能优化']],
  ['preferred', ['Kubernetes']],
])('finds the %s keywords of a Chinese job', (priority, expectedLabels) => {
  expect(listLabels(JAVA_JOB, priority)).toEqual(expectedLabels);
});

test.each([
  ['required', ['data analysis', 'SQL', 'Python / R', 'cohort analysis', 'Snowflake']],
  ['duty', ['Tableau', 'A/B tests', 'stakeholders']],
  ['preferred', ['dbt']],
])('finds the %s keywords of an English job', (priority, expectedLabels) => {
  expect(listLabels(ANALYST_JOB, priority)).toEqual(expectedLabels);
});

test.each([
  ['熟练掌握 Go/C++/Python 中至少一门语言', ['Go / C++ / Python']],
  ['5+ years building services in Go, Java, or Rust', ['Go / Java / Rust']],
  ['熟悉ＪａｖａＳｃｒｉｐｔ和vue3', ['JavaScript', 'vue']],
  ['有C端产品经验，熟悉 Service Mesh', ['C端', 'Service Mesh']],
  ['熟悉海天注塑机，持有叉车证', ['海天注塑机', '叉车证']],
  ['Knowledge of wound care and infection control.', ['wound care', 'infection control']],
  ['要求：熟悉Excel 福利待遇：社保、培训', ['Excel']],
])('reads %s', (jobDescription, expectedLabels) => {
  expect(listLabels(jobDescription)).toEqual(expectedLabels);
});

test.each([
  [JAVA_JOB, 'bachelor', 5],
  [HR_JOB, 'associate', 2],
  [ANALYST_JOB, 'bachelor', 3],
  ['3-5年Java经验，硕士优先', null, 3],
  ['2027年毕业，熟悉Java，有实习经历', null, 0],
])('finds the minimum degree and years, case %#', (jobDescription, minDegree, minYears) => {
  expect(parseJob(jobDescription)).toMatchObject({ minDegree, minYears });
});

test('refuses a job description without a requirement', () => {
  expect(() => parseJob('欢迎加入我们！')).toThrow('names no skill or requirement');
});
