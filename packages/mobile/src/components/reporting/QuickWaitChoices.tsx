// Common waits that set a report's times with one tap.

import { memo, type ReactNode } from 'react';

import { formatCompactWait } from '../../helpers/format';
import { translate } from '../../i18n';
import { GridChoice } from '../GridChoice';

const CHOICE_MINUTES = [0, 15, 30, 45, 60, 90, 120, 180];

interface QuickWaitChoicesProps {
  selectedMinutes: number | null;
  onSelect(minutes: number): void;
}

export const QuickWaitChoices = memo(function QuickWaitChoices({
  selectedMinutes,
  onSelect,
}: QuickWaitChoicesProps): ReactNode {
  const options = CHOICE_MINUTES.map(minutes => ({
    value: String(minutes),
    label:
      minutes === 0
        ? translate('reporting.report.noQueue')
        : formatCompactWait(minutes),
  }));

  return (
    <GridChoice
      label={translate('reporting.report.quickChoices')}
      options={options}
      value={String(selectedMinutes ?? '')}
      onChange={value => onSelect(Number(value))}
    />
  );
});
