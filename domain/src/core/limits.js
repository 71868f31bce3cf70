import { AppError } from './errors.js';

const MEGABYTE = 1024 * 1024;

export const LIMITS = Object.freeze({
  uploadBytes: 5 * MEGABYTE,
  uncompressedBytes: 50 * MEGABYTE,
  pdfPageCount: 50,
  rosterRowCount: 2000,
  grantRecipientCount: 2000,
  candidateCount: 50,
  grantFen: 100_000_00,
  amountFen: 100_000_000_00,
  aiInputLength: 8000,
  aiTimeoutMs: 30_000,
  aiDailyUserCallCount: 200,
  aiDailyCompanyCallCount: 2000,
  inviteHourlyAttemptCount: 10,
  messageLength: 4000,
  nameLength: 60,
  noteLength: 500,
  pageSize: 30,
  recordReadCount: 100,
  ageYears: 100,
});

export function assertUploadSize(sizeBytes) {
  if (sizeBytes > LIMITS.uploadBytes) {
    throw new AppError(
      'file_too_large',
      `File has ${sizeBytes} bytes, limit ${LIMITS.uploadBytes}`,
      {
        limit: LIMITS.uploadBytes / MEGABYTE,
      },
    );
  }
}
