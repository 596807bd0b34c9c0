// Says why alerts cannot reach this phone, if they cannot, and offers the fix.

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { usePorts } from '../../../context/ServicesContext';
import type { PermissionState } from '../../../hooks/alerts/useNotificationPermission';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useSession } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

export function PermissionRequestBanner({
  promptForPermission,
}: Pick<PermissionState, 'promptForPermission'>): ReactElement {
  const showError = useErrorToast();
  return (
    <Banner
      icon={BellOff}
      tone="accent"
      message={translate('alerts.banner.undetermined')}
      action={{
        label: translate('alerts.banner.allow'),
        onPress: () => promptForPermission().catch(showError),
      }}
    />
  );
}

export function DeliveryBanner({
  permission,
  promptForPermission,
}: PermissionState): ReactElement | null {
  const { notifications, push } = usePorts();
  const navigation = useStackNavigation();
  const showError = useErrorToast();
  const { user } = useSession();
  const { data } = useApiQuery('listPushes', {});

  if (!push || data?.isDeliveryAvailable === false)
    return (
      <Banner icon={BellOff} message={translate('alerts.banner.unavailable')} />
    );
  if (!user) {
    return (
      <Banner
        icon={BellOff}
        tone="accent"
        message={translate('alerts.banner.guest')}
        action={{
          label: translate('alerts.banner.signIn'),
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
        message={translate('alerts.banner.denied')}
        action={{
          label: translate('alerts.banner.openSettings'),
          onPress: () => notifications.openSettings().catch(showError),
        }}
      />
    );
  }
  return null;
}
