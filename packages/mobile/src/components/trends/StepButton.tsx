// Moves a chart's selection one value back or forward.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { translate } from '../../i18n';
import { IconButton } from '../IconButton';
import type { ChartSelection } from './ChartSurface';

export interface StepSelection extends ChartSelection {
  valueCount: number;
}

interface StepButtonProps extends StepSelection {
  step: -1 | 1;
  label?: string;
  variant?: 'filled' | 'plain';
}

export function StepButton({
  step,
  label,
  variant,
  selectedIndex,
  valueCount,
  onSelect,
}: StepButtonProps): ReactElement {
  const nextIndex = selectedIndex + step;
  return (
    <IconButton
      icon={step < 0 ? ChevronLeft : ChevronRight}
      label={label ?? translate(step < 0 ? 'trends.earlier' : 'trends.later')}
      variant={variant}
      isDisabled={nextIndex < 0 || nextIndex >= valueCount}
      onPress={() => onSelect(nextIndex)}
    />
  );
}
