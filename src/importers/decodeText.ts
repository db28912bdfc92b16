import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { detect } from 'jschardet';

/** Banks declare encodings wrongly, so only the bytes count. A byte order mark takes precedence. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(
    bytes,
    detect(latin1toString(bytes), { detectEncodings: ['UTF-8', 'windows-1252'] }).encoding ??
      undefined,
  );
}
