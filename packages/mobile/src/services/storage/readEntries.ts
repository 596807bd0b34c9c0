// Reads every JSON entry under a key prefix from device storage.

import { logError } from '../../helpers/logError';
import type { KeyValueStorage } from '../../ports/storage';

/** Skips an entry that is not valid JSON, so that it cannot block start-up. */
export async function readEntries<Value>(
  storage: KeyValueStorage,
  keyPrefix: string
): Promise<Map<string, Value>> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(keyPrefix)
  );
  const texts = await Promise.all(keys.map(key => storage.getItem(key)));

  const entries = new Map<string, Value>();
  keys.forEach((key, index) => {
    try {
      entries.set(key, JSON.parse(texts[index] ?? ''));
    } catch (error) {
      logError(error);
    }
  });
  return entries;
}
