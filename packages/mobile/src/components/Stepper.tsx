// A labelled integer with buttons to decrease and increase it.

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../i18n';
import { MIN_TARGET_SIZE, useHasLargeText } from '../theme';
import { AppText } from './AppText';
import { Figure } from './Figure';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  unit?: string;
}

export function Stepper({
  label,
  hint,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
}: StepperProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps={hasLargeText}>
      <View style={hasLargeText ? styles.stackedLabels : styles.labels}>
        <AppText variant="row">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="meta" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <IconButton
        icon={Minus}
        label={translate('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Figure
        value={value}
        unit={unit}
        align="center"
        aria-live="polite"
        style={styles.value}
      />
      <IconButton
        icon={Plus}
        label={translate('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
  stackedLabels: { width: '100%' },
  value: { minWidth: MIN_TARGET_SIZE },
});
