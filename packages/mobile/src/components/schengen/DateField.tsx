// A form field for a calendar date, which opens the platform's picker.

import { getDateInZone, type CalendarDate } from '@wayover/shared';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Icon, Touchable } from '..';
import { usePorts } from '../../context/ServicesContext';
import { formatStayDay } from '../../helpers/schengen/stayText';
import {
  createThemedStyles,
  radii,
  spacing,
  useIsNarrow,
  useScheme,
} from '../../theme';

/** The picker runs in a fixed zone, so the device's zone cannot shift the date. */
const PICKER_TIME_ZONE = 'UTC';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  today: CalendarDate;
  placeholder?: string;
  /** Where the picker opens while `value` is null. Defaults to `today`. */
  initialDate?: CalendarDate | null;
  maximumDate?: CalendarDate;
  isInvalid?: boolean;
}

function toPickerValue(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function DateField({
  label,
  value,
  onChange,
  today,
  placeholder,
  initialDate,
  maximumDate,
  isInvalid,
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const scheme = useScheme();
  const { DateTimePicker } = usePorts();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value
    ? formatStayDay(value, today)
    : (placeholder ?? translate('schengen.editor.chooseDate'));

  function confirmDate(pickedValue: Date): void {
    setIsOpen(false);
    onChange(getDateInZone(pickedValue, PICKER_TIME_ZONE));
  }

  return (
    <View style={styles.field}>
      <AppText variant="control" weight="semibold" aria-hidden>
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, isInvalid && styles.invalidBox]}
      >
        <AppText color={value ? 'text' : 'secondary'} style={styles.value}>
          {valueText}
        </AppText>
        {!isNarrow && <Icon icon={Calendar} size={18} color="secondary" />}
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          value={toPickerValue(value ?? initialDate ?? today)}
          maximumDate={maximumDate ? toPickerValue(maximumDate) : undefined}
          timeZone={PICKER_TIME_ZONE}
          title={label}
          confirmLabel={translate('common.done')}
          cancelLabel={translate('common.cancel')}
          colorScheme={scheme}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { flex: 1, gap: 6 },
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalidBox: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  value: { flex: 1 },
}));
