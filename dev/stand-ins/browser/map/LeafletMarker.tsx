// Renders one of the app's markers into a Leaflet icon through a portal.

import L from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../../packages/mobile/src/ports/map';

interface LeafletMarkerProps {
  map: L.Map;
  marker: MapMarker;
  onPress(markerId: string): void;
}

export function LeafletMarker({
  map,
  marker,
  onPress,
}: LeafletMarkerProps): ReactElement {
  const { position, width, height, anchor } = marker;
  const [container] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(() => onPress(marker.id));

  useEffect(() => {
    const icon = L.divIcon({
      html: container,
      className: 'map-marker',
      iconSize: [width, height],
      iconAnchor: [width * anchor.x, height * anchor.y],
    });
    // Leaflet's click event, unlike the DOM's, does not fire at the end of a drag.
    const layer = L.marker([position.lat, position.lng], {
      icon,
      keyboard: false,
    })
      .on('click', () => handleClick())
      .addTo(map);
    return () => {
      layer.remove();
    };
  }, [
    map,
    container,
    position.lat,
    position.lng,
    width,
    height,
    anchor.x,
    anchor.y,
  ]);

  return createPortal(
    <button>
      <div
        role="img"
        aria-label={marker.accessibilityLabel}
        style={{ width, height }}
      >
        {marker.content}
      </div>
    </button>,
    container
  );
}
