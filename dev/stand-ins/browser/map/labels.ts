// Places the names of countries and towns in view, skipping any that would
// overlap a marker or a more important name.

import L from 'leaflet';

import type { MapMarker } from '../../../../packages/mobile/src/ports/map';
import labelsJson from './geodata/labels.json?raw';

type LabelKind = 'countries' | 'towns';
type LabelRow = [name: string, lat: number, lng: number, minZoom: number];

const labelRows: Record<LabelKind, LabelRow[]> = JSON.parse(labelsJson);

const COUNTRY_CHARACTER_WIDTH = 9.5;
const TOWN_CHARACTER_WIDTH = 6;
const LINE_HEIGHT = 14;
/** The free space around a label, which keeps the map sparse. */
const LABEL_MARGINS = { countries: L.point(4, 6), towns: L.point(36, 34) };

function getMarkerBox(
  map: L.Map,
  { position, width, height, anchor }: MapMarker
): L.Bounds {
  const topLeft = map
    .project(position)
    .subtract([width * anchor.x, height * anchor.y]);
  return L.bounds(topLeft, topLeft.add([width, height]));
}

function getLabelBox(kind: LabelKind, name: string, point: L.Point): L.Bounds {
  if (kind === 'towns') {
    return L.bounds(
      point.subtract([4, LINE_HEIGHT]),
      point.add([8 + name.length * TOWN_CHARACTER_WIDTH, 4])
    );
  }
  const lines = name.split('\n');
  const columnCount = Math.max(...lines.map(line => line.length));
  const halfSize = L.point(
    columnCount * COUNTRY_CHARACTER_WIDTH,
    lines.length * LINE_HEIGHT
  ).divideBy(2);
  return L.bounds(point.subtract(halfSize), point.add(halfSize));
}

function createLabel(
  kind: LabelKind,
  name: string,
  position: L.LatLng
): L.Layer {
  // CSS draws the name, so that a search of the page's text finds only the app's.
  const html = document.createElement('span');
  html.dataset.name = name;
  html.ariaHidden = 'true';
  return L.marker(position, {
    icon: L.divIcon({ html, className: `map-${kind}`, iconSize: [0, 0] }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}

export function createLabels(map: L.Map, markers: MapMarker[]): L.Layer[] {
  const visibleBounds = map.getBounds().pad(0.3);
  const occupiedBoxes = markers.map(marker => getMarkerBox(map, marker));
  const labels: L.Layer[] = [];

  for (const kind of ['countries', 'towns'] as const) {
    for (const [name, lat, lng, minZoom] of labelRows[kind]) {
      if (map.getZoom() < minZoom) continue;
      const position = L.latLng(lat, lng);
      if (!visibleBounds.contains(position)) continue;

      const box = getLabelBox(kind, name, map.project(position));
      if (occupiedBoxes.some(occupied => occupied.intersects(box))) continue;

      const margin = LABEL_MARGINS[kind];
      occupiedBoxes.push(
        L.bounds(
          box.getTopLeft().subtract(margin),
          box.getBottomRight().add(margin)
        )
      );
      labels.push(createLabel(kind, name, position));
    }
  }
  return labels;
}
