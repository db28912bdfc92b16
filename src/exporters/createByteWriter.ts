/** Spare capacity, so that a slightly low estimate does not force a copy. */
const CAPACITY_MARGIN = 1.25;

export interface ByteWriter {
  /** `progress` is the share of the whole output written once `chunk` is, above 0 and up to 1. */
  append(chunk: Uint8Array, progress: number): void;
  getBytes(): Uint8Array;
}

/** Sizes its buffer from the progress, because joining chunks at the end holds a file twice. */
export function createByteWriter(header: Uint8Array): ByteWriter {
  let buffer = header;
  let byteLength = header.length;
  return {
    append(chunk, progress) {
      const requiredLength = byteLength + chunk.length;
      if (requiredLength > buffer.length) {
        const previousBytes = buffer.subarray(0, byteLength);
        buffer = new Uint8Array(Math.ceil((requiredLength / progress) * CAPACITY_MARGIN));
        buffer.set(previousBytes);
      }
      buffer.set(chunk, byteLength);
      byteLength = requiredLength;
    },
    getBytes: () => buffer.subarray(0, byteLength),
  };
}
