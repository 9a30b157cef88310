import { BackupError } from './backupError';
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, backupHeaderSchema, backupSchema, type Backup } from './format';
import { assertBackupIntegrity } from './integrity';

/** The app writes the format name as the file's first field. */
const HEADER_LENGTH = 100;

function parseJson(text: string): unknown {
  // trim() also removes the byte order mark that a Windows editor adds.
  const json = text.trim();
  if (json === '') throw new BackupError('empty');
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(json.slice(0, HEADER_LENGTH).includes(`"${BACKUP_FORMAT_NAME}"`) ? 'truncated' : 'foreign');
  }
}

/** Throws a `BackupError` that names the first cause. */
export function parseBackup(text: string): Backup {
  const content = parseJson(text);
  const header = backupHeaderSchema.safeParse(content);
  if (!header.success) throw new BackupError('foreign');
  if (header.data.version > BACKUP_FORMAT_VERSION) throw new BackupError('newerVersion');

  const backup = backupSchema.safeParse(content);
  if (!backup.success) throw new BackupError('invalidValue', backup.error.issues[0]?.path.join('.'));
  assertBackupIntegrity(backup.data.tables);
  return backup.data;
}
