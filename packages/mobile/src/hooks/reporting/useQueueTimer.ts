// Starts, changes and ends the queue timer. A device has one at most.

import { deriveReadingMinutes, type Series } from '@wayover/shared';
import { useMemo, useSyncExternalStore } from 'react';

import { useConfirm } from '../../components';
import { useServices } from '../../context/ServicesContext';
import {
  applyClockOffset,
  type QueueCount,
  type QueueTimer,
} from '../../helpers/reporting/queueTimer';
import { translate } from '../../i18n';
import { queueTimerStore } from '../../services/queueTimer';
import { useCrossing } from '../crossings/useCrossings';
import { useErrorToast } from '../useErrorToast';
import { useStackNavigation } from '../useStackNavigation';
import { useStore } from '../useStore';

interface QueueTimerState {
  timer: QueueTimer | null;
  /** Starts a timer and shows it. Asks before replacing another. */
  startTimer(series: Series): Promise<void>;
  recordCarsAhead(count: QueueCount, throughput: number): Promise<void>;
  stopTimer(): Promise<void>;
  resumeTimer(): Promise<void>;
  discardTimer(): Promise<void>;
}

export function useQueueTimer(): QueueTimerState {
  const { account, clock, ports } = useServices();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [storedTimer, updateStoredTimer] = useStore(queueTimerStore);
  const offsetMs = useSyncExternalStore(clock.subscribe, clock.getOffsetMs);
  const timer = useMemo(
    () => storedTimer && applyClockOffset(storedTimer, offsetMs),
    [storedTimer, offsetMs]
  );
  const timerCrossing = useCrossing(timer?.series.crossingId);

  function updateTimer(changes: Partial<QueueTimer>): Promise<void> {
    return updateStoredTimer(
      current =>
        current && {
          ...applyClockOffset(current, clock.getOffsetMs()),
          ...changes,
        }
    ).catch(showError);
  }

  async function replaceTimer({
    crossingId,
    direction,
    vehicle,
  }: Series): Promise<void> {
    await updateStoredTimer(() => ({
      reportId: ports.ids.createUuid(),
      series: { crossingId, direction, vehicle },
      joinedAtMs: clock.now().getTime(),
      crossedAtMs: null,
      carsAhead: null,
      isClockSynced: clock.getOffsetMs() !== null,
    }));
    navigation.navigate('QueueTimer');
    await account.updatePreferences({ lastVehicle: vehicle });
  }

  async function startTimer(series: Series): Promise<void> {
    if (timer && timerCrossing) {
      const isConfirmed = await confirm({
        title: translate('reporting.timer.replaceQuestion'),
        message: translate('reporting.timer.replaceMessage', {
          crossing: timerCrossing.name,
        }),
        confirmLabel: translate('reporting.timer.replace'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await replaceTimer(series).catch(showError);
  }

  return {
    timer,
    startTimer,
    recordCarsAhead: (count, throughput) =>
      updateTimer({
        carsAhead: {
          ...count,
          countedAtMs: clock.now().getTime(),
          minutes: deriveReadingMinutes(
            count.carsQueueing,
            count.lanesOpen,
            throughput
          ),
        },
      }),
    stopTimer: () => updateTimer({ crossedAtMs: clock.now().getTime() }),
    resumeTimer: () => updateTimer({ crossedAtMs: null }),
    discardTimer: () => updateStoredTimer(() => null).catch(showError),
  };
}
