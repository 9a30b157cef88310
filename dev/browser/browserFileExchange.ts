import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '../../src/ports/fileExchange';

/** Sharing a file downloads it, and sharing text copies it to the clipboard. */
export function createBrowserFileExchange(): FileExchange {
  return {
    async shareFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    shareText: (text) => navigator.clipboard.writeText(text),
    async pickTextFile(maxByteCount) {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (file === undefined) return { status: 'cancelled' };
      return file.size > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', text: await file.text() };
    },
    deleteSharedFiles: async () => undefined,
  };
}
