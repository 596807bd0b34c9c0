// Alerts: each favourite's wait alert, the Schengen reminder and the latest alerts.

import { MAX_REMINDER_LEAD_DAYS, type AlertSettings } from '@wayover/shared';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  Banner,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SectionHeading,
  Stepper,
} from '../../../components';
import { useAlertCrossings } from '../../../hooks/alerts/useAlertCrossings';
import { useNotificationPermission } from '../../../hooks/alerts/useNotificationPermission';
import { useEstimates } from '../../../hooks/crossings/useEstimates';
import { usePremiumGate } from '../../../hooks/plans/usePremiumGate';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFavourites } from '../../../hooks/useFavourites';
import { usePreferences } from '../../../hooks/usePreferences';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';
import { DeliveryBanner } from './DeliveryBanner';
import { FavouriteAlertCard } from './FavouriteAlertCard';
import { FavouritesPlaceholder } from './FavouritesPlaceholder';
import { LatestAlerts } from './LatestAlerts';

export function AlertsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const showError = useErrorToast();
  const entries = useAlertCrossings(useRouteParams<'Alerts'>()?.crossingId);
  const { saveAlertSettings, hasUnsentChanges } = useFavourites();
  const { getWait, now, asOf, isStale } = useEstimates();
  const { isPremium, runWithPlan } = usePremiumGate();
  const { preferences, updatePreferences } = usePreferences();
  const permissionState = useNotificationPermission();
  const hasPausedAlerts =
    !isPremium && entries.some(({ favourite }) => favourite.alertsOn);

  function changeAlert(
    crossingId: string,
    settings: Partial<AlertSettings>
  ): void {
    if (settings.alertsOn) {
      runWithPlan(() =>
        saveAlertSettings(crossingId, settings)
          .then(permissionState.promptForPermission)
          .catch(showError)
      );
    } else {
      saveAlertSettings(crossingId, settings).catch(showError);
    }
  }

  const listHeader = (
    <>
      <DeliveryBanner {...permissionState} />
      {hasPausedAlerts && (
        <Banner
          icon={Lock}
          message={translate('alerts.banner.lapsed')}
          action={{
            label: translate('common.seePlans'),
            onPress: () => navigation.navigate('Plans'),
          }}
        />
      )}
      {isStale && <OfflineBanner asOf={asOf} now={now} />}
      <SectionHeading
        title={translate('alerts.waits.heading')}
        note={isPremium ? undefined : translate('alerts.waits.needsPlan')}
      />
    </>
  );
  const listFooter = (
    <>
      {preferences.passportType === 'other' && (
        <>
          <SectionHeading title={translate('alerts.schengen.heading')} />
          <Stepper
            label={translate('alerts.schengen.leadTime')}
            hint={translate('alerts.schengen.hint', {
              count: preferences.reminderLeadDays,
            })}
            value={preferences.reminderLeadDays}
            onChange={reminderLeadDays =>
              updatePreferences({ reminderLeadDays }).catch(showError)
            }
            min={1}
            max={MAX_REMINDER_LEAD_DAYS}
          />
        </>
      )}
      <SectionHeading title={translate('alerts.latest.heading')} />
      <LatestAlerts />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={translate('alerts.title')}
          subtitle={translate(
            hasUnsentChanges ? 'alerts.unsent' : 'alerts.subtitle'
          )}
        />
      }
    >
      <FlatList
        data={entries}
        keyExtractor={({ crossing }) => crossing.id}
        initialNumToRender={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={[styles.blocks, styles.listContent]}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.blocks}
        renderItem={({ item: { crossing, favourite } }) => (
          <FavouriteAlertCard
            crossing={crossing}
            favourite={favourite}
            isPremium={isPremium}
            now={now}
            getWait={getWait}
            onChange={settings => changeAlert(crossing.id, settings)}
          />
        )}
        ListEmptyComponent={<FavouritesPlaceholder />}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={styles.blocks}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Puts the scroll indicator at the screen's edge.
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  blocks: { gap: spacing.md },
});
