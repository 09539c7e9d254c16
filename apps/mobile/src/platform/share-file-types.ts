export interface FileToShare {
  /** With no path separators. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Opens the share sheet, or on the web downloads the file. Text is saved as UTF-8. */
export type ShareFile = (file: FileToShare) => Promise<void>;
