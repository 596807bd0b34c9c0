// Shown when a search finds no crossing.

import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

export function NoMatchState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('crossings.search.noMatch', { query: query.trim() })}
      message={t('crossings.search.noMatchHint')}
    />
  );
}
