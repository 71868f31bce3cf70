import { useMutation } from '@tanstack/react-query';
import { assertUploadSize } from '@xincheng/domain';

import { useServices } from '../services/context';

/** Reads a picked file into the form of `uploadSchema`, or throws `file_too_large`. */
export async function readUpload(file) {
  assertUploadSize(file.sizeBytes);
  return { name: file.name, base64: await file.readBase64() };
}

/**
 * Returns a mutation that lets the user pick one file and resolves to `handleUpload(upload)`, or
 * to null when the user cancels.
 */
export function useUploadMutation({ mimeTypes, handleUpload, ...options }) {
  const { files } = useServices();
  async function pickAndUpload() {
    const [file] = await files.pickFiles({ mimeTypes });
    return file ? handleUpload(await readUpload(file)) : null;
  }
  return useMutation({ mutationFn: pickAndUpload, ...options });
}
