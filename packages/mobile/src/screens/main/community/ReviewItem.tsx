// A posted review with its options. Its author can delete it instead, and sees
// its moderation status.

import type { Review } from '@wayover/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { Badge, IconButton, Row } from '../../../components';
import { DeleteReviewButton } from '../../../components/community/DeleteReviewButton';
import { ReviewRow } from '../../../components/community/ReviewRow';
import { useCommunityActions } from '../../../hooks/community/useCommunityActions';
import { useReviewDisplay } from '../../../hooks/community/useReviewDisplay';
import { translate } from '../../../i18n';
import { ReviewActionsSheet } from './ReviewActionsSheet';

interface ReviewItemProps {
  review: Review;
  now: Date;
  maxCommentLines?: number;
}

export function ReviewItem({
  review,
  now,
  maxCommentLines,
}: ReviewItemProps): ReactElement {
  const display = useReviewDisplay(review, now);
  const { deleteReview } = useCommunityActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ReviewRow
      {...display}
      maxCommentLines={maxCommentLines}
      trailing={
        review.isOwn ? (
          <DeleteReviewButton onConfirm={() => deleteReview(review.id)} />
        ) : (
          <IconButton
            icon={Ellipsis}
            variant="plain"
            color="secondary"
            label={translate('community.actions.open', {
              name: display.authorName,
            })}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      {review.status !== 'visible' && (
        <Row>
          <Badge
            icon={EyeOff}
            tone={review.status === 'hidden' ? 'error' : 'neutral'}
            label={translate(`community.reviews.status.${review.status}`)}
          />
        </Row>
      )}
      {isSheetOpen && (
        <ReviewActionsSheet
          review={review}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ReviewRow>
  );
}
