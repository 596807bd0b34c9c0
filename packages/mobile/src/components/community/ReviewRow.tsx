// One review: its author, rating and time, then its comment and photos.

import type { Rating } from '@wayover/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Touchable } from '../Touchable';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';
import { RatingStars } from './RatingStars';

const STRIP_THUMBNAIL_SIZE = 78;

export interface ReviewRowProps {
  authorName: string;
  time: string;
  rating: Rating | null;
  comment: string;
  maxCommentLines?: number;
  thumbnailUris: string[];
  onOpenPhoto: (index: number) => void;
  /** An icon button at the end of the first line. */
  trailing?: ReactNode;
  /** Shown under the content, such as a status badge. */
  children?: ReactNode;
}

export function ReviewRow({
  authorName,
  time,
  rating,
  comment,
  maxCommentLines,
  thumbnailUris,
  onOpenPhoto,
  trailing,
  children,
}: ReviewRowProps): ReactElement {
  const isPhotoBesideComment = comment !== '' && thumbnailUris.length === 1;
  const thumbnails = thumbnailUris.map((uri, index) => (
    <Touchable
      key={uri}
      aria-label={translate('community.photos.open', {
        number: index + 1,
        total: thumbnailUris.length,
      })}
      onPress={() => onOpenPhoto(index)}
    >
      <PhotoThumbnail
        uri={uri}
        size={isPhotoBesideComment ? THUMBNAIL_SIZE : STRIP_THUMBNAIL_SIZE}
      />
    </Touchable>
  ));

  return (
    <View role="article" style={styles.review}>
      <Row style={styles.header}>
        <Row wraps style={styles.byline}>
          <AppText variant="control" weight="bold" style={styles.author}>
            {authorName}
          </AppText>
          {rating !== null && <RatingStars rating={rating} />}
          <AppText variant="meta" color="secondary">
            {time}
          </AppText>
        </Row>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {comment !== '' && (
        <Row gap="md" align="flex-start">
          <AppText
            variant="control"
            weight="regular"
            selectable
            numberOfLines={maxCommentLines}
            style={styles.comment}
          >
            {comment}
          </AppText>
          {isPhotoBesideComment && thumbnails}
        </Row>
      )}
      {!isPhotoBesideComment && thumbnails.length > 0 && (
        <Row wraps>{thumbnails}</Row>
      )}
      {children}
    </View>
  );
}

export function ReviewRowSkeleton(): ReactElement {
  return (
    <View style={styles.review}>
      <Skeleton width={180} height={20} />
      <Skeleton height={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: 6 },
  header: { zIndex: 1 },
  byline: { flex: 1, rowGap: 0 },
  author: { flexShrink: 1, minWidth: 0 },
  // The 44 pt button overlaps the row's surroundings instead of making it taller.
  trailing: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  comment: { flex: 1, minWidth: 0 },
});
