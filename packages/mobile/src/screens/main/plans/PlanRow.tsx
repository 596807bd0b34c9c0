// The Account row that shows the current plan and opens Plans.

import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components';
import { usePlanStatusText } from '../../../hooks/plans/usePlanStatusText';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

export function PlanRow(): ReactElement {
  const navigation = useStackNavigation();
  const statusText = usePlanStatusText();
  return (
    <SettingsRow
      icon={Ticket}
      title={translate('plans.accountRow')}
      subtitle={statusText}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
