import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../services/files';

export const files: Files = {
  async pickFile() {
    // No type filter, because Android's providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: cachedCopy.size,
      readBytes: () => cachedCopy.bytes().finally(() => cachedCopy.delete()),
    };
  },

  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may read the file after shareAsync resolves, so the next export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
