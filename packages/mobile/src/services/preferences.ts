// The settings of this device. Three of them mirror the user's profile.

import {
  DEFAULT_REMINDER_LEAD_DAYS,
  type Profile,
  type Vehicle,
} from '@wayover/shared';

import type { StoreDefinition } from './storage/persistentStores';

const SYNCED_FIELDS = [
  'homeCurrency',
  'passportType',
  'reminderLeadDays',
] as const;

type SyncedPreferences = Pick<Profile, (typeof SYNCED_FIELDS)[number]>;

export interface Preferences extends SyncedPreferences {
  theme: 'system' | 'light' | 'dark';
  lastVehicle: Vehicle;
  isOnboarded: boolean;
}

export const preferencesStore: StoreDefinition<Preferences> = {
  key: 'preferences',
  version: 1,
  scope: 'device',
  initialValue: {
    theme: 'system',
    lastVehicle: 'car',
    isOnboarded: false,
    homeCurrency: 'EUR',
    passportType: 'other',
    reminderLeadDays: DEFAULT_REMINDER_LEAD_DAYS,
  },
};

export function pickSyncedPreferences(
  source: Partial<SyncedPreferences>
): Partial<SyncedPreferences> {
  const presentFields = SYNCED_FIELDS.filter(
    field => source[field] !== undefined
  );
  return Object.fromEntries(presentFields.map(field => [field, source[field]]));
}
