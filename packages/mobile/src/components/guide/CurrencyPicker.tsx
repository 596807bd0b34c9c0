// A control that shows a currency and opens the searchable list of currencies.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../helpers/format';
import {
  getCurrencyFlagCode,
  getCurrencyName,
} from '../../helpers/guide/moneyText';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { AppText, Card, Flag, Icon, SettingsRow, Touchable } from '..';
import { CurrencySheet, type CurrencyChoiceProps } from './CurrencySheet';

const TRIGGERS = {
  field: FieldTrigger,
  row: RowTrigger,
  compact: CompactTrigger,
};

interface CurrencyPickerProps extends CurrencyChoiceProps {
  label: string;
  /** Defaults to `label`. */
  sheetTitle?: string;
  /** A form field, a settings row, or only the flag and code. */
  variant?: keyof typeof TRIGGERS;
}

export function CurrencyPicker({
  label,
  sheetTitle = label,
  variant = 'field',
  ...choiceProps
}: CurrencyPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const Trigger = TRIGGERS[variant];
  const currency = choiceProps.value;

  return (
    <>
      <Trigger
        label={label}
        currency={currency}
        aria-label={`${label}: ${currency}, ${getCurrencyName(currency)}`}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet
        {...choiceProps}
        isVisible={isOpen}
        title={sheetTitle}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface TriggerProps {
  label: string;
  currency: string;
  'aria-label': string;
  onPress: () => void;
}

function FieldTrigger({
  label,
  currency,
  ...buttonProps
}: TriggerProps): ReactElement {
  return (
    <Card {...buttonProps} style={styles.field}>
      <Flag iso2={getCurrencyFlagCode(currency)} size={32} />
      <View style={styles.titles}>
        <AppText variant="meta" color="secondary">
          {joinDetails(label, currency)}
        </AppText>
        <AppText variant="row">{getCurrencyName(currency)}</AppText>
      </View>
      <Icon icon={ChevronDown} color="secondary" />
    </Card>
  );
}

function RowTrigger({ label, currency, onPress }: TriggerProps): ReactElement {
  return (
    <SettingsRow
      icon={Coins}
      title={label}
      value={currency}
      hasDivider={false}
      onPress={onPress}
    />
  );
}

function CompactTrigger({
  currency,
  onPress,
  'aria-label': spokenLabel,
}: TriggerProps): ReactElement {
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      style={styles.compact}
    >
      <Flag iso2={getCurrencyFlagCode(currency)} size={20} />
      <AppText variant="control" weight="semibold">
        {currency}
      </AppText>
      <Icon icon={ChevronDown} size={16} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
  },
});
