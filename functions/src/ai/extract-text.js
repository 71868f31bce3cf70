import { createRequire } from 'node:module';
import path from 'node:path';

import {
  AppError,
  DOCUMENT_TEXT_MAX_LENGTH,
  LIMITS,
  replaceRadicals,
  truncateText,
} from '@xincheng/domain';

import { assertArchiveSize, decodeUpload, isZipFile } from '../platform/uploads.js';

// A scanned page often carries a few characters of text, such as the scanner's watermark.
const MIN_PDF_PAGE_TEXT_LENGTH = 20;
const PDF_HEADER_SEARCH_BYTES = 1024;
// The container of a legacy .doc file, and of a password-protected .docx file.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function openPdf(buffer) {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const packagePath = createRequire(import.meta.url).resolve('pdfjs-dist/package.json');
  return getDocument({
    data: new Uint8Array(buffer),
    // Without the character maps, a Chinese font that is not embedded gives no text.
    cMapUrl: `${path.dirname(packagePath)}/cmaps/`,
    cMapPacked: true,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
}

async function readPdfPages(pdf) {
  const limit = LIMITS.pdfPageCount;
  if (pdf.numPages > limit) {
    const message = `PDF has ${pdf.numPages} pages, limit ${limit}`;
    throw new AppError('extraction_too_many_pages', message, { limit });
  }
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''));
  }
  if (pageTexts.every((text) => text.trim().length < MIN_PDF_PAGE_TEXT_LENGTH)) {
    throw new AppError('extraction_scanned', 'No page of the PDF has a text layer');
  }
  return pageTexts.join('\n');
}

async function readPdf(buffer) {
  const loadingTask = await openPdf(buffer);
  try {
    return await readPdfPages(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

async function readDocx(buffer) {
  await assertArchiveSize(buffer);
  const { default: mammoth } = await import('mammoth');
  const { value } = await mammoth.extractRawText({ buffer });
  if (!value.trim()) throw new AppError('extraction_scanned', 'The DOCX file has no text');
  // Mammoth ends each paragraph with a blank line.
  return value.replaceAll('\n\n', '\n');
}

/** Chooses the reader by content, since a file's extension is often wrong. */
function readText(buffer) {
  if (isZipFile(buffer)) return readDocx(buffer);
  if (buffer.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE) {
    const isEncrypted = buffer.includes('EncryptedPackage', 0, 'utf16le');
    const code = isEncrypted ? 'extraction_encrypted' : 'extraction_legacy_doc';
    throw new AppError(code, 'The file is an OLE compound file');
  }
  if (buffer.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-')) return readPdf(buffer);
  throw new AppError('extraction_unsupported', 'The file is neither PDF nor DOCX');
}

function toExtractionError(error) {
  if (error instanceof AppError) return error;
  const code = error.name === 'PasswordException' ? 'extraction_encrypted' : 'extraction_corrupt';
  return new AppError(code, `Text extraction failed with ${error.name}`);
}

/**
 * Returns `{ text, isTruncated }` of a PDF or DOCX `upload`. The text has at most
 * DOCUMENT_TEXT_MAX_LENGTH characters. An unreadable file throws an AppError that names the cause.
 */
export async function extractText(upload) {
  try {
    const text = replaceRadicals(await readText(decodeUpload(upload))).trim();
    return {
      text: truncateText(text, DOCUMENT_TEXT_MAX_LENGTH),
      isTruncated: text.length > DOCUMENT_TEXT_MAX_LENGTH,
    };
  } catch (error) {
    throw toExtractionError(error);
  }
}
