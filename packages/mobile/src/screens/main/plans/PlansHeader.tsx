// The header of Plans, with the current status.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components';
import { usePlanStatusText } from '../../../hooks/plans/usePlanStatusText';

interface PlansHeaderProps {
  trailing?: ReactNode;
}

export function PlansHeader({ trailing }: PlansHeaderProps): ReactElement {
  const { t } = useTranslation();
  const statusText = usePlanStatusText();
  return (
    <ScreenHeader
      title={t('plans.title')}
      subtitle={statusText}
      backIcon="close"
      trailing={trailing}
    />
  );
}
