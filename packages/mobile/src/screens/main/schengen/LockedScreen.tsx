// Replaces the planner or the timeline if the plan ends while it is open.

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function LockedScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />} footer={<Disclaimer />}>
      <EmptyState
        icon={Lock}
        title={t('schengen.locked.title')}
        message={t('schengen.locked.hint')}
        action={{
          label: t('schengen.locked.action'),
          onPress: () => navigation.navigate('Plans'),
        }}
      />
    </Screen>
  );
}
