// Converts between the app's camera and the regions of react-native-maps, since
// Apple's map has no zoom level.

import type { GeoPoint } from '@wayover/shared';
import type { LatLng, Region } from 'react-native-maps';

import type { MapCamera } from '../../ports/map';

const TILE_SIZE = 256;
/** The map zooms to fit a whole region. In one this flat, the width decides. */
const LATITUDE_TO_LONGITUDE_SPAN = 0.1;

export interface MapSize {
  width: number;
  height: number;
}

function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

export function toLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toRegion(
  { center, zoom }: MapCamera,
  { width }: MapSize
): Region {
  const longitudeDelta = width * getDegreesPerPoint(zoom);
  return {
    ...toLatLng(center),
    longitudeDelta,
    latitudeDelta: longitudeDelta * LATITUDE_TO_LONGITUDE_SPAN,
  };
}

export function toCamera(region: Region, { width }: MapSize): MapCamera {
  return {
    center: { lat: region.latitude, lng: region.longitude },
    zoom: Math.log2((width * getDegreesPerPoint(0)) / region.longitudeDelta),
  };
}
