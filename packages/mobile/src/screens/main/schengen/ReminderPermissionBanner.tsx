// Asks for the notification permission that Schengen reminders need. They are on
// by default, so a user who relies on them may never open Alerts.

import type { ReactElement } from 'react';

import { usePorts } from '../../../context/ServicesContext';
import { useNotificationPermission } from '../../../hooks/alerts/useNotificationPermission';
import { useSession } from '../../../hooks/useSession';
import { PermissionRequestBanner } from '../alerts/DeliveryBanner';

export function ReminderPermissionBanner(): ReactElement | null {
  const { push } = usePorts();
  const { user } = useSession();
  const { permission, promptForPermission } = useNotificationPermission();
  if (!push || !user || permission !== 'undetermined') return null;

  return <PermissionRequestBanner promptForPermission={promptForPermission} />;
}
