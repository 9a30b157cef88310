import type { FileExchange, OutgoingFile, PickResult } from '../../src/ports/fileExchange';

/** Set `pickResult` to what the file picker returns. `sharedFiles` and `sharedTexts` hold what was shared. */
export function createFakeFileExchange() {
  const fileExchange = {
    sharedFiles: [] as OutgoingFile[],
    sharedTexts: [] as string[],
    pickResult: { status: 'cancelled' } as PickResult,
    async shareFile(file: OutgoingFile) {
      fileExchange.sharedFiles.push(file);
    },
    async shareText(text: string) {
      fileExchange.sharedTexts.push(text);
    },
    pickTextFile: async (): Promise<PickResult> => fileExchange.pickResult,
    async deleteSharedFiles() {
      fileExchange.sharedFiles = [];
    },
  };
  return fileExchange satisfies FileExchange;
}
