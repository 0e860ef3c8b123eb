import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from './sharing';

const DIRECTORY_NAME = 'exports';

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const deviceSharing: Sharing = {
  async shareFile({ fileName, content, mimeType }) {
    // The receiving app may read the file after shareAsync resolves, so each
    // export removes the previous one instead of its own.
    deleteSharedFiles();
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles,
};
