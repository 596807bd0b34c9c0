// The secret store against an in-memory keychain with the library's replies.

import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import * as Keychain from 'react-native-keychain';

import { createSecretStore } from '../secrets';

const mockKeychainItems = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychainItems.get(service) ?? false
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockKeychainItems.set(service, { username, password, service });
    return { service, storage: 'keychain' };
  }),
  resetGenericPassword: jest.fn(async ({ service }) =>
    mockKeychainItems.delete(service)
  ),
}));

const secrets = createSecretStore(storage);

beforeEach(async () => {
  mockKeychainItems.clear();
  await storage.clear();
});

test('returns a secret after a restart', async () => {
  await secrets.setSecret('session', 'token');
  expect(await createSecretStore(storage).getSecret('session')).toBe('token');
});

test('keeps the secret out of backups and other devices', async () => {
  await secrets.setSecret('session', 'token');
  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly'
  );
});

test('returns null for a removed secret', async () => {
  await secrets.setSecret('session', 'token');
  await secrets.removeSecret('session');
  expect(await secrets.getSecret('session')).toBeNull();
});

test('deletes a secret that survived an uninstall', async () => {
  await secrets.setSecret('session', 'token');
  await storage.clear();

  expect(await secrets.getSecret('session')).toBeNull();
  expect(mockKeychainItems.size).toBe(0);
});

test('rejects when the keychain answers a write with false', async () => {
  Keychain.setGenericPassword
    .mockResolvedValueOnce(false)
    .mockResolvedValueOnce(false);
  await expect(secrets.setSecret('session', 'token')).rejects.toThrow(
    '"session"'
  );
});

describe('when the keystore fails', () => {
  const keystoreError = Object.assign(new Error('Could not decrypt data'), {
    code: 'E_INTERNAL_ERROR',
  });

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await secrets.setSecret('session', 'token');
  });

  test('a read returns null', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce(keystoreError);
    expect(await secrets.getSecret('session')).toBeNull();
  });

  test('the secret is kept for the next read', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce(keystoreError);
    await secrets.getSecret('session');
    expect(await secrets.getSecret('session')).toBe('token');
  });

  test('a write resets the item and succeeds', async () => {
    Keychain.resetGenericPassword.mockClear();
    Keychain.setGenericPassword.mockRejectedValueOnce(keystoreError);
    await secrets.setSecret('session', 'new-token');
    expect(Keychain.resetGenericPassword).toHaveBeenCalled();
    expect(await secrets.getSecret('session')).toBe('new-token');
  });

  test('a removed secret is not returned', async () => {
    Keychain.resetGenericPassword.mockRejectedValueOnce(keystoreError);
    await secrets.removeSecret('session');
    expect(await secrets.getSecret('session')).toBeNull();
  });
});
