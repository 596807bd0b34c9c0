// Maps a review from the server to the props of ReviewRow.

import type { Review } from '@wayover/shared';

import type { ReviewRowProps } from '../../components/community/ReviewRow';
import { useServices } from '../../context/ServicesContext';
import { joinDetails } from '../../helpers/format';
import { formatAuthorName, formatReviewTime } from '../../helpers/reviewText';
import { useStackNavigation } from '../useStackNavigation';

export function useReviewDisplay(review: Review, now: Date): ReviewRowProps {
  const { api } = useServices();
  const navigation = useStackNavigation();
  const authorName = formatAuthorName(review);
  const time = formatReviewTime(review, now);

  return {
    authorName,
    time,
    rating: review.rating,
    comment: review.comment,
    thumbnailUris: review.thumbnailUrls.map(api.resolveUrl),
    onOpenPhoto: initialIndex =>
      navigation.navigate('PhotoViewer', {
        photoUris: review.photoUrls.map(api.resolveUrl),
        initialIndex,
        caption: joinDetails(authorName, time),
      }),
  };
}
