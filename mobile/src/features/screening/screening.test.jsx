import { screen, waitFor } from '@testing-library/react-native';

import { HR_JOB, HR_RESUMES } from '../../../../test/fixtures/career-texts';
import { grantAiConsent } from '../../../../test/support/ai';
import {
  createPickedFile,
  createUser,
  launchApp,
  openRoute,
  press,
  typeText,
} from '../../../../test/support/app';
import { createCompany } from '../../../../test/support/company';
import { createPdf } from '../../../../test/support/document-files';
import { readDocuments } from '../../../../test/support/emulator-data';
import { addResumes, createScreeningJob } from '../../../../test/support/screening';

let admin;
let services;

async function openJobWithCandidate() {
  const jobId = await createScreeningJob(admin);
  await addResumes(admin, jobId, [{ text: HR_RESUMES[0] }]);
  await openRoute('Screening', { jobId });
  return jobId;
}

beforeEach(async () => {
  admin = await grantAiConsent(await createUser({ role: 'admin' }));
  await createCompany(admin);
  services = await launchApp({ user: admin });
});

test('ranks the readable files and names the cause for the others', async () => {
  services.files.pickFiles.mockResolvedValue([
    createPickedFile('a.pdf', await createPdf([HR_RESUMES[1]])),
    createPickedFile('扫描.pdf', await createPdf([''])),
    { name: '作品集.pdf', sizeBytes: 6_000_000 },
    createPickedFile('b.pdf', await createPdf([HR_RESUMES[0]])),
  ]);
  await openRoute('Screenings');
  await press('新建筛选');
  await typeText('岗位名称', '人事专员');
  await typeText('职位描述', HR_JOB);
  await press('下一步：添加简历');
  await press('导入简历');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: '1. 赵晓雯' })).toHaveTextContent(/已初筛/),
  );
  expect(screen.getByText('2. 周航')).toBeOnTheScreen();
  expect(screen.getByText(/作品集.pdf：文件超过 5 MB.*扫描.pdf：这是扫描件/s)).toBeOnTheScreen();
});

test('an upload without AI consent offers the review and opens no sheet', async () => {
  await admin.call('setAiConsent', { isGranted: false });
  services.files.pickFiles.mockResolvedValue([
    createPickedFile('a.pdf', await createPdf([HR_RESUMES[1]])),
  ]);
  await openRoute('Screening', { jobId: await createScreeningJob(admin) });
  await press('导入简历');
  await screen.findByText('1 份简历已评分，还没有 AI 点评');
  expect(screen.queryByText('使用 AI 功能前')).toBeNull();
});

test('adds a pasted resume', async () => {
  await openJobWithCandidate();
  await press('粘贴简历');
  await typeText('简历内容', HR_RESUMES[2]);
  await press('添加');
  expect(await screen.findByText('2. 孙立')).toBeOnTheScreen();
});

test('an admin rejects a candidate after a question', async () => {
  const jobId = await openJobWithCandidate();
  await press(/赵晓雯/);
  await screen.findByText('查看简历原文');
  await press('不合适');
  await press('确认');
  await waitFor(async () =>
    expect(await readDocuments('Candidate', ['jobId', '==', jobId])).toMatchObject([
      { stage: 'rejected' },
    ]),
  );
});

test('delegating opens an order for the selected candidate', async () => {
  await openJobWithCandidate();
  await press('委托顾问初面');
  await screen.findByText('顾问报价');
  await press('赵晓雯', 'checkbox');
  await press('委托 1 人');
  expect((await screen.findAllByText('委托筛选与初面'))[0]).toBeOnTheScreen();
});

test('a candidate is no longer marked as delegated after the order is cancelled', async () => {
  const jobId = await openJobWithCandidate();
  const [{ id }] = await readDocuments('Candidate', ['jobId', '==', jobId]);
  const orderId = `order-${jobId}`;
  await admin.call('aiScreen', {
    action: 'delegate',
    jobId,
    orderId,
    candidateIds: [id],
    shownPriceFen: null,
  });
  await screen.findByText('已委托');
  await admin.call('updateOrder', { orderId, action: 'cancel' });
  await waitFor(() => expect(screen.queryByText('已委托')).toBeNull());
});
