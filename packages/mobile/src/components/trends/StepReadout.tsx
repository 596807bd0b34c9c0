// A chart's selected value in words, between two step buttons.

import type { ReactElement } from 'react';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Surface } from '../Surface';
import { StepButton, type StepSelection } from './StepButton';

interface StepReadoutProps extends StepSelection {
  title: string;
  details: string[];
  previousLabel?: string;
  nextLabel?: string;
  onPress?: () => void;
}

export function StepReadout({
  title,
  details,
  previousLabel,
  nextLabel,
  onPress,
  ...selection
}: StepReadoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.readout}>
      <StepButton
        step={-1}
        label={previousLabel}
        variant="plain"
        {...selection}
      />
      <Surface onPress={onPress} style={styles.text}>
        <AppText
          variant="heading"
          align="center"
          color={onPress ? 'accent' : 'text'}
        >
          {title}
        </AppText>
        {details.map(detail => (
          <AppText key={detail} variant="meta" color="secondary" align="center">
            {detail}
          </AppText>
        ))}
      </Surface>
      <StepButton step={1} label={nextLabel} variant="plain" {...selection} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  readout: { gap: 0, borderRadius: radii.tile, backgroundColor: colors.fill },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
