// Says why alerts cannot reach this phone, if they cannot, and offers the fix.

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { usePorts } from '../../../context/ServicesContext';
import type { PermissionState } from '../../../hooks/alerts/useNotificationPermission';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useSession } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function PermissionRequestBanner({
  promptForPermission,
}: Pick<PermissionState, 'promptForPermission'>): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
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

export function DeliveryBanner({
  permission,
  promptForPermission,
}: PermissionState): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, push } = usePorts();
  const navigation = useStackNavigation();
  const showError = useErrorToast();
  const { user } = useSession();
  const { data } = useApiQuery('listPushes', {});

  if (!push || data?.isDeliveryAvailable === false)
    return <Banner icon={BellOff} message={t('alerts.banner.unavailable')} />;
  if (!user) {
    return (
      <Banner
        icon={BellOff}
        tone="accent"
        message={t('alerts.banner.guest')}
        action={{
          label: t('alerts.banner.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (permission === 'undetermined')
    return (
      <PermissionRequestBanner promptForPermission={promptForPermission} />
    );
  if (permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        tone="error"
        message={t('alerts.banner.denied')}
        action={{
          label: t('alerts.banner.openSettings'),
          onPress: () => notifications.openSettings().catch(showError),
        }}
      />
    );
  }
  return null;
}
