// Secrets in the iOS keychain or the Android keystore, one service per key.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { logError } from '../helpers/logError';
import type { SecretStore } from '../ports/secrets';
import type { KeyValueStorage } from '../ports/storage';

const MARKER_KEY_PREFIX = 'secret-marker:';

function resetItem(key: string): Promise<unknown> {
  return resetGenericPassword({ service: key }).catch(logError);
}

async function writeItem(key: string, value: string): Promise<void> {
  const result = await setGenericPassword(key, value, {
    service: key,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) throw new Error(`The keychain did not store "${key}".`);
}

/**
 * The iOS keychain survives an uninstall and `storage` does not, so a secret
 * without a marker in `storage` belongs to an earlier installation.
 */
export function createSecretStore(storage: KeyValueStorage): SecretStore {
  return {
    async getSecret(key) {
      if ((await storage.getItem(MARKER_KEY_PREFIX + key)) === null) {
        await resetItem(key);
        return null;
      }
      // The failure may be transient, so the item is kept for the next launch.
      const credentials = await getGenericPassword({ service: key }).catch(
        logError
      );
      return credentials ? credentials.password : null;
    },

    async setSecret(key, value) {
      await writeItem(key, value).catch(async () => {
        // A corrupt Android key fails every write until a reset deletes it.
        await resetItem(key);
        await writeItem(key, value);
      });
      await storage.setItem(MARKER_KEY_PREFIX + key, 'true');
    },

    async removeSecret(key) {
      await storage.removeItem(MARKER_KEY_PREFIX + key);
      await resetItem(key);
    },
  };
}
