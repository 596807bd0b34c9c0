// The loading, error and empty states of a list of reviews.

import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState } from '../../../components';
import { ReviewRowSkeleton } from '../../../components/community/ReviewRow';
import type { ReviewPages } from '../../../hooks/community/useReviewPages';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';

export function ReviewsPlaceholder({
  pages,
}: {
  pages: ReviewPages;
}): ReactElement | null {
  const { summary, reviews, unsentReviews, error } = pages;

  if (!summary && error)
    return (
      <ErrorState
        message={error.message}
        onRetry={pages.refetch}
        isRetrying={pages.isFetching}
      />
    );
  if (!summary) {
    return (
      <View style={styles.skeletons}>
        <ReviewRowSkeleton />
        <ReviewRowSkeleton />
      </View>
    );
  }
  if (reviews.length + unsentReviews.length > 0) return null;
  return (
    <EmptyState
      icon={MessageSquare}
      title={translate('community.reviews.empty')}
      message={translate('community.reviews.emptyHint')}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.xl, paddingVertical: spacing.md },
});
