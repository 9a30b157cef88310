import { File } from 'expo-file-system';

/** expo-audio names each file `recording-<uuid>.m4a`, in a cache directory of its own. */
const CLIP_NAME_PREFIX = 'recording-';

export interface ClipFiles {
  readBase64(uri: string): Promise<string>;
  /** Deletes the clip at `uri`, and any clip that a terminated process left beside it. */
  deleteClips(uri: string): void;
}

export function createClipFiles(): ClipFiles {
  return {
    readBase64: (uri) => new File(uri).base64(),
    deleteClips(uri) {
      for (const entry of new File(uri).parentDirectory.list()) {
        if (entry.name.startsWith(CLIP_NAME_PREFIX)) entry.delete();
      }
    },
  };
}
