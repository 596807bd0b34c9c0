// Obtains the direction of travel before a report, a reading or a timer starts.
// The direction on screen is no evidence of it: by default it is the one with
// the longer wait.

import { MINUTE_MS, type Direction, type Series } from '@wayover/shared';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useShowSeriesOnDetail } from './useShowSeriesOnDetail';

/** A screen can stay open until the return journey, so a choice expires. */
const CHOICE_LIFETIME_MS = 30 * MINUTE_MS;

type SeriesAction = (series: Series) => void;

export interface DirectionPrompt {
  isOpen: boolean;
  /** Opens the prompt first, unless a direction was chosen recently. */
  runWithDirection(action: SeriesAction): void;
  /** Records the choice, shows it on Crossing Detail and runs any pending action. */
  chooseDirection(direction: Direction): void;
  closePrompt(): void;
  handleDismissal(): void;
}

export function useDirectionPrompt(series: Series): DirectionPrompt {
  const { clock } = useServices();
  const showSeriesOnDetail = useShowSeriesOnDetail();
  const choiceRef = useRef<{ direction: Direction; expiresAtMs: number }>(null);
  const [pendingAction, setPendingAction] = useState<SeriesAction | null>(null);
  const afterDismissalRef = useRef<() => void>(null);

  return {
    isOpen: pendingAction !== null,

    runWithDirection(action) {
      const choice = choiceRef.current;
      if (choice && clock.now().getTime() < choice.expiresAtMs)
        action({ ...series, direction: choice.direction });
      else setPendingAction(() => action);
    },

    chooseDirection(direction) {
      const expiresAtMs = clock.now().getTime() + CHOICE_LIFETIME_MS;
      choiceRef.current = { direction, expiresAtMs };
      setPendingAction(null);
      showSeriesOnDetail({ ...series, direction });
      if (!pendingAction) return;
      const runAction = (): void => pendingAction({ ...series, direction });
      // The action may open a dialog, which iOS refuses while a modal is closing.
      if (Platform.OS === 'ios') afterDismissalRef.current = runAction;
      else runAction();
    },

    closePrompt: () => setPendingAction(null),

    handleDismissal() {
      afterDismissalRef.current?.();
      afterDismissalRef.current = null;
    },
  };
}
