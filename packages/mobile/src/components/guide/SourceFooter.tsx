// The date and the sources of the facts above it.

import { MODEL_LABELLED_SOURCE, type CalendarDate } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatFactDate } from '../../helpers/guide/factText';
import { useDataSources } from '../../hooks/guide/useGuide';
import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Note, Tile } from '..';

interface SourceFooterProps {
  asOf: CalendarDate | null;
  sources: string[];
}

export function SourceFooter({
  asOf,
  sources,
}: SourceFooterProps): ReactElement | null {
  const sourcesByKey = useDataSources();
  if (sources.length === 0) return null;

  // The source of an operator's import is not a key but the name itself.
  const titles = [...new Set(sources)]
    .filter(source => source !== MODEL_LABELLED_SOURCE)
    .map(source => sourcesByKey[source]?.title ?? source);
  return (
    <Tile style={styles.footer}>
      {asOf && (
        <AppText variant="meta" weight="semibold">
          {translate('guide.lastUpdated', { date: formatFactDate(asOf) })}
        </AppText>
      )}
      {titles.length > 0 && (
        <Note
          text={translate('guide.source', {
            count: titles.length,
            titles: titles.join('; '),
          })}
        />
      )}
      {sources.includes(MODEL_LABELLED_SOURCE) && (
        <Note text={translate('guide.unconfirmedHint')} />
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, marginTop: spacing.sm },
});
