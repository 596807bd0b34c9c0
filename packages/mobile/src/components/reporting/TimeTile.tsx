// One of a report's two times. A tap opens the platform's picker.

import { getDateInZone } from '@wayover/shared';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';

import { translate } from '../../i18n';
import { AppText, Icon, Row, Tile } from '..';
import { usePorts } from '../../context/ServicesContext';
import { formatClockTime, formatDay, joinSpoken } from '../../helpers/format';
import { createThemedStyles, useHasLargeText, useScheme } from '../../theme';

interface TimeTileProps {
  label: string;
  /** An ISO instant, or an empty string if unset. */
  value: string;
  /** The picker's initial value while `value` is unset. */
  fallbackValue: string;
  timeZone: string;
  now: Date;
  isInvalid: boolean;
  onChange(value: string): void;
}

export function TimeTile({
  label,
  value,
  fallbackValue,
  timeZone,
  now,
  isInvalid,
  onChange,
}: TimeTileProps): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const hasLargeText = useHasLargeText();
  const { DateTimePicker } = usePorts();
  const [isPicking, setIsPicking] = useState(false);

  const timeText = value
    ? formatClockTime(value, timeZone)
    : translate('reporting.report.setTime');
  const date = value && getDateInZone(new Date(value), timeZone);
  const dayText =
    date && date !== getDateInZone(now, timeZone) ? formatDay(date) : null;

  return (
    <>
      <Tile
        aria-label={joinSpoken(label, timeText, dayText)}
        onPress={() => setIsPicking(true)}
        style={[
          styles.tile,
          hasLargeText && styles.stackedTile,
          isInvalid && styles.invalidTile,
        ]}
      >
        <AppText variant="meta" color="secondary">
          {label}
        </AppText>
        <Row gap="xs">
          <AppText
            variant="title"
            color={value ? 'text' : 'accent'}
            style={styles.time}
          >
            {timeText}
          </AppText>
          <Icon icon={ChevronsUpDown} size={16} color="accent" />
        </Row>
        {dayText ? <AppText variant="meta">{dayText}</AppText> : null}
      </Tile>
      {isPicking && (
        <DateTimePicker
          mode="datetime"
          value={new Date(value || fallbackValue)}
          timeZone={timeZone}
          title={label}
          confirmLabel={translate('common.done')}
          cancelLabel={translate('common.cancel')}
          colorScheme={scheme}
          onCancel={() => setIsPicking(false)}
          onConfirm={pickedTime => {
            setIsPicking(false);
            onChange(pickedTime.toISOString());
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.fill,
  },
  stackedTile: { minWidth: '100%' },
  invalidTile: { borderColor: colors.error },
  time: { flex: 1 },
}));
