// A preview of the Schengen widget.

import type { SchengenContent, WidgetEntry } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { surfaceColors } from '../../theme/surfaceColors';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { WidgetFrame } from './WidgetFrame';

interface SchengenWidgetViewProps {
  entry: WidgetEntry<SchengenContent>;
  onOpenUrl(url: string): void;
}

function Balance({ content }: { content: SchengenContent }): ReactElement {
  const barColor = surfaceColors[content.isOverLimit ? 'error' : 'accent'];
  return (
    <>
      <AppText variant="meta" weight="semibold" color="accent">
        {content.title}
      </AppText>
      <View>
        <Row gap="xs" align="baseline" wraps>
          <AppText
            variant="hero"
            color={content.isOverLimit ? 'error' : 'text'}
          >
            {content.figureText}
          </AppText>
          <AppText variant="meta" color="secondary">
            {content.unitText}
          </AppText>
        </Row>
        <View style={[styles.bar, styles.track]}>
          <View
            style={[
              styles.bar,
              {
                width: `${content.usedFraction * 100}%`,
                backgroundColor: barColor,
              },
            ]}
          />
        </View>
      </View>
      <View>
        <AppText variant="meta" weight="semibold">
          {content.outlookText}
        </AppText>
        <AppText variant="caption" color="secondary">
          {content.disclaimerText}
        </AppText>
      </View>
    </>
  );
}

export function SchengenWidgetView({
  entry,
  onOpenUrl,
}: SchengenWidgetViewProps): ReactElement {
  return (
    <WidgetFrame
      size="small"
      notice={entry.notice}
      link={entry.content}
      onOpenUrl={onOpenUrl}
    >
      {entry.content && <Balance content={entry.content} />}
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.round },
  track: { backgroundColor: surfaceColors.divider },
});
