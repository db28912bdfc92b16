import { concatBytes } from '../../src/domain/bytes';
import { AES_NONCE_LENGTH, type CryptoProvider } from '../../src/platform/CryptoProvider';

export const browserCrypto: CryptoProvider = {
  createUuid: () => crypto.randomUUID(),
  createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (bytes) => computeDigest('SHA-256', bytes),
  computeSha512: (bytes) => computeDigest('SHA-512', bytes),
  async encrypt(key, plaintext, associatedData) {
    const nonce = browserCrypto.createRandomBytes(AES_NONCE_LENGTH);
    return concatBytes([nonce, await runAesGcm('encrypt', key, nonce, plaintext, associatedData)]);
  },
  decrypt(key, sealed, associatedData) {
    const nonce = sealed.subarray(0, AES_NONCE_LENGTH);
    return runAesGcm('decrypt', key, nonce, sealed.subarray(AES_NONCE_LENGTH), associatedData);
  },
};

async function computeDigest(algorithm: string, bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest(algorithm, bytes as BufferSource));
}

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  key: Uint8Array,
  iv: Uint8Array,
  input: Uint8Array,
  additionalData: Uint8Array,
): Promise<Uint8Array> {
  const params = { name: 'AES-GCM', iv, additionalData };
  const cryptoKey = await crypto.subtle.importKey('raw', key as BufferSource, 'AES-GCM', false, [
    operation,
  ]);
  return new Uint8Array(await crypto.subtle[operation](params, cryptoKey, input as BufferSource));
}
