// The Crossings tab: the map under a sheet that pulls up into the List. A build
// without a map shows the List alone.

import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SegmentedControl } from '../../../components';
import { CrossingsMap } from '../../../components/crossings/CrossingsMap';
import type { CrossingsView } from '../../../components/crossings/CrossingsSheet';
import { usePorts } from '../../../context/ServicesContext';
import {
  DIRECTION_FILTERS,
  type CrossingItem,
} from '../../../helpers/crossings/crossingItems';
import type { Size } from '../../../helpers/crossings/mapCamera';
import { useCrossingsOverview } from '../../../hooks/crossings/useCrossingsOverview';
import { useLocateAction } from '../../../hooks/crossings/useLocateAction';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import {
  contentColumn,
  createThemedStyles,
  spacing,
  useHasLargeText,
} from '../../../theme';
import { CrossingsPanel } from './CrossingsPanel';

/** The direction filter with the space above and below it. */
const FILTER_BAR_HEIGHT = 66;
/** Used until the sheet has measured its content. */
const ESTIMATED_PREVIEW_HEIGHT = 238;
/** With large text, the lowered sheet still leaves this share of the screen to the map. */
const MIN_MAP_SHARE = 0.4;

export function CrossingsScreen(): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout.
    if (layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      {size && <CrossingsLayout size={size} />}
    </View>
  );
}

function CrossingsLayout({ size }: { size: Size }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const { MapView } = usePorts();
  const overview = useCrossingsOverview();
  const { filters, updateFilters } = overview;
  const { isLocating, locateDevice } = useLocateAction();
  const [view, setView] = useState<CrossingsView>(MapView ? 'map' : 'list');
  const [previewHeight, setPreviewHeight] = useState(ESTIMATED_PREVIEW_HEIGHT);

  const filterLabels = useHasLargeText()
    ? 'shortDirectionFilters'
    : 'directionFilters';
  const topHeight = insets.top + FILTER_BAR_HEIGHT;
  const loweredHeight = Math.round(
    Math.min(previewHeight, size.height * (1 - MIN_MAP_SHARE))
  );
  const mapPadding = useMemo(
    () => ({ top: topHeight, bottom: loweredHeight }),
    [topHeight, loweredHeight]
  );

  const openItem = useCallback(
    ({ crossing, direction, vehicle }: CrossingItem) =>
      navigation.navigate('CrossingDetail', {
        crossingId: crossing.id,
        direction,
        vehicle,
      }),
    [navigation]
  );

  return (
    <>
      {MapView && (
        <CrossingsMap
          MapView={MapView}
          items={overview.items}
          favouriteIds={overview.favouriteIds}
          position={overview.position}
          now={overview.waits.now}
          size={size}
          padding={mapPadding}
          isCovered={view === 'list'}
          isLocating={isLocating}
          onLocate={locateDevice}
          onOpenItem={openItem}
        />
      )}
      <View style={[styles.filterBar, { marginTop: insets.top + spacing.sm }]}>
        <SegmentedControl
          isDeferred
          variant="capsule"
          label={translate('crossings.direction')}
          options={DIRECTION_FILTERS.map(value => ({
            value,
            label: translate(`crossings.${filterLabels}.${value}`),
          }))}
          value={filters.direction}
          onChange={direction => updateFilters({ direction })}
        />
      </View>
      <CrossingsPanel
        overview={overview}
        view={view}
        onViewChange={setView}
        onOpenItem={openItem}
        loweredHeight={MapView ? loweredHeight : null}
        raisedHeight={size.height - topHeight}
        containerWidth={size.width}
        onPreviewLayout={setPreviewHeight}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.fill },
  filterBar: { ...contentColumn, paddingHorizontal: spacing.lg },
}));
