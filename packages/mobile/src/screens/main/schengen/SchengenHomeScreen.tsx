// The Schengen tab: the balance and stays, or a note for Schengen citizens.

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, LargeTitleHeader, Screen } from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { useStays } from '../../../hooks/schengen/useStays';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';
import { AlertsButton } from '../alerts/AlertsLinks';
import { StayOverview } from './StayOverview';
import { StaysGate } from './StaysGate';

export function SchengenHomeScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { preferences } = usePreferences();
  const staysState = useStays();
  const isExempt = preferences.passportType === 'schengen';

  return (
    <Screen
      header={
        <LargeTitleHeader
          title={translate('schengen.title')}
          trailing={<AlertsButton />}
        />
      }
      isScrollable={isExempt || !staysState.isComplete}
    >
      {isExempt ? (
        <EmptyState
          icon={BadgeCheck}
          title={translate('schengen.home.exempt')}
          message={translate('schengen.home.exemptHint')}
          action={{
            label: translate('schengen.home.openAccount'),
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
