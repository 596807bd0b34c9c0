// The kind, time and summary of one of the user's reports or readings.

import {
  MINUTE_MS,
  roundHalfUp,
  type NewReading,
  type NewReport,
  type WaitInputKind,
} from '@wayover/shared';

import { translate } from '../../i18n';
import { formatWait } from '../format';

export function getInputKind(input: NewReport | NewReading): WaitInputKind {
  return 'crossedAt' in input ? 'report' : 'reading';
}

export function getInputTime(input: NewReport | NewReading): string {
  return 'crossedAt' in input ? input.crossedAt : input.observedAt;
}

export function formatWaitMs(waitMs: number): string {
  return formatWait(roundHalfUp(waitMs / MINUTE_MS));
}

/** Returns "Waited 40 min" or "Counted 60 in 3 lanes". */
export function summariseInput(input: NewReport | NewReading): string {
  if ('crossedAt' in input) {
    const wait = formatWaitMs(
      Date.parse(input.crossedAt) - Date.parse(input.joinedAt)
    );
    return translate('reporting.mine.reportSummary', { wait });
  }
  return translate('reporting.mine.readingSummary', {
    vehicleCount: input.carsQueueing,
    count: input.lanesOpen,
  });
}
