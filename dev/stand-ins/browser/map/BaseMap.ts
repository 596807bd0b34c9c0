// The land and the place names. Like a phone's map tiles, they load and draw
// without delaying the markers.

import L from 'leaflet';
import { useEffect } from 'react';

import type { MapViewProps } from '../../../../packages/mobile/src/ports/map';

/** Returns the function that removes the layer, or cancels it. */
function addLayerWhenIdle(
  map: L.Map,
  createLayer: () => Promise<L.Layer>
): () => void {
  const group = L.layerGroup().addTo(map);
  const callbackId = requestIdleCallback(async () =>
    group.addLayer(await createLayer())
  );
  return () => {
    cancelIdleCallback(callbackId);
    group.remove();
  };
}

export function BaseMap({
  map,
  markers,
  colorScheme,
}: MapViewProps & { map: L.Map }): null {
  useEffect(
    () =>
      addLayerWhenIdle(map, async () => {
        const { createBaseLayer } = await import('./baseLayer');
        return createBaseLayer(colorScheme);
      }),
    [map, colorScheme]
  );

  // The app passes new `markers` after every move of the camera.
  useEffect(
    () =>
      addLayerWhenIdle(map, async () => {
        const { createLabels } = await import('./labels');
        return L.layerGroup(createLabels(map, markers));
      }),
    [map, markers]
  );

  return null;
}
