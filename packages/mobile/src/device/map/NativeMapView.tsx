// The map port on react-native-maps: Apple's map on iOS and Google's on Android.

import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type Region } from 'react-native-maps';

import type { MapViewProps } from '../../ports/map';
import { toCamera, toRegion, type MapSize } from './camera';
import { NativeMarker } from './NativeMarker';

const CAMERA_ANIMATION_MS = 350;

export function NativeMapView({
  ref,
  initialCamera,
  markers,
  userPosition,
  padding,
  colorScheme,
  accessibilityLabel,
  onMarkerPress,
  onViewportChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [size, setSize] = useState<MapSize | null>(null);
  const [camera, setCamera] = useState(initialCamera);
  // Android applies the colour scheme only to a new map, so each scheme mounts one.
  const [readyScheme, setReadyScheme] = useState<string | null>(null);
  const isReady = readyScheme === colorScheme;

  useImperativeHandle(ref, () => ({
    moveCamera(nextCamera, { animated = true } = {}) {
      setCamera(nextCamera);
      if (size && isReady)
        mapRef.current?.animateToRegion(
          toRegion(nextCamera, size),
          animated ? CAMERA_ANIMATION_MS : 0
        );
    },
  }));

  const handleMapReady = (mapSize: MapSize): void => {
    setReadyScheme(colorScheme);
    // Applies the padding, and any move that was requested while loading.
    mapRef.current?.animateToRegion(toRegion(camera, mapSize), 0);
    onViewportChange(camera);
  };

  const handleRegionChange = (region: Region, mapSize: MapSize): void => {
    // A loading map reports regions that the app did not request.
    if (!isReady || region.longitudeDelta <= 0) return;
    const nextCamera = toCamera(region, mapSize);
    setCamera(nextCamera);
    onViewportChange(nextCamera);
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size && (
        <MapView
          key={colorScheme}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          initialRegion={toRegion(camera, size)}
          mapPadding={{ ...padding, left: 0, right: 0 }}
          userInterfaceStyle={colorScheme}
          showsUserLocation={userPosition !== null}
          showsMyLocationButton={false}
          showsPointsOfInterests={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={() => handleMapReady(size)}
          onRegionChangeComplete={region => handleRegionChange(region, size)}
        >
          {isReady &&
            markers.map(marker => (
              <NativeMarker
                key={marker.id}
                marker={marker}
                onPress={onMarkerPress}
              />
            ))}
        </MapView>
      )}
    </View>
  );
}
