// A crossing in the sheet: flags, name, direction, age and wait.

import { getRouteCountries } from '@wayover/shared';
import { memo, type ReactElement } from 'react';

import type { CrossingItem } from '../../helpers/crossings/crossingItems';
import {
  describeItem,
  formatDistance,
  formatItemStatus,
} from '../../helpers/crossings/crossingText';
import {
  formatDirection,
  joinDetails,
  preventWrapping,
} from '../../helpers/format';
import {
  AppText,
  FlagPair,
  ListRow,
  Row,
  WaitPill,
  WaitPillSkeleton,
} from '..';
import { TendencyLabel } from './TendencyLabel';

interface CrossingRowProps {
  item: CrossingItem;
  now: Date;
  onPress: (item: CrossingItem) => void;
  /** One line of details, without the distance and the tendency. */
  isCompact?: boolean;
  /** Shows a placeholder instead of the wait. */
  isLoading?: boolean;
  hasDivider: boolean;
}

function omitDistanceAndTendency(item: CrossingItem): CrossingItem {
  return { ...item, distanceKm: null, wait: { ...item.wait, tendency: null } };
}

function formatCompactDetails(item: CrossingItem, now: Date): string {
  const status = formatItemStatus(item, now);
  return joinDetails(
    formatDirection(item.crossing, item.direction),
    status && preventWrapping(status)
  );
}

export const CrossingRow = memo(function CrossingRow({
  item,
  now,
  onPress,
  isCompact = false,
  isLoading = false,
  hasDivider,
}: CrossingRowProps): ReactElement {
  const { crossing, direction, wait } = item;
  return (
    <ListRow
      aria-label={
        isLoading
          ? undefined
          : describeItem(isCompact ? omitDistanceAndTendency(item) : item, now)
      }
      title={crossing.name}
      subtitle={
        isCompact ? (
          formatCompactDetails(item, now)
        ) : (
          <RowDetails item={item} now={now} />
        )
      }
      leading={<FlagPair {...getRouteCountries(crossing, direction)} />}
      trailing={
        isLoading ? (
          <WaitPillSkeleton />
        ) : (
          !wait.isUnknown && (
            <WaitPill minutes={wait.minutes} isStale={wait.isStale} canWrap />
          )
        )
      }
      hasChevron={false}
      hasDivider={hasDivider}
      onPress={() => onPress(item)}
    />
  );
});

function RowDetails({
  item,
  now,
}: Pick<CrossingRowProps, 'item' | 'now'>): ReactElement {
  const { crossing, direction, distanceKm, wait } = item;
  const status = formatItemStatus(item, now);
  return (
    <>
      <AppText variant="meta" color="secondary">
        {joinDetails(
          formatDirection(crossing, direction),
          distanceKm !== null && preventWrapping(formatDistance(distanceKm))
        )}
      </AppText>
      {status !== null && (
        <Row gap="xs" wraps>
          {wait.tendency && (
            <TendencyLabel tendency={wait.tendency} variant="meta" />
          )}
          <AppText variant="meta" color="secondary">
            {wait.tendency ? `· ${status}` : status}
          </AppText>
        </Row>
      )}
    </>
  );
}
