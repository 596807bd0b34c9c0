// Common waits that set a report's times with one tap.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCompactWait } from '../../helpers/format';
import { GridChoice } from '../GridChoice';

const CHOICE_MINUTES = [0, 15, 30, 45, 60, 90, 120, 180];

interface QuickWaitChoicesProps {
  selectedMinutes: number | null;
  onSelect(minutes: number): void;
}

export function QuickWaitChoices({
  selectedMinutes,
  onSelect,
}: QuickWaitChoicesProps): ReactNode {
  const { t } = useTranslation();
  const options = CHOICE_MINUTES.map(minutes => ({
    value: String(minutes),
    label:
      minutes === 0
        ? t('reporting.report.noQueue')
        : formatCompactWait(minutes),
  }));

  return (
    <GridChoice
      label={t('reporting.report.quickChoices')}
      options={options}
      value={String(selectedMinutes ?? '')}
      onChange={value => onSelect(Number(value))}
    />
  );
}
