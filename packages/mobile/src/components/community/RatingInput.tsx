// Five stars to choose a rating. Pressing the chosen star clears it.

import { RATINGS, type Rating } from '@wayover/shared';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { MIN_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

const STAR_SIZE = 30;

interface RatingInputProps {
  value: Rating | null;
  onChange: (value: Rating | null) => void;
}

export const RatingInput = memo(function RatingInput({
  value,
  onChange,
}: RatingInputProps): ReactElement {
  return (
    <Row justify="space-between" gap="xs" wraps>
      <View
        role="radiogroup"
        aria-label={translate('community.form.rating')}
        style={styles.stars}
      >
        {RATINGS.map(rating => {
          const isFilled = value !== null && rating <= value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={rating === value}
              aria-label={translate('community.form.stars', { count: rating })}
              onPress={() => onChange(rating === value ? null : rating)}
              style={styles.star}
            >
              <Icon
                icon={Star}
                size={STAR_SIZE}
                color={isFilled ? 'accent' : 'fieldBorder'}
                isFilled={isFilled}
              />
            </Touchable>
          );
        })}
      </View>
      {value !== null && (
        <AppText variant="control" color="secondary">
          <AppText variant="control" weight="bold">
            {translate(`community.form.ratingNames.${value}`)}
          </AppText>
          {translate('community.form.ratingOutOf', { rating: value })}
        </AppText>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  // Aligns the first star, rather than its touch target, with the margin.
  stars: {
    flexDirection: 'row',
    marginLeft: (STAR_SIZE - MIN_TARGET_SIZE) / 2,
  },
  star: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
