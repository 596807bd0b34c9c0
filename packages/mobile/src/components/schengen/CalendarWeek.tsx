// One week of the planner's calendar, with the planned stay as a band.

import type { CalendarDate, Stay } from '@wayover/shared';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Touchable } from '..';
import { formatDay, joinSpoken } from '../../helpers/format';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  type ColorName,
} from '../../theme';

/** Shared by month headings, so that the list can scroll to any row unmeasured. */
export const CALENDAR_ROW_HEIGHT = MIN_TARGET_SIZE;
export const CALENDAR_MAX_FONT_SCALE = 1.4;
const BAND_HEIGHT = 38;
const BAND_RADIUS = BAND_HEIGHT / 2;

interface CalendarWeekProps {
  dates: (CalendarDate | null)[];
  firstDate: CalendarDate;
  entryDate: CalendarDate;
  exitDate: CalendarDate | null;
  bookedTrips: Stay[];
  onSelect: (date: CalendarDate) => void;
}

export const CalendarWeek = memo(function CalendarWeek({
  dates,
  firstDate,
  entryDate,
  exitDate,
  bookedTrips,
  onSelect,
}: CalendarWeekProps): ReactElement {
  const styles = useStyles();
  const isInStay = (date?: CalendarDate | null): boolean =>
    Boolean(date && exitDate && date >= entryDate && date <= exitDate);

  function getTextColor(date: CalendarDate): ColorName {
    if (date === entryDate) return 'onAccent';
    if (date === exitDate) return 'accent';
    return isInStay(date) ? 'text' : 'secondary';
  }

  function renderDay(date: CalendarDate | null, index: number): ReactElement {
    if (!date) return <View key={index} style={styles.cell} />;
    const isBooked = bookedTrips.some(
      trip => trip.entryDate <= date && date <= trip.exitDate!
    );
    return (
      <Touchable
        key={index}
        aria-label={joinSpoken(
          formatDay(date, { withYear: true }),
          date === entryDate && translate('schengen.planner.firstDay'),
          date === exitDate && translate('schengen.planner.lastDay'),
          isBooked && translate('schengen.planner.bookedDay')
        )}
        disabled={date < firstDate}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        {isInStay(date) && isInStay(dates[index - 1]) && (
          <View style={[styles.band, styles.leftBand]} />
        )}
        {isInStay(date) && isInStay(dates[index + 1]) && (
          <View style={[styles.band, styles.rightBand]} />
        )}
        <View
          style={[
            styles.disc,
            isInStay(date) && styles.stayDisc,
            date === exitDate && styles.exitDisc,
            date === entryDate && styles.entryDisc,
          ]}
        >
          <AppText
            weight={isInStay(date) ? 'semibold' : 'regular'}
            color={getTextColor(date)}
            isTabular
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          >
            {Number(date.slice(-2))}
          </AppText>
          {isBooked && <View style={styles.bookedMark} />}
        </View>
      </Touchable>
    );
  }

  return <View style={styles.week}>{dates.map(renderDay)}</View>;
});

const useStyles = createThemedStyles(colors => ({
  week: { flexDirection: 'row', height: CALENDAR_ROW_HEIGHT },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    height: BAND_HEIGHT,
    backgroundColor: colors.rangeBand,
  },
  // Half a point of overlap hides the seam between fractional cell widths.
  leftBand: { left: -0.5, right: '50%' },
  rightBand: { left: '50%', right: -0.5 },
  disc: {
    width: BAND_HEIGHT,
    height: BAND_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BAND_RADIUS,
  },
  stayDisc: { backgroundColor: colors.rangeBand },
  exitDisc: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
  entryDisc: { backgroundColor: colors.accent },
  bookedMark: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
