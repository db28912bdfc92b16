import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import type { Keystore } from '../Keystore';

/** `requireAuthentication` shows the prompt itself: `authenticateAsync` would add a second one. */
function buildOptions(prompt?: string): SecureStore.SecureStoreOptions {
  return {
    requireAuthentication: true,
    authenticationPrompt: prompt,
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  };
}

// expo-secure-store throws for a cancelled or failed prompt, with no code that sets it apart.
export const expoKeystore: Keystore = {
  async getBiometricKind() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },
  async storeSecret(key, secret, prompt) {
    try {
      await SecureStore.setItemAsync(key, secret, buildOptions(prompt));
      return true;
    } catch {
      return false;
    }
  },
  async readSecret(key, prompt) {
    try {
      const secret = await SecureStore.getItemAsync(key, buildOptions(prompt));
      return secret === null ? { status: 'missing' } : { status: 'released', secret };
    } catch {
      return { status: 'refused' };
    }
  },
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, buildOptions()),
};
