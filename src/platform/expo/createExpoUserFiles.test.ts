import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { createExpoUserFiles } from './createExpoUserFiles';

const mockFiles = new Map<string, Uint8Array>();
const BYTES = Uint8Array.of(1, 2, 3);
const OUTPUT_FILE = { name: 'books.foyer', mimeType: 'application/octet-stream', bytes: BYTES };

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    static pickDirectoryAsync = jest.fn();
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return this.list().length > 0;
    }
    list = () =>
      [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
    create = () => {};
    createFile = (name: string) => new Entry(this, name);
    bytes = async () => mockFiles.get(this.uri);
    write = (bytes: Uint8Array) => mockFiles.set(this.uri, bytes);
    delete = () => this.list().forEach(({ uri }) => mockFiles.delete(uri));
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => {
  mockFiles.clear();
  jest.useFakeTimers();
});

function pickFileAt(uri: string) {
  mockFiles.set(uri, BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'bank.ofx', size: 3, lastModified: 0 }],
  });
  return createExpoUserFiles().pickFile();
}

describe('pickFile', () => {
  it('asks for any type of file, with no copy in the cache', async () => {
    await pickFileAt('file:///tmp/bank.ofx');
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it.each(['readBytes', 'discard'] as const)('deletes the iOS copy on %s', async (method) => {
    Platform.OS = 'ios';
    await (await pickFileAt('file:///tmp/bank.ofx'))?.[method]();
    expect(mockFiles.size).toBe(0);
  });

  it.each(['readBytes', 'discard'] as const)('keeps the Android original on %s', async (method) => {
    Platform.OS = 'android';
    await (await pickFileAt('content://downloads/1'))?.[method]();
    expect(mockFiles.size).toBe(1);
  });

  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createExpoUserFiles().pickFile()).toBeNull();
  });
});

describe('saveFile', () => {
  it('does not overwrite a file of the same name', async () => {
    mockFiles.set('file:///drive/books.foyer', BYTES);
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory('file:///drive'));
    await createExpoUserFiles().saveFile(OUTPUT_FILE);
    expect([...mockFiles.keys()]).toEqual([
      'file:///drive/books.foyer',
      'file:///drive/books-2.foyer',
    ]);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to null on %s',
    async (code) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code });
      expect(await createExpoUserFiles().saveFile(OUTPUT_FILE)).toBeNull();
    },
  );

  it('rejects on any other picker error', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity'));
    await expect(createExpoUserFiles().saveFile(OUTPUT_FILE)).rejects.toThrow('No activity');
  });
});

describe('shareFile', () => {
  it('deletes its file at once on iOS', async () => {
    Platform.OS = 'ios';
    await createExpoUserFiles().shareFile(OUTPUT_FILE);
    expect(mockFiles.size).toBe(0);
  });

  it('deletes its file after a minute on Android', async () => {
    Platform.OS = 'android';
    await createExpoUserFiles().shareFile(OUTPUT_FILE);
    expect(mockFiles.size).toBe(1);
    jest.advanceTimersByTime(60_000);
    expect(mockFiles.size).toBe(0);
  });

  it('deletes at launch the file of an interrupted share', () => {
    mockFiles.set('file:///cache/share/1/books.csv', BYTES);
    createExpoUserFiles();
    expect(mockFiles.size).toBe(0);
  });
});
