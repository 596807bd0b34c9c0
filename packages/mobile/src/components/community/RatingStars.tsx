// Read-only ratings: one review's stars, and a crossing's average.

import { RATINGS, roundHalfUp, type Rating } from '@wayover/shared';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinSpoken } from '../../helpers/format';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

export function RatingStars({ rating }: { rating: Rating }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('community.reviews.spokenRating', { rating })}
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
  const { t } = useTranslation();
  const rating = (roundHalfUp(averageRating * 10) / 10).toFixed(1);
  const countText = t('community.reviews.ratings', { count: ratingCount });
  return (
    <Row
      accessible
      role="heading"
      aria-label={joinSpoken(
        t('community.reviews.spokenRating', { rating }),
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
