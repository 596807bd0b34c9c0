// Lays out the map's markers for one zoom level so that none overlap. Waits and
// favourites get pins first; the other crossings are clustered around them.

import type { GeoPoint } from '@wayover/shared';
import Supercluster from 'supercluster';

import { hasWait, type CrossingItem } from './crossingItems';
import { projectPoint, type Size } from './mapCamera';

export const MAX_MAP_ZOOM = 14;
/** Below this zoom, a lone crossing without data is a dot, not a grey pin. */
const MIN_NO_DATA_PIN_ZOOM = 7;

/** Markers have fixed sizes, because Android draws each as a bitmap. */
export const MARKER_SHAPES = {
  waitPin: { width: 104, height: 76, anchor: { x: 0.5, y: 50 / 76 } },
  noDataPin: { width: 124, height: 76, anchor: { x: 0.5, y: 50 / 76 } },
  cluster: { width: 44, height: 44, anchor: { x: 0.5, y: 0.5 } },
  dot: { width: 44, height: 44, anchor: { x: 0.5, y: 0.5 } },
};

export type MarkerKind = keyof typeof MARKER_SHAPES;

export interface CrossingMarker {
  kind: MarkerKind;
  position: GeoPoint;
  /** The crossing that a pin or dot shows, or a cluster's first member. */
  item: CrossingItem;
  /** A cluster's other members, or the crossings that a pin covers. */
  otherItems: CrossingItem[];
  /** In world points at the layout's zoom. */
  box: Box;
}

interface Box extends Size {
  left: number;
  top: number;
}

function createMarker(
  kind: MarkerKind,
  position: GeoPoint,
  item: CrossingItem,
  otherItems: CrossingItem[],
  zoom: number
): CrossingMarker {
  const { width, height, anchor } = MARKER_SHAPES[kind];
  const { x, y } = projectPoint(position, zoom);
  const box = {
    width,
    height,
    left: x - width * anchor.x,
    top: y - height * anchor.y,
  };
  return {
    kind,
    position: { lat: position.lat, lng: position.lng },
    item,
    otherItems,
    box,
  };
}

function isOverlapping(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/** Appends `candidate`, or merges it into the first marker that it overlaps. */
function addMarker(markers: CrossingMarker[], candidate: CrossingMarker): void {
  const blocker = markers.find(marker =>
    isOverlapping(marker.box, candidate.box)
  );
  if (!blocker) {
    markers.push(candidate);
    return;
  }
  blocker.otherItems.push(candidate.item, ...candidate.otherItems);
  if (blocker.kind === 'dot') blocker.kind = 'cluster';
}

function clusterItems(
  items: readonly CrossingItem[],
  zoom: number
): CrossingMarker[] {
  const level = Math.floor(zoom);
  const index = new Supercluster<{ item: CrossingItem }>({
    extent: 256,
    radius: 56,
    minZoom: level,
    maxZoom: level,
  }).load(
    items.map(item => ({
      type: 'Feature',
      properties: { item },
      geometry: {
        type: 'Point',
        coordinates: [item.crossing.lng, item.crossing.lat],
      },
    }))
  );

  return index
    .getClusters([-180, -85, 180, 85], level)
    .map(({ properties, geometry }) => {
      if ('item' in properties)
        return createMarker(
          'dot',
          properties.item.crossing,
          properties.item,
          [],
          zoom
        );

      const [lng, lat] = geometry.coordinates as [number, number];
      const [item, ...otherItems] = index
        .getLeaves(properties.cluster_id, Infinity)
        .map(leaf => leaf.properties.item);
      return createMarker('cluster', { lat, lng }, item!, otherItems, zoom);
    });
}

/** Replaces each dot with a grey pin where the pin overlaps no other marker. */
function expandDots(markers: CrossingMarker[], zoom: number): void {
  markers.forEach((marker, index) => {
    if (marker.kind !== 'dot' || marker.item.wait.isUnknown) return;
    const pin = createMarker(
      'noDataPin',
      marker.position,
      marker.item,
      [],
      zoom
    );
    const isBlocked = markers.some(
      other => other !== marker && isOverlapping(other.box, pin.box)
    );
    if (!isBlocked) markers[index] = pin;
  });
}

/** Every item is in exactly one marker. The result also holds at any higher zoom. */
export function layOutMarkers(
  items: readonly CrossingItem[],
  favouriteIds: ReadonlySet<string>,
  zoom: number
): CrossingMarker[] {
  const isLoadedFavourite = (item: CrossingItem): boolean =>
    favouriteIds.has(item.crossing.id) && !item.wait.isUnknown;
  const getPriority = (item: CrossingItem): number =>
    (hasWait(item) ? 2 : 0) + (isLoadedFavourite(item) ? 1 : 0);

  // The longest wait goes first, so that a short one never covers a long queue.
  const pins = items
    .filter(item => getPriority(item) > 0)
    .sort(
      (a, b) =>
        getPriority(b) - getPriority(a) ||
        (b.wait.minutes ?? 0) - (a.wait.minutes ?? 0)
    )
    .map(item =>
      createMarker(
        hasWait(item) ? 'waitPin' : 'noDataPin',
        item.crossing,
        item,
        [],
        zoom
      )
    );
  const clusters = clusterItems(
    items.filter(item => getPriority(item) === 0),
    zoom
  );

  const markers: CrossingMarker[] = [];
  for (const candidate of [...pins, ...clusters]) addMarker(markers, candidate);
  if (zoom >= MIN_NO_DATA_PIN_ZOOM) expandDots(markers, zoom);
  return markers;
}
