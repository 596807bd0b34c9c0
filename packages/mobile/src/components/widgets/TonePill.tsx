// A wait card's text on the colour of its tone.

import type { WaitTone } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type TypeVariant } from '../../theme';
import { toneColors } from '../../theme/surfaceColors';
import { AppText } from '../AppText';

interface TonePillProps {
  text: string;
  tone: WaitTone;
  variant: TypeVariant;
}

export function TonePill({ text, tone, variant }: TonePillProps): ReactElement {
  const colors = toneColors[tone];
  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor: colors.fill,
          borderColor: colors.rim ?? colors.fill,
        },
      ]}
    >
      <AppText variant={variant} weight="bold" style={{ color: colors.text }}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 76,
    minHeight: 30,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
