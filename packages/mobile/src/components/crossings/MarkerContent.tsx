// What the map draws for a marker: a wait pin, a cluster or a dot.

import { getRouteCountries, getWaitLevel } from '@wayover/shared';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getShortName } from '../../helpers/crossings/crossingText';
import {
  MARKER_SHAPES,
  type CrossingMarker,
  type MarkerKind,
} from '../../helpers/crossings/markerLayout';
import {
  createThemedStyles,
  radii,
  spacing,
  useColors,
  waitColors,
} from '../../theme';
import { AppText, Flag, Icon, WaitPill } from '..';

/** Only primitives, so that an unchanged marker is not rendered again. */
interface MarkerContentProps {
  kind: MarkerKind;
  crossingCount: number;
  name: string;
  minutes: number | null;
  isStale: boolean;
  /** The country entered, where the direction filter does not imply it. */
  destination: string | null;
}

export function getMarkerContentProps({
  kind,
  item,
  otherItems,
}: CrossingMarker): MarkerContentProps {
  return {
    kind,
    crossingCount: otherItems.length + 1,
    name: getShortName(item.crossing),
    minutes: item.wait.minutes,
    isStale: item.wait.isStale,
    destination:
      item.isDirectionFiltered || item.wait.minutes === null
        ? null
        : getRouteCountries(item.crossing, item.direction).destination,
  };
}

export const MarkerContent = memo(function MarkerContent(
  props: MarkerContentProps
): ReactElement {
  const styles = useStyles();
  const { kind, crossingCount } = props;
  const { width, height } = MARKER_SHAPES[kind];
  return (
    <View style={[styles.marker, { width, height }]}>
      {kind === 'dot' && <View style={styles.dot} />}
      {kind === 'cluster' && (
        <View style={styles.cluster}>
          <AppText variant="meta" weight="bold" allowFontScaling={false}>
            {crossingCount}
          </AppText>
        </View>
      )}
      {(kind === 'waitPin' || kind === 'noDataPin') && <Pin {...props} />}
    </View>
  );
});

function Pin({
  crossingCount,
  name,
  minutes,
  isStale,
  destination,
}: MarkerContentProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tailColor =
    isStale && minutes !== null
      ? colors.fieldBorder
      : waitColors[getWaitLevel(minutes)].fill;
  return (
    <>
      <View style={styles.rim}>
        <WaitPill
          minutes={minutes}
          isStale={isStale}
          maxFontScale={1}
          style={styles.pill}
        />
      </View>
      <View style={[styles.tail, { borderTopColor: tailColor }]} />
      {crossingCount > 1 ? (
        <View style={styles.countAnchor}>
          <AppText
            variant="caption"
            weight="bold"
            color="page"
            allowFontScaling={false}
          >
            +{crossingCount - 1}
          </AppText>
        </View>
      ) : (
        <View style={styles.anchor} />
      )}
      <View style={styles.label}>
        <AppText
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          {name}
        </AppText>
        {destination !== null && (
          <>
            <Icon icon={ArrowRight} size={10} />
            <Flag iso2={destination} size={12} />
          </>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.fieldBorder,
  },
  cluster: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  rim: { padding: 2, borderRadius: radii.round, backgroundColor: colors.page },
  pill: { minWidth: 60, minHeight: 32, paddingHorizontal: 10 },
  tail: {
    marginTop: -3,
    borderTopWidth: 8,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  anchor: {
    width: 12,
    height: 12,
    marginVertical: 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
  countAnchor: {
    height: 16,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  name: { flexShrink: 1, paddingHorizontal: 1 },
}));
