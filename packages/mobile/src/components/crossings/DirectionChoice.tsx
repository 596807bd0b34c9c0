// The two directions of a crossing as cards, with their flags or their waits.

import {
  getRouteCountries,
  getWaitLevel,
  type CountryPair,
  type Direction,
} from '@wayover/shared';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWait } from '../../helpers/crossings/crossingText';
import type { CurrentWait } from '../../helpers/crossings/currentWait';
import { formatDirection, joinSpoken } from '../../helpers/format';
import { translate } from '../../i18n';
import { radii, useHasLargeText, useIsNarrow, waitColors } from '../../theme';
import {
  AppText,
  ChoiceCard,
  Flag,
  Icon,
  Row,
  SelectionMark,
  useDeferredChoice,
  WaitFigure,
} from '..';

/** Side A is the Schengen side, so the way into Schengen comes first. */
export const DIRECTION_ORDER: Direction[] = ['BtoA', 'AtoB'];

interface DirectionChoiceProps {
  crossing: CountryPair;
  value: Direction;
  onChange: (direction: Direction) => void;
  /** Shows each direction's wait instead of its flags. */
  getWait?: (direction: Direction) => CurrentWait;
  isDeferred?: boolean;
}

export function DirectionChoice({
  crossing,
  value,
  onChange,
  getWait,
  isDeferred = false,
}: DirectionChoiceProps): ReactElement {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const [selectedValue, selectValue] = useDeferredChoice(
    value,
    onChange,
    isDeferred
  );
  return (
    <Row
      role="radiogroup"
      aria-label={translate('crossings.direction')}
      align="stretch"
      wraps={hasLargeText}
    >
      {DIRECTION_ORDER.map(direction => {
        const isSelected = direction === selectedValue;
        const wait = getWait?.(direction);
        return (
          <ChoiceCard
            key={direction}
            isSelected={isSelected}
            onPress={() => selectValue(direction)}
            aria-label={joinSpoken(
              formatDirection(crossing, direction),
              wait && describeWait(wait)
            )}
            style={[styles.card, hasLargeText && styles.stackedCard]}
          >
            <AppText
              variant={isNarrow ? 'meta' : 'control'}
              weight="semibold"
              color={isSelected ? 'accent' : 'secondary'}
            >
              {formatDirection(crossing, direction)}
            </AppText>
            <Row gap="xs" justify="space-between" style={styles.summary}>
              {wait && !wait.isUnknown ? (
                <DirectionWait wait={wait} />
              ) : (
                <DirectionFlags {...getRouteCountries(crossing, direction)} />
              )}
              {isSelected && <SelectionMark isSelected size={20} />}
            </Row>
          </ChoiceCard>
        );
      })}
    </Row>
  );
}

function DirectionFlags({
  origin,
  destination,
}: {
  origin: string;
  destination: string;
}): ReactElement {
  return (
    <Row gap="xs">
      <Flag iso2={origin} size={20} />
      <Icon icon={ArrowRight} size={14} color="secondary" />
      <Flag iso2={destination} size={20} />
    </Row>
  );
}

function DirectionWait({ wait }: { wait: CurrentWait }): ReactElement {
  const isNarrow = useIsNarrow();
  if (wait.minutes === null) {
    return (
      <AppText
        variant={isNarrow ? 'caption' : 'meta'}
        color="secondary"
        style={styles.wait}
      >
        {describeWait(wait)}
      </AppText>
    );
  }
  const backgroundColor = waitColors[getWaitLevel(wait.minutes)].fill;
  return (
    <Row style={styles.wait}>
      {wait.isStale ? (
        <Icon icon={Clock} size={14} color="secondary" />
      ) : (
        <View style={[styles.dot, { backgroundColor }]} />
      )}
      <WaitFigure
        minutes={wait.minutes}
        isCompact
        color={wait.isStale ? 'secondary' : 'text'}
        style={styles.wait}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: 2 },
  stackedCard: { minWidth: '100%' },
  summary: { minHeight: 26 },
  wait: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
