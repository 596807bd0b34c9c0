// Crossing Detail's average rating with the most recent comments and photos.

import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Row } from '../../../components';
import { AverageRating } from '../../../components/community/RatingStars';
import { useReviewPages } from '../../../hooks/community/useReviewPages';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { MIN_TARGET_SIZE, spacing } from '../../../theme';
import { ReviewItem } from './ReviewItem';
import { ReviewsPlaceholder } from './ReviewsPlaceholder';
import { UnsentReviewItem } from './UnsentReviewItem';

const RECENT_REVIEW_COUNT = 3;
const MAX_COMMENT_LINES = 5;

export const ReviewsSection = memo(function ReviewsSection({
  crossingId,
}: {
  crossingId: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const now = useNow();
  const pages = useReviewPages(crossingId);
  const { summary, reviews, unsentReviews } = pages;

  return (
    <View style={styles.section}>
      <Row justify="space-between" wraps style={styles.heading}>
        {summary?.averageRating ? (
          <AverageRating
            averageRating={summary.averageRating}
            ratingCount={summary.ratingCount}
          />
        ) : (
          <AppText variant="heading" role="heading">
            {translate('community.reviews.title')}
          </AppText>
        )}
        {reviews.length > 0 && (
          <Button
            variant="link"
            label={translate('community.reviews.all')}
            onPress={() => navigation.navigate('Reviews', { crossingId })}
          />
        )}
      </Row>
      <View style={styles.list}>
        {unsentReviews.map(item => (
          <UnsentReviewItem key={item.id} item={item} now={now} />
        ))}
        {reviews.slice(0, RECENT_REVIEW_COUNT).map(review => (
          <ReviewItem
            key={review.id}
            review={review}
            now={now}
            maxCommentLines={MAX_COMMENT_LINES}
          />
        ))}
        <ReviewsPlaceholder pages={pages} />
        <Button
          variant="quiet"
          icon={MessageSquarePlus}
          label={translate('community.form.title')}
          onPress={() => navigation.navigate('WriteReview', { crossingId })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { minHeight: MIN_TARGET_SIZE },
  list: { gap: spacing.lg },
});
