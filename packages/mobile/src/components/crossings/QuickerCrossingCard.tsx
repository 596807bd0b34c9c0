// Suggests a crossing of the same border whose wait is shorter by more than the detour.

import type { QuickerCrossing } from '@wayover/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNeighbourPosition } from '../../helpers/crossings/crossingText';
import {
  formatAge,
  formatWait,
  joinDetails,
  joinSpoken,
  preventWrapping,
} from '../../helpers/format';
import { translate } from '../../i18n';
import {
  createThemedStyles,
  radii,
  spacing,
  useHasLargeText,
} from '../../theme';
import { AppText, Icon, Surface, WaitPill } from '..';

interface QuickerCrossingCardProps {
  quicker: QuickerCrossing;
  now: Date;
  onPress: () => void;
}

export function QuickerCrossingCard({
  quicker,
  now,
  onPress,
}: QuickerCrossingCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { crossing, estimate, savedMinutes } = quicker;
  const title = translate('crossings.quicker.title', { name: crossing.name });
  const saving = translate('crossings.quicker.saving', {
    wait: formatWait(savedMinutes),
  });
  const position = translate('crossings.quicker.position', {
    position: formatNeighbourPosition(quicker),
  });
  const age = formatAge(estimate.newestInputAt, now);

  return (
    <Surface
      aria-label={joinSpoken(
        title,
        saving,
        age,
        position,
        formatWait(estimate.minutes)
      )}
      onPress={onPress}
      style={styles.card}
    >
      <View style={hasLargeText ? styles.stackedText : styles.text}>
        <AppText variant="heading" color="good">
          {title}
        </AppText>
        <AppText variant="meta">
          {joinDetails(saving, preventWrapping(age))}
        </AppText>
        <AppText variant="meta" color="secondary">
          {position}
        </AppText>
      </View>
      <WaitPill minutes={estimate.minutes} />
      <Icon icon={ChevronRight} color="good" />
    </Surface>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.goodTint,
  },
  text: { flex: 1 },
  stackedText: { width: '100%' },
}));
