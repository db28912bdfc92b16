import type { OutputFile, PickedFile, UserFiles } from '../../src/platform/UserFiles';

export const browserUserFiles: UserFiles = {
  pickFile,
  async saveFile(file) {
    downloadFile(file);
    return file.name;
  },
  shareFile: async (file) => downloadFile(file),
};

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: async () => {},
  };
}

function downloadFile({ name, mimeType, bytes }: OutputFile): void {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
