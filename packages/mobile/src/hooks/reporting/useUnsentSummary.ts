// One line on the reports and readings that the server does not have.

import { useTranslation } from 'react-i18next';

import { useUnsentItems } from './useOwnInputs';

interface UnsentSummary {
  tone: 'neutral' | 'error';
  message: string;
}

/** Returns null when all are sent. A refusal takes precedence over waiting. */
export function useUnsentSummary(): UnsentSummary | null {
  const { t } = useTranslation();
  const items = useUnsentItems().filter(item => item.input);
  const refusedCount = items.filter(item => item.status === 'refused').length;

  if (items.length === 0) return null;
  return refusedCount > 0
    ? {
        tone: 'error',
        message: t('reporting.mine.refusedCount', { count: refusedCount }),
      }
    : {
        tone: 'neutral',
        message: t('reporting.mine.waitingCount', { count: items.length }),
      };
}
