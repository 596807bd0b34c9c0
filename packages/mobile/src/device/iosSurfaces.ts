// Access to the app's iOS module for its two adapters.

import { NativeSurfaces, type Spec } from './specs/NativeSurfaces';

export function getIosSurfaces(): Spec {
  if (!NativeSurfaces)
    throw new Error(
      'The NativeSurfaces module is not linked. Run pod install and rebuild.'
    );
  return NativeSurfaces;
}
