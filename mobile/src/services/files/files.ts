/** A file that the user has given to the app. */
export interface IncomingFile {
  /** Null where the system does not tell it. */
  name: string | null;
  getSizeBytes(): number;
  readText(): Promise<string>;
  /** Removes the app's own copy, if the system made one. The user's file stays. */
  deleteCopy(): void;
}

export interface Files {
  /** Opens the system's picker. Resolves to no files if the user cancels. */
  pickFiles(): Promise<IncomingFile[]>;
  /** `uri` is the link with which "Open with" started or resumed the app. */
  openFile(uri: string): IncomingFile;
}
