import type { BiometricKind, Keystore } from '../../src/platform/Keystore';

export interface FakeKeystore extends Keystore {
  /** Clear it to model a change of the enrolled biometrics. */
  secrets: Map<string, string>;
  biometricKind: BiometricKind | null;
  /** Models a user who cancels or fails every prompt. */
  isRefusing: boolean;
  promptCount: number;
}

export function createFakeKeystore(): FakeKeystore {
  const keystore: FakeKeystore = {
    secrets: new Map(),
    biometricKind: 'fingerprint',
    isRefusing: false,
    promptCount: 0,
    getBiometricKind: async () => keystore.biometricKind,
    async storeSecret(key, secret) {
      keystore.promptCount += 1;
      if (!keystore.isRefusing) keystore.secrets.set(key, secret);
      return !keystore.isRefusing;
    },
    async readSecret(key) {
      const secret = keystore.secrets.get(key);
      if (secret === undefined) return { status: 'missing' };
      keystore.promptCount += 1;
      return keystore.isRefusing ? { status: 'refused' } : { status: 'released', secret };
    },
    deleteSecret: async (key) => void keystore.secrets.delete(key),
  };
  return keystore;
}
