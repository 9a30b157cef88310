import { replaceTables } from '../../../db/queries/backup';
import { deleteUndoSettings, insertUndoSettings } from '../../../db/queries/settingsUndoLog';
import { BackupError } from '../../../domain/backup/backupError';
import { MAX_BACKUP_BYTES, type Backup } from '../../../domain/backup/format';
import { parseBackup } from '../../../domain/backup/parseBackup';
import type { Session } from '../session';
import { rollBackSettings } from './rollBackSettings';

/** Returns null when the user closes the picker, and rejects with a `BackupError` for a file that cannot be restored. */
export async function pickBackup(session: Session): Promise<Backup | null> {
  const result = await session.dependencies.fileExchange.pickTextFile(MAX_BACKUP_BYTES);
  if (result.status === 'picked') return parseBackup(result.text);
  if (result.status === 'cancelled') return null;
  throw new BackupError(result.status);
}

/**
 * Replaces every table and the settings, or nothing. Settings are stored outside SQLite, so the current ones go to an
 * undo log first, and the commit of the new rows clears that log. If the app stops in between, `openSession` rolls back.
 */
export async function restoreBackup({ database, settingsStore }: Session, backup: Backup): Promise<void> {
  await database.write((executor) => insertUndoSettings(executor, settingsStore.getState()));
  try {
    await database.write(async (executor) => {
      await replaceTables(executor, backup.tables);
      await settingsStore.update(backup.settings);
      await deleteUndoSettings(executor);
    });
  } catch (error) {
    await rollBackSettings(database, settingsStore);
    throw error;
  }
}
