import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Files, IncomingFile } from './files';

/** The picker copies a file into the cache, and iOS copies an opened one into the app's Inbox. */
function isAppCopy(uri: string): boolean {
  return (
    uri.startsWith(Paths.cache.uri) ||
    (Platform.OS === 'ios' && uri.includes('/Documents/Inbox/'))
  );
}

function wrapFile(uri: string, name: string | null): IncomingFile {
  return {
    name,
    getSizeBytes: () => new File(uri).size,
    readText: () => new File(uri).text(),
    deleteCopy() {
      const copy = isAppCopy(uri) ? new File(uri) : null;
      if (copy?.exists) copy.delete();
    },
  };
}

export const deviceFiles: Files = {
  async pickFiles() {
    // Providers label GPX with many media types, so a filter would grey out real files.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name }) => wrapFile(uri, name));
  },
  // The last segment of an Android content URI is often only an ID.
  openFile: (uri) =>
    wrapFile(uri, /\.gpx$/i.test(uri) ? Paths.basename(uri) : null),
};
