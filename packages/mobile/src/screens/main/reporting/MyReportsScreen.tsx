// My reports: those refused, those waiting to be sent, and those sent.

import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SectionHeading,
  Skeleton,
} from '../../../components';
import { OwnInputCard } from '../../../components/reporting/OwnInputCard';
import { useOwnInputActions } from '../../../hooks/reporting/useOwnInputActions';
import {
  useSentInputs,
  useUnsentItems,
  type SentInput,
} from '../../../hooks/reporting/useOwnInputs';
import { useNow } from '../../../hooks/useNow';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';
import { UnsentSections } from './UnsentSections';

const SKELETON_CARD_HEIGHT = 132;

export function MyReportsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const sent = useSentInputs();
  const unsentItems = useUnsentItems();
  const { withdrawingId, withdrawSentInput } = useOwnInputActions();
  const refreshProps = usePullToRefresh(sent.refetch);
  const sentInputs = sent.data ?? [];
  const isSentListUnknown =
    !sent.data && (sent.isLoading || sent.error !== null);
  const hasSentHeading =
    sentInputs.length > 0 || (isSentListUnknown && unsentItems.length > 0);

  function renderSentInput({ item }: { item: SentInput }): ReactElement {
    const canWithdraw = item.status === 'active' || item.status === 'flagged';
    const withdrawAction = {
      label: translate('reporting.mine.withdraw'),
      isLoading: withdrawingId === item.id,
      onPress: () => withdrawSentInput(item),
    };
    return (
      <OwnInputCard
        input={item}
        state={item.status}
        actions={canWithdraw ? [withdrawAction] : []}
        now={now}
      />
    );
  }

  function renderEmptyList(): ReactElement | null {
    if (sent.isLoading) {
      return (
        <View style={styles.blocks}>
          <Skeleton height={SKELETON_CARD_HEIGHT} radius="card" />
          <Skeleton height={SKELETON_CARD_HEIGHT} radius="card" />
        </View>
      );
    }
    if (sent.error && !sent.data)
      return <ErrorState message={sent.error.message} onRetry={sent.refetch} />;
    if (unsentItems.length > 0) return null;
    return (
      <EmptyState
        icon={ClipboardList}
        title={translate('reporting.mine.emptyTitle')}
        message={translate('reporting.mine.emptyMessage')}
        action={{
          label: translate('reporting.mine.findCrossing'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Crossings' }),
        }}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={translate('reporting.mine.title')} />}
      isScrollable={false}
    >
      <FlatList
        {...refreshProps}
        data={sentInputs}
        initialNumToRender={5}
        windowSize={5}
        renderItem={renderSentInput}
        contentContainerStyle={[styles.blocks, styles.list]}
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={renderEmptyList()}
        ListHeaderComponent={
          <View style={styles.blocks}>
            {sent.isStale && <OfflineBanner asOf={sent.asOf} now={now} />}
            <UnsentSections items={unsentItems} now={now} />
            {hasSentHeading && (
              <SectionHeading title={translate('reporting.mine.sentHeading')} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  list: { paddingBottom: spacing.lg },
});
