// Replaces a premium feature if the plan ends while it is open.

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { StackParams } from '../../../navigation/types';

interface LockedStateProps {
  title: string;
  message: string;
  plansParams?: StackParams['Plans'];
}

export function LockedState({
  plansParams,
  ...textProps
}: LockedStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      {...textProps}
      icon={Lock}
      action={{
        label: t('common.seePlans'),
        onPress: () => navigation.navigate('Plans', plansParams),
      }}
    />
  );
}
