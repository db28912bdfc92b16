import * as SecureStore from 'expo-secure-store';
import { expoKeystore } from './expoKeystore';

jest.mock('expo-local-authentication', () => ({}));
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  canUseBiometricAuthentication: () => false,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a secret behind biometrics, on this device only', async () => {
  await expoKeystore.storeSecret('key', 'secret', 'Unlock');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    requireAuthentication: true,
    authenticationPrompt: 'Unlock',
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('reports a cancelled prompt on write', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('User canceled'));
  expect(await expoKeystore.storeSecret('key', 'secret', 'Unlock')).toBe(false);
});

it.each([
  ['released', async () => 'secret'],
  ['missing', async () => null],
  ['refused', () => Promise.reject(new Error('User canceled'))],
])('reports a read as %s', async (status, getItem) => {
  jest.mocked(SecureStore.getItemAsync).mockImplementationOnce(getItem);
  expect(await expoKeystore.readSecret('key', 'Unlock')).toMatchObject({ status });
});

it('offers no biometrics when the secure store cannot use them', async () => {
  expect(await expoKeystore.getBiometricKind()).toBeNull();
});
