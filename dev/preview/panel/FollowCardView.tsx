// The follow card as the Live Activity lays it out.

import type { WaitCard } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../packages/mobile/src/components/AppText';
import { HeroCard } from '../../../packages/mobile/src/components/Card';
import { Row } from '../../../packages/mobile/src/components/Row';
import { TonePill } from '../../../packages/mobile/src/components/widgets/TonePill';

interface FollowCardViewProps {
  card: WaitCard;
  onOpenUrl(url: string): void;
}

export function FollowCardView({
  card,
  onOpenUrl,
}: FollowCardViewProps): ReactElement {
  return (
    <HeroCard onPress={() => onOpenUrl(card.url)}>
      <Row align="flex-start">
        <View style={styles.flexible}>
          <AppText variant="heading" numberOfLines={1}>
            {card.crossingName}
          </AppText>
          <AppText variant="meta" color="secondary" numberOfLines={1}>
            {card.directionText}
          </AppText>
        </View>
        {card.levelText && (
          <TonePill text={card.levelText} tone={card.tone} variant="meta" />
        )}
      </Row>
      <Row align="baseline" justify="space-between" gap="xs" wraps>
        <AppText variant={card.tone === 'none' ? 'title' : 'hero'}>
          {card.waitParts.map(({ text, isFigure }, index) =>
            isFigure ? (
              text
            ) : (
              <AppText key={index} variant="title" color="secondary">
                {text}
              </AppText>
            )
          )}
        </AppText>
        <AppText variant="meta" color="secondary">
          {card.timeText}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
