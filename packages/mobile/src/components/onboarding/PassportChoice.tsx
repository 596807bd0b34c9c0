// The choice of passport type, which decides whether Schengen days are counted.

import type { PassportType } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { ChoiceCard } from '../ChoiceCard';

const PASSPORT_TYPES: PassportType[] = ['schengen', 'other'];

interface PassportChoiceProps {
  value: PassportType;
  onChange: (passportType: PassportType) => void;
}

export function PassportChoice({
  value,
  onChange,
}: PassportChoiceProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={translate('onboarding.setup.passport')}
      style={styles.options}
    >
      {PASSPORT_TYPES.map(type => (
        <ChoiceCard
          key={type}
          title={translate(`onboarding.setup.passports.${type}.title`)}
          subtitle={translate(`onboarding.setup.passports.${type}.message`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
