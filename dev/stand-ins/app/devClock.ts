// A DeviceClock that stands still while the development server's clock is held.

import type { AxiosInstance } from 'axios';

import type { DeviceClock } from '../../../packages/mobile/src/ports/clock';
import { pollDevRoute } from './devApi';

export interface DevClockState {
  now: string;
  isHeld: boolean;
}

export interface DevClock extends DeviceClock {
  /** Resolves after the first request to the server, even if it fails. */
  firstSync: Promise<void>;
  getHeldInstant(): string | null;
}

export function createDevClock(devApi: AxiosInstance): DevClock {
  const listeners = new Set<() => void>();
  let heldInstant: string | null = null;

  const firstSync = pollDevRoute<DevClockState>(
    devApi,
    '/clock',
    ({ now, isHeld }) => {
      const nextInstant = isHeld ? now : null;
      if (nextInstant === heldInstant) return;
      heldInstant = nextInstant;
      listeners.forEach(listener => listener());
    }
  );

  return {
    firstSync,
    getHeldInstant: () => heldInstant,
    now: () => new Date(heldInstant ?? Date.now()),
    // The server's clock jumps too, so a jump must not change the offset.
    getBootTimeMs: () => 0,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
