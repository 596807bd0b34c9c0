// Great-circle distance and bearing between two positions.

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export interface GeoPoint {
  lat: number;
  lng: number;
}

export type CompassPoint = (typeof COMPASS_POINTS)[number];

function convertToRadians({ lat, lng }: GeoPoint): GeoPoint {
  return { lat: lat * RADIANS_PER_DEGREE, lng: lng * RADIANS_PER_DEGREE };
}

export function computeDistanceKm(from: GeoPoint, to: GeoPoint): number {
  const start = convertToRadians(from);
  const end = convertToRadians(to);
  const haversine =
    Math.sin((end.lat - start.lat) / 2) ** 2 +
    Math.cos(start.lat) *
      Math.cos(end.lat) *
      Math.sin((end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, clockwise from north, from 0 up to 360. */
function computeBearingDegrees(from: GeoPoint, to: GeoPoint): number {
  const start = convertToRadians(from);
  const end = convertToRadians(to);
  const eastward = Math.sin(end.lng - start.lng) * Math.cos(end.lat);
  const northward =
    Math.cos(start.lat) * Math.sin(end.lat) -
    Math.sin(start.lat) * Math.cos(end.lat) * Math.cos(end.lng - start.lng);
  return (Math.atan2(eastward, northward) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getCompassPoint(from: GeoPoint, to: GeoPoint): CompassPoint {
  const sectorDegrees = 360 / COMPASS_POINTS.length;
  const index = Math.round(computeBearingDegrees(from, to) / sectorDegrees);
  return COMPASS_POINTS[index % COMPASS_POINTS.length]!;
}
