// In-memory ports for Jest. Loading the services again with the same ports
// simulates a restart of the app.

import { randomUUID } from 'node:crypto';

const subscribeToNothing = () => () => {};

export function createMemoryStorage(entries = new Map<string, string>()) {
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

function createMemoryLockScreen() {
  const listeners = new Set<() => void>();
  const lockScreen = {
    display: null,
    activityToken: null,
    requestPermission: async () => 'granted',
    showCard: async display => void (lockScreen.display = display),
    updateCard: async display => void (lockScreen.display = display),
    removeCard: async () => void (lockScreen.display = null),
    getCardState: async () => ({
      isVisible: lockScreen.display !== null,
      activityToken: lockScreen.activityToken,
    }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Applies a change that the user or the system makes. */
    simulateChange(fields) {
      Object.assign(lockScreen, fields);
      listeners.forEach(listener => listener());
    },
  };
  return lockScreen;
}

export function createMemoryPorts() {
  const timelines = new Map();
  const keychain = createMemoryStorage();
  return {
    storage: createMemoryStorage(),
    secrets: {
      getSecret: keychain.getItem,
      setSecret: keychain.setItem,
      removeSecret: keychain.removeItem,
    },
    network: { subscribe: subscribeToNothing },
    location: { requestPosition: async () => ({ status: 'denied' }) },
    clock: {
      now: () => new Date(),
      getBootTimeMs: () => 0,
      getTimeZone: () => 'Europe/Belgrade',
      subscribe: subscribeToNothing,
    },
    ids: { createUuid: () => randomUUID() },
    appInfo: { version: '1.0.0', buildNumber: '1', locale: 'en-GB' },
    photos: { listPhotos: async () => [] },
    fileExport: { deleteFiles: async () => {} },
    notifications: {
      getPermission: async () => 'undetermined',
      clearNotifications: async () => {},
      subscribeToTaps: subscribeToNothing,
    },
    lockScreen: createMemoryLockScreen(),
    widgets: {
      timelines,
      publishTimeline: async (name, timeline) =>
        void timelines.set(name, timeline),
    },
    MapView: () => null,
    DateTimePicker: () => null,
  };
}
