import fc from 'fast-check';

import { parseJob } from './parse-job.js';
import { findProtectedDetails } from './protected-details.js';
import { scoreResume } from './score-resume.js';
import * as texts from '../../../../test/fixtures/career-texts.js';

const PROTECTED_DETAILS = [
  '性别：女',
  '男',
  '年龄：45岁',
  '23岁',
  '1975年3月出生',
  '出生日期：1999.08',
  '已婚已育',
  '婚姻状况：未婚',
  '籍贯：河南郑州',
  '北京户口',
  'Gender: female',
  '52 years old',
  'Born in Leeds',
  'Date of birth: 3 March 1990',
  'Married',
];

const analyzeResume = (resumeText, jobDescription) =>
  scoreResume({ resumeText, job: parseJob(jobDescription), today: '2027-01-10' });
const findPart = (name, ...inputs) =>
  analyzeResume(...inputs).parts.find((part) => part.name === name);

test('explains a score as the sum of its parts', () => {
  // The keywords weigh 30. The resume names 22 of that, 19 of it in its work history.
  expect(analyzeResume(texts.JAVA_RESUME, texts.JAVA_JOB)).toMatchObject({
    score: 76,
    parts: [
      { name: 'keywords', points: 44, maxPoints: 60, actual: 8, expected: 12 },
      { name: 'practice', points: 10, maxPoints: 15, actual: 7, expected: 12 },
      { name: 'years', points: 10, maxPoints: 10, actual: 6, expected: 5 },
      { name: 'degree', points: 5, maxPoints: 5, actual: 'bachelor', expected: 'bachelor' },
      { name: 'results', points: 7, maxPoints: 10, actual: 2, expected: 3 },
    ],
  });
});

test('lists what an English resume lacks', () => {
  const { keywords } = analyzeResume(texts.ANALYST_RESUME, texts.ANALYST_JOB);
  const missingLabels = keywords.filter(({ evidence }) => !evidence).map(({ label }) => label);
  expect(missingLabels).toEqual(['cohort analysis', 'Snowflake', 'stakeholders', 'dbt']);
});

test.each([
  ['熟悉Kubernetes', '使用k8s部署服务'],
  ['熟悉数据分析', 'Led data analysis for retail'],
  ['熟悉SQL', '精通MySQL'],
  ['熟悉Java或Go', '三年Golang开发'],
  ['熟悉项目管理', '负责项 目管理'],
  ['熟悉Redis', '不熟悉Kafka，但熟悉Redis'],
])('matches %s with the evidence %s', (jobDescription, resumeText) => {
  expect(analyzeResume(resumeText, jobDescription).keywords[0].evidence).toBe(resumeText);
});

test.each([
  ['熟悉Java', '精通JavaScript'],
  ['熟悉C', '精通C++和C#'],
  ['熟悉MySQL', '熟悉数据库'],
  ['熟悉Java', '没有接触过Java'],
  ['熟悉Java', '求职意向：Java工程师'],
  ['Proficient in Excel', 'I excel at sport'],
])('does not match %s with %s', (jobDescription, resumeText) => {
  expect(analyzeResume(resumeText, jobDescription).keywords[0].evidence).toBeNull();
});

test('gives nothing for repeating a keyword', () => {
  expect(analyzeResume('Java\n'.repeat(50), '熟悉Java').score).toBe(75);
});

test.each([
  ['2020.01-2023.01 甲公司\n2022.01-2024.01 乙公司', 4],
  ['2024年1月至今 甲公司', 3],
  ['Acme, Mar 2021 - Present', 5],
  ['2016.09-2020.06 江城大学', 0],
  ['8年工作经验', 8],
])('counts the years of experience in %s', (resumeText, expectedYears) => {
  expect(findPart('years', resumeText, '5年以上Java经验').actual).toBe(expectedYears);
});

test('accepts a higher degree than required', () => {
  expect(findPart('degree', '工学硕士', '本科学历，熟悉Java').points).toBe(5);
});

test.each(PROTECTED_DETAILS)('recognises %s as a protected detail', (detail) => {
  expect(findProtectedDetails(`李雷 | ${detail} | 工程师`)).toEqual([detail]);
});

test('keeps a skill that follows a protected detail on its line', () => {
  expect(analyzeResume('Age: 30 Java developer', '熟悉Java').keywords[0].evidence).toBe(
    'Java developer',
  );
});

test('leaves work on products for women or children alone', () => {
  expect(findProtectedDetails('负责女装类目和女性用户增长，2020年生产效率提升')).toEqual([]);
});

test('ignores protected details in the resume and the job description', () => {
  const details = fc.subarray(PROTECTED_DETAILS).map((items) => items.join(' | '));
  fc.assert(
    fc.property(details, details, (resumeDetails, jobDetails) => {
      const resumeText = `${resumeDetails}\n${texts.JAVA_RESUME}`;
      expect(analyzeResume(resumeText, `${jobDetails}\n${texts.JAVA_JOB}`).score).toBe(76);
    }),
    { numRuns: 40 },
  );
});

test('quotes only text of the resume, and stays within 0 to 100', () => {
  const fragments = [...texts.JAVA_RESUME.split(/(?=[\n，])/), ...PROTECTED_DETAILS];
  fc.assert(
    fc.property(fc.shuffledSubarray(fragments), (parts) => {
      const resumeText = parts.join('');
      const { score, keywords } = analyzeResume(resumeText, texts.JAVA_JOB);
      expect(score >= 0 && score <= 100).toBe(true);
      for (const { evidence } of keywords) expect(resumeText).toContain(evidence ?? '');
    }),
    { numRuns: 40 },
  );
});
