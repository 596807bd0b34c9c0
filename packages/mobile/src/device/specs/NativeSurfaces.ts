// The codegen specification of the app's iOS module, ios/Wayover/Surfaces.swift.

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with 'granted', 'denied' or 'unsupported'. */
  getActivityPermission(): Promise<string>;
  startActivity(contentJson: string, staleAtMs: number): Promise<void>;
  updateActivity(contentJson: string, staleAtMs: number): Promise<void>;
  endActivity(): Promise<void>;
  getActivityState(): Promise<{
    isVisible: boolean;
    activityToken: string | null;
  }>;
  publishTimeline(widgetName: string, timelineJson: string): Promise<void>;
  readonly onActivityChange: CodegenTypes.EventEmitter<void>;
}

/** Null on Android. */
export const NativeSurfaces = TurboModuleRegistry.get<Spec>('NativeSurfaces');
