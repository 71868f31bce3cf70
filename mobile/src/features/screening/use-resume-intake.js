import { LIMITS } from '@xincheng/domain';
import { useState } from 'react';

import { useResumeUpload } from './use-resume-upload';
import { useAiConsent, useAiMutation } from '../ai';

// Longer than the function's own timeout.
const REVIEW_TIMEOUT_MS = 190_000;

/** The state of adding resumes to `job` from files or pasted text, and of the model's review. */
export function useResumeIntake(job) {
  const [isPasting, setIsPasting] = useState(false);
  const { hasConsent } = useAiConsent();
  const upload = useResumeUpload(job);
  const review = useAiMutation('aiScreen', { timeoutMs: REVIEW_TIMEOUT_MS });
  const startReview = () => review.startRequest({ action: 'review', jobId: job.id });

  // An upload may end while a sheet is open, over which iOS refuses the consent sheet.
  const uploadFiles = () =>
    upload.mutate(null, {
      onSuccess: (addedCount) => addedCount > 0 && hasConsent && startReview(),
    });

  return {
    jobId: job.id,
    upload,
    review,
    isPasting,
    setIsPasting,
    uploadFiles,
    startReview,
    isDisabled: upload.isPending || review.isPending || job.candidateCount >= LIMITS.candidateCount,
  };
}
