import { toHex } from '@exodus/bytes/hex.js';
import { concatBytes } from '../../domain/bytes';
import type { CryptoProvider } from '../../platform/CryptoProvider';

export const SALT_LENGTH = 16;

// The cost of a guess is in SQLCipher, which runs 256,000 more iterations natively on the result.
const ITERATION_COUNT = 1000;
const SHA512_BLOCK_LENGTH = 128;
const FIRST_BLOCK_INDEX = Uint8Array.of(0, 0, 0, 1);

/** Hexadecimal PBKDF2-HMAC-SHA512 (RFC 8018) of the NFC password, 64 bytes long. */
export async function derivePassphrase(
  crypto: CryptoProvider,
  password: string,
  salt: Uint8Array,
): Promise<string> {
  const computeHmac = await createHmac(crypto, new TextEncoder().encode(password.normalize('NFC')));
  let block = await computeHmac(concatBytes([salt, FIRST_BLOCK_INDEX]));
  let derivedKey = block;
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration += 1) {
    block = await computeHmac(block);
    derivedKey = xorBytes(derivedKey, block);
  }
  return toHex(derivedKey);
}

/** HMAC-SHA512 (RFC 2104): expo-crypto provides digests only. */
async function createHmac(
  crypto: CryptoProvider,
  key: Uint8Array,
): Promise<(message: Uint8Array) => Promise<Uint8Array>> {
  const paddedKey = new Uint8Array(SHA512_BLOCK_LENGTH);
  paddedKey.set(key.length > SHA512_BLOCK_LENGTH ? await crypto.computeSha512(key) : key);
  const innerPad = paddedKey.map((byte) => byte ^ 0x36);
  const outerPad = paddedKey.map((byte) => byte ^ 0x5c);
  return async (message) => {
    const innerDigest = await crypto.computeSha512(concatBytes([innerPad, message]));
    return crypto.computeSha512(concatBytes([outerPad, innerDigest]));
  };
}

function xorBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  return first.map((byte, index) => byte ^ (second[index] ?? 0));
}
