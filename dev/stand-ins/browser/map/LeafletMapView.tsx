// The map port on Leaflet. It draws bundled geodata and requests no tiles.

import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';

import type { MapViewProps } from '../../../../packages/mobile/src/ports/map';
import { getDeviceSettings } from '../deviceSettings';
import { BaseMap } from './BaseMap';
import { getViewport, setCamera } from './camera';
import { LeafletMarker } from './LeafletMarker';
import './map.css';

function createMap(container: HTMLElement): L.Map {
  return L.map(container, {
    renderer: L.canvas({ padding: 0.5 }),
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
    zoomSnap: 0,
    minZoom: 3,
    maxZoom: 14,
  });
}

function MapLayers({
  map,
  ref,
  initialCamera,
  markers,
  userPosition,
  padding,
  onMarkerPress,
  onViewportChange,
}: MapViewProps & { map: L.Map }): ReactElement[] {
  const reportViewport = useEffectEvent(() =>
    onViewportChange(getViewport(map, padding))
  );
  const showInitialCamera = useEffectEvent(() =>
    setCamera(map, initialCamera, padding, false)
  );

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, { animated = true } = {}) =>
      setCamera(map, camera, padding, animated),
  }));

  useEffect(() => {
    const handleMoveEnd = (): void => reportViewport();
    // A screen that another one covers has no size; the view must outlast that.
    const resizeObserver = new ResizeObserver(() => {
      if (map.getContainer().clientHeight > 0) map.invalidateSize();
    });
    map.on('moveend', handleMoveEnd);
    showInitialCamera();
    resizeObserver.observe(map.getContainer());
    return () => {
      resizeObserver.disconnect();
      map.off('moveend', handleMoveEnd);
    };
  }, [map]);

  useEffect(() => {
    if (!userPosition) return;
    const layer = L.marker(userPosition, {
      icon: L.divIcon({ className: 'map-user-position', iconSize: [20, 20] }),
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, userPosition]);

  return markers.map(marker => (
    <LeafletMarker
      key={marker.id}
      map={map}
      marker={marker}
      onPress={onMarkerPress}
    />
  ));
}

export function LeafletMapView(props: MapViewProps): ReactElement {
  const { colorScheme, padding, accessibilityLabel } = props;
  const [map, setMap] = useState<L.Map | null>(null);

  const mountMap = useCallback((container: HTMLDivElement) => {
    const createdMap = createMap(container);
    setMap(createdMap);
    return () => {
      createdMap.remove();
    };
  }, []);

  return (
    <div className="map" style={{ colorScheme }}>
      <div ref={mountMap} role="region" aria-label={accessibilityLabel} />
      {map && <MapLayers map={map} {...props} />}
      {map && getDeviceSettings().hasBaseMap && (
        <BaseMap map={map} {...props} />
      )}
      <small className="map-attribution" style={{ bottom: padding.bottom }}>
        Natural Earth · GeoNames
      </small>
    </div>
  );
}
