interface SharedFile {
  name: string;
  content: string;
  type: 'json' | 'csv';
}

export class FileTooLargeError extends Error {
  constructor(sizeBytes: number, maxSizeBytes: number) {
    super(`File size ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`);
  }
}

export interface Files {
  /** Resolves the same way whether the driver shared the file or cancelled. */
  shareFile(file: SharedFile): Promise<void>;
  /** Call it at startup only: after a share, the receiving app may still be reading the file. */
  deleteSharedFiles(): Promise<void>;
  /** Resolves to null on cancel. Rejects with `FileTooLargeError` before reading a larger file. */
  pickTextFile(maxSizeBytes: number): Promise<string | null>;

  // Documents are files in the app's private, persistent directory.
  listDocumentNames(): Promise<string[]>;
  readDocument(name: string): Promise<string>;
  writeDocument(name: string, content: string): Promise<void>;
  /** Does nothing when the document does not exist. */
  deleteDocument(name: string): Promise<void>;
}
