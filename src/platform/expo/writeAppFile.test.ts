import type { File } from 'expo-file-system';
import { writeAppFile } from './writeAppFile';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 10 } }));

function createFile(size: number, write: () => void = jest.fn()) {
  return { size, write } as unknown as File;
}

function throwLocalizedError(): never {
  throw new Error('Impossible d’enregistrer le fichier.');
}

it('reports a short write as a full disk', () => {
  expect(() => writeAppFile(createFile(10), new Uint8Array(11))).toThrow('No space left');
});

it('reports a failed write that exceeds the free space as a full disk', () => {
  const file = createFile(0, throwLocalizedError);
  expect(() => writeAppFile(file, new Uint8Array(11))).toThrow('No space left');
});

it('rethrows any other failure', () => {
  const file = createFile(0, throwLocalizedError);
  expect(() => writeAppFile(file, new Uint8Array(10))).toThrow('Impossible d’enregistrer');
});
