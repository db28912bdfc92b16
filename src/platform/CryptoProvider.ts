export const AES_KEY_LENGTH = 32;
export const AES_NONCE_LENGTH = 12;
export const AES_TAG_LENGTH = 16;

export interface CryptoProvider {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  computeSha512(bytes: Uint8Array): Promise<Uint8Array>;
  /** AES-256-GCM with a random nonce. Returns `nonce | ciphertext | tag`. */
  encrypt(key: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Takes what `encrypt` returns. Rejects when the tag does not match. */
  decrypt(key: Uint8Array, sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
}
