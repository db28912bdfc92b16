/** Call either `readBytes` or `discard`, once: both remove any copy that the picker made. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  discard(): Promise<void>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Files that enter or leave the app by the user's choice. */
export interface UserFiles {
  /** Null when the user cancels or denies access. */
  pickFile(): Promise<PickedFile | null>;
  /** Asks for a directory. Resolves to the name of the written file, or null on cancel. */
  saveFile(file: OutputFile): Promise<string | null>;
  /** Opens the share sheet, which does not report whether the user sent the file. */
  shareFile(file: OutputFile): Promise<void>;
}
