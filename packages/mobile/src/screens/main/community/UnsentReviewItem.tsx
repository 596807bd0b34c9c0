// The user's review that is still in the offline queue, or that was refused there.

import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Badge, Banner, Row } from '../../../components';
import { DeleteReviewButton } from '../../../components/community/DeleteReviewButton';
import { ReviewRow } from '../../../components/community/ReviewRow';
import { useServices } from '../../../context/ServicesContext';
import { formatAge } from '../../../helpers/format';
import type { UnsentReview } from '../../../hooks/community/useReviewPages';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

interface UnsentReviewItemProps {
  item: UnsentReview;
  now: Date;
}

export function UnsentReviewItem({
  item,
  now,
}: UnsentReviewItemProps): ReactElement {
  const { ports, queue } = useServices();
  const navigation = useStackNavigation();
  const showError = useErrorToast();
  const { rating, comment, photoFileNames } = item.payload;
  const photoUris = photoFileNames.map(fileName =>
    ports.photos.getPhotoUri(fileName)
  );
  const statusText = translate(`community.reviews.status.${item.status}`);

  return (
    <ReviewRow
      authorName={translate('community.reviews.you')}
      time={formatAge(item.createdAtMs, now)}
      rating={rating}
      comment={comment}
      thumbnailUris={photoUris}
      onOpenPhoto={initialIndex =>
        navigation.navigate('PhotoViewer', {
          photoUris,
          initialIndex,
          caption: statusText,
        })
      }
      trailing={
        <DeleteReviewButton
          onConfirm={() => queue.discard(item.id).catch(showError)}
        />
      }
    >
      {item.error ? (
        <Banner
          tone="error"
          title={statusText}
          message={item.error.message}
          action={{
            label: translate('common.tryAgain'),
            onPress: () => queue.retry(item.id).catch(showError),
          }}
        />
      ) : (
        <Row>
          <Badge icon={Clock} label={statusText} />
        </Row>
      )}
    </ReviewRow>
  );
}
