// The likely wait at one arrival time, at a crossing and its neighbours.

import {
  findQuickestArrival,
  getOpeningState,
  hasEnoughEvidence,
  type CrossingArrival,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDistance } from '../../helpers/crossings/crossingText';
import {
  formatCompactWait,
  formatWaitRange,
  joinDetails,
  joinSpoken,
  preventWrapping,
} from '../../helpers/format';
import { translate } from '../../i18n';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { WaitPill } from '../WaitPill';

export interface ArrivalRow extends CrossingArrival {
  /** Null for the crossing on screen. */
  distanceKm: number | null;
  status: 'pending' | 'error' | 'success';
}

interface ArrivalListProps {
  rows: ArrivalRow[];
  arrivesAt: Date;
  isStale: boolean;
  onSelectCrossing: (crossingId: string) => void;
}

function lacksHistory({ forecast, status }: ArrivalRow): boolean {
  return status === 'success' && !forecast;
}

function describeForecast({ forecast, status }: ArrivalRow): string {
  if (forecast && !hasEnoughEvidence(forecast))
    return translate('trends.arrival.thin');
  if (forecast) {
    return translate('trends.arrival.likelyRange', {
      range: formatWaitRange(forecast.lowMinutes, forecast.highMinutes),
    });
  }
  return translate(
    status === 'error' ? 'trends.compare.failed' : 'common.loading'
  );
}

export function ArrivalList({
  rows,
  arrivesAt,
  isStale,
  onSelectCrossing,
}: ArrivalListProps): ReactElement {
  const quickest = findQuickestArrival(rows);
  const listedRows = rows.filter(row => !lacksHistory(row));
  const unlistedNames = rows.filter(lacksHistory).map(row => row.crossing.name);

  return (
    <View>
      {listedRows.map((row, index) => {
        const { crossing, distanceKm } = row;
        const isOpen = getOpeningState(crossing, arrivesAt) === 'open';
        const forecast = isOpen ? row.forecast : undefined;
        const badge =
          crossing === quickest && translate('trends.arrival.quickest');
        const details = joinDetails(
          isOpen ? describeForecast(row) : translate('trends.arrival.closed'),
          distanceKm !== null && preventWrapping(formatDistance(distanceKm))
        );
        return (
          <ListRow
            key={crossing.id}
            title={crossing.name}
            subtitle={
              <AppText variant="meta" color="secondary">
                {badge && (
                  <AppText variant="meta" weight="bold" color="good">
                    {`${badge} · `}
                  </AppText>
                )}
                {details}
              </AppText>
            }
            trailing={
              forecast && (
                <WaitPill minutes={forecast.minutes} isStale={isStale} />
              )
            }
            aria-label={joinSpoken(
              crossing.name,
              badge,
              details,
              forecast && formatCompactWait(forecast.minutes)
            )}
            hasChevron={false}
            hasDivider={index < listedRows.length - 1}
            onPress={
              distanceKm === null
                ? undefined
                : () => onSelectCrossing(crossing.id)
            }
          />
        );
      })}
      {unlistedNames.length > 0 && (
        <Note
          text={translate('trends.arrival.noForecast', {
            names: unlistedNames.join(', '),
          })}
        />
      )}
    </View>
  );
}
