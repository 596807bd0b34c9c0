// The controls that open Alerts from other screens.

import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SettingsRow } from '../../../components';
import { useFavourites } from '../../../hooks/useFavourites';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface AlertsButtonProps {
  crossingId?: string;
}

export function AlertsButton({ crossingId }: AlertsButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { favourites } = useFavourites();
  const isAlertOn = favourites.some(
    favourite => favourite.crossingId === crossingId && favourite.alertsOn
  );
  return (
    <IconButton
      icon={Bell}
      label={t('alerts.title')}
      color={isAlertOn ? 'accent' : 'text'}
      isIconFilled={isAlertOn}
      onPress={() => navigation.navigate('Alerts', { crossingId })}
    />
  );
}

export function AlertsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <SettingsRow
      icon={Bell}
      title={t('alerts.title')}
      subtitle={t('alerts.accountSubtitle')}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
