export interface OutgoingFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** Written as UTF-8. */
  text: string;
}

export type PickResult = { status: 'picked'; text: string } | { status: 'cancelled' | 'tooLarge' | 'unreadable' };

/** Moves content into and out of the app through the system's share sheet and file picker. */
export interface FileExchange {
  /** Resolves when the sheet closes. The system does not report whether the user saved the file. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** A file larger than `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickResult>;
  /** Deletes the copy that `shareFile` left in the app's cache. */
  deleteSharedFiles(): Promise<void>;
}
