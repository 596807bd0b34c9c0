// Lets the panel and the tests start the app as a fresh install that is already
// signed in or past onboarding. The state applies once, at the next page load.

import type { Session } from '@wayover/shared';

export const LAUNCH_STATE_KEY = 'preview:launch';

export interface LaunchState {
  session: Session | null;
  skipOnboarding: boolean;
}

export function saveLaunchState(state: LaunchState): void {
  localStorage.setItem(LAUNCH_STATE_KEY, JSON.stringify(state));
}

export function consumeLaunchState(): LaunchState | null {
  const json = localStorage.getItem(LAUNCH_STATE_KEY);
  localStorage.removeItem(LAUNCH_STATE_KEY);
  return json ? JSON.parse(json) : null;
}
