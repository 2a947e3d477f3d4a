export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes as UTF-8 and drops a byte order mark. Invalid bytes become U+FFFD. */
  readText(): Promise<string>;
}

export interface GeneratedFile {
  /** Includes the extension. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Android file providers report any of these types for a .csv file. */
export const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

/** Dismissing the share sheet is not an error. */
export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  shareText(content: {title: string; text: string}): Promise<void>;
  shareFile(file: GeneratedFile): Promise<void>;
}
