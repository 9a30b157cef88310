import { z } from 'zod';

import type { Clip } from '../../../domain/voice/voiceState';
import { getUserStorageKey } from '../../store/storageKeys';
import type { Session } from '../session';

const storedClipsSchema = z.array(
  z.object({
    id: z.string(),
    audio: z.string(),
    durationMs: z.number(),
    recordedAt: z.iso.datetime(),
    tz: z.string(),
    previousClipId: z.string().nullable(),
  })
);

/**
 * A user's clips that are not in the chat yet. Operations run in call order and never reject: after a failed write, as
 * on a full disk, the change is held in memory and is stored by the next write.
 */
export interface ClipStore {
  /** Oldest first. */
  listClips(): Promise<Clip[]>;
  addClip(clip: Clip): void;
  removeClip(clipId: string): void;
  waitForWrites(): Promise<unknown>;
}

function parseClips(json: string | null): Clip[] {
  try {
    return storedClipsSchema.parse(JSON.parse(json ?? '[]'));
  } catch {
    return [];
  }
}

function createClipStore({ dependencies: { storage }, user }: Session): ClipStore {
  const key = getUserStorageKey(user.uid, 'clips');
  let hasReadFailed = false;
  let clipsPromise = storage.getItem(key).then(parseClips, () => {
    hasReadFailed = true;
    return [];
  });

  /** Writes nothing after a failed read, because that would overwrite the clips that could not be read. */
  async function writeClips(clips: Clip[]): Promise<void> {
    if (hasReadFailed) return;
    await (clips.length === 0 ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(clips)));
  }

  function updateClips(applyChange: (clips: Clip[]) => Clip[]): void {
    clipsPromise = clipsPromise.then(applyChange).then(async (clips) => {
      await writeClips(clips).catch(() => undefined);
      return clips;
    });
  }

  return {
    listClips: () => clipsPromise,
    addClip: (clip) => updateClips((clips) => [...clips, clip]),
    removeClip: (clipId) => updateClips((clips) => clips.filter(({ id }) => id !== clipId)),
    waitForWrites: () => clipsPromise,
  };
}

const clipStoreBySession = new WeakMap<Session, ClipStore>();

/** The message queue and every voice controller of `session` share one store. */
export function getClipStore(session: Session): ClipStore {
  const clipStore = clipStoreBySession.get(session) ?? createClipStore(session);
  clipStoreBySession.set(session, clipStore);
  return clipStore;
}
