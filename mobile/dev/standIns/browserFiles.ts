import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from 'services/files/files';

/** The browser's file dialog. A browser has no "Open with". */
export const browserFiles: Files = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({
      multiple: true,
      base64: false,
    });
    return (assets ?? [])
      .flatMap(({ file }) => file ?? [])
      .map((file) => ({
        name: file.name,
        getSizeBytes: () => file.size,
        readText: () => file.text(),
        deleteCopy: () => undefined,
      }));
  },
  openFile(uri) {
    throw new Error(`The browser preview cannot open ${uri}`);
  },
};
