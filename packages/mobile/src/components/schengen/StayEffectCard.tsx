// What an unsaved stay does to the balance.

import {
  balanceOn,
  findSameDayTrip,
  previewStay,
  type CalendarDate,
  type Stay,
  type StayDates,
} from '@wayover/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Divider, Figure, HeroCard, Note } from '..';
import { formatStayDay } from '../../helpers/schengen/stayText';
import { FactRow } from './FactRow';

interface StayEffectCardProps extends StayDates {
  /** The saved stays, without those that the unsaved one replaces. */
  otherStays: Stay[];
  /** The saved version, if the stay is being edited. */
  originalStay: Stay | undefined;
  today: CalendarDate;
}

export const StayEffectCard = memo(function StayEffectCard({
  otherStays,
  originalStay,
  today,
  ...stay
}: StayEffectCardProps): ReactElement {
  const { dayCount, leftToday, leftAtExit, lastLegalDay, firstOverstayDate } =
    previewStay(otherStays, stay, today);
  const staysBefore = originalStay ? [...otherStays, originalStay] : otherStays;
  const leftBefore = balanceOn(staysBefore, today, today).left;

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="meta" color="secondary">
          {translate('schengen.editor.length')}
        </AppText>
        <Figure
          value={dayCount}
          unit={
            stay.hasPermit
              ? translate('schengen.editor.uncountedUnit', { count: dayCount })
              : translate('schengen.dayUnit', { count: dayCount })
          }
          variant="hero"
        />
      </View>
      <Divider />
      <FactRow
        label={translate('schengen.editor.leftToday')}
        value={
          leftBefore === leftToday
            ? String(leftToday)
            : translate('schengen.editor.change', {
                before: leftBefore,
                after: leftToday,
              })
        }
      />
      {stay.exitDate !== null && stay.exitDate > today && (
        <FactRow
          label={translate('schengen.editor.leftAtExit')}
          value={String(leftAtExit)}
        />
      )}
      {stay.exitDate === null &&
        lastLegalDay !== null &&
        lastLegalDay >= today && (
          <FactRow
            label={translate('schengen.balance.stayUntil')}
            value={formatStayDay(lastLegalDay, today)}
          />
        )}
      {findSameDayTrip(otherStays, stay) && (
        <Note text={translate('schengen.editor.merged')} />
      )}
      {firstOverstayDate !== null && (
        <Note
          icon={TriangleAlert}
          color="error"
          text={translate('schengen.editor.overstay', {
            date: formatStayDay(firstOverstayDate, today),
          })}
        />
      )}
    </HeroCard>
  );
});
