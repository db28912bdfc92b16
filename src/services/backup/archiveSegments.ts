import { concatBytes } from '../../domain/bytes';
import {
  AES_NONCE_LENGTH,
  AES_TAG_LENGTH,
  type CryptoProvider,
} from '../../platform/CryptoProvider';

// A native AES call holds up to three copies of its input, on Android in the small Java heap.
const SEGMENT_LENGTH = 1024 * 1024;
const SEGMENT_OVERHEAD = AES_NONCE_LENGTH + AES_TAG_LENGTH;
const SEALED_SEGMENT_LENGTH = SEGMENT_LENGTH + SEGMENT_OVERHEAD;

export function calculateSealedLength(archiveLength: number): number {
  return archiveLength + Math.ceil(archiveLength / SEGMENT_LENGTH) * SEGMENT_OVERHEAD;
}

/** Returns `header`, followed by each segment of `archive` as `nonce | ciphertext | tag`. */
export async function encryptSegments(
  crypto: CryptoProvider,
  key: Uint8Array,
  header: Uint8Array,
  archive: Uint8Array,
): Promise<Uint8Array> {
  const output = new Uint8Array(header.length + calculateSealedLength(archive.length));
  output.set(header);
  for (const [index, segment] of splitBytes(archive, SEGMENT_LENGTH).entries()) {
    const sealedSegment = await crypto.encrypt(key, segment, buildAssociatedData(header, index));
    output.set(sealedSegment, header.length + index * SEALED_SEGMENT_LENGTH);
  }
  return output;
}

export async function decryptSegments(
  crypto: CryptoProvider,
  key: Uint8Array,
  header: Uint8Array,
  sealedArchive: Uint8Array,
): Promise<Uint8Array> {
  const sealedSegments = splitBytes(sealedArchive, SEALED_SEGMENT_LENGTH);
  const archive = new Uint8Array(sealedArchive.length - sealedSegments.length * SEGMENT_OVERHEAD);
  for (const [index, sealedSegment] of sealedSegments.entries()) {
    const segment = await crypto.decrypt(key, sealedSegment, buildAssociatedData(header, index));
    archive.set(segment, index * SEGMENT_LENGTH);
  }
  return archive;
}

/** The index fixes the order of the segments, and the length in the header fixes their number. */
function buildAssociatedData(header: Uint8Array, segmentIndex: number): Uint8Array {
  const indexBytes = new Uint8Array(4);
  new DataView(indexBytes.buffer).setUint32(0, segmentIndex);
  return concatBytes([header, indexBytes]);
}

function splitBytes(bytes: Uint8Array, partLength: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / partLength) }, (_, index) =>
    bytes.subarray(index * partLength, (index + 1) * partLength),
  );
}
