import type { Settings } from '../../domain/settings';
import { rollBackSettings } from './backup/rollBackSettings';
import type { Session } from './session';

/** Finishes the rollback of a failed restore first, because it would otherwise revert `changes` at the next start. */
export async function updateSettings({ database, settingsStore }: Session, changes: Partial<Settings>): Promise<void> {
  await rollBackSettings(database, settingsStore);
  await settingsStore.update(changes);
}
