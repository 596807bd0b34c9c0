// The scrolling list of the pulled-up sheet.

import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { CrossingItem } from '../../helpers/crossings/crossingItems';
import type {
  ListSection,
  SectionName,
} from '../../helpers/crossings/listSections';
import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { CrossingRow } from './CrossingRow';
import { NoMatchState } from './NoMatchState';
import { SectionTitle } from './SectionTitle';

type ListEntry =
  { sectionName: SectionName } | { item: CrossingItem; isLast: boolean };

interface CrossingListProps {
  sections: ListSection[];
  query: string;
  /** The waits have not arrived yet. */
  isLoading: boolean;
  now: Date;
  onOpenItem: (item: CrossingItem) => void;
}

function flattenSection({ name, items }: ListSection): ListEntry[] {
  return [
    { sectionName: name },
    ...items.map((item, index) => ({
      item,
      isLast: index === items.length - 1,
    })),
  ];
}

/** By index, so that a search or a new order reuses the mounted rows. */
function getEntryKey(_entry: ListEntry, index: number): string {
  return String(index);
}

export const CrossingList = memo(function CrossingList({
  sections,
  query,
  isLoading,
  now,
  onOpenItem,
}: CrossingListProps): ReactElement {
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const entries = useMemo(() => sections.flatMap(flattenSection), [sections]);

  // The last section is named after the sort order.
  const orderName = sections.at(-1)?.name;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, orderName]);

  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry }) =>
      'item' in entry ? (
        <CrossingRow
          item={entry.item}
          now={now}
          isLoading={isLoading}
          hasDivider={!entry.isLast}
          onPress={onOpenItem}
        />
      ) : (
        <SectionTitle name={entry.sectionName} />
      ),
    [now, isLoading, onOpenItem]
  );

  return (
    <BottomSheetFlatList
      ref={listRef}
      role="group"
      aria-label={translate('crossings.listLabel')}
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      ListEmptyComponent={<NoMatchState query={query} />}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
