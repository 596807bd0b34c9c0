// The three swipeable slides that open the first launch.

import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../../i18n';
import {
  contentColumn,
  createThemedStyles,
  MIN_TARGET_SIZE,
  MOTION_DURATION_MS,
  radii,
  spacing,
} from '../../theme';
import { useIllustrationColors } from '../../theme/illustrationColors';
import {
  AppMark,
  AppText,
  BarTextProvider,
  Button,
  Note,
  Row,
  Touchable,
} from '..';
import { Slide, type SlideName } from './Slide';

const SLIDE_NAMES: SlideName[] = ['waits', 'schengen', 'guide'];
/** A drag must move this far sideways to turn the slide, so a slide can scroll vertically. */
const SWIPE_THRESHOLD = 10;

export function IntroSlides({
  onFinish,
}: {
  onFinish: () => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sky, onSky } = useIllustrationColors();
  const carouselRef = useRef<CarouselRef>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  function showNextSlide(): void {
    if (activeIndex === SLIDE_NAMES.length - 1) onFinish();
    else carouselRef.current?.next();
  }

  return (
    <View style={styles.screen}>
      <View style={{ paddingTop: insets.top, backgroundColor: sky }}>
        <BarTextProvider>
          <Row gap="md" style={styles.header}>
            <AppMark />
            <AppText
              variant="figure"
              style={[styles.expanded, { color: onSky }]}
            >
              {translate('common.appName')}
            </AppText>
            <Touchable onPress={onFinish} style={styles.skip}>
              <AppText variant="row" style={{ color: onSky }}>
                {translate('onboarding.skip')}
              </AppText>
            </Touchable>
          </Row>
        </BarTextProvider>
      </View>
      <Carousel
        ref={carouselRef}
        data={SLIDE_NAMES}
        loop={false}
        animation={{ type: 'timing', duration: MOTION_DURATION_MS }}
        onConfigurePanGesture={gesture =>
          gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
        }
        onSnapToItem={setActiveIndex}
        renderItem={({ item, index }) => (
          <Slide name={item} isActive={index === activeIndex} />
        )}
        style={styles.expanded}
      />
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <Row
          accessible
          role="img"
          aria-label={translate('onboarding.progress', {
            number: activeIndex + 1,
            total: SLIDE_NAMES.length,
          })}
          style={styles.dots}
        >
          {SLIDE_NAMES.map((name, index) => (
            <View
              key={name}
              style={[styles.dot, index === activeIndex && styles.activeDot]}
            />
          ))}
        </Row>
        <BarTextProvider>
          <Button
            label={translate('common.continue')}
            onPress={showNextSlide}
          />
          <Note text={translate('onboarding.independence')} isCentered />
        </BarTextProvider>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  expanded: { flex: 1 },
  skip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  footer: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg },
  dots: { gap: 6, paddingVertical: spacing.md },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  activeDot: { width: 24, backgroundColor: colors.accent },
}));
