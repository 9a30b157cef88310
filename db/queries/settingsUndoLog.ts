import type { Settings } from '../../domain/settings';
import type { Executor } from '../database';
import { settingsUndoLog } from '../schema/settingsUndoLog';

export async function findUndoSettings(executor: Executor): Promise<Settings | null> {
  return (await executor.select().from(settingsUndoLog).get())?.settings ?? null;
}

export async function insertUndoSettings(executor: Executor, settings: Settings): Promise<void> {
  await executor.insert(settingsUndoLog).values({ settings });
}

export async function deleteUndoSettings(executor: Executor): Promise<void> {
  await executor.delete(settingsUndoLog);
}
