// The Schengen tab: the balance and stays, or a note for Schengen citizens.

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, LargeTitleHeader, Screen } from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { useStays } from '../../../hooks/schengen/useStays';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { spacing } from '../../../theme';
import { AlertsButton } from '../alerts/AlertsLinks';
import { StayOverview } from './StayOverview';
import { StaysGate } from './StaysGate';

export function SchengenHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { preferences } = usePreferences();
  const staysState = useStays();
  const isExempt = preferences.passportType === 'schengen';

  return (
    <Screen
      header={
        <LargeTitleHeader
          title={t('schengen.title')}
          trailing={<AlertsButton />}
        />
      }
      isScrollable={isExempt || !staysState.isComplete}
    >
      {isExempt ? (
        <EmptyState
          icon={BadgeCheck}
          title={t('schengen.home.exempt')}
          message={t('schengen.home.exemptHint')}
          action={{
            label: t('schengen.home.openAccount'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Account' }),
          }}
        />
      ) : (
        <StaysGate state={staysState}>
          <StayOverview {...staysState} />
        </StaysGate>
      )}
      <View style={styles.disclaimer}>
        <Disclaimer />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: 'auto', paddingBottom: spacing.md },
});
