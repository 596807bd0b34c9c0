// The trip planner: pick an entry date, see the longest stay, and book it.

import type { CalendarDate } from '@wayover/shared';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Screen, ScreenHeader } from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { PlanCard } from '../../../components/schengen/PlanCard';
import { PlannerCalendar } from '../../../components/schengen/PlannerCalendar';
import { TripLengthSheet } from '../../../components/schengen/TripLengthSheet';
import { describeOpenStay } from '../../../helpers/schengen/stayText';
import type { TripSelection } from '../../../helpers/schengen/tripPlan';
import { useStays } from '../../../hooks/schengen/useStays';
import { useTripPlan } from '../../../hooks/schengen/useTripPlan';
import { useToday } from '../../../hooks/useNow';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { PlanningGate } from './PlanningGate';

function PlannerContent({ title }: { title: string }): ReactElement {
  const navigation = useStackNavigation();
  const today = useToday();
  const { stays } = useStays();
  const movedTripId = useRouteParams<'Planner'>()?.movedTripId;
  const movedTrip = stays.find(stay => stay.id === movedTripId);
  const otherStays = useMemo(
    () => stays.filter(stay => stay !== movedTrip),
    [stays, movedTrip]
  );
  const [plan, selectTrip] = useTripPlan(stays, today, movedTrip);
  const [scrollTargetDate, setScrollTargetDate] = useState<CalendarDate | null>(
    null
  );
  const [isLengthSheetOpen, setIsLengthSheetOpen] = useState(false);

  const selectTappedDate = useCallback(
    (entryDate: CalendarDate) => {
      selectTrip({ entryDate });
      setScrollTargetDate(null);
    },
    [selectTrip]
  );

  function selectSuggestedTrip(selection: TripSelection): void {
    selectTrip(selection);
    setScrollTargetDate(selection.entryDate);
    setIsLengthSheetOpen(false);
  }

  function bookTrip(): void {
    if (plan.draft) navigation.navigate('StayEditor', { draft: plan.draft });
  }

  const subtitle = describeOpenStay(stays);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      isScrollable={false}
      footer={
        <>
          <Row align="stretch">
            <Button
              label={translate('schengen.planner.findDate')}
              variant="secondary"
              onPress={() => setIsLengthSheetOpen(true)}
              style={styles.action}
            />
            <Button
              label={
                plan.replacedTrip
                  ? translate('schengen.planner.rebook')
                  : translate('schengen.planner.book')
              }
              isDisabled={!plan.draft}
              onPress={bookTrip}
              style={styles.action}
            />
          </Row>
          <Disclaimer />
        </>
      }
    >
      <PlanCard
        plan={plan}
        today={today}
        onSelectEntry={entryDate => selectSuggestedTrip({ entryDate })}
      />
      <PlannerCalendar
        stays={stays}
        firstDate={plan.firstDate}
        entryDate={plan.entryDate}
        exitDate={plan.exitDate}
        scrollTargetDate={scrollTargetDate}
        onSelect={selectTappedDate}
      />
      <TripLengthSheet
        isVisible={isLengthSheetOpen}
        stays={otherStays}
        firstDate={plan.firstDate}
        today={today}
        onSelect={selectSuggestedTrip}
        onClose={() => setIsLengthSheetOpen(false)}
      />
    </Screen>
  );
}

export function PlannerScreen(): ReactElement {
  const title = translate('schengen.planner.title');
  return (
    <PlanningGate title={title}>
      <PlannerContent title={title} />
    </PlanningGate>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
