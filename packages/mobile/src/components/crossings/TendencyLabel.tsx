// "Rising", "Easing" or "Steady", with its icon.

import type { Tendency } from '@wayover/shared';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { translate } from '../../i18n';
import { AppText, Icon, Row } from '..';

const TENDENCY_ICONS = {
  rising: TrendingUp,
  easing: TrendingDown,
  steady: Equal,
};

interface TendencyLabelProps {
  tendency: Tendency;
  variant: 'meta' | 'row';
}

export function TendencyLabel({
  tendency,
  variant,
}: TendencyLabelProps): ReactElement {
  return (
    <Row gap="xs">
      <Icon
        icon={TENDENCY_ICONS[tendency]}
        size={variant === 'row' ? 20 : 14}
      />
      <AppText variant={variant} weight="semibold">
        {translate(`crossings.tendencies.${tendency}`)}
      </AppText>
    </Row>
  );
}
