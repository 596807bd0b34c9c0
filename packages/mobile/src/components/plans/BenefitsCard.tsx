// The hero card of Plans: what a plan unlocks.

import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import RadioIcon from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '../../i18n';
import { AppMark, AppText, HeroCard, Icon, Row } from '..';
import { spacing, useHasLargeText, useIsShortScreen } from '../../theme';

const BENEFITS = [
  { name: 'trends', icon: ChartNoAxesColumn },
  { name: 'alerts', icon: BellRing },
  { name: 'follow', icon: RadioIcon },
  { name: 'planner', icon: CalendarRange },
] as const;

export function BenefitsCard(): ReactElement {
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  return (
    <HeroCard style={styles.card}>
      {!isShortScreen && !hasLargeText && (
        <Row align="flex-start">
          <AppText variant="figure" style={styles.text}>
            {translate('plans.headline')}
          </AppText>
          <AppMark size={56} />
        </Row>
      )}
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon icon={icon} size={20} color="accent" />
          <AppText variant="control" style={styles.text}>
            {translate(`plans.benefits.${name}`)}
          </AppText>
        </Row>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flex: 1 },
});
