// Draws land, water and borders from the bundled geodata, with the Schengen area
// tinted and its external border in the accent colour.

import { shippedCountries } from '@wayover/shared';
import type { GeoJsonObject } from 'geojson';
import L from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type {
  GeometryCollection,
  GeometryObject,
  Topology,
} from 'topojson-specification';

import countriesJson from './geodata/countries.json?raw';
import waterJson from './geodata/water.json?raw';

const PALETTES = {
  light: {
    schengenLand: '#E2EBDF',
    otherLand: '#F4F2EC',
    lake: '#C9DEF5',
    river: '#B3D1F2',
    border: '#9C9F98',
    schengenBorder: '#0761E0',
  },
  dark: {
    schengenLand: '#1E2926',
    otherLand: '#27282B',
    lake: '#131C2A',
    river: '#2B4668',
    border: '#74777B',
    schengenBorder: '#6CB2FF',
  },
};

const land: Topology<{ countries: GeometryCollection }> =
  JSON.parse(countriesJson);
const water: Topology<Record<'rivers' | 'lakes', GeometryCollection>> =
  JSON.parse(waterJson);
const { countries } = land.objects;

const schengenCodes = new Set(
  shippedCountries
    .filter(country => country.schengenSince)
    .map(country => country.iso2)
);

function isSchengen(country: GeometryObject): boolean {
  return schengenCodes.has(String(country.id));
}

function selectLand(
  predicate: (country: GeometryObject) => boolean
): GeoJsonObject {
  return feature(land, {
    ...countries,
    geometries: countries.geometries.filter(predicate),
  });
}

const shapes = {
  schengenLand: selectLand(isSchengen),
  otherLand: selectLand(country => !isSchengen(country)),
  rivers: feature(water, water.objects.rivers),
  lakes: feature(water, water.objects.lakes),
  borders: mesh(
    land,
    countries,
    (a, b) => a !== b && isSchengen(a) === isSchengen(b)
  ),
  schengenBorder: mesh(
    land,
    countries,
    (a, b) => isSchengen(a) !== isSchengen(b)
  ),
};

function drawArea(shape: GeoJsonObject, fillColor: string): L.Layer {
  return L.geoJSON(shape, {
    interactive: false,
    style: { stroke: false, fillColor, fillOpacity: 1 },
  });
}

function drawLine(shape: GeoJsonObject, style: L.PathOptions): L.Layer {
  return L.geoJSON(shape, { interactive: false, style });
}

export function createBaseLayer(colorScheme: 'light' | 'dark'): L.Layer {
  const palette = PALETTES[colorScheme];
  return L.layerGroup([
    drawArea(shapes.otherLand, palette.otherLand),
    drawArea(shapes.schengenLand, palette.schengenLand),
    drawLine(shapes.rivers, { color: palette.river, weight: 2 }),
    drawArea(shapes.lakes, palette.lake),
    drawLine(shapes.borders, {
      color: palette.border,
      weight: 1,
      dashArray: '3 4',
    }),
    drawLine(shapes.schengenBorder, {
      color: palette.schengenBorder,
      weight: 7,
      opacity: 0.13,
    }),
    drawLine(shapes.schengenBorder, {
      color: palette.schengenBorder,
      weight: 1.5,
      opacity: 0.9,
    }),
  ]);
}
