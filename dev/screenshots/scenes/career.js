import * as texts from '../../../test/fixtures/career-texts.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { createCompany } from '../../../test/support/company.js';
import { createDocx, createPdf } from '../../../test/support/document-files.js';

const createFile = async (name, buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: await buffer,
});

export async function captureHistory(driver, { accounts, career }) {
  await driver.signIn(accounts.employee);
  await driver.open('Career');
  await driver.waitForText('简历 · ');
  await driver.capture('career-recent');
  await driver.open('Interviews');
  await driver.waitForText('继续作答');
  await driver.capture('interview-list');
  await driver.open('Interview', { sessionId: career.openSessionId });
  await driver.waitForText('第 3 题');
  await driver.capture('interview-chat');
  await driver.press('返回');
  await driver.open('Interview', { sessionId: career.scoredSessionId });
  await driver.waitForText('答题策略');
  await driver.capture('interview-report');
  await driver.open('Resumes');
  await driver.waitForText('简历 · ');
  await driver.capture('resume-list');
  await driver.open('AiPrivacy');
  await driver.capture('ai-privacy');
}

export async function captureFirstInterview(driver, { server }) {
  const user = await server.createUser();
  await driver.signIn(user);
  await driver.open('InterviewSetup');
  await driver.press('后端开发');
  await driver.type('职位描述', texts.JAVA_JOB);
  await driver.capture('interview-setup');
  await driver.press('开始面试');
  await driver.capture('ai-consent');
  await driver.press('同意并继续');
  await driver.waitForText('第 1 题');
  await server.llmClient.setBehavior(user.id, 'timeout');
  await driver.type('输入你的回答', '我做了7年后端，想在更大的规模上做交易系统。');
  await driver.press('发送');
  await driver.waitForText('AI 响应超时');
  await driver.capture('interview-timeout');
  await driver.setOffline(true);
  await driver.open('Resumes');
  await driver.waitForText('需要联网');
  await driver.capture('resume-list-offline');
}

export async function captureResumeStudio(driver, { server }) {
  await driver.signIn(await grantAiConsent(await server.createUser()));
  await driver.open('Resume');
  await driver.pickFiles('从文件导入简历内容', [
    await createFile('陈明-简历.docx', createDocx(texts.JAVA_RESUME)),
  ]);
  await driver.waitForText('已导入');
  await driver.pickFiles('从文件导入职位描述', [await createFile('职位.pdf', createPdf(['']))]);
  await driver.waitForText('这是扫描件');
  await driver.capture('resume-input');
  await driver.type('职位描述', texts.JAVA_JOB);
  await driver.press('开始评分');
  await driver.waitForText('职位关键词');
  await driver.capture('resume-analysis');
  await driver.press('查看依据');
  await driver.capture('resume-evidence');
  await driver.press('关闭');
  await driver.press('AI 改写');
  await driver.capture('resume-rewrite-empty');
  await driver.press('开始改写');
  await driver.waitForText('改写后的简历');
  await driver.capture('resume-rewrite');
  await driver.press('编辑');
  await driver.capture('resume-rewrite-edit');
  await driver.press('返回');
  await driver.press('修改原文');
  await driver.type('职位描述', texts.HR_JOB);
  await driver.press('返回');
  await driver.press('AI 改写');
  await driver.capture('resume-rewrite-outdated');
}

export async function captureScreening(driver, { server }) {
  const admin = await grantAiConsent(await server.createUser({ role: 'admin' }));
  await createCompany(admin);
  await driver.signIn(admin);
  await driver.open('Screenings');
  await driver.waitForText('还没有筛选记录');
  await driver.capture('screening-list-empty');
  await driver.press('新建筛选');
  await driver.type('岗位名称', '人事专员');
  await driver.type('职位描述', texts.HR_JOB);
  await driver.capture('screening-new');
  await driver.press('下一步：添加简历');
  await driver.waitForText('项要求评分');
  await driver.capture('screening-job-empty');
  const files = texts.HR_RESUMES.map((text, index) =>
    createFile(`${index}.docx`, createDocx(text)),
  );
  const scan = createFile('何静-扫描件.pdf', createPdf(['']));
  await server.llmClient.setBehavior(admin.id, 'hang');
  await driver.pickFiles('导入简历', await Promise.all([...files, scan]));
  await driver.waitForText('1 份简历没有导入');
  await driver.waitForText('AI 正在写点评');
  await driver.capture('screening-progress');
  await server.llmClient.setBehavior(admin.id, 'answer');
  await driver.press('重试');
  await driver.page.getByText('已初筛').nth(3).waitFor();
  await driver.capture('screening-ranking');
  await driver.press(/项要求评分/);
  await driver.capture('screening-requirements');
  await driver.press('关闭');
  await driver.press('委托顾问初面');
  await driver.waitForText('顾问报价');
  await driver.press('赵晓雯');
  await driver.capture('screening-delegate');
  await driver.press('取消');
  await driver.press('2. 周航');
  await driver.waitForText('简历点评');
  await driver.capture('screening-candidate');
}
