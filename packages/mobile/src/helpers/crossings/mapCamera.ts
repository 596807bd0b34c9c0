// Web Mercator arithmetic, and the choice of the map's first view.

import { computeDistanceKm, type GeoPoint } from '@wayover/shared';

import type { MapCamera } from '../../ports/map';
import { hasWait, type CrossingItem } from './crossingItems';

const TILE_SIZE = 256;
/** Keeps a pin at the edge of a fitted area wholly on screen. */
const FIT_MARGIN = 140;
const MIN_FIT_SIZE = 80;
const CAMERA_TOLERANCE = { zoom: 0.3, points: 24 };

/** The Western Balkans, where the busiest road borders are. */
const DEFAULT_CAMERA: MapCamera = {
  center: { lat: 45.2, lng: 19.7 },
  zoom: 6.5,
};
const MIN_FOCUS_ZOOM = 4.5;
const MAX_FOCUS_ZOOM = 8;
const FOCUS_CROSSING_COUNT = 3;
const MAX_FOCUS_DISTANCE_KM = 500;

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** Returns the position in points from the world's north-west corner at `zoom`. */
export function projectPoint(
  { lat, lng }: GeoPoint,
  zoom: number
): ScreenPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

function subtractFitMargin({ width, height }: Size): Size {
  return {
    width: Math.max(width - FIT_MARGIN, MIN_FIT_SIZE),
    height: Math.max(height - FIT_MARGIN, MIN_FIT_SIZE),
  };
}

/** Returns the camera that shows all `points` in `size`, with its zoom clamped. */
export function fitCamera(
  points: readonly GeoPoint[],
  size: Size,
  minZoom: number,
  maxZoom: number
): MapCamera {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  const northWest = { lat: Math.max(...lats), lng: Math.min(...lngs) };
  const southEast = { lat: Math.min(...lats), lng: Math.max(...lngs) };

  const topLeft = projectPoint(northWest, 0);
  const bottomRight = projectPoint(southEast, 0);
  const { width, height } = subtractFitMargin(size);
  const scale = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y)
  );
  return {
    center: {
      lat: (northWest.lat + southEast.lat) / 2,
      lng: (northWest.lng + southEast.lng) / 2,
    },
    zoom: Math.min(maxZoom, Math.max(minZoom, Math.log2(scale))),
  };
}

function findNearestPoints(
  focus: GeoPoint,
  items: readonly CrossingItem[],
  maxDistanceKm: number
): GeoPoint[] {
  return items
    .map(({ crossing }) => ({
      crossing,
      distanceKm: computeDistanceKm(focus, crossing),
    }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, FOCUS_CROSSING_COUNT)
    .map(({ crossing }) => ({ lat: crossing.lat, lng: crossing.lng }));
}

/** Frames `focus` with its nearest waits, or else its nearest crossings. Null if none is in range. */
export function frameSurroundings(
  focus: GeoPoint,
  items: readonly CrossingItem[],
  size: Size
): MapCamera | null {
  const nearestPoints = [items.filter(hasWait), items]
    .map(candidates =>
      findNearestPoints(focus, candidates, MAX_FOCUS_DISTANCE_KM)
    )
    .find(points => points.length > 0);
  return nearestPoints
    ? fitCamera([focus, ...nearestPoints], size, MIN_FOCUS_ZOOM, MAX_FOCUS_ZOOM)
    : null;
}

export function centerCamera(center: GeoPoint): MapCamera {
  return { ...DEFAULT_CAMERA, center };
}

/** Tests `point` against an area of `size` around the camera's centre. */
export function isInView(
  point: GeoPoint,
  { center, zoom }: MapCamera,
  size: Size
): boolean {
  const target = projectPoint(point, zoom);
  const middle = projectPoint(center, zoom);
  return (
    Math.abs(target.x - middle.x) <= size.width / 2 &&
    Math.abs(target.y - middle.y) <= size.height / 2
  );
}

/** `focus` is the device's position or a favourite. Without one, the view includes a wait if any exists. */
export function chooseInitialCamera(
  focus: GeoPoint | null,
  items: readonly CrossingItem[],
  size: Size
): MapCamera {
  const focusCamera = focus && frameSurroundings(focus, items, size);
  if (focusCamera) return focusCamera;

  const [nearestWait] = findNearestPoints(
    DEFAULT_CAMERA.center,
    items.filter(hasWait),
    Infinity
  );
  return nearestWait &&
    !isInView(nearestWait, DEFAULT_CAMERA, subtractFitMargin(size))
    ? centerCamera(nearestWait)
    : DEFAULT_CAMERA;
}

/** Ignores the small difference between a requested camera and the one that a map reports. */
export function hasCameraMoved(from: MapCamera, to: MapCamera): boolean {
  const start = projectPoint(from.center, from.zoom);
  const end = projectPoint(to.center, from.zoom);
  return (
    Math.abs(to.zoom - from.zoom) > CAMERA_TOLERANCE.zoom ||
    Math.hypot(end.x - start.x, end.y - start.y) > CAMERA_TOLERANCE.points
  );
}
