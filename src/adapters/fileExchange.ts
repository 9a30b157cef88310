import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileExchange, OutgoingFile, PickResult } from '../ports/fileExchange';

const SHARED_DIRECTORY_NAME = 'shared';

async function deleteSharedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** The file stays until the next call, because an Android app can read it after the sheet has closed. */
async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  await deleteSharedFiles();
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function pickTextFile(maxByteCount: number): Promise<PickResult> {
  // No type filter: mail and messaging apps often save a JSON attachment as application/octet-stream.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (asset === undefined) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    return cachedCopy.size > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'picked', text: await cachedCopy.text() };
  } catch {
    // iOS rejects bytes that are not text.
    return { status: 'unreadable' };
  } finally {
    if (cachedCopy.exists) cachedCopy.delete();
  }
}

export function createFileExchange(): FileExchange {
  return {
    shareFile,
    async shareText(text) {
      await Share.share({ message: text });
    },
    pickTextFile,
    deleteSharedFiles,
  };
}
