import type { OutputFile, UserFiles } from '../../src/platform/UserFiles';

export interface FakeUserFiles extends UserFiles {
  /** What the picker returns; null models a cancelled pick. `sizeBytes` overrides the length. */
  fileToPick: { name: string; bytes: Uint8Array; sizeBytes?: number } | null;
  isCancellingSave: boolean;
  savedFiles: OutputFile[];
  sharedFiles: OutputFile[];
}

export function createFakeUserFiles(): FakeUserFiles {
  const userFiles: FakeUserFiles = {
    fileToPick: null,
    isCancellingSave: false,
    savedFiles: [],
    sharedFiles: [],
    async pickFile() {
      if (!userFiles.fileToPick) return null;
      const { name, bytes, sizeBytes = bytes.length } = userFiles.fileToPick;
      return { name, sizeBytes, readBytes: async () => bytes, discard: async () => {} };
    },
    async saveFile(file) {
      if (userFiles.isCancellingSave) return null;
      userFiles.savedFiles.push(file);
      return file.name;
    },
    shareFile: async (file) => void userFiles.sharedFiles.push(file),
  };
  return userFiles;
}
