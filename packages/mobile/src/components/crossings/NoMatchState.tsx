// Shown when a search finds no crossing.

import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { translate } from '../../i18n';
import { EmptyState } from '../EmptyState';

export function NoMatchState({ query }: { query: string }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title={translate('crossings.search.noMatch', { query: query.trim() })}
      message={translate('crossings.search.noMatchHint')}
    />
  );
}
