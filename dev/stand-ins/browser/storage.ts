// The app's storage and secrets, as two namespaces of localStorage.

import type { SecretStore } from '../../../packages/mobile/src/ports/secrets';
import type { KeyValueStorage } from '../../../packages/mobile/src/ports/storage';

export function createNamespace(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

const secretNamespace = createNamespace('secret:');

export const browserStorage = createNamespace('app:');

export const browserSecrets: SecretStore = {
  getSecret: secretNamespace.getItem,
  setSecret: secretNamespace.setItem,
  removeSecret: secretNamespace.removeItem,
};

/** Leaves the browser in the state of a fresh install. */
export async function clearAppData(): Promise<void> {
  for (const namespace of [browserStorage, secretNamespace]) {
    const keys = await namespace.getAllKeys();
    await Promise.all(keys.map(namespace.removeItem));
  }
}
