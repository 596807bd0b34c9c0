// "I arrive Saturday at 09:00": steps by the hour, or opens a sheet with the
// forecast's days and hours. These are the crossing's hours, not the phone's.

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  type CalendarDate,
  type ForecastHour,
} from '@wayover/shared';
import { useState, type ReactElement } from 'react';

import { formatDay, formatHour } from '../../helpers/format';
import {
  findHourOnDate,
  listForecastDates,
  listPeriodHours,
} from '../../helpers/trends/forecastPeriod';
import {
  formatRelativeDay,
  formatWeekday,
} from '../../helpers/trends/trendText';
import { translate } from '../../i18n';
import { Button } from '../Button';
import { Divider } from '../ListRow';
import { ModalSheet } from '../ModalSheet';
import { GridChoice } from '../GridChoice';
import { StepReadout } from './StepReadout';

interface ArrivalChoiceProps {
  hours: ForecastHour[];
  arrival: ForecastHour;
  onChange: (arrival: ForecastHour) => void;
}

function formatArrivalDay(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return translate('trends.arrival.today');
  return countDaysBetween(today, date) < DAYS_PER_WEEK
    ? formatWeekday(date, 'long')
    : formatDay(date);
}

export function ArrivalChoice({
  hours,
  arrival,
  onChange,
}: ArrivalChoiceProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const today = hours[0]!.date;

  return (
    <>
      <StepReadout
        title={translate('trends.arrival.choice', {
          day: formatArrivalDay(arrival.date, today),
          time: formatHour(arrival.hour),
        })}
        details={[translate('trends.arrival.hint')]}
        previousLabel={translate('trends.arrival.earlier')}
        nextLabel={translate('trends.arrival.later')}
        valueCount={hours.length}
        selectedIndex={hours.indexOf(arrival)}
        onSelect={index => onChange(hours[index]!)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        isVisible={isSheetVisible}
        title={translate('trends.arrival.title')}
        onClose={closeSheet}
        footer={
          <Button label={translate('common.done')} onPress={closeSheet} />
        }
      >
        <GridChoice
          label={translate('trends.bestTime.periodLabel')}
          options={listForecastDates(hours).map(date => ({
            value: date,
            label: formatRelativeDay(date, today),
          }))}
          value={arrival.date}
          onChange={date => onChange(findHourOnDate(hours, date, arrival.hour))}
        />
        <Divider />
        <GridChoice
          label={translate('trends.arrival.hourLabel')}
          options={listPeriodHours(hours, arrival.date).map(hour => ({
            value: hour.startsAt,
            label: formatHour(hour.hour),
          }))}
          value={arrival.startsAt}
          onChange={startsAt =>
            onChange(hours.find(hour => hour.startsAt === startsAt)!)
          }
        />
      </ModalSheet>
    </>
  );
}
