// How each subject declares its screens to the root stack.

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** Reads its params with `useRouteParams`. */
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}

export type RouteDefinitions<Params> = Partial<
  Record<keyof Params, RouteDefinition>
>;
