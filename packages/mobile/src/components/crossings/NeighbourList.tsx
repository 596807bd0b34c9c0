// The nearest other crossings of a border, with their waits for one direction.

import type { Direction, Neighbour } from '@wayover/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  describeWait,
  formatNeighbourPosition,
} from '../../helpers/crossings/crossingText';
import type { CurrentWait } from '../../helpers/crossings/currentWait';
import {
  formatAge,
  formatDirection,
  joinDetails,
  joinSpoken,
  preventWrapping,
} from '../../helpers/format';
import { translate } from '../../i18n';
import { ListRow, SectionHeading, WaitPill } from '..';

interface NeighbourListProps {
  neighbours: Neighbour[];
  direction: Direction;
  now: Date;
  getWait: (crossingId: string) => CurrentWait;
  onOpenCrossing: (crossingId: string) => void;
}

export function NeighbourList({
  neighbours,
  direction,
  now,
  getWait,
  onOpenCrossing,
}: NeighbourListProps): ReactElement | null {
  const [nearest] = neighbours;
  if (!nearest) return null;

  return (
    <View>
      <SectionHeading
        title={translate('crossings.detail.neighbours')}
        note={formatDirection(nearest.crossing, direction)}
      />
      {neighbours.map((neighbour, index) => {
        const { id, name } = neighbour.crossing;
        const wait = getWait(id);
        const position = formatNeighbourPosition(neighbour);
        const age =
          wait.estimate && formatAge(wait.estimate.newestInputAt, now);
        return (
          <ListRow
            key={id}
            aria-label={joinSpoken(name, position, age, describeWait(wait))}
            title={name}
            subtitle={joinDetails(position, age && preventWrapping(age))}
            trailing={
              !wait.isUnknown && (
                <WaitPill
                  minutes={wait.minutes}
                  isStale={wait.isStale}
                  canWrap
                />
              )
            }
            hasChevron={false}
            hasDivider={index < neighbours.length - 1}
            onPress={() => onOpenCrossing(id)}
          />
        );
      })}
    </View>
  );
}
