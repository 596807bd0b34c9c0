// Replaces a premium feature if the plan ends while it is open.

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface LockedStateProps {
  title: string;
  message: string;
}

export function LockedState(props: LockedStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      {...props}
      icon={Lock}
      action={{
        label: t('common.seePlans'),
        onPress: () => navigation.navigate('Plans'),
      }}
    />
  );
}
