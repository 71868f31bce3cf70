import { AppError, assertUploadSize, LIMITS } from '@xincheng/domain';

const ZIP_SIGNATURE = '504b0304';

/** Returns the bytes of a file that matches `uploadSchema`, or throws `file_too_large`. */
export function decodeUpload({ base64 }) {
  assertUploadSize(Buffer.byteLength(base64, 'base64'));
  return Buffer.from(base64, 'base64');
}

export function isZipFile(buffer) {
  return buffer.toString('hex', 0, 4) === ZIP_SIGNATURE;
}

/** Throws `archive_too_large` when the entries of a ZIP file (DOCX, XLSX) declare too many bytes. */
export async function assertArchiveSize(buffer) {
  const { unzipSync } = await import('fflate');
  let uncompressedBytes = 0;
  unzipSync(buffer, {
    filter: (entry) => {
      uncompressedBytes += entry.originalSize;
      return false;
    },
  });
  if (uncompressedBytes > LIMITS.uncompressedBytes) {
    throw new AppError(
      'archive_too_large',
      `Archive expands to ${uncompressedBytes} bytes, limit ${LIMITS.uncompressedBytes}`,
      { limit: LIMITS.uncompressedBytes / 1024 / 1024 },
    );
  }
}
