// The independence disclaimer, which every new user must acknowledge.

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { spacing } from '../../theme';
import {
  AppMark,
  AppText,
  Button,
  HeroCard,
  Icon,
  LargeTitleHeader,
  Row,
  Screen,
} from '..';

const POINTS = [
  { name: 'estimates', icon: Users },
  { name: 'schengen', icon: CalendarClock },
  { name: 'safety', icon: CarFront },
] as const;

export function DisclaimerStep({
  onAccept,
}: {
  onAccept: () => void;
}): ReactElement {
  return (
    <Screen
      header={
        <LargeTitleHeader title={translate('onboarding.disclaimer.title')} />
      }
      footer={
        <Button
          label={translate('onboarding.disclaimer.accept')}
          onPress={onAccept}
        />
      }
    >
      <HeroCard>
        <AppMark size={52} />
        <AppText variant="figure">
          {translate('onboarding.disclaimer.independent.title')}
        </AppText>
        <AppText color="secondary">
          {translate('onboarding.disclaimer.independent.message')}
        </AppText>
      </HeroCard>
      {POINTS.map(({ name, icon }) => (
        <Row key={name} gap="lg" align="flex-start" style={styles.point}>
          <Icon icon={icon} size={24} color="accent" />
          <View style={styles.pointText}>
            <AppText variant="heading">
              {translate(`onboarding.disclaimer.${name}.title`)}
            </AppText>
            <AppText color="secondary">
              {translate(`onboarding.disclaimer.${name}.message`)}
            </AppText>
          </View>
        </Row>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  pointText: { flex: 1, gap: 2 },
});
