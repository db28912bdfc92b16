import { randomBytes } from 'node:crypto';
import { nodeCrypto } from '../../../test/fakes/nodeCrypto';
import { decryptSegments, encryptSegments } from './archiveSegments';

const MEBIBYTE = 1_048_576;
const KEY = new Uint8Array(32).fill(7);
const HEADER = Uint8Array.of(1, 2, 3);

async function encryptTestArchive(archive: Uint8Array) {
  return (await encryptSegments(nodeCrypto, KEY, HEADER, archive)).subarray(HEADER.length);
}

it.each([1, MEBIBYTE, MEBIBYTE + 1, 2.5 * MEBIBYTE])('round-trips %i bytes', async (length) => {
  const archive = randomBytes(length);
  expect(
    archive.equals(
      await decryptSegments(nodeCrypto, KEY, HEADER, await encryptTestArchive(archive)),
    ),
  ).toBe(true);
});

it('rejects segments that have been swapped', async () => {
  const sealed = await encryptTestArchive(randomBytes(2 * MEBIBYTE));
  const swapped = Buffer.concat([
    sealed.subarray(sealed.length / 2),
    sealed.subarray(0, sealed.length / 2),
  ]);
  await expect(decryptSegments(nodeCrypto, KEY, HEADER, swapped)).rejects.toThrow('authenticate');
});

it('rejects segments under another header', async () => {
  const sealed = await encryptTestArchive(randomBytes(100));
  await expect(decryptSegments(nodeCrypto, KEY, Uint8Array.of(1, 2, 4), sealed)).rejects.toThrow(
    'authenticate',
  );
});
