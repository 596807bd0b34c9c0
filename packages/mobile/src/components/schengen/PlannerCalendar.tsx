// A scrolling calendar on which the user picks an entry date.

import {
  addCalendarDays,
  DAYS_PER_WEEK,
  type CalendarDate,
  type Stay,
} from '@wayover/shared';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, BarTextProvider } from '..';
import { formatMonth, getWeekdayName } from '../../helpers/format';
import {
  buildCalendarRows,
  type CalendarRow,
} from '../../helpers/schengen/calendarRows';
import { createThemedStyles, spacing } from '../../theme';
import {
  CALENDAR_MAX_FONT_SCALE,
  CALENDAR_ROW_HEIGHT,
  CalendarWeek,
} from './CalendarWeek';
import { DotLabel } from './DotLabel';

const DAYS_SHOWN_AFTER_ENTRY = 540;
/** Reaches into the screen's margin, so that a day is 44 pt wide at 320 pt. */
const MARGIN_OVERLAP = 10;

interface PlannerCalendarProps {
  stays: Stay[];
  firstDate: CalendarDate;
  entryDate: CalendarDate;
  exitDate: CalendarDate | null;
  /** The list scrolls to this date when it changes. */
  scrollTargetDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
}

/** Returns the index of the row above the week of `date`. */
function getScrollIndex(firstDate: CalendarDate, date: CalendarDate): number {
  const index = buildCalendarRows(firstDate, date).findIndex(
    row => row.type === 'week' && row.dates.includes(date)
  );
  return Math.max(0, index - 1);
}

function overlapsMonth(trip: Stay, date: CalendarDate): boolean {
  const month = date.slice(0, 7);
  return (
    trip.entryDate.slice(0, 7) <= month && month <= trip.exitDate!.slice(0, 7)
  );
}

export function PlannerCalendar({
  stays,
  scrollTargetDate,
  ...weekProps
}: PlannerCalendarProps): ReactElement {
  const { firstDate, entryDate } = weekProps;
  const styles = useStyles();
  const listRef = useRef<FlatList<CalendarRow>>(null);
  const [initialIndex] = useState(() => getScrollIndex(firstDate, entryDate));
  const rows = useMemo(
    () =>
      buildCalendarRows(
        firstDate,
        addCalendarDays(entryDate, DAYS_SHOWN_AFTER_ENTRY)
      ),
    [firstDate, entryDate]
  );
  const bookedTrips = useMemo(
    () => stays.filter(({ exitDate }) => exitDate && exitDate >= firstDate),
    [stays, firstDate]
  );

  useEffect(() => {
    if (!scrollTargetDate) return;
    const index = getScrollIndex(firstDate, scrollTargetDate);
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [firstDate, scrollTargetDate]);

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <AppText
            key={index}
            variant="meta"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {getWeekdayName(index + 1)}
          </AppText>
        ))}
      </View>
      <FlatList
        ref={listRef}
        data={rows}
        initialScrollIndex={initialIndex}
        initialNumToRender={12}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          length: CALENDAR_ROW_HEIGHT,
          offset: index * CALENDAR_ROW_HEIGHT,
        })}
        renderItem={({ item: row }) =>
          row.type === 'week' ? (
            <CalendarWeek
              {...weekProps}
              dates={row.dates}
              bookedTrips={bookedTrips}
            />
          ) : (
            <View style={styles.month}>
              <AppText
                variant="control"
                weight="bold"
                role="heading"
                maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
              >
                {formatMonth(row.date)}
              </AppText>
              {bookedTrips.some(trip => overlapsMonth(trip, row.date)) && (
                <BarTextProvider>
                  <DotLabel text={translate('schengen.planner.bookedDay')} />
                </BarTextProvider>
              )}
            </View>
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  calendar: { flex: 1, marginHorizontal: -MARGIN_OVERLAP },
  weekdays: {
    flexDirection: 'row',
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  weekday: { flex: 1 },
  month: {
    height: CALENDAR_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: MARGIN_OVERLAP,
  },
}));
