import { Paths, type File } from 'expo-file-system';

/** Writes to the app's own storage. A full disk throws the same message on both platforms. */
export function writeAppFile(file: File, bytes: Uint8Array): void {
  const diskFullMessage = `No space left on device: byteCount=${bytes.length}`;
  try {
    file.write(bytes);
  } catch (error) {
    // iOS words its error in the device's language.
    const isDiskFull = Paths.availableDiskSpace < bytes.length;
    throw isDiskFull ? new Error(diskFullMessage, { cause: error }) : error;
  }
  // Android writes the bytes that fit, and reports no error.
  if (file.size < bytes.length) throw new Error(diskFullMessage);
}
