// A preview of the favourites widget at its medium size.

import type { FavouritesContent, WaitCard, WidgetEntry } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { TonePill } from './TonePill';
import { WidgetFrame } from './WidgetFrame';

const ROW_COUNT = 3;

interface FavouritesWidgetViewProps {
  entry: WidgetEntry<FavouritesContent>;
  onOpenUrl(url: string): void;
}

function WaitRow({
  card,
  onPress,
}: {
  card: WaitCard;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.names}>
        <AppText variant="control" weight="semibold" numberOfLines={1}>
          {card.crossingName}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {card.summaryText}
        </AppText>
      </View>
      <TonePill
        text={card.waitText}
        tone={card.tone}
        variant={card.tone === 'none' ? 'caption' : 'heading'}
      />
    </Touchable>
  );
}

export function FavouritesWidgetView({
  entry,
  onOpenUrl,
}: FavouritesWidgetViewProps): ReactElement {
  return (
    <WidgetFrame size="medium" notice={entry.notice} onOpenUrl={onOpenUrl}>
      <View style={styles.rows}>
        {entry.content?.cards.slice(0, ROW_COUNT).map(card => (
          <WaitRow
            key={card.url}
            card={card}
            onPress={() => onOpenUrl(card.url)}
          />
        ))}
      </View>
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
  },
  names: { flex: 1 },
});
