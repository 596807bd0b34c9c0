// Asks for the notification permission that Schengen reminders need. They are on
// by default, so a user who relies on them may never open Alerts.

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { usePorts } from '../../../context/ServicesContext';
import { useNotificationPermission } from '../../../hooks/alerts/useNotificationPermission';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useSession } from '../../../hooks/useSession';

export function ReminderPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { push } = usePorts();
  const { user } = useSession();
  const showError = useErrorToast();
  const { permission, promptForPermission } = useNotificationPermission();
  if (!push || !user || permission !== 'undetermined') return null;

  return (
    <Banner
      icon={BellOff}
      tone="accent"
      message={t('alerts.banner.undetermined')}
      action={{
        label: t('alerts.banner.allow'),
        onPress: () => promptForPermission().catch(showError),
      }}
    />
  );
}
