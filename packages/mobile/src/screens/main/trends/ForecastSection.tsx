// The forecast part of Best time: the day, its best window and an arrival.

import {
  findBestWindow,
  type CalendarDate,
  type ForecastHour,
} from '@wayover/shared';
import { useState, type ReactElement } from 'react';

import { ArrivalChoice } from '../../../components/trends/ArrivalChoice';
import { ArrivalList } from '../../../components/trends/ArrivalList';
import { BestWindowCard } from '../../../components/trends/BestWindowCard';
import { ChipChoice } from '../../../components/trends/ChipChoice';
import { ForecastChart } from '../../../components/trends/ForecastChart';
import {
  listForecastDates,
  listPeriodHours,
} from '../../../helpers/trends/forecastPeriod';
import { formatRelativeDay } from '../../../helpers/trends/trendText';
import { useNeighbourArrivals } from '../../../hooks/trends/useNeighbourArrivals';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import type { TrendTabProps } from './tabProps';

const MAX_ARRIVAL_NEIGHBOURS = 5;

interface ForecastSectionProps extends TrendTabProps {
  /** Not empty, and starts with the current hour. */
  hours: ForecastHour[];
  isStale: boolean;
}

export function ForecastSection({
  crossing,
  series,
  neighbours,
  hours,
  isStale,
}: ForecastSectionProps): ReactElement {
  const navigation = useStackNavigation();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [chosenStartsAt, setChosenStartsAt] = useState<string | null>(null);

  const currentHour = hours[0]!;
  const dates = listForecastDates(hours);
  const date = dates.find(candidate => candidate === chosenDate) ?? null;
  const periodHours = listPeriodHours(hours, date);
  const advice = findBestWindow(periodHours);
  const bestHours = advice.verdict === 'found' ? advice.hours : [];
  const arrival =
    periodHours.find(hour => hour.startsAt === chosenStartsAt) ??
    bestHours[1] ??
    periodHours[0]!;
  const neighbourRows = useNeighbourArrivals(
    series,
    neighbours.slice(0, MAX_ARRIVAL_NEIGHBOURS),
    arrival.startsAt
  );

  function selectArrival(hour: ForecastHour): void {
    setChosenStartsAt(hour.startsAt);
    if (!periodHours.includes(hour)) setChosenDate(hour.date);
  }

  return (
    <>
      <ChipChoice
        label={translate('trends.bestTime.periodLabel')}
        options={[
          { value: null, label: translate('trends.bestTime.next24Hours') },
          ...dates.map(value => ({
            value,
            label: formatRelativeDay(value, currentHour.date),
          })),
        ]}
        value={date}
        onChange={setChosenDate}
      />
      <BestWindowCard
        advice={advice}
        date={date}
        today={currentHour.date}
        currentMinutes={currentHour.minutes}
        isStale={isStale}
      />
      <ForecastChart
        hours={periodHours}
        bestHours={bestHours}
        startsNow={periodHours[0] === currentHour}
        selectedIndex={periodHours.indexOf(arrival)}
        onSelect={index => selectArrival(periodHours[index]!)}
      />
      <ArrivalChoice hours={hours} arrival={arrival} onChange={selectArrival} />
      <ArrivalList
        rows={[
          { crossing, forecast: arrival, distanceKm: null, status: 'success' },
          ...neighbourRows,
        ]}
        arrivesAt={new Date(arrival.startsAt)}
        isStale={isStale}
        onSelectCrossing={crossingId =>
          navigation.push('CrossingDetail', { ...series, crossingId })
        }
      />
    </>
  );
}
