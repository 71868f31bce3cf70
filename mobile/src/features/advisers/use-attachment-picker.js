import { useMutation } from '@tanstack/react-query';
import { AppError, assertUploadSize } from '@xincheng/domain';

import { useServices } from '../../services/context';

/** Resolves to the file that the user picks, or to null. A file that cannot be sent is refused. */
async function pickAttachment(files) {
  const [file] = await files.pickFiles({});
  if (!file) return null;
  assertUploadSize(file.sizeBytes);
  if (file.sizeBytes === 0) throw new AppError('attachment_empty', 'The picked file has 0 bytes');
  return file;
}

/** Returns a mutation that opens the file picker and calls `onPick(file, variables)` with a choice. */
export function useAttachmentPicker(onPick) {
  const { files } = useServices();
  return useMutation({
    mutationFn: () => pickAttachment(files),
    onSuccess: (file, variables) => file && onPick(file, variables),
  });
}
