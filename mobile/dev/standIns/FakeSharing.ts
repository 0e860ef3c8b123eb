import type { SharedFile, Sharing } from 'services/sharing/sharing';

/** Keeps the shared files, where a phone would open its share sheet. */
export class FakeSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    console.info(`Shared ${file.fileName} (${file.content.length} characters)`);
  }

  deleteSharedFiles(): void {
    this.sharedFiles.length = 0;
  }
}
