import { createServer } from '../../../dev/backend/server.js';
import * as texts from '../../../test/fixtures/career-texts.js';
import { grantAiConsent } from '../../../test/support/ai.js';
import { db } from '../platform/firebase.js';

const RESUME = { sourceText: texts.JAVA_RESUME, jd: texts.JAVA_JOB };
const SHORT_RESUME = { sourceText: '李雷\n工作经历\n我做Java开发', jd: '熟悉Java和Redis' };

const server = createServer();
let user;

const rewriteResume = (fields) => user.call('aiResume', { action: 'rewrite', ...fields });
const saveResume = (patch, edit) =>
  user.edit({ collection: 'Resume', action: 'create', patch, ...edit });
const readResume = async (id) =>
  (await user.call('readRecords', { collection: 'Resume', ids: [id] }))[0];

async function rewriteWithItems(items, extraFields) {
  await server.llmClient.setReply(user.id, { items, ...extraFields });
  return (await rewriteResume(SHORT_RESUME)).result;
}

beforeEach(async () => {
  user = await grantAiConsent(await server.createUser());
});

test('scores without calling the model', async () => {
  const { result } = await user.call('aiResume', { action: 'score', ...RESUME });
  expect(result).toMatchObject({
    score: 76,
    missing: ['MyBatis', '架构设计', '性能优化', 'Kubernetes'],
  });
  expect(server.llmClient.getLastRequest(user.id)).toBeUndefined();
});

describe('rewrite', () => {
  test('is Markdown with a title, sections and list items', async () => {
    const { result } = await rewriteResume(SHORT_RESUME);
    expect(result.rewritten).toBe('# 李雷\n\n## 工作经历\n\n- 做Java开发');
  });

  test('keeps the language of an English resume', async () => {
    const { result } = await rewriteResume({ ...RESUME, sourceText: texts.ANALYST_RESUME });
    expect(result.rewritten).toContain('## Experience');
  });

  test('keeps contact details that the model never saw', async () => {
    const { result } = await rewriteResume(RESUME);
    expect(result.rewritten).toContain('电话：13800138000 邮箱：chenming@example.com');
    expect(JSON.stringify(server.llmClient.getLastRequest(user.id))).not.toContain('13800138000');
  });

  test('scores the same when only the format changed', async () => {
    expect((await rewriteResume(RESUME)).result.rewrittenAnalysis.score).toBe(76);
  });

  test('restores the source of a line that adds a fact', async () => {
    const item = { section: 'experience', lineNumbers: [2], text: '负责Java和Redis开发' };
    expect(await rewriteWithItems([item])).toMatchObject({
      rewritten: '- 李雷\n\n## 工作经历\n\n- 我做Java开发',
      revertedCount: 1,
    });
  });

  test('drops an item that cites no line, and keeps the lines left out', async () => {
    const item = { section: 'skills', lineNumbers: [99], text: '精通Redis' };
    expect((await rewriteWithItems([item])).rewritten).toBe(
      '- 李雷\n\n## 工作经历\n\n- 我做Java开发',
    );
  });

  test('ignores a score in the reply', async () => {
    const item = { section: 'experience', lineNumbers: [2] };
    // Half of 75 for keywords and half of 15 for practice, each rounded up.
    expect((await rewriteWithItems([item], { score: 100 })).score).toBe(46);
  });

  test('escapes Markdown in the resume', async () => {
    const { result } = await rewriteResume({
      ...RESUME,
      sourceText: '李雷\n见 ![图](x) 和 138****',
    });
    expect(result.rewritten).toContain('见 !\\[图\\](x) 和 138\\*\\*\\*\\*');
  });

  test('keeps the lines past 8,000 characters and reports the trim', async () => {
    const sourceText = `${`${'字'.repeat(100)}\n`.repeat(90)}最后一行`;
    const { result, isTrimmed } = await rewriteResume({ ...RESUME, sourceText });
    expect([isTrimmed, result.rewritten.endsWith('最后一行')]).toEqual([true, true]);
  });

  test('reports a timeout', async () => {
    await server.llmClient.setBehavior(user.id, 'timeout');
    expect(await rewriteResume(RESUME)).toMatchObject({ status: 'timeout', result: null });
  });
});

describe('a saved resume', () => {
  test('has the score of the server, not of the client', async () => {
    const id = await saveResume({ ...RESUME, score: 100 });
    expect((await readResume(id)).score).toBe(76);
  });

  test('is scored again after an edit of its rewrite', async () => {
    const recordId = await saveResume(SHORT_RESUME);
    const patch = { ...SHORT_RESUME, rewritten: '- 负责Java和Redis开发' };
    await saveResume(patch, { action: 'update', recordId });
    expect(await readResume(recordId)).toMatchObject({ score: 90, missing: [] });
  });

  test('has the score of its source when its rewrite is outdated', async () => {
    const rewritten = '- 负责Java和Redis开发';
    const id = await saveResume({ ...SHORT_RESUME, rewritten, isRewriteOutdated: true });
    expect(await readResume(id)).toMatchObject({ score: 46, rewritten });
  });

  test('shows only its title and score unencrypted', async () => {
    const id = await saveResume(RESUME);
    const storedText = JSON.stringify((await db.doc(`Resume/${id}`).get()).data());
    expect(storedText).not.toMatch(/陈明|13800138000|MyBatis/);
  });

  test('is deleted with the account', async () => {
    const id = await saveResume(RESUME);
    await user.call('deleteAccount');
    expect((await db.doc(`Resume/${id}`).get()).exists).toBe(false);
  });
});
