// The header of Plans, with the current status.

import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '../../../components';
import { usePlanStatusText } from '../../../hooks/plans/usePlanStatusText';
import { translate } from '../../../i18n';

interface PlansHeaderProps {
  trailing?: ReactNode;
}

export function PlansHeader({ trailing }: PlansHeaderProps): ReactElement {
  const statusText = usePlanStatusText();
  return (
    <ScreenHeader
      title={translate('plans.title')}
      subtitle={statusText}
      backIcon="close"
      trailing={trailing}
    />
  );
}
