import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteCacheDirectories, deleteIfExists } from './fileSystem';

const BACKUP_DIRECTORY_NAME = 'Backups';
// expo-document-picker copies the picked file here.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const backupFiles = {
  getFreeSpace: () => Paths.availableDiskSpace,

  /** Resolves to `{ uri, write(bytes), close() }` for a new file in the cache. */
  async createFile(name) {
    const file = new File(Paths.cache, BACKUP_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  /** Resolves the same way whether or not the user saved the file. */
  shareFile: (uri) => shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),

  /** Resolves to `{ size, read(offset, length), close() }`, or null if the user cancels. */
  async pickFile() {
    // Any type, because a renamed backup has another one.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        handle.close();
        deleteIfExists(file);
      },
    };
  },

  async clearCache() {
    deleteCacheDirectories([BACKUP_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]);
  },
};
