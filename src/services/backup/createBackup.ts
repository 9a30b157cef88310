import { serializeTables } from '../../../db/queries/backup';
import { BackupError } from '../../../domain/backup/backupError';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  MAX_BACKUP_BYTES,
  type Backup,
} from '../../../domain/backup/format';
import { getToday, type Session } from '../session';

/** Returns the text of a backup file. */
export async function createBackup({ database, settingsStore, dependencies }: Session): Promise<string> {
  const tablesJson = await database.read(serializeTables);
  const otherFields: Omit<Backup, 'tables'> = {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    createdAt: dependencies.clock.getNow().toISOString(),
    settings: settingsStore.getState(),
  };
  // The tables are JSON text already, so they go in before the closing brace without being parsed.
  return `${JSON.stringify(otherFields).slice(0, -1)},"tables":${tablesJson}}`;
}

/** Rejects with a `BackupError` rather than share a file that is too large to restore. */
export async function shareBackup(session: Session): Promise<void> {
  const text = await createBackup(session);
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  await session.dependencies.fileExchange.shareFile({
    name: `${BACKUP_FORMAT_NAME}-${getToday(session)}.json`,
    mimeType: 'application/json',
    text,
  });
}
