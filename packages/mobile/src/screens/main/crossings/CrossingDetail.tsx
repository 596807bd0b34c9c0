// Crossing Detail: the wait for a direction and vehicle, alternatives, reviews,
// and the two ways to report.

import {
  findNeighbours,
  findQuickerCrossing,
  getRouteCountries,
  type Crossing,
  type Series,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { DeferredContent, Screen, Skeleton } from '../../../components';
import { DirectionChoice } from '../../../components/crossings/DirectionChoice';
import { EstimateHero } from '../../../components/crossings/EstimateHero';
import { NeighbourList } from '../../../components/crossings/NeighbourList';
import { NoDataHero } from '../../../components/crossings/NoDataHero';
import { OpeningNotice } from '../../../components/crossings/OpeningNotice';
import { QuickerCrossingCard } from '../../../components/crossings/QuickerCrossingCard';
import { VehicleChoice } from '../../../components/crossings/VehicleChoice';
import { WaitsFreshnessBanner } from '../../../components/crossings/WaitsFreshnessBanner';
import { CountryAheadLink } from '../../../components/guide/CountryAheadLink';
import { DirectionSheet } from '../../../components/reporting/DirectionSheet';
import { useCrossings } from '../../../hooks/crossings/useCrossings';
import { useDetailSeries } from '../../../hooks/crossings/useDetailSeries';
import {
  useEstimates,
  type EstimatesState,
} from '../../../hooks/crossings/useEstimates';
import { useDirectionPrompt } from '../../../hooks/reporting/useDirectionPrompt';
import { useUsualWait } from '../../../hooks/trends/useUsualWait';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { ReviewsSection } from '../community/ReviewsSection';
import { UnsentReportsBanner } from '../reporting/ReportingStrips';
import { CrossingDetailHeader } from './CrossingDetailHeader';
import { ReportActions, SecondaryActions } from './DetailActions';

const MAX_NEIGHBOUR_COUNT = 3;

export function CrossingDetail({
  crossing,
}: {
  crossing: Crossing;
}): ReactElement {
  const navigation = useStackNavigation();
  const crossings = useCrossings();
  const series = useDetailSeries();
  const waits = useEstimates();
  const refreshProps = usePullToRefresh(waits.refetch);
  const directionPrompt = useDirectionPrompt(series);
  const { chooseDirection, runWithDirection } = directionPrompt;
  const { direction, vehicle } = series;
  const { estimates, getWait, now } = waits;

  // A detour is not suggested on figures that may be out of date.
  const quicker = waits.isStale
    ? null
    : findQuickerCrossing({
        crossing,
        direction,
        vehicle,
        crossings,
        estimates,
        now,
      });
  const neighbours = findNeighbours(crossing, crossings)
    .filter(neighbour => neighbour.crossing.vehicleTypes.includes(vehicle))
    .slice(0, MAX_NEIGHBOUR_COUNT);

  function openCrossing(crossingId: string): void {
    navigation.push('CrossingDetail', { ...series, crossingId });
  }

  return (
    <Screen
      header={<CrossingDetailHeader crossing={crossing} />}
      footer={
        <ReportActions series={series} runWithDirection={runWithDirection} />
      }
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <WaitsFreshnessBanner {...waits} />
      <UnsentReportsBanner />
      <DirectionChoice
        isDeferred
        crossing={crossing}
        value={direction}
        onChange={chooseDirection}
        getWait={value => getWait({ ...series, direction: value })}
      />
      <VehicleChoice
        isDeferred
        value={vehicle}
        onChange={value => navigation.setParams({ vehicle: value })}
      />
      <OpeningNotice crossing={crossing} vehicle={vehicle} now={now} />
      <WaitSummary series={series} waits={waits} />
      {quicker && (
        <QuickerCrossingCard
          quicker={quicker}
          now={now}
          onPress={() => openCrossing(quicker.crossing.id)}
        />
      )}
      <SecondaryActions series={series} runWithDirection={runWithDirection} />
      <DeferredContent>
        <CountryAheadLink
          iso2={getRouteCountries(crossing, direction).destination}
        />
        <ReviewsSection crossingId={crossing.id} />
        <NeighbourList
          neighbours={neighbours}
          direction={direction}
          now={now}
          getWait={crossingId => getWait({ ...series, crossingId })}
          onOpenCrossing={openCrossing}
        />
      </DeferredContent>
      <DirectionSheet crossing={crossing} prompt={directionPrompt} />
    </Screen>
  );
}

function WaitSummary({
  series,
  waits,
}: {
  series: Series;
  waits: EstimatesState;
}): ReactElement {
  const navigation = useStackNavigation();
  const usualMinutes = useUsualWait(series)?.minutes ?? null;
  const wait = waits.getWait(series);

  if (waits.isLoading) return <Skeleton height={218} radius="sheet" />;
  if (wait.minutes === null || !wait.estimate) {
    return (
      <NoDataHero
        wait={wait}
        isFresh={waits.freshness === 'fresh'}
        usualMinutes={usualMinutes}
        now={waits.now}
      />
    );
  }
  return (
    <EstimateHero
      wait={wait}
      estimate={wait.estimate}
      usualMinutes={usualMinutes}
      now={waits.now}
      onPress={() => navigation.navigate('EstimateBreakdown', series)}
    />
  );
}
