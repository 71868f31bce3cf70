import { AppError } from '@xincheng/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The document picker copies each picked file to this directory of the cache.
const PICKED_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'exports';

/** Resolves to `[{ name, sizeBytes, readBase64() }]`, empty when the user cancels. */
async function pickFiles({ mimeTypes = ['*/*'], isMultiple = false } = {}) {
  try {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, sizeBytes: file.size, readBase64: () => file.base64() };
    });
  } catch (error) {
    throw new AppError('file_access_denied', error.message);
  }
}

/** Opens the system share sheet for a file that the server produced. */
async function shareFile({ name, mimeType, base64 }) {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name.replace(/[\\/:*?"<>|#%]/g, '_'));
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType });
}

function removeTemporaryFiles() {
  for (const name of [PICKED_DIRECTORY_NAME, EXPORT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const files = { pickFiles, shareFile, removeTemporaryFiles };
