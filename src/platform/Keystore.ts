export type BiometricKind = 'face' | 'fingerprint';

type KeystoreReadResult =
  | { status: 'released'; secret: string }
  /** The prompt was cancelled or failed. The secret is still stored. */
  | { status: 'refused' }
  /** The secret is gone, as after a change of the enrolled biometrics. */
  | { status: 'missing' };

/** Secrets that the device releases only after a biometric prompt, titled `prompt`. */
export interface Keystore {
  /** Null when the device has no enrolled biometrics that can protect a secret. */
  getBiometricKind(): Promise<BiometricKind | null>;
  /** Android prompts here too. Resolves to false when the secret was not stored. */
  storeSecret(key: string, secret: string, prompt: string): Promise<boolean>;
  readSecret(key: string, prompt: string): Promise<KeystoreReadResult>;
  deleteSecret(key: string): Promise<void>;
}
