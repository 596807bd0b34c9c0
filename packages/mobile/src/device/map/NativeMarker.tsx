// One marker. Android draws it as a bitmap and, while it tracks changes, redraws
// that bitmap continuously, so tracking stops soon after the content changes.

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps';

import type { MapMarker } from '../../ports/map';
import { toLatLng } from './camera';

/** Long enough for layout; a bitmap taken before it is cropped. */
const TRACKING_DURATION_MS = 500;

interface NativeMarkerProps {
  marker: MapMarker;
  onPress(markerId: string): void;
}

export function NativeMarker({
  marker,
  onPress,
}: NativeMarkerProps): ReactElement {
  const {
    id,
    position,
    width,
    height,
    anchor,
    contentKey,
    accessibilityLabel,
  } = marker;
  const markerRef = useRef<MarkerHandle>(null);
  const [drawnContentKey, setDrawnContentKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnContentKey(contentKey);
    }, TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(position)}
      // Google's map reads `anchor`, and Apple's reads `centerOffset`.
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * width,
        y: (0.5 - anchor.y) * height,
      }}
      tracksViewChanges={drawnContentKey !== contentKey}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(id)}
    >
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        collapsable={false}
        style={{ width, height }}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
