// A map that only draws. The app clusters the markers and renders their content.

import type { GeoPoint } from '@wayover/shared';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapCamera {
  /** The centre of the area inside `padding`. */
  center: GeoPoint;
  /** Fractional Web Mercator zoom: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapMarker {
  id: string;
  position: GeoPoint;
  /** Android rasterises `content` and crops whatever exceeds this size. */
  width: number;
  height: number;
  /** The point of the marker that lies on `position`, as fractions of its size. */
  anchor: { x: number; y: number };
  /** Not interactive: the map handles the press and the accessibility role. */
  content: ReactNode;
  /** `content` is redrawn only when this key changes. */
  contentKey: string;
  accessibilityLabel: string;
}

export interface MapHandle {
  moveCamera(camera: MapCamera, options?: { animated?: boolean }): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
  /** Drawn as the platform's blue dot. */
  userPosition: GeoPoint | null;
  /** The heights that other views cover. The attribution stays clear of them. */
  padding: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onMarkerPress(markerId: string): void;
  /** Called after the first layout and at the end of every movement. */
  onViewportChange(viewport: MapCamera): void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
