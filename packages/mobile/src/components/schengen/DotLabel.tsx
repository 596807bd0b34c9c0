// A label with the mark that stands for it in a drawing.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Row } from '..';
import { createThemedStyles, radii } from '../../theme';

interface DotLabelProps {
  text: string;
  isHollow?: boolean;
}

export function DotLabel({ text, isHollow }: DotLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.label}>
      <View style={[styles.dot, !isHollow && styles.filledDot]} />
      <AppText variant="meta" color="secondary">
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  label: { gap: 6 },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  filledDot: { backgroundColor: colors.accent },
}));
