export type BackupErrorCode =
  /** Over MAX_BACKUP_BYTES. */
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  /** Not a Qirsh backup. */
  | 'foreign'
  /** Starts as a backup, but is not complete JSON. */
  | 'truncated'
  | 'newerVersion'
  /** A field has a value that the app never writes. */
  | 'invalidValue'
  | 'duplicateRow'
  /** A row refers to a row that the file lacks, or a required row is absent. */
  | 'missingRow';

export class BackupError extends Error {
  /** `path` locates the cause within the file, such as `tables.transactions.12.amount`. */
  constructor(
    readonly code: BackupErrorCode,
    readonly path: string = ''
  ) {
    super(`Backup rejected with code=${code}${path === '' ? '' : ` at path=${path}`}`);
  }
}
