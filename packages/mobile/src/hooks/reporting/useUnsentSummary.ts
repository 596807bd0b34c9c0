// One line on the reports and readings that the server does not have.

import { translate } from '../../i18n';
import { useUnsentItems } from './useOwnInputs';

interface UnsentSummary {
  tone: 'neutral' | 'error';
  message: string;
}

/** Returns null when all are sent. A refusal takes precedence over waiting. */
export function useUnsentSummary(): UnsentSummary | null {
  const items = useUnsentItems().filter(item => item.input);
  const refusedCount = items.filter(item => item.status === 'refused').length;

  if (items.length === 0) return null;
  return refusedCount > 0
    ? {
        tone: 'error',
        message: translate('reporting.mine.refusedCount', {
          count: refusedCount,
        }),
      }
    : {
        tone: 'neutral',
        message: translate('reporting.mine.waitingCount', {
          count: items.length,
        }),
      };
}
