export interface SharedFile {
  /** A name with an extension and without a directory. */
  fileName: string;
  mimeType: string;
  content: string;
}

/** Both methods open the share sheet and wait for the user. Dismissing the sheet is no failure. */
export interface FileSharer {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
