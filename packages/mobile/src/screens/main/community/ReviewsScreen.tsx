// Every comment and photo of a crossing, loaded a page at a time.

import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useEffect, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import {
  Button,
  FieldError,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../../components';
import { AverageRating } from '../../../components/community/RatingStars';
import { useReviewPages } from '../../../hooks/community/useReviewPages';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useNow } from '../../../hooks/useNow';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { ReviewItem } from './ReviewItem';
import { ReviewsPlaceholder } from './ReviewsPlaceholder';
import { UnsentReviewItem } from './UnsentReviewItem';

export function ReviewsScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { crossingId } = useRouteParams<'Reviews'>();
  const crossing = useCrossing(crossingId);
  const now = useNow();
  const pages = useReviewPages(crossingId);
  const refreshProps = usePullToRefresh(pages.refetch);
  const { summary, dropLaterPages } = pages;

  useEffect(() => dropLaterPages, [dropLaterPages]);

  const listHeader = (
    <>
      <View style={styles.summary}>
        {pages.isStale && <OfflineBanner asOf={pages.fetchedAtMs} now={now} />}
        {summary && summary.averageRating !== null && (
          <AverageRating
            averageRating={summary.averageRating}
            ratingCount={summary.ratingCount}
          />
        )}
      </View>
      {pages.unsentReviews.map(item => (
        <View key={item.id} style={styles.item}>
          <UnsentReviewItem item={item} now={now} />
        </View>
      ))}
    </>
  );
  const listFooter = pages.hasNextPage ? (
    <View style={styles.more}>
      {!pages.isFetching && <FieldError message={pages.error?.message} />}
      <Button
        variant="quiet"
        label={translate('community.reviews.showMore')}
        onPress={pages.fetchNextPage}
        isLoading={pages.isFetching}
      />
    </View>
  ) : null;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={translate('community.reviews.title')}
          subtitle={crossing?.name}
        />
      }
      footer={
        <Button
          icon={MessageSquarePlus}
          label={translate('community.form.title')}
          onPress={() => navigation.navigate('WriteReview', { crossingId })}
        />
      }
    >
      <View style={styles.list}>
        <FlatList
          {...refreshProps}
          data={pages.reviews}
          initialNumToRender={4}
          windowSize={5}
          keyExtractor={review => review.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <ReviewItem review={item} now={now} />
            </View>
          )}
          onEndReached={pages.error ? undefined : pages.fetchNextPage}
          onEndReachedThreshold={0.5}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<ReviewsPlaceholder pages={pages} />}
          ListFooterComponent={listFooter}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flex: 1, marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  summary: { gap: spacing.md },
  item: {
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  more: { gap: spacing.sm, marginTop: spacing.lg },
}));
