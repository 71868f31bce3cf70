import { queryCandidates } from './jobs.js';
import { createServer } from '../../../dev/backend/server.js';
import { publish as publishServices } from '../../../scripts/publishers/services.js';
import { HR_RESUMES } from '../../../test/fixtures/career-texts.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { addCompanyAdmin, createCompany } from '../../../test/support/company.js';
import { createDocx, createPdf, toUpload } from '../../../test/support/document-files.js';
import { addResumes, createScreeningJob } from '../../../test/support/screening.js';
import { listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const server = createServer();
let admin;
let jobId;

const addTexts = (texts) =>
  addResumes(
    admin,
    jobId,
    texts.map((text) => ({ text })),
  );
const reviewCandidates = () => admin.call('aiScreen', { action: 'review', jobId });
const editCandidate = (recordId, action, patch, editor = admin) =>
  editor.edit({ collection: 'Candidate', recordId, action, patch });
const readJob = async (reader = admin) =>
  (await reader.call('readRecords', { collection: 'ScreeningJob', ids: [jobId] }))[0];

async function listCandidates() {
  const records = await listRecords(queryCandidates(jobId));
  return records
    .map((record) => server.cipher.decryptRecord(`Candidate/${record.id}`, record))
    .sort((first, second) => second.score - first.score);
}

async function addCandidate(text = HR_RESUMES[0]) {
  await addTexts([text]);
  return (await listCandidates())[0];
}

beforeAll(async () => {
  await publishServices();
  admin = await grantAiConsent(await server.createUser({ role: 'admin' }));
  await createCompany(admin);
});

beforeEach(async () => {
  await server.llmClient.setBehavior(admin.id, 'answer');
  jobId = await createScreeningJob(admin);
});

test('tells the admin which requirements it ignores', async () => {
  expect((await readJob()).ignoredRequirements).toEqual(['35岁以下', '女性优先']);
});

describe('adding resumes', () => {
  test('ranks PDF, DOCX and pasted resumes', async () => {
    await addResumes(admin, jobId, [
      { text: HR_RESUMES[2] },
      { file: toUpload('a.pdf', await createPdf([HR_RESUMES[0]])) },
      { file: toUpload('b.docx', await createDocx(HR_RESUMES[1])) },
    ]);
    expect((await listCandidates()).map(({ name }) => name)).toEqual(['赵晓雯', '周航', '孙立']);
  });

  test('takes no resume text into the plain name when it finds no name', async () => {
    const { name } = await addCandidate(
      '出生日期：1990-05-01\n三年招聘经验，熟悉劳动合同法，熟练使用Excel。',
    );
    expect(name).toMatch(/^#[0-9a-f]{6}$/);
  });

  test('continues after a bad file and names its cause', async () => {
    const badFile = toUpload('scan.pdf', await createPdf(['']));
    const results = await addResumes(admin, jobId, [{ file: badFile }, { text: HR_RESUMES[0] }]);
    expect(results).toMatchObject([{ error: { code: 'extraction_scanned' } }, { error: null }]);
  });

  test('adds a repeated resume once', async () => {
    await addTexts([HR_RESUMES[0], HR_RESUMES[0]]);
    expect(await addTexts([HR_RESUMES[0]])).toEqual([{ error: { code: 'screening_duplicate' } }]);
    expect((await readJob()).candidateCount).toBe(1);
  });

  test.each([
    ['个人简历\n姓名：欧阳娜 性别：女', '欧阳娜'],
    ['个人简历\n李雷 | 男', '李雷'],
    ['Alex Morgan\nAnalyst', 'Alex Morgan'],
  ])('finds the name in %s', async (text, expectedName) => {
    expect((await addCandidate(text)).name).toBe(expectedName);
  });

  test('accepts 50 resumes and refuses one more', async () => {
    await addTexts(Array.from({ length: 50 }, (_, index) => `负责招聘 ${index}`));
    await expect(addTexts(['负责考勤'])).rejects.toMatchObject({
      code: 'screening_too_many_candidates',
    });
  });

  test('stores the resume encrypted', async () => {
    const { id } = await addCandidate();
    expect(JSON.stringify((await db.doc(`Candidate/${id}`).get()).data())).not.toContain(
      '青禾餐饮',
    );
  });
});

describe('the review', () => {
  test('marks every candidate screened and rejects none', async () => {
    await addTexts([HR_RESUMES[0], '没有相关经历']);
    await reviewCandidates();
    expect((await listCandidates()).map(({ stage }) => stage)).toEqual(['screened', 'screened']);
  });

  test('ignores a score, a stage and a quotation that is not in the resume', async () => {
    const { score } = await addCandidate(HR_RESUMES[2]);
    const highlight = { quote: '协助考勤统计', comment: '接触过考勤' };
    await server.llmClient.setReply(admin.id, {
      score: 100,
      stage: 'rejected',
      summary: 'score 100',
      highlights: [{ quote: '精通劳动合同法', comment: '专家' }, highlight],
      questions: [],
    });
    await reviewCandidates();
    expect(await listCandidates()).toMatchObject([
      { score, stage: 'screened', review: { highlights: [highlight] } },
    ]);
  });

  test('sends the model no age, gender, marital status or birthplace', async () => {
    await addCandidate(`性别：女 | 42岁 | 已婚 | 籍贯：河南\n${HR_RESUMES[0]}`);
    await reviewCandidates();
    expect(JSON.stringify(server.llmClient.getLastRequest(admin.id))).not.toMatch(/女|岁|婚|河南/);
  });

  test('continues after one resume times out', async () => {
    await addTexts([HR_RESUMES[0], '#fake-timeout']);
    expect(await reviewCandidates()).toEqual({ status: 'timeout', result: { reviewedCount: 1 } });
  });

  test('repeats only the candidates that lack a review', async () => {
    await addTexts([HR_RESUMES[0]]);
    await reviewCandidates();
    await addTexts([HR_RESUMES[1]]);
    expect((await reviewCandidates()).result).toEqual({ reviewedCount: 1 });
  });

  test('keeps the stage that an admin chose', async () => {
    await editCandidate((await addCandidate()).id, 'update', { stage: 'interviewed' });
    await reviewCandidates();
    expect(await listCandidates()).toMatchObject([{ stage: 'interviewed', aiStatus: 'ok' }]);
  });
});

describe('edits', () => {
  test('let an admin reject, but not change a score', async () => {
    const { id, score } = await addCandidate();
    await editCandidate(id, 'update', { stage: 'rejected', score: 1 });
    expect(await listCandidates()).toMatchObject([{ stage: 'rejected', score }]);
  });

  test('lower the count when a candidate is deleted', async () => {
    await editCandidate((await addCandidate()).id, 'delete');
    expect((await readJob()).candidateCount).toBe(0);
  });

  test('delete the candidates with their job', async () => {
    await addCandidate();
    await admin.edit({ collection: 'ScreeningJob', action: 'delete', recordId: jobId });
    expect(await listCandidates()).toEqual([]);
  });
});

test('a repeated create keeps the job and its candidates', async () => {
  await addCandidate();
  await createScreeningJob(admin, { jobId });
  expect(await readJob()).toMatchObject({ id: jobId, candidateCount: 1 });
});

describe('delegation', () => {
  const delegateInterviews = (candidateIds, orderId = `order-${jobId}`) =>
    admin.call('aiScreen', {
      action: 'delegate',
      jobId,
      candidateIds,
      orderId,
      shownPriceFen: null,
    });

  test("posts the job and only the selected resumes to the order's thread, once", async () => {
    await addTexts(HR_RESUMES);
    const [{ id }] = await listCandidates();
    await delegateInterviews([id]);
    await delegateInterviews([id]);
    const messages = await listRecords(db.collection(`Thread/order_order-${jobId}/Message`));
    const fileNames = messages.flatMap(({ attachment }) => attachment?.name ?? []);
    expect(fileNames).toEqual(['JD-人事专员.txt', '赵晓雯.txt']);
  });

  test('refuses a candidate who is in another order', async () => {
    const { id } = await addCandidate();
    await delegateInterviews([id]);
    await expect(delegateInterviews([id], `second-${jobId}`)).rejects.toMatchObject({
      code: 'screening_already_delegated',
    });
  });

  test('accepts a candidate whose order was cancelled', async () => {
    const { id } = await addCandidate();
    const { result } = await delegateInterviews([id]);
    await admin.call('updateOrder', { ...result, action: 'cancel' });
    expect(await delegateInterviews([id], `second-${jobId}`)).toMatchObject({ status: 'ok' });
  });

  test('refuses a candidate of another job', async () => {
    const { id } = await addCandidate();
    jobId = await createScreeningJob(admin);
    await expect(delegateInterviews([id])).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a user outside the company', () => {
  test.each([
    ['create a job', (user) => createScreeningJob(user, { companyId: admin.companyId })],
    ['add a resume', (user) => addResumes(user, jobId, [{ text: '简历' }])],
    ['start a review', (user) => user.call('aiScreen', { action: 'review', jobId })],
    ['read the job', (user) => readJob(user)],
    [
      'read a candidate',
      (user, id) => user.call('readRecords', { collection: 'Candidate', ids: [id] }),
    ],
    ['reject a candidate', (user, id) => editCandidate(id, 'update', { stage: 'rejected' }, user)],
    [
      'delete the job',
      (user) => user.edit({ collection: 'ScreeningJob', action: 'delete', recordId: jobId }),
    ],
  ])('cannot %s', async (name, sendRequest) => {
    const { id } = await addCandidate();
    const outsider = await server.createUser({ role: 'admin' });
    await expect(sendRequest(outsider, id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test("a job stays with the company after its author's account is deleted", async () => {
  const author = await server.createUser();
  await addCompanyAdmin(admin, author);
  jobId = await createScreeningJob(author);
  await author.call('deleteAccount');
  expect((await readJob()).title).toBe('人事专员');
});
