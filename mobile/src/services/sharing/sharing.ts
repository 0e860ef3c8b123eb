export interface SharedFile {
  fileName: string;
  content: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system's share sheet. Resolves when it closes, with or without a choice. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the copies that sharing left on the phone. */
  deleteSharedFiles(): void;
}
