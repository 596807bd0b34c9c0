// The loading, error and empty states of a list of reviews.

import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState } from '../../../components';
import { ReviewRowSkeleton } from '../../../components/community/ReviewRow';
import type { ReviewPages } from '../../../hooks/community/useReviewPages';
import { spacing } from '../../../theme';

export function ReviewsPlaceholder({
  pages,
}: {
  pages: ReviewPages;
}): ReactElement | null {
  const { t } = useTranslation();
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
      title={t('community.reviews.empty')}
      message={t('community.reviews.emptyHint')}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.xl, paddingVertical: spacing.md },
});
