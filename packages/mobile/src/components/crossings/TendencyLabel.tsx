// "Rising", "Easing" or "Steady", with its icon.

import type { Tendency } from '@wayover/shared';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon
        icon={TENDENCY_ICONS[tendency]}
        size={variant === 'row' ? 20 : 14}
      />
      <AppText variant={variant} weight="semibold">
        {t(`crossings.tendencies.${tendency}`)}
      </AppText>
    </Row>
  );
}
