import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { OutputFile, PickedFile, UserFiles } from '../UserFiles';
import { writeAppFile } from './writeAppFile';

const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const SHARE_DIRECTORY_NAME = 'share';
const ANDROID_SHARE_RETENTION_MILLISECONDS = 60_000;

export function createExpoUserFiles(): UserFiles {
  // A share that the app did not outlive has left its file.
  deleteIfPresent(new Directory(Paths.cache, SHARE_DIRECTORY_NAME));
  return { pickFile, saveFile, shareFile };
}

async function pickFile(): Promise<PickedFile | null> {
  // A type filter would hide OFX files, and a copy in the cache would be plaintext.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  async function discard(): Promise<void> {
    // iOS always hands over a copy. Android's URI is the user's original: never delete it.
    if (Platform.OS === 'ios') deleteIfPresent(file);
  }
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    readBytes: () => file.bytes().finally(discard),
    discard,
  };
}

async function saveFile({ name, mimeType, bytes }: OutputFile): Promise<string | null> {
  const directory = await pickDirectory();
  if (!directory) return null;

  const availableName = findAvailableName(directory, name);
  const file = directory.createFile(availableName, mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return availableName;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}

/** iOS refuses to create a file whose name is taken. */
function findAvailableName(directory: Directory, name: string): string {
  const takenNames = directory.list().map((entry) => entry.name);
  let candidate = name;
  for (let number = 2; takenNames.includes(candidate); number += 1) {
    candidate = name.replace(/(\.[^.]*)?$/, `-${number}$1`);
  }
  return candidate;
}

async function shareFile({ name, mimeType, bytes }: OutputFile): Promise<void> {
  // One directory per share, so that cleaning up after one cannot remove the file of the next.
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, name);
    writeAppFile(file, bytes);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // On Android the receiving app can read the file after the share sheet has closed.
    if (Platform.OS === 'android') {
      setTimeout(() => deleteIfPresent(directory), ANDROID_SHARE_RETENTION_MILLISECONDS);
    } else {
      deleteIfPresent(directory);
    }
  }
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
