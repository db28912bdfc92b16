import { mkdir } from '@dr.pogodin/react-native-fs';
import { Directory, File } from 'expo-file-system';
import type { StorageDirectory } from './createSqlCipherStorage';
import { writeAppFile } from './writeAppFile';

export function createExpoDirectory(path: string): StorageDirectory {
  const directoryUri = `file://${path}`;
  return {
    path,
    // iCloud backs up Documents, and no Expo module excludes a directory. Android ignores the key.
    prepare: () => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    listFileNames: async () => new Directory(directoryUri).list().map((file) => file.name),
    readFile: (fileName) => new File(directoryUri, fileName).bytes(),
    writeFile: async (fileName, bytes) => writeAppFile(new File(directoryUri, fileName), bytes),
    deleteFile: async (fileName) => new File(directoryUri, fileName).delete(),
  };
}
