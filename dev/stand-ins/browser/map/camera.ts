// Translates between the app's camera, which is centred inside the padding, and
// Leaflet's view, which is centred in the container.

import type L from 'leaflet';

import type {
  MapCamera,
  MapViewProps,
} from '../../../../packages/mobile/src/ports/map';

type Padding = MapViewProps['padding'];

function getCenterOffset({ top, bottom }: Padding): L.PointTuple {
  return [0, (bottom - top) / 2];
}

export function setCamera(
  map: L.Map,
  { center, zoom }: MapCamera,
  padding: Padding,
  animate: boolean
): void {
  const allowedZoom = Math.min(
    Math.max(zoom, map.getMinZoom()),
    map.getMaxZoom()
  );
  const point = map.project(center, allowedZoom).add(getCenterOffset(padding));
  map.setView(map.unproject(point, allowedZoom), allowedZoom, { animate });
}

export function getViewport(map: L.Map, padding: Padding): MapCamera {
  const { lat, lng } = map.unproject(
    map.project(map.getCenter()).subtract(getCenterOffset(padding))
  );
  return { center: { lat, lng }, zoom: map.getZoom() };
}
