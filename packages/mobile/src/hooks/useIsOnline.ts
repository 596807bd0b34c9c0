// Whether the API is reachable, by the latest evidence.

import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

export function useIsOnline(): boolean {
  return useObservable(useServices().isOnline);
}
