import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from './sharing';

export const deviceSharing: Sharing = {
  async shareFile({ fileName, content, mimeType }) {
    // The receiving app may read the file after shareAsync resolves, so each
    // export removes the previous one instead of its own.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();

    const file = new File(exportDirectory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
