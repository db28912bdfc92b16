// uuid needs the `crypto.getRandomValues` global that this import installs.
import 'react-native-get-random-values';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';
import { AES_NONCE_LENGTH, AES_TAG_LENGTH, type CryptoProvider } from '../CryptoProvider';

export const expoCrypto: CryptoProvider = {
  createUuid: () => createUuidV4(),
  // `getRandomBytes` can fall back to a predictable generator in development builds.
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (bytes) => computeDigest(CryptoDigestAlgorithm.SHA256, bytes),
  computeSha512: (bytes) => computeDigest(CryptoDigestAlgorithm.SHA512, bytes),
  encrypt,
  decrypt,
};

async function computeDigest(
  algorithm: CryptoDigestAlgorithm,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  return new Uint8Array(await digest(algorithm, bytes as BufferSource));
}

async function encrypt(
  key: Uint8Array,
  plaintext: Uint8Array,
  additionalData: Uint8Array,
): Promise<Uint8Array> {
  const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
    additionalData,
    nonce: { length: AES_NONCE_LENGTH },
    tagLength: AES_TAG_LENGTH,
  });
  return sealedData.combined();
}

async function decrypt(
  key: Uint8Array,
  sealed: Uint8Array,
  additionalData: Uint8Array,
): Promise<Uint8Array> {
  const sealedData = AESSealedData.fromCombined(sealed);
  const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
    additionalData,
  });
  // Some Android devices return the cipher's whole output buffer, padded with zeros.
  return plaintext.subarray(0, sealed.length - AES_NONCE_LENGTH - AES_TAG_LENGTH);
}
