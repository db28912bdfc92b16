import {
  createCipheriv,
  createDecipheriv,
  createHash,
  getRandomValues,
  randomUUID,
} from 'node:crypto';
import { concatBytes } from '../../src/domain/bytes';
import {
  AES_NONCE_LENGTH,
  AES_TAG_LENGTH,
  type CryptoProvider,
} from '../../src/platform/CryptoProvider';

export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  computeSha512: async (bytes) => new Uint8Array(createHash('sha512').update(bytes).digest()),
  async encrypt(key, plaintext, associatedData) {
    const nonce = nodeCrypto.createRandomBytes(AES_NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return concatBytes([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt(key, sealed, associatedData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, AES_NONCE_LENGTH));
    decipher.setAAD(associatedData).setAuthTag(sealed.subarray(-AES_TAG_LENGTH));
    const plaintext = decipher.update(sealed.subarray(AES_NONCE_LENGTH, -AES_TAG_LENGTH));
    decipher.final();
    return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
  },
};
