// A wait written on the colour of its length, or "No recent data" on grey.

import { getWaitLevel } from '@wayover/shared';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { translate } from '../i18n';
import {
  createThemedStyles,
  radii,
  spacing,
  useHasLargeText,
  useIsNarrow,
  waitColors,
} from '../theme';
import { AppText } from './AppText';
import { WaitFigure } from './Figure';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';

const MIN_WIDTH = 78;
const MIN_HEIGHT = 36;

interface WaitPillProps {
  /** Null means no recent data. Zero is a wait. */
  minutes: number | null;
  /** Draws a grey outline with a clock instead of a live colour. */
  isStale?: boolean;
  /** Puts "No recent data" on two lines where it would squeeze a row's name. */
  canWrap?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function WaitPill({
  minutes,
  isStale = false,
  canWrap,
  maxFontScale = 1.3,
  style,
}: WaitPillProps): ReactElement {
  const styles = useStyles();
  const textProps = { maxFontSizeMultiplier: maxFontScale, numberOfLines: 1 };

  if (minutes !== null && isStale) {
    return (
      <View style={[styles.pill, styles.stalePill, style]}>
        <Icon icon={Clock} size={14} color="secondary" />
        <WaitFigure
          minutes={minutes}
          isCompact
          color="secondary"
          {...textProps}
        />
      </View>
    );
  }

  const { fill, text } = waitColors[getWaitLevel(minutes)];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {minutes === null ? (
        <NoDataLabel canWrap={canWrap} maxFontScale={maxFontScale} />
      ) : (
        <WaitFigure
          minutes={minutes}
          isCompact
          style={{ color: text }}
          {...textProps}
        />
      )}
    </View>
  );
}

function NoDataLabel({
  canWrap,
  maxFontScale,
}: Pick<WaitPillProps, 'canWrap' | 'maxFontScale'>): ReactElement {
  const isNarrow = useIsNarrow();
  // With large text, a row gives the pill a line of its own.
  const hasLargeText = useHasLargeText();
  const isWrapped = canWrap && isNarrow && !hasLargeText;
  return (
    <AppText
      variant={isWrapped ? 'caption' : 'meta'}
      weight="semibold"
      align="center"
      maxFontSizeMultiplier={maxFontScale}
      style={{ color: waitColors.none.text }}
    >
      {translate(
        isWrapped ? 'common.noRecentDataOnTwoLines' : 'common.noRecentData'
      )}
    </AppText>
  );
}

export function WaitPillSkeleton(): ReactElement {
  return <Skeleton width={MIN_WIDTH} height={MIN_HEIGHT} radius="round" />;
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_WIDTH,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  stalePill: {
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
}));
