import type { ClipFiles } from '../../src/adapters/clipFiles';

/** In the browser, a clip is a blob URL. */
export function createBrowserClipFiles(): ClipFiles {
  return {
    async readBase64(uri) {
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    deleteClips: (uri) => URL.revokeObjectURL(uri),
  };
}
