import { z } from 'zod';

import type { KeyValueStorage } from '../ports/storage';

const PENDING_DELETIONS_KEY = 'qirsh.pendingDeletions';

/** `requested`: Firebase may or may not have deleted the user. `confirmed`: it has, and only the wipe remains. */
const deletionStageSchema = z.enum(['requested', 'confirmed']);
export type DeletionStage = z.infer<typeof deletionStageSchema>;

const stageByUidSchema = z.record(z.string(), deletionStageSchema);

export async function loadPendingDeletions(secureStorage: KeyValueStorage): Promise<Record<string, DeletionStage>> {
  return stageByUidSchema.parse(JSON.parse((await secureStorage.getItem(PENDING_DELETIONS_KEY)) ?? '{}'));
}

export async function setDeletionStage(
  secureStorage: KeyValueStorage,
  uid: string,
  stage: DeletionStage
): Promise<void> {
  const stageByUid = await loadPendingDeletions(secureStorage);
  await secureStorage.setItem(PENDING_DELETIONS_KEY, JSON.stringify({ ...stageByUid, [uid]: stage }));
}

export async function clearDeletionStage(secureStorage: KeyValueStorage, uid: string): Promise<void> {
  const stageByUid = await loadPendingDeletions(secureStorage);
  delete stageByUid[uid];
  await (Object.keys(stageByUid).length === 0
    ? secureStorage.removeItem(PENDING_DELETIONS_KEY)
    : secureStorage.setItem(PENDING_DELETIONS_KEY, JSON.stringify(stageByUid)));
}
