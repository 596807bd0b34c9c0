// One onboarding slide: an example card over an illustration, above its text.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { joinDetails } from '../../helpers/format';
import { translate } from '../../i18n';
import {
  contentColumn,
  createThemedStyles,
  getFloatingSurface,
  radii,
  spacing,
  useHasLargeText,
  useIsNarrow,
  useIsShortScreen,
} from '../../theme';
import { useIllustrationColors } from '../../theme/illustrationColors';
import { AppText, Figure, Flag, FlagPair, Icon, Row, WaitPill } from '..';
import { FontScaleLimitContext } from '../AppText';
import { BorderScene } from './BorderScene';
import { CalendarScene } from './CalendarScene';
import { MountainRoadScene } from './MountainRoadScene';

const SCENES = {
  waits: BorderScene,
  schengen: CalendarScene,
  guide: MountainRoadScene,
};

export type SlideName = keyof typeof SCENES;

interface SlideProps {
  name: SlideName;
  isActive: boolean;
}

export function Slide({ name, isActive }: SlideProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { sky, road } = useIllustrationColors();
  const hasLargeText = useHasLargeText();
  const isCramped = useIsShortScreen() && hasLargeText;
  const headingVariant = isNarrow ? 'figure' : 'largeTitle';
  const Scene = SCENES[name];

  return (
    <ScrollView
      aria-hidden={!isActive}
      bounces={false}
      contentContainerStyle={styles.slide}
    >
      <View aria-hidden style={[styles.picture, { backgroundColor: sky }]}>
        {!isCramped && (
          <View style={styles.column}>
            <FontScaleLimitContext value={1}>
              <SlideExample name={name} />
            </FontScaleLimitContext>
          </View>
        )}
        <View style={styles.scene}>
          <View style={StyleSheet.absoluteFill}>
            <Scene />
          </View>
        </View>
      </View>
      <View style={[styles.ground, { backgroundColor: road }]} />
      <View style={styles.panel}>
        <View
          style={[styles.column, styles.text, !isNarrow && styles.roomyText]}
        >
          <AppText
            role="heading"
            variant={isCramped ? 'title' : headingVariant}
          >
            {translate(`onboarding.slides.${name}.title`)}
          </AppText>
          <AppText
            variant={isNarrow ? 'control' : 'body'}
            weight="regular"
            color="secondary"
          >
            {translate(`onboarding.slides.${name}.message`)}
          </AppText>
        </View>
      </View>
    </ScrollView>
  );
}

function SlideExample({ name }: { name: SlideName }): ReactElement {
  const title = translate(`onboarding.slides.${name}.cardTitle`);
  switch (name) {
    case 'waits':
      return (
        <ExampleCard
          title={title}
          detail={translate('onboarding.example')}
          leading={<FlagPair origin="RS" destination="HU" />}
          trailing={<WaitPill minutes={12} />}
        />
      );
    case 'schengen':
      return (
        <ExampleCard
          title={title}
          detail={joinDetails(
            translate('onboarding.slides.schengen.cardDetail'),
            translate('onboarding.example')
          )}
          leading={<Flag iso2="EU" size={38} />}
          trailing={<Figure value={32} variant="largeTitle" color="accent" />}
        />
      );
    case 'guide':
      return (
        <ExampleCard
          title={title}
          detail={translate('onboarding.slides.guide.cardDetail')}
          leading={<FlagPair origin="AT" destination="SI" />}
          trailing={<Icon icon={CircleCheck} size={28} color="good" />}
        />
      );
  }
}

interface ExampleCardProps {
  title: string;
  detail: string;
  leading: ReactNode;
  trailing: ReactNode;
}

function ExampleCard({
  title,
  detail,
  leading,
  trailing,
}: ExampleCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.card}>
      {leading}
      <View style={styles.cardText}>
        <AppText
          variant={isNarrow ? 'control' : 'row'}
          weight="semibold"
          numberOfLines={1}
        >
          {title}
        </AppText>
        <AppText variant="meta" color="secondary" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  slide: { flexGrow: 1 },
  picture: { flexGrow: 1, paddingTop: spacing.md },
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  scene: { flexGrow: 1, minHeight: 100 },
  card: {
    ...getFloatingSurface(colors),
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  cardText: { flex: 1 },
  // Continues the road behind the panel's rounded corners.
  ground: { height: radii.sheet + 1, marginTop: -1 },
  panel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  text: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  roomyText: {
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
}));
