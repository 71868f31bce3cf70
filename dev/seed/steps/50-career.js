import { randomUUID } from 'node:crypto';

import * as texts from '../../../test/fixtures/career-texts.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { addResumes, createScreeningJob } from '../../../test/support/screening.js';

const ANSWERS = [
  '我做了7年后端，一直在交易方向。贵公司的订单规模更大，我想在高并发场景里再往前走一步。',
  '我负责交易系统重构，把单体拆成6个服务并引入缓存，接口耗时降低45%，大促期间没有故障。',
  '有一次支付回调偶发丢失，我从日志查到是重试没有幂等，补上唯一键后问题消失。',
  '先对齐目标，再用数据比较两种方案。',
  '学会了先写设计文档再动手，返工明显少了，也开始带2名新人。',
];

async function seedInterview(user, role, answers) {
  const { result } = await user.call('aiInterview', {
    action: 'start',
    sessionId: randomUUID(),
    role,
    jd: texts.JAVA_JOB,
  });
  const sessionId = result.id;
  for (const [questionIndex, answer] of answers.entries()) {
    await user.call('aiInterview', { action: 'answer', sessionId, questionIndex, answer });
  }
  return sessionId;
}

async function seedResume(user) {
  const resume = {
    title: '高级 Java 开发工程师',
    sourceText: texts.JAVA_RESUME,
    jd: texts.JAVA_JOB,
  };
  const { result } = await user.call('aiResume', { action: 'rewrite', ...resume });
  const patch = { ...resume, rewritten: result.rewritten };
  return user.edit({ collection: 'Resume', action: 'create', patch });
}

async function seedScreening(admin, companyId) {
  const jobId = await createScreeningJob(admin, { companyId });
  await addResumes(
    admin,
    jobId,
    texts.HR_RESUMES.map((text) => ({ text })),
  );
  await admin.call('aiScreen', { action: 'review', jobId });
  return jobId;
}

/** Sets `demo.career`. The freelancer stays without consent, to show the consent sheet. */
export async function seed(demo) {
  const employee = await grantAiConsent(demo.accounts.employee);
  const admin = await grantAiConsent(demo.accounts.admin);
  demo.career = {
    scoredSessionId: await seedInterview(employee, '高级 Java 开发工程师', ANSWERS),
    resumeId: await seedResume(employee),
    openSessionId: await seedInterview(employee, '后端技术负责人', ANSWERS.slice(0, 2)),
    jobId: await seedScreening(admin, demo.companyId),
  };
}
