import { zipSync } from 'fflate';

import { createServer } from '../../../dev/backend/server.js';
import { createDocx, createPdf, toUpload } from '../../../test/support/document-files.js';

const TEXT = '李雷，高级工程师\n负责社保系统的设计与开发，熟悉Java';
const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const server = createServer();
let user;

const extractText = async (buffer, name = 'resume.pdf') =>
  user.call('extractText', { file: toUpload(name, await buffer) });
const createZip = (entries) => Buffer.from(zipSync(entries, { level: 1 }));

beforeAll(async () => {
  user = await server.createUser();
});

test('reads a PDF whose Chinese font is not embedded', async () => {
  expect(await extractText(createPdf([TEXT]))).toEqual({ text: TEXT, isTruncated: false });
});

test('reads a PDF of 50 pages', async () => {
  const { text } = await extractText(createPdf(Array(50).fill(TEXT)));
  expect(text.match(/李雷/g)).toHaveLength(50);
});

test('reads a DOCX file, whatever its extension', async () => {
  expect((await extractText(createDocx(TEXT), 'resume.doc')).text).toBe(TEXT);
});

test('replaces look-alike radicals and keeps Chinese punctuation', async () => {
  const { text } = await extractText(createDocx('\u2F2F程师，\u2F08\u2EA0，客\u2F3E增\u2ED3（）'));
  expect(text).toBe('工程师，人民，客户增长（）');
});

test('reports text that it cut at 50,000 characters', async () => {
  const { text, isTruncated } = await extractText(createDocx('字'.repeat(50_001)));
  expect([text.length, isTruncated]).toEqual([50_000, true]);
});

test.each([
  ['a scanned PDF with a watermark', 'extraction_scanned', () => createPdf(['扫描全能王 创建'])],
  ['a DOCX file without text', 'extraction_scanned', () => createDocx('')],
  ['an encrypted PDF', 'extraction_encrypted', () => createPdf([TEXT], { isEncrypted: true })],
  [
    'an encrypted DOCX file',
    'extraction_encrypted',
    () => Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')]),
  ],
  ['a legacy .doc file', 'extraction_legacy_doc', () => COMPOUND_FILE_HEADER],
  ['a PDF of 51 pages', 'extraction_too_many_pages', () => createPdf(Array(51).fill(TEXT))],
  ['a truncated PDF', 'extraction_corrupt', () => Buffer.from('%PDF-1.7\n1 0 obj')],
  ['another ZIP file', 'extraction_corrupt', () => createZip({ 'a.txt': new Uint8Array(1) })],
  ['a picture', 'extraction_unsupported', () => Buffer.from('89504e470d0a1a0a', 'hex')],
  ['an empty file', 'extraction_unsupported', () => Buffer.alloc(0)],
  ['a file over 5 MB', 'file_too_large', () => Buffer.alloc(5 * 1024 * 1024 + 1)],
  [
    'an archive that expands past 50 MB',
    'archive_too_large',
    () => createZip({ 'word/document.xml': new Uint8Array(50 * 1024 * 1024 + 1) }),
  ],
])('refuses %s with %s', async (name, code, createFile) => {
  await expect(extractText(createFile())).rejects.toMatchObject({ code });
});
