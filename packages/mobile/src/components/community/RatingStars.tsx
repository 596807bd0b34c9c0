// Read-only ratings: one review's stars, and a crossing's average.

import { RATINGS, roundHalfUp, type Rating } from '@wayover/shared';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSpoken } from '../../helpers/format';
import { translate } from '../../i18n';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

export function RatingStars({ rating }: { rating: Rating }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={translate('community.reviews.spokenRating', { rating })}
      style={styles.stars}
    >
      {RATINGS.map(step => (
        <Icon
          key={step}
          icon={Star}
          size={13}
          color={step <= rating ? 'text' : 'fieldBorder'}
          isFilled={step <= rating}
        />
      ))}
    </View>
  );
}

interface AverageRatingProps {
  averageRating: number;
  ratingCount: number;
}

export function AverageRating({
  averageRating,
  ratingCount,
}: AverageRatingProps): ReactElement {
  const rating = (roundHalfUp(averageRating * 10) / 10).toFixed(1);
  const countText = translate('community.reviews.ratings', {
    count: ratingCount,
  });
  return (
    <Row
      accessible
      role="heading"
      aria-label={joinSpoken(
        translate('community.reviews.spokenRating', { rating }),
        countText
      )}
      style={styles.average}
    >
      <Icon icon={Star} size={18} isFilled />
      <AppText variant="title">{rating}</AppText>
      <AppText variant="meta" color="secondary">
        {countText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  average: { gap: 6 },
});
