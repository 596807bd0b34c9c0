// The hero of the planner: the stay that the chosen entry date allows.

import { getExitDate, type CalendarDate } from '@wayover/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  AppText,
  BarTextProvider,
  Divider,
  Figure,
  HeroCard,
  Icon,
  Note,
  Row,
  Touchable,
} from '..';
import { formatDay, joinSpoken } from '../../helpers/format';
import {
  formatDayCount,
  formatStayDates,
  formatStayDay,
} from '../../helpers/schengen/stayText';
import type { TripPlan } from '../../helpers/schengen/tripPlan';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { translate } from '../../i18n';
import { spacing, useHasLargeText, useIsNarrow } from '../../theme';
import { DotLabel } from './DotLabel';

interface PlanCardProps {
  plan: TripPlan;
  today: CalendarDate;
  onSelectEntry: (entryDate: CalendarDate) => void;
}

function describePlan(
  { entryDate, dayCount, safeDays, maxDays }: TripPlan,
  today: CalendarDate
): { label: string; note?: string } {
  const getValues = (count: number): { days: string; date: string } => ({
    days: formatDayCount(count),
    date: formatStayDay(getExitDate(entryDate, count)!, today),
  });
  if (dayCount < safeDays)
    return {
      label: translate('schengen.planner.chosen'),
      note: translate('schengen.planner.longer', getValues(safeDays)),
    };
  if (safeDays < maxDays)
    return {
      label: translate('schengen.planner.longestSafe'),
      note: translate('schengen.planner.maximum', getValues(maxDays)),
    };
  return { label: translate('schengen.planner.longest') };
}

export function PlanCard({
  plan,
  today,
  onSelectEntry,
}: PlanCardProps): ReactElement {
  const { entryDate, exitDate, dayCount, suggestion, replacedTrip } = plan;
  const { label, note: lengthNote } = describePlan(plan, today);
  const note =
    replacedTrip && exitDate
      ? translate('schengen.planner.replaces', {
          dates: formatStayDates(replacedTrip, today),
        })
      : lengthNote;
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const narrowVariant = hasLargeText ? 'figure' : 'largeTitle';
  const dateVariant = isNarrow ? 'control' : 'row';
  useVoiceOverAnnouncement(joinSpoken(label, formatDayCount(dayCount)));

  return (
    <ScrollView style={styles.container} alwaysBounceVertical={false}>
      <BarTextProvider>
        <HeroCard style={styles.card}>
          <Row accessible aria-live="polite" justify="space-between" wraps>
            <View style={hasLargeText ? styles.lengthLine : styles.length}>
              <AppText variant="meta" color="secondary">
                {label}
              </AppText>
              <Figure
                value={dayCount}
                unit={translate('schengen.dayUnit', { count: dayCount })}
                variant={isNarrow ? narrowVariant : 'hero'}
              />
            </View>
            <View style={hasLargeText ? styles.dateLines : styles.dates}>
              <Row justify="space-between">
                <DotLabel text={translate('schengen.planner.enter')} />
                <AppText variant={dateVariant} weight="semibold">
                  {formatDay(entryDate)}
                </AppText>
              </Row>
              <Row justify="space-between">
                <DotLabel
                  text={translate('schengen.planner.leaveBy')}
                  isHollow
                />
                <AppText variant={dateVariant} weight="semibold">
                  {exitDate
                    ? formatDay(exitDate)
                    : translate('schengen.planner.noExit')}
                </AppText>
              </Row>
            </View>
          </Row>
          <View>
            <Divider />
            {(note !== undefined || !suggestion) && (
              <View style={styles.footnote}>
                <Note
                  text={note ?? translate('schengen.planner.instruction')}
                />
              </View>
            )}
            {suggestion && (
              <SuggestionLink
                text={translate('schengen.planner.suggestion', {
                  date: formatStayDay(suggestion.entryDate, today),
                  days: formatDayCount(suggestion.dayCount),
                })}
                onPress={() => onSelectEntry(suggestion.entryDate)}
              />
            )}
          </View>
        </HeroCard>
      </BarTextProvider>
    </ScrollView>
  );
}

interface SuggestionLinkProps {
  text: string;
  onPress: () => void;
}

function SuggestionLink({ text, onPress }: SuggestionLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.footnote, styles.suggestion]}>
      <Icon icon={Lightbulb} size={18} color="accent" />
      <AppText
        variant="control"
        weight="semibold"
        color="accent"
        style={styles.suggestionText}
      >
        {text}
      </AppText>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // With large text the card scrolls, so that the calendar keeps its space.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  card: { gap: spacing.sm, paddingBottom: 0 },
  length: { flexGrow: 1, flexBasis: '35%' },
  lengthLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  dateLines: { width: '100%' },
  dates: { gap: spacing.sm },
  // One height for a note and a suggestion keeps the calendar still between taps.
  footnote: {
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  suggestionText: { flex: 1 },
});
