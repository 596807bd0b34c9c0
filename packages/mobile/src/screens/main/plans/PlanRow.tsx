// The Account row that shows the current plan and opens Plans.

import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components';
import { usePlanStatusText } from '../../../hooks/plans/usePlanStatusText';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function PlanRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const statusText = usePlanStatusText();
  return (
    <SettingsRow
      icon={Ticket}
      title={t('plans.accountRow')}
      subtitle={statusText}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
