import type { Keystore } from '../../src/platform/Keystore';

/** A fingerprint reader that accepts at once. Clearing local storage models a new enrolment. */
export const browserKeystore: Keystore = {
  getBiometricKind: async () => 'fingerprint',
  async storeSecret(key, secret) {
    localStorage.setItem(key, secret);
    return true;
  },
  async readSecret(key) {
    const secret = localStorage.getItem(key);
    return secret === null ? { status: 'missing' } : { status: 'released', secret };
  },
  deleteSecret: async (key) => localStorage.removeItem(key),
};
