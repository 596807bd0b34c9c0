// The body of Schengen Home: the balance and its notices above the list of stays.

import {
  findFirstOverstayDate,
  getSchengenStatus,
  listOverstays,
  type Stay,
} from '@wayover/shared';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  Note,
  OfflineBanner,
  SectionHeading,
} from '../../../components';
import { BalanceCard } from '../../../components/schengen/BalanceCard';
import { OverstayNotices } from '../../../components/schengen/OverstayNotices';
import { StayRow } from '../../../components/schengen/StayRow';
import { useCrossings } from '../../../hooks/crossings/useCrossings';
import { usePremiumGate } from '../../../hooks/plans/usePremiumGate';
import type { StaysState } from '../../../hooks/schengen/useStays';
import { useNow, useToday } from '../../../hooks/useNow';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useSession } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';
import { PlanningLinks } from './PlanningLinks';
import { SchengenNotices } from './SchengenNotices';

export function StayOverview({
  stays,
  unsentIds,
  asOf,
  isStale,
  refetch,
}: StaysState): ReactElement {
  const navigation = useStackNavigation();
  const { user } = useSession();
  const { isPremium, runWithPlan } = usePremiumGate();
  const now = useNow();
  const today = useToday();
  const crossings = useCrossings();
  const refreshProps = usePullToRefresh(refetch);

  const crossingsById = useMemo(
    () => new Map(crossings.map(crossing => [crossing.id, crossing])),
    [crossings]
  );
  const status = useMemo(() => getSchengenStatus(stays, today), [stays, today]);
  const overstays = useMemo(() => listOverstays(stays, today), [stays, today]);
  const editStay = useCallback(
    (stay: Stay) => navigation.navigate('StayEditor', { stayId: stay.id }),
    [navigation]
  );
  const addAction = {
    label: translate('schengen.home.addStay'),
    icon: Plus,
    onPress: () => navigation.navigate('StayEditor'),
  };

  const header = (
    <View style={styles.header}>
      {isStale && <OfflineBanner asOf={asOf} now={now} />}
      <BalanceCard stays={stays} status={status} today={today} />
      <SchengenNotices
        stays={stays}
        crossingsById={crossingsById}
        today={today}
      />
      <OverstayNotices
        stays={stays}
        overstays={overstays}
        lastSafeDay={status.lastSafeDay}
        today={today}
        isPlannerLocked={!isPremium}
        onMoveTrip={({ id }) =>
          runWithPlan(() => navigation.navigate('Planner', { movedTripId: id }))
        }
      />
      {stays.length > 0 && (
        <View style={styles.listHeading}>
          <PlanningLinks isMainAction />
          <SectionHeading
            title={translate('schengen.home.stays')}
            action={addAction}
          />
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.list}>
      <FlatList
        data={stays}
        initialNumToRender={5}
        windowSize={5}
        {...(user && refreshProps)}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={header}
        renderItem={({ item: stay }) => (
          <StayRow
            stay={stay}
            crossing={crossingsById.get(
              stay.entryCrossingId ?? stay.exitCrossingId ?? ''
            )}
            firstOverstayDate={findFirstOverstayDate(overstays, stay, today)}
            isUnsent={unsentIds.has(stay.id)}
            today={today}
            onPress={editStay}
          />
        )}
        ListEmptyComponent={
          <View style={styles.emptyList}>
            <View accessible>
              <AppText variant="heading" align="center">
                {translate('schengen.home.empty')}
              </AppText>
              <Note text={translate('schengen.home.emptyHint')} isCentered />
            </View>
            <Button {...addAction} />
            <PlanningLinks isMainAction={false} />
          </View>
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          !user && stays.length > 0 ? (
            <Banner
              icon={Smartphone}
              message={translate('schengen.home.guest')}
              action={{
                label: translate('schengen.home.signIn'),
                onPress: () => navigation.navigate('SignIn'),
              }}
            />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Puts the scroll indicator at the screen's edge.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  listHeading: { gap: spacing.xs },
  emptyList: { gap: spacing.md, paddingTop: spacing.lg },
  footer: { paddingTop: spacing.md },
});
