// Replaces a premium feature if the plan ends while it is open.

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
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
  const navigation = useStackNavigation();
  return (
    <EmptyState
      {...textProps}
      icon={Lock}
      action={{
        label: translate('common.seePlans'),
        onPress: () => navigation.navigate('Plans', plansParams),
      }}
    />
  );
}
