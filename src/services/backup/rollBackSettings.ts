import type { Database } from '../../../db/database';
import { deleteUndoSettings, findUndoSettings } from '../../../db/queries/settingsUndoLog';
import type { SettingsStore } from '../../store/settingsStore';

/** Returns to the settings from before a restore that did not commit. Without such a restore it writes nothing. */
export async function rollBackSettings(database: Database, settingsStore: SettingsStore): Promise<void> {
  const previousSettings = await database.read(findUndoSettings);
  if (previousSettings === null) return;
  // A needless write can fail on a full disk, which would leave the log in place.
  const hasChanged = JSON.stringify(previousSettings) !== JSON.stringify(settingsStore.getState());
  if (hasChanged) await settingsStore.update(previousSettings);
  await database.write(deleteUndoSettings);
}
