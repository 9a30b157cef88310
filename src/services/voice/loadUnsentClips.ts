import { findChatMessage } from '../../../db/queries/chatMessages';
import type { Clip } from '../../../domain/voice/voiceState';
import type { Session } from '../session';
import { getClipStore } from './clipStore';

/** Returns the stored clips, and removes those whose transcript was committed before the app stopped. Never rejects. */
export async function loadUnsentClips(session: Session): Promise<Clip[]> {
  const clipStore = getClipStore(session);
  for (const { id } of await clipStore.listClips()) {
    // After a failed read the clip is offered again, which is safe because `enqueueMessage` ignores a repeated id.
    const message = await session.database.read((executor) => findChatMessage(executor, id)).catch(() => null);
    if (message !== null) clipStore.removeClip(id);
  }
  return clipStore.listClips();
}
