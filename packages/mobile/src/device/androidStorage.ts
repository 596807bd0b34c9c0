// AsyncStorage for values of any length. Android writes a row over 2 MB but
// cannot read it back, so a long value continues in the rows `<key>#1`, `<key>#2`...

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialRunner } from '../helpers/serialRunner';
import type { KeyValueStorage } from '../ports/storage';

/** In UTF-16 code units, each at most 3 bytes of UTF-8. A shorter chunk ends its value. */
export const CHUNK_LENGTH = 300_000;
const CHUNK_SUFFIX_PATTERN = /#\d+$/;
const MAX_CODE_UNIT = 0xffff;

const runSerially = createSerialRunner();

function getRowKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? key : `${key}#${chunkIndex}`;
}

function splitIntoChunks(value: string): string[] {
  if (value.length < CHUNK_LENGTH) return [value];
  // Half of a surrogate pair would not survive the conversion to UTF-8.
  const splitsPair = value.codePointAt(CHUNK_LENGTH - 1)! > MAX_CODE_UNIT;
  const endIndex = splitsPair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, endIndex), ...splitIntoChunks(value.slice(endIndex))];
}

async function removeChunks(key: string, startIndex: number): Promise<void> {
  const storedKeys = await AsyncStorage.getAllKeys();
  const rowKeys: string[] = [];
  for (
    let index = startIndex;
    storedKeys.includes(getRowKey(key, index));
    index++
  )
    rowKeys.push(getRowKey(key, index));
  if (rowKeys.length > 0) await AsyncStorage.multiRemove(rowKeys);
}

export const androidStorage: KeyValueStorage = {
  async getItem(key) {
    let chunk = await AsyncStorage.getItem(key);
    if (chunk === null) return null;
    const chunks = [chunk];
    while (chunk.length >= CHUNK_LENGTH) {
      // AsyncStorage returns null for an empty string.
      chunk = (await AsyncStorage.getItem(getRowKey(key, chunks.length))) ?? '';
      chunks.push(chunk);
    }
    return chunks.join('');
  },

  setItem: (key, value) =>
    runSerially(async () => {
      const chunks = splitIntoChunks(value);
      // This is one SQLite transaction, so a failed write keeps the old value.
      await AsyncStorage.multiSet(
        chunks.map((chunk, index) => [getRowKey(key, index), chunk])
      );
      await removeChunks(key, chunks.length);
    }),

  removeItem: key => runSerially(() => removeChunks(key, 0)),

  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys()).filter(
      rowKey => !CHUNK_SUFFIX_PATTERN.test(rowKey)
    ),
};
