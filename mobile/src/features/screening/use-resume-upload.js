import { useMutation } from '@tanstack/react-query';
import { assertCandidateCount, RESUME_BATCH_SIZE } from '@xincheng/domain';
import { useState } from 'react';

import { useCallFunction } from '../../data/use-callable';
import { readUpload } from '../../data/use-upload';
import { useServices } from '../../services/context';
import { DOCUMENT_MIME_TYPES } from '../ai';

/** Adds `files` to the job in one call. Resolves to `{ name, error }` for each, and never rejects. */
async function uploadBatch(callFunction, jobId, files) {
  const entries = await Promise.all(
    files.map((file) =>
      readUpload(file).then(
        (upload) => ({ name: file.name, upload }),
        (error) => ({ name: file.name, error }),
      ),
    ),
  );
  const unreadEntries = entries.filter(({ error }) => error);
  const readEntries = entries.filter(({ upload }) => upload);
  if (readEntries.length === 0) return unreadEntries;

  const resumes = readEntries.map(({ upload }) => ({ file: upload }));
  const errors = await callFunction('aiScreen', { action: 'add', jobId, resumes }).then(
    ({ result }) => result.map(({ error }) => error),
    (error) => resumes.map(() => error),
  );
  return [
    ...unreadEntries,
    ...readEntries.map(({ name }, index) => ({ name, error: errors[index] })),
  ];
}

/**
 * A mutation that picks resume files and adds them to `job`, and resolves to the number added.
 * `progress` is `{ doneCount, totalCount, failures }`, or null before the first file.
 */
export function useResumeUpload(job) {
  const { files } = useServices();
  const callFunction = useCallFunction();
  const [progress, setProgress] = useState(null);

  async function pickAndUpload() {
    setProgress(null);
    const pickedFiles = await files.pickFiles({ mimeTypes: DOCUMENT_MIME_TYPES, isMultiple: true });
    const totalCount = pickedFiles.length;
    assertCandidateCount(job.candidateCount + totalCount);

    let failures = [];
    for (let doneCount = 0; doneCount < totalCount; doneCount += RESUME_BATCH_SIZE) {
      setProgress({ doneCount, totalCount, failures });
      const batch = pickedFiles.slice(doneCount, doneCount + RESUME_BATCH_SIZE);
      const results = await uploadBatch(callFunction, job.id, batch);
      failures = [...failures, ...results.filter(({ error }) => error)];
    }
    setProgress({ doneCount: totalCount, totalCount, failures });
    return totalCount - failures.length;
  }

  return { ...useMutation({ mutationFn: pickAndUpload }), progress };
}
