// Typed access to the root stack and to the current route's params.

import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from '../navigation/types';

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useRouteParams<
  Name extends keyof StackParams,
>(): StackParams[Name] {
  return useRoute().params as StackParams[Name];
}
