// The wording of a wait's length.

import type { TranslateText } from './translateText';

const MINUTES_PER_HOUR = 60;

function splitMinutes(totalMinutes: number): {
  hours: number;
  minutes: number;
} {
  const rounded = Math.round(totalMinutes);
  return {
    hours: Math.floor(rounded / MINUTES_PER_HOUR),
    minutes: rounded % MINUTES_PER_HOUR,
  };
}

/** Returns "48 min", "2 h" or "2 h 10 min". */
export function formatWait(
  translate: TranslateText,
  totalMinutes: number
): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  if (hours === 0) return translate('common.wait.minutes', { minutes });
  if (minutes === 0) return translate('common.wait.hours', { hours });
  return translate('common.wait.hoursAndMinutes', { hours, minutes });
}

/** Returns "48 min", "2 h" or "2 h 05", for pills and other narrow boxes. */
export function formatCompactWait(
  translate: TranslateText,
  totalMinutes: number
): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  if (hours === 0 || minutes === 0) return formatWait(translate, totalMinutes);
  return translate('common.wait.compact', {
    hours,
    minutes: String(minutes).padStart(2, '0'),
  });
}

/** Returns "40–54 min" or "50 min – 1 h 20", and one wait if the bounds are equal. */
export function formatWaitRange(
  translate: TranslateText,
  lowMinutes: number,
  highMinutes: number
): string {
  const low = Math.round(lowMinutes);
  const high = Math.round(highMinutes);
  if (low === high) return formatWait(translate, low);
  if (high <= MINUTES_PER_HOUR) {
    return translate('common.wait.minuteRange', { low, high });
  }
  return translate('common.range', {
    start: formatCompactWait(translate, low),
    end: formatCompactWait(translate, high),
  });
}
