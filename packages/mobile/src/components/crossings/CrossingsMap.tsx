// The map with its markers and the button that locates the device.

import type { GeoPoint } from '@wayover/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  hasWait,
  type CrossingItem,
} from '../../helpers/crossings/crossingItems';
import { describeItem } from '../../helpers/crossings/crossingText';
import {
  centerCamera,
  chooseInitialCamera,
  fitCamera,
  frameSurroundings,
  hasCameraMoved,
  isInView,
  type Size,
} from '../../helpers/crossings/mapCamera';
import {
  layOutMarkers,
  MARKER_SHAPES,
  MAX_MAP_ZOOM,
  type CrossingMarker,
} from '../../helpers/crossings/markerLayout';
import { translate } from '../../i18n';
import type {
  MapCamera,
  MapHandle,
  MapMarker,
  MapViewComponent,
} from '../../ports/map';
import { spacing, useScheme, type ColorScheme } from '../../theme';
import { IconButton } from '..';
import { getMarkerContentProps, MarkerContent } from './MarkerContent';

/** Markers are laid out again at each multiple of this zoom. */
const LAYOUT_ZOOM_STEP = 0.25;
/** Adds room for half a pin at each side, so that one cut by the edge is drawn. */
const OVERSCAN_WIDTH = MARKER_SHAPES.noDataPin.width;

interface CrossingsMapProps {
  MapView: MapViewComponent;
  items: CrossingItem[];
  favouriteIds: ReadonlySet<string>;
  position: GeoPoint | null;
  now: Date;
  size: Size;
  padding: { top: number; bottom: number };
  /** The List covers the map, so its markers and button are removed. */
  isCovered: boolean;
  isLocating: boolean;
  onLocate: () => Promise<GeoPoint | null>;
  onOpenItem: (item: CrossingItem) => void;
}

function createMapMarker(
  marker: CrossingMarker,
  scheme: ColorScheme,
  now: Date
): MapMarker {
  const contentProps = getMarkerContentProps(marker);
  return {
    ...MARKER_SHAPES[marker.kind],
    id: marker.item.crossing.id,
    position: marker.position,
    content: <MarkerContent {...contentProps} />,
    contentKey: JSON.stringify([scheme, contentProps]),
    accessibilityLabel:
      marker.kind === 'cluster'
        ? translate('crossings.map.cluster', {
            count: contentProps.crossingCount,
          })
        : describeItem(marker.item, now),
  };
}

export function CrossingsMap({
  MapView,
  items,
  favouriteIds,
  position,
  now,
  size,
  padding,
  isCovered,
  isLocating,
  onLocate,
  onOpenItem,
}: CrossingsMapProps): ReactElement {
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const visibleSize = {
    width: size.width,
    height: size.height - padding.top - padding.bottom,
  };

  const focus =
    position ??
    items.find(item => favouriteIds.has(item.crossing.id))?.crossing ??
    null;
  const [initialCamera] = useState(() =>
    chooseInitialCamera(focus, items, visibleSize)
  );
  const [viewport, setViewport] = useState<MapCamera | null>(null);

  // A map that opened without waits moves to the first ones, unless it has been moved.
  const hasWaits = items.some(hasWait);
  const isCameraFinalRef = useRef(hasWaits);
  useEffect(() => {
    if (!hasWaits || !viewport || isCameraFinalRef.current) return;
    isCameraFinalRef.current = true;
    mapRef.current?.moveCamera(chooseInitialCamera(focus, items, visibleSize));
  });

  // Sorting by distance locates the device too, and the map follows that first position.
  const hadPositionRef = useRef(position !== null);
  useEffect(() => {
    if (!position || !viewport || hadPositionRef.current) return;
    hadPositionRef.current = true;
    const camera = frameSurroundings(position, items, visibleSize);
    if (camera)
      mapRef.current?.moveCamera(camera, { animated: !isMotionReduced });
  });

  const currentCamera = viewport ?? initialCamera;
  const layoutZoom =
    Math.floor(currentCamera.zoom / LAYOUT_ZOOM_STEP) * LAYOUT_ZOOM_STEP;
  const hasMarkers = useDeferredValue(!isCovered);
  const markers = useMemo(
    () => (hasMarkers ? layOutMarkers(items, favouriteIds, layoutZoom) : []),
    [hasMarkers, items, favouriteIds, layoutZoom]
  );
  const { width, height } = visibleSize;
  const mapMarkers = useMemo(() => {
    const drawnSize = { width: width + OVERSCAN_WIDTH, height };
    return markers
      .filter(marker => isInView(marker.position, currentCamera, drawnSize))
      .map(marker => createMapMarker(marker, scheme, now));
  }, [markers, currentCamera, width, height, scheme, now]);

  function handleViewportChange(nextViewport: MapCamera): void {
    if (hasCameraMoved(initialCamera, nextViewport))
      isCameraFinalRef.current = true;
    setViewport(nextViewport);
  }

  function handleMarkerPress(markerId: string): void {
    const marker = markers.find(({ item }) => item.crossing.id === markerId);
    if (!marker) return;
    if (marker.kind !== 'cluster') {
      onOpenItem(marker.item);
      return;
    }
    const points = [marker.item, ...marker.otherItems].map(
      item => item.crossing
    );
    mapRef.current?.moveCamera(
      fitCamera(points, visibleSize, layoutZoom + 1, MAX_MAP_ZOOM),
      { animated: !isMotionReduced }
    );
  }

  async function showDevicePosition(): Promise<void> {
    const devicePosition = await onLocate();
    if (!devicePosition) return;
    const camera =
      frameSurroundings(devicePosition, items, visibleSize) ??
      centerCamera(devicePosition);
    mapRef.current?.moveCamera(camera, { animated: !isMotionReduced });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={mapMarkers}
        userPosition={position}
        padding={padding}
        colorScheme={scheme}
        accessibilityLabel={translate('crossings.map.label')}
        onMarkerPress={handleMarkerPress}
        onViewportChange={handleViewportChange}
      />
      {!isCovered && (
        <View
          style={[styles.locateButton, { bottom: padding.bottom + spacing.md }]}
        >
          <IconButton
            icon={Navigation}
            variant="floating"
            color="accent"
            label={translate('crossings.map.locate')}
            isLoading={isLocating}
            onPress={showDevicePosition}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  locateButton: { position: 'absolute', right: spacing.lg },
});
