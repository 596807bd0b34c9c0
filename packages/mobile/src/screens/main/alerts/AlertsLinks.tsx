// The controls that open Alerts from other screens.

import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { IconButton, SettingsRow } from '../../../components';
import { useFavourites } from '../../../hooks/useFavourites';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

interface AlertsButtonProps {
  crossingId?: string;
}

export function AlertsButton({ crossingId }: AlertsButtonProps): ReactElement {
  const navigation = useStackNavigation();
  const { favourites } = useFavourites();
  const isAlertOn = favourites.some(
    favourite => favourite.crossingId === crossingId && favourite.alertsOn
  );
  return (
    <IconButton
      icon={Bell}
      label={translate('alerts.title')}
      color={isAlertOn ? 'accent' : 'text'}
      isIconFilled={isAlertOn}
      onPress={() => navigation.navigate('Alerts', { crossingId })}
    />
  );
}

export function AlertsRow(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <SettingsRow
      icon={Bell}
      title={translate('alerts.title')}
      subtitle={translate('alerts.accountSubtitle')}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
