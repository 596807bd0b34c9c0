// The device's preferences.

import { useServices } from '../context/ServicesContext';
import { preferencesStore, type Preferences } from '../services/preferences';
import { useStore } from './useStore';

interface PreferencesState {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function usePreferences(): PreferencesState {
  const { updatePreferences } = useServices().account;
  const [preferences] = useStore(preferencesStore);
  return { preferences, updatePreferences };
}
