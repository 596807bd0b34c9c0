// Secrets in the iOS keychain or the Android keystore, one service per key.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecretStore } from '../ports/secrets';
import type { KeyValueStorage } from '../ports/storage';

const MARKER_KEY_PREFIX = 'secret-marker:';

/**
 * The iOS keychain survives an uninstall and `storage` does not, so a secret
 * without a marker in `storage` belongs to an earlier installation.
 */
export function createSecretStore(storage: KeyValueStorage): SecretStore {
  return {
    async getSecret(key) {
      if ((await storage.getItem(MARKER_KEY_PREFIX + key)) === null) {
        await resetGenericPassword({ service: key });
        return null;
      }
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setSecret(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`The keychain did not store "${key}".`);
      await storage.setItem(MARKER_KEY_PREFIX + key, 'true');
    },

    async removeSecret(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
