// Asks for a trip's length and shows the earliest entry date that allows it.

import {
  findEarliestEntry,
  SCHENGEN_LIMIT_DAYS,
  type CalendarDate,
  type EntrySuggestion,
  type Stay,
} from '@wayover/shared';
import { useMemo, useState, type ReactElement } from 'react';

import { translate } from '../../i18n';
import {
  AppText,
  Button,
  ModalSheet,
  SegmentedControl,
  Stepper,
  Tile,
} from '..';
import { formatDayCount, formatStayDay } from '../../helpers/schengen/stayText';

const COMMON_DAY_COUNTS = [14, 30, 60, 90];
const INITIAL_DAY_COUNT = 14;

interface TripLengthSheetProps {
  isVisible: boolean;
  stays: Stay[];
  firstDate: CalendarDate;
  today: CalendarDate;
  onSelect: (trip: EntrySuggestion) => void;
  onClose: () => void;
}

export function TripLengthSheet({
  isVisible,
  stays,
  firstDate,
  today,
  onSelect,
  onClose,
}: TripLengthSheetProps): ReactElement {
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const entryDate = useMemo(
    () => findEarliestEntry(stays, dayCount, firstDate, today),
    [stays, dayCount, firstDate, today]
  );

  return (
    <ModalSheet
      isVisible={isVisible}
      title={translate('schengen.planner.lengthTitle')}
      onClose={onClose}
      footer={
        <Button
          label={translate('schengen.planner.useDate')}
          onPress={() => onSelect({ entryDate, dayCount })}
        />
      }
    >
      <SegmentedControl
        label={translate('schengen.planner.length')}
        options={COMMON_DAY_COUNTS.map(count => ({
          value: count,
          label: formatDayCount(count),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <Stepper
        label={translate('schengen.planner.length')}
        value={dayCount}
        onChange={setDayCount}
        min={1}
        max={SCHENGEN_LIMIT_DAYS}
      />
      <Tile>
        <AppText variant="meta" color="secondary">
          {translate('schengen.planner.earliest')}
        </AppText>
        <AppText variant="figure" aria-live="polite">
          {formatStayDay(entryDate, today)}
        </AppText>
      </Tile>
    </ModalSheet>
  );
}
