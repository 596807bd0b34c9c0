// Requests the position after a tap, and explains a failure in a toast.

import type { GeoPoint } from '@wayover/shared';
import { useState } from 'react';

import { useToast } from '../../components/ToastProvider';
import { translate } from '../../i18n';
import { useDevicePosition } from './useDevicePosition';

interface LocateAction {
  isLocating: boolean;
  /** Resolves with null if the position is denied or unavailable. */
  locateDevice(): Promise<GeoPoint | null>;
}

export function useLocateAction(): LocateAction {
  const showToast = useToast();
  const { requestPosition } = useDevicePosition();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<GeoPoint | null> {
    setIsLocating(true);
    const result = await requestPosition();
    setIsLocating(false);
    if (result.status === 'granted') return result.position;

    showToast({
      message: translate(`crossings.location.${result.status}`),
      tone: 'neutral',
    });
    return null;
  }

  return { isLocating, locateDevice };
}
