import type { FileStore } from '../../src/platform/AppStorage';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    listFileNames: async () => [...files.keys()],
    readFile: async (fileName) => {
      const bytes = files.get(fileName);
      if (!bytes) throw new Error(`File not found: fileName=${fileName}`);
      return bytes.slice();
    },
    writeFile: async (fileName, bytes) => void files.set(fileName, Uint8Array.from(bytes)),
    deleteFile: async (fileName) => void files.delete(fileName),
  };
}
