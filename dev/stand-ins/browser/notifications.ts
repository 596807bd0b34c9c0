// A Notifications port that draws each notification as a banner over the app.

import type {
  LocalNotification,
  Notifications,
} from '../../../packages/mobile/src/ports/notifications';
import './notifications.css';

/** Holds `denied` while the simulated phone blocks notifications. */
export const NOTIFICATION_PERMISSION_KEY = 'preview:notificationPermission';
/** Holds the path of a notification whose tap launches the app at the next page load. */
export const LAUNCH_NOTIFICATION_KEY = 'preview:launchNotification';

const BANNER_CLASS = 'notification-banner';
const BANNER_DURATION_MS = 30_000;

let tapListener: ((path: string) => void) | null = null;

export function areNotificationsAllowed(): boolean {
  return localStorage.getItem(NOTIFICATION_PERMISSION_KEY) !== 'denied';
}

function removeBanner(): void {
  document.querySelector(`.${BANNER_CLASS}`)?.remove();
}

function showBanner({ title, body, path }: LocalNotification): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.className = BANNER_CLASS;
  banner.append(heading, body);
  banner.onclick = () => tapListener?.(path);

  removeBanner();
  document.body.append(banner);
  addEventListener('click', () => banner.remove(), {
    capture: true,
    once: true,
  });
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export const browserNotifications: Notifications = {
  getPermission: async () => (areNotificationsAllowed() ? 'granted' : 'denied'),

  /** Simulates allowing notifications in the settings and returning to the app. */
  async openSettings() {
    localStorage.removeItem(NOTIFICATION_PERMISSION_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },

  async showNotification(notification) {
    if (areNotificationsAllowed()) showBanner(notification);
  },

  clearNotifications: async () => removeBanner(),

  subscribeToTaps(listener) {
    tapListener = listener;
    const launchPath = localStorage.getItem(LAUNCH_NOTIFICATION_KEY);
    localStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
    if (launchPath) listener(launchPath);
    return () => {
      tapListener = null;
    };
  },
};
